import { DAY_MS, HOUR_MS } from '@farelane/domain';

import { createOperator, createRider } from '../../support/actors/actors';
import { createBooking } from '../../support/actors/bookings';
import {
  HOME,
  storeEndedTrip,
  storeExpiredRequest,
  storeSavedPlaces,
  WORK,
} from '../../support/actors/planning';
import { openTripForm, pressButton } from '../../support/browser/planTrip';
import type { Scenario } from '../scenario';

const AIRPORT = { label: 'Bengaluru Airport', address: null, lat: 13.1986, lng: 77.7066 };
const LONG_LABEL = 'Krantivira Sangolli Rayanna Bengaluru City Railway Junction';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const rider = await createRider();
  let page = await openApp({ user: rider });
  await page.getByText('No trips yet').waitFor();
  await page.getByText('Koramangala, Bengaluru').waitFor();
  await capture(page, 'empty');

  const operator = await createOperator();
  await storeSavedPlaces(rider, [HOME, WORK]);
  await createBooking('paid', {
    rider,
    operator,
    request: { dropoff: AIRPORT, pickupAt: Date.now() + 3 * DAY_MS, proposedPrice: 1100_00 },
    quote: { price: 1150_00 },
  });
  await createBooking('quoted', { rider, operator });
  page = await openApp({ user: rider });
  await page.getByText('Open · 1 quote').waitFor();
  await capture(page, 'active');

  await page.context().setOffline(true);
  await page.getByText('You’re offline').first().waitFor();
  await capture(page, 'offline');

  const returningRider = await createRider({ name: 'ಆಶಾ ವೆಂಕಟರಮಣಸ್ವಾಮಿ' });
  await storeEndedTrip(returningRider, Date.now() - DAY_MS, {
    dropoff: { ...AIRPORT, label: LONG_LABEL },
  });
  page = await openApp({ user: returningRider });
  await page.getByText('Book again').waitFor();
  await capture(page, 'last-trip-long-names');

  await storeExpiredRequest(returningRider, Date.now() - 3 * HOUR_MS);
  await openTripForm(page);
  await page.getByText(/^Fare guide/).waitFor();
  await pressButton(page, 'Back');
  await capture(page, 'draft-and-expired');

  page = await openApp({ user: await createRider(), query: 'location=blocked' });
  await page.getByText('No trips yet').waitFor();
  await capture(page, 'location-denied');
};
