import { HOUR_MS, limits } from '@farelane/domain';

import { createBooking } from '../../support/actors/bookings';
import { patchDocument } from '../../support/actors/database';
import { openOnlyTrip, submitPickupCode } from '../driverSteps';
import { createTextCapture, pressButton } from '../riderSteps';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const captureText = createTextCapture(capture);
  const { operator, tripId } = await createBooking('paid');
  const tripPath = `trips/${tripId}`;
  let page = await openApp({ user: operator, query: 'location=blocked' });
  await openOnlyTrip(page);
  await captureText(page, 'Location is off', 'location-denied');

  page = await openApp({ user: operator });
  await openOnlyTrip(page);
  await pressButton(page, 'Start pickup');
  await captureText(page, 'Set off this early?', 'start-early');
  await pressButton(page, 'Yes, start now');

  await page.getByText('Drive to the pickup').waitFor();
  await operator.run('markArrived', { tripId, position: { lat: 13.03, lng: 77.59 } });
  await captureText(page, 'Too far to count', 'arrived-too-far');
  await pressButton(page, 'I’ve arrived');

  await submitPickupCode(page, tripId, { isCorrect: false });
  await captureText(page, '2 tries left', 'code-wrong');
  await submitPickupCode(page, tripId, { isCorrect: false });
  await page.getByText('That code isn’t right. 1 try left').waitFor();
  await submitPickupCode(page, tripId, { isCorrect: false });
  await captureText(page, 'Code entry is locked', 'code-locked');
  await patchDocument(tripPath, { codeLockCount: limits.maxPickupCodeLocks });
  await captureText(page, 'You need a new code', 'new-code-needed');

  const hourAgo = Date.now() - HOUR_MS;
  await patchDocument(tripPath, {
    codeLockCount: 0,
    codeLockedUntil: null,
    pickupAt: hourAgo,
    arrivedAt: hourAgo,
  });
  await captureText(page, 'Rider didn’t come', 'rider-absent');
  await pressButton(page, 'Rider didn’t come');
  await captureText(page, 'You keep', 'rider-absent-sheet');
  await pressButton(page, 'Cancel and refund ₹1,450');
  await captureText(page, 'The rider didn’t come', 'cancelled-rider-absent');
};
