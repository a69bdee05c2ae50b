import { DAY_MS } from '@farelane/domain';

import { createRider } from '../../support/actors/actors';
import { createBooking } from '../../support/actors/bookings';
import { storeEndedTrip, storeExpiredRequest } from '../../support/actors/planning';
import { pressButton } from '../../support/browser/planTrip';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const { rider } = await createBooking('requested', { rider: await createRider() });
  const page = await openApp({ user: rider });
  await pressButton(page, 'History');
  await page.getByText('No past trips').waitFor();
  await capture(page, 'empty');

  await storeEndedTrip(rider, Date.now() - DAY_MS);
  await storeExpiredRequest(rider, Date.now() - 2 * DAY_MS);
  await storeEndedTrip(rider, Date.now() - 35 * DAY_MS, {
    status: 'cancelled',
    refundAmount: 1450_00,
    refundStatus: 'paid',
  });
  await page.getByText('₹1,450 refunded').waitFor();
  await capture(page, 'list');

  await pressButton(page, /^Delete, /);
  await capture(page, 'delete');
};
