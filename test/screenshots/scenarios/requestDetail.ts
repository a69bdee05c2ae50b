import { DAY_MS, getStartOfDay, HOUR_MS } from '@farelane/domain';

import { patchDocument } from '../../support/actors/database';
import {
  AMAZE,
  createAreaOperator,
  DZIRE,
  INNOVA,
  saveFleet,
  writeOpenRequest,
  writeTrip,
} from '../../support/actors/market';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const operator = await createAreaOperator({ status: 'pending' });
  const pickupAt = getStartOfDay(Date.now()) + DAY_MS + 7.5 * HOUR_MS;
  await writeOpenRequest(operator, { pickupAt, note: 'Two large suitcases' });
  const page = await openApp({ user: operator });
  const press = (name: string | RegExp) => page.getByRole('button', { name }).last().click();

  await press(/From Koramangala/);
  await page.getByText('Your quote').waitFor();
  await capture(page, 'pending');

  await patchDocument(`operatorProfiles/${operator.id}`, { status: 'approved' });
  await page.getByRole('button', { name: 'Decline' }).waitFor();
  await press('Send quote');
  await page.getByLabel('Driver’s mobile (optional)').scrollIntoViewIfNeeded();
  await capture(page, 'typedWithErrors');

  await press('Back');
  await saveFleet(operator, [AMAZE, DZIRE, INNOVA], ['Ravi', 'ಸುರೇಶ್ ಗೌಡ']);
  await press(/From Koramangala/);
  await page.getByRole('radio', { name: '₹2,900' }).click();
  await capture(page, 'form');

  await writeTrip(operator, { pickupAt });
  await press('Change car or driver');
  await page.getByText(/is booked at this time/).scrollIntoViewIfNeeded();
  await capture(page, 'carChoiceWithOverlap');
  await page.getByRole('radio', { name: /^Maruti Dzire/ }).click();

  await press('Decline');
  await page.getByRole('radio', { name: /^The offer is too low/ }).click();
  await capture(page, 'decline');
  await press('Close');

  await press('Send quote');
  await press(/You quoted/);
  await page.getByRole('button', { name: 'Edit quote' }).waitFor();
  await page.getByText('Quote sent').waitFor({ state: 'hidden' });
  await capture(page, 'sent');

  await press('Withdraw');
  await capture(page, 'withdraw');
  await press('Withdraw quote');
  await page.getByText('You withdrew your quote').waitFor();
  await page.context().setOffline(true);
  await page.getByText('You’re offline').last().waitFor();
  await capture(page, 'withdrawnOffline');
  await page.context().setOffline(false);

  await press('Back');
  await writeOpenRequest(operator, {
    dropoff: {
      label: 'ಶ್ರೀ ಮಂಜುನಾಥ ಸ್ವಾಮಿ Temple and Pilgrim Guest House, Dharmasthala',
      lat: 12.95,
      lng: 75.38,
    },
    pickupAt: pickupAt - HOUR_MS,
    returnAt: pickupAt + 2 * DAY_MS,
    tripType: 'round',
    carType: 'suv',
    passengers: 6,
    distanceKm: 590,
    proposedPrice: 12_500_00,
  });
  await press(/Dharmasthala/);
  await page.getByText('Your quote').waitFor();
  await capture(page, 'roundTrip');
  await page.getByRole('radio', { name: 'With extras' }).click();
  await page.getByLabel(/^Tolls/).fill('650');
  await page.getByText('Car stays with the rider').scrollIntoViewIfNeeded();
  await capture(page, 'roundTripTerms');
};
