import { DAY_MS, HOUR_MS, MINUTE_MS, toCoordinates } from '@farelane/domain';

import {
  type Booking,
  createBooking,
  readTripSecrets,
  sendPing,
} from '../../support/actors/bookings';
import { patchDocument } from '../../support/actors/database';
import { KORAMANGALA } from '../../support/builders/samples';
import { getShareUrl } from '../../support/emulators/addresses';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const page = await openApp();
  async function captureShare({ tripId }: Booking, stateName: string): Promise<void> {
    await page.goto(`${getShareUrl()}/share/${(await readTripSecrets(tripId)).shareToken}`);
    await capture(page, stateName);
  }

  const booking = await createBooking('paid', {
    request: { tripType: 'round', returnAt: Date.now() + 2 * DAY_MS },
    quote: { terms: { extraCaps: {}, roundTrip: { carStaysWithRider: true, includedKm: 600 } } },
  });
  const { operator, tripId, deviceId } = booking;
  await captureShare(booking, 'scheduled');

  await operator.run('startPickup', { tripId, deviceId });
  await sendPing(booking, { lat: 12.96, lng: 77.6, heading: 130 });
  await captureShare(booking, 'driver-on-the-way');
  await operator.run('markArrived', { tripId, position: toCoordinates(KORAMANGALA) });
  await sendPing(booking, KORAMANGALA);
  await captureShare(booking, 'driver-arrived');

  await operator.run('verifyPickupCode', {
    tripId,
    code: (await readTripSecrets(tripId)).pickupCode,
  });
  await sendPing(booking, { lat: 12.52, lng: 76.9, heading: 230 });
  await captureShare(booking, 'on-the-trip');
  await operator.run('reachDestination', { tripId });
  await captureShare(booking, 'stay');
  await operator.run('startReturn', { tripId, deviceId });
  await operator.run('endTrip', { tripId });
  await captureShare(booking, 'completed');
  await patchDocument(`trips/${tripId}`, { endedAt: Date.now() - 2 * HOUR_MS });
  await captureShare(booking, 'expired');

  const silentBooking = await createBooking('enRoute');
  await patchDocument(`trips/${silentBooking.tripId}`, {
    createdAt: Date.now() - HOUR_MS,
    timeline: [],
  });
  await sendPing(silentBooking, { lat: 12.96, lng: 77.6, at: Date.now() - 4 * MINUTE_MS });
  await captureShare(silentBooking, 'signal-lost');
  await silentBooking.operator.run('cancelTripAsOperator', {
    tripId: silentBooking.tripId,
    cause: 'operatorUnavailable',
    note: 'The car broke down.',
  });
  await captureShare(silentBooking, 'cancelled');

  await page.goto(`${getShareUrl()}/share/unknown`);
  await capture(page, 'unknown');
};
