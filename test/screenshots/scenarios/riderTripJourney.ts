import { DAY_MS, MINUTE_MS } from '@farelane/domain';

import { createBooking, sendPing } from '../../support/actors/bookings';
import { patchDocument } from '../../support/actors/database';
import {
  createEstablishedOperator,
  createTextCapture,
  openBooking,
  pressButton,
} from '../riderSteps';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const captureText = createTextCapture(capture);
  const booking = await createBooking('inProgress', {
    operator: await createEstablishedOperator(),
    request: { tripType: 'round', returnAt: Date.now() + 2 * DAY_MS, proposedPrice: 8000_00 },
    quote: {
      price: 8200_00,
      terms: {
        extraCaps: { tolls: 640_00 },
        roundTrip: { carStaysWithRider: true, includedKm: 600 },
      },
    },
  });
  const { rider, operator, tripId, deviceId } = booking;
  await patchDocument(`trips/${tripId}`, { createdAt: Date.now() - DAY_MS });
  await sendPing(booking, { lat: 12.93, lng: 77.6, at: Date.now() - 9 * MINUTE_MS });
  await sendPing(booking, { lat: 12.72, lng: 77.28, heading: 230, at: Date.now() - 4 * MINUTE_MS });
  const page = await openBooking(openApp, rider);
  await captureText(page, 'Car last seen', 'signal-lost');
  await sendPing(booking, { lat: 12.52, lng: 76.9, heading: 230 });
  await captureText(page, 'Arriving at', 'outbound');
  await operator.run('reachDestination', { tripId });
  await captureText(page, 'You’ve reached', 'stay');
  await operator.run('startReturn', { tripId, deviceId });
  await sendPing(booking, { lat: 12.6, lng: 77.05, heading: 50 });
  await captureText(page, 'Back at', 'return');

  await operator.run('endTrip', { tripId });
  await page.getByRole('radio', { name: '4 stars, Very good' }).click();
  await page.getByLabel('Comment (optional)').fill('Ravi was on time and drove smoothly.');
  await captureText(page, 'How was your trip?', 'rate');
  await pressButton(page, 'Close');
  await captureText(page, 'Rate trip', 'completed');
  await pressButton(page, 'Receipt');
  await captureText(page, 'Payment reference', 'receipt');
  await pressButton(page, 'Back');

  await pressButton(page, 'Report a problem');
  await pressButton(page, 'Send report');
  await captureText(page, 'Choose what went wrong', 'report-invalid');
  await page.getByRole('radio', { name: 'Asked to pay more' }).click();
  await page.getByLabel('What happened?').fill('The driver asked for ₹300 for parking.');
  await pressButton(page, 'Send report');
  await captureText(page, 'In review', 'reported');
};
