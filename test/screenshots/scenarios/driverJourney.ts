import { MINUTE_MS } from '@farelane/domain';

import { TEST_CARDS } from '../../fakes/testCards';
import { createBooking } from '../../support/actors/bookings';
import { KORAMANGALA } from '../../support/builders/samples';
import { openOnlyTrip, submitPickupCode } from '../driverSteps';
import { createTextCapture, pressButton } from '../riderSteps';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const captureText = createTextCapture(capture);
  const { rider, operator, tripId } = await createBooking('accepted', {
    request: {
      pickup: { ...KORAMANGALA, lat: 12.925, lng: 77.638 },
      pickupAt: Date.now() + 50 * MINUTE_MS,
      note: 'Two large suitcases',
    },
  });
  const page = await openApp({ user: operator });
  await openOnlyTrip(page);
  await captureText(page, 'Waiting for payment', 'awaiting-payment');

  await rider.run('payTrip', { tripId, cardToken: TEST_CARDS.approve.token });
  await captureText(page, 'Start pickup', 'scheduled');
  await pressButton(page, 'Start pickup');
  await captureText(page, 'to go', 'on-the-way');

  await pressButton(page, 'I’ve arrived');
  await page.getByLabel('Pickup code', { exact: true }).fill('482');
  await captureText(page, 'Enter the pickup code', 'code');
  await submitPickupCode(page, tripId);
  await captureText(page, 'On the trip', 'on-trip');
  await pressButton(page, 'End trip');
  await captureText(page, 'End the trip here?', 'end-far-away');
  await pressButton(page, 'Keep driving');

  await page.context().setOffline(true);
  await captureText(page, 'updates waiting', 'offline');
  await page.context().setOffline(false);

  await operator.run('endTrip', { tripId });
  await rider.run('rateTrip', { tripId, stars: 4 });
  await captureText(page, 'Trip completed', 'completed');
};
