import { MINUTE_MS, toCoordinates } from '@farelane/domain';

import { createBooking, sendPing } from '../../support/actors/bookings';
import { patchDocument, writeDocument } from '../../support/actors/database';
import { KORAMANGALA } from '../../support/builders/samples';
import {
  closeSheet,
  createEstablishedOperator,
  createTextCapture,
  openBooking,
  pressButton,
} from '../riderSteps';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const captureText = createTextCapture(capture);
  const booking = await createBooking('paid', {
    operator: await createEstablishedOperator(),
    request: { pickupAt: Date.now() + 50 * MINUTE_MS },
  });
  const { rider, operator, tripId, deviceId } = booking;
  const contact = { id: `${rider.id}_0`, riderId: rider.id, name: 'Amma', phone: '+919100000009' };
  await writeDocument(`contacts/${contact.id}`, contact);
  const page = await openBooking(openApp, rider);
  await captureText(page, 'Your trip is confirmed', 'scheduled');

  await operator.run('startPickup', { tripId, deviceId });
  await sendPing(booking, { lat: 12.953, lng: 77.606 });
  await sendPing(booking, { lat: 12.95, lng: 77.607 });
  await sendPing(booking, { lat: 12.947, lng: 77.612, heading: 130 });
  await captureText(page, 'Ravi is on the way', 'on-the-way');

  await pressButton(page, 'Share');
  await captureText(page, 'Text Amma', 'share');
  await pressButton(page, 'Replace link');
  await captureText(page, 'will stop working', 'replace-link');
  await closeSheet(page);
  await pressButton(page, 'Safety');
  await captureText(page, 'Call emergency', 'safety');
  await closeSheet(page);

  await operator.run('markArrived', { tripId, position: toCoordinates(KORAMANGALA) });
  await sendPing(booking, { lat: 12.9356, lng: 77.624, heading: 130 });
  await captureText(page, 'Ravi has arrived', 'arrived');
  await pressButton(page, 'Check the plate');
  await captureText(page, 'Is this your car?', 'check-plate');
  await pressButton(page, 'It’s a different car or driver');
  await captureText(page, 'Report and cancel?', 'wrong-car');
  await pressButton(page, 'Keep trip');

  await patchDocument(`trips/${tripId}`, {
    codeLockCount: 1,
    codeLockedUntil: Date.now() + 5 * MINUTE_MS,
  });
  await captureText(page, 'Code entry is locked', 'code-locked');
  await pressButton(page, 'Cancel trip');
  await captureText(page, 'Your refund', 'cancel-late');
};
