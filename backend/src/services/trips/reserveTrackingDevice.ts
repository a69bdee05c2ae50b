import { CommandError, isTripTracked, type Trip } from '@farelane/domain';

import type { UnitOfWork } from '../unitOfWork';

/**
 * One device tracks one trip at a time. It is free during the stay of a round trip. The caller has
 * read the operator's user document in the same transaction, and starts no read afterwards.
 */
export async function reserveTrackingDevice(
  { transaction, collections }: UnitOfWork,
  trip: Trip,
  deviceId: string,
): Promise<void> {
  const runningTrips = await collections.trips
    .where('operatorId', '==', trip.operatorId)
    .where('trackingDeviceId', '==', deviceId)
    .where('status', 'in', ['enRoute', 'inProgress'])
    .get();
  const trackedTrip = runningTrips.docs.find((snapshot) => isTripTracked(snapshot.data()));
  if (trackedTrip) {
    throw new CommandError(
      'deviceTracksAnotherTrip',
      `Device ${deviceId} already tracks trip ${trackedTrip.id}`,
    );
  }
  // This write changes nothing. It makes one operator's concurrent reservations conflict, so that
  // the query stays true without a range lock, which could hold up other operators' trips.
  transaction.update(collections.users.doc(trip.operatorId), { role: 'operator' });
}
