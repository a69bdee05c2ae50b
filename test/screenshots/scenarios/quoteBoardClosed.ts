import { DAY_MS } from '@farelane/domain';

import { createBooking } from '../../support/actors/bookings';
import { patchDocument } from '../../support/actors/database';
import { createBidder } from '../../support/actors/quoting';
import {
  closeSheet,
  createTextCapture,
  LONG_COMPANY_NAME,
  openBooking,
  pressButton,
} from '../riderSteps';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const captureText = createTextCapture(capture);
  const { rider, requestId } = await createBooking('requested', {
    request: { tripType: 'round', returnAt: Date.now() + 3 * DAY_MS, proposedPrice: 12500_00 },
  });
  const [operator] = await Promise.all([
    createBidder(requestId, {
      companyName: LONG_COMPANY_NAME,
      price: 12500_00,
      terms: {
        extraCaps: { tolls: 640_00, parking: 200_00, permits: 1250_00 },
        roundTrip: { carStaysWithRider: true, includedKm: 800 },
      },
    }),
    createBidder(requestId, {
      companyName: 'ಕಾವೇರಿ ಟ್ರಾವೆಲ್ಸ್',
      price: 13000_00,
      terms: { extraCaps: {}, roundTrip: { carStaysWithRider: false, includedKm: 400 } },
    }),
  ]);
  const page = await openBooking(openApp, rider);
  await captureText(page, 'Quotes (2)', 'long-names');
  await pressButton(page, /^Sri Chamundeshwari.*reviews$/);
  await captureText(page, 'New on Farelane', 'new-operator');
  await closeSheet(page);
  await pressButton(page, /^Accept .* from Sri/);
  await captureText(page, 'Accept this quote?', 'confirmation-extras');
  await operator.run('withdrawQuote', { requestId });
  await captureText(page, 'The operator withdrew this quote', 'withdrawn');
  await closeSheet(page);

  await patchDocument(`requests/${requestId}`, { expiresAt: Date.now() - 1 });
  await captureText(page, 'This request expired', 'expired');
  await pressButton(page, 'Post again');
  await page.getByText('Waiting for quotes').waitFor();
  await page.context().setOffline(true);
  await captureText(page, 'You’re offline', 'offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Cancel request');
  await captureText(page, 'Cancel this request?', 'cancel');
  await pressButton(page, 'Yes, cancel request');
  await captureText(page, 'You cancelled this request', 'cancelled');
  await pressButton(page, 'Delete request');
  await captureText(page, 'Delete this request?', 'delete');
};
