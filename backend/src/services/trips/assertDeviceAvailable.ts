import { CommandError, isTripTracked, type Trip } from '@farelane/domain';

import type { UnitOfWork } from '../unitOfWork';

/** One device tracks one trip at a time. It is free during the stay of a round trip. */
export async function assertDeviceAvailable(
  { transaction, collections }: UnitOfWork,
  trip: Trip,
  deviceId: string,
): Promise<void> {
  const runningTrips = await transaction.get(
    collections.trips
      .where('operatorId', '==', trip.operatorId)
      .where('trackingDeviceId', '==', deviceId)
      .where('status', 'in', ['enRoute', 'inProgress']),
  );
  const trackedTrip = runningTrips.docs.find((snapshot) => isTripTracked(snapshot.data()));
  if (trackedTrip) {
    throw new CommandError(
      'deviceTracksAnotherTrip',
      `Device ${deviceId} already tracks trip ${trackedTrip.id}`,
    );
  }
}
