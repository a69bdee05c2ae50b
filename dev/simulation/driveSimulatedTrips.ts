import {
  type Coordinates,
  getArcPoints,
  getBearing,
  getTripStage,
  toCoordinates,
  type Trip,
  type TripEventKind,
} from '@farelane/domain';

import type { ServiceContext } from '../../backend/src/services/context';
import { writePing } from '../../frontend/src/services/pingWrites';
import { getSecondsSinceEvent, type SimulatedUser } from './simulatedUser';

const SECONDS = { beforeDeparture: 10, toPickup: 30, atPickup: 20, perLeg: 60, stay: 15 };
/** The driver sets off about 3 km from the pickup. */
const DEPOT_OFFSET = { lat: 0.02, lng: -0.018 };

/** Sends the position that the drive has reached. Returns whether it is over. */
async function sendDrivePing(
  operator: SimulatedUser,
  trip: Trip,
  drive: { from: Coordinates; to: Coordinates; startEvent: TripEventKind; seconds: number },
): Promise<boolean> {
  const elapsedSeconds = Math.floor(getSecondsSinceEvent(trip, drive.startEvent));
  const [position = drive.to, nextPosition] = getArcPoints(
    drive.from,
    drive.to,
    drive.seconds,
  ).slice(elapsedSeconds);
  const heading = nextPosition ? getBearing(position, nextPosition) : null;
  await writePing(operator.client, {
    ...toCoordinates(position),
    heading,
    tripId: trip.id,
    deviceId: trip.id,
    at: Date.now(),
  });
  return !nextPosition;
}

async function advanceTrip(
  { collections }: ServiceContext,
  operator: SimulatedUser,
  trip: Trip,
): Promise<void> {
  const tripId = trip.id;
  // Each trip has a phone of its own, since one phone tracks one trip at a time.
  const tracking = { tripId, deviceId: tripId };
  const { pickup, dropoff } = trip.contact ?? trip;
  const hasWaited = (event: TripEventKind, seconds: number) =>
    getSecondsSinceEvent(trip, event) > seconds;
  const driveLeg = (
    from: Coordinates,
    to: Coordinates,
    startEvent: TripEventKind,
    seconds: number,
  ) => sendDrivePing(operator, trip, { from, to, startEvent, seconds });

  switch (getTripStage(trip)) {
    case 'scheduled':
      if (hasWaited('paid', SECONDS.beforeDeparture)) await operator.run('startPickup', tracking);
      return;
    case 'driverOnTheWay': {
      const depot = { lat: pickup.lat + DEPOT_OFFSET.lat, lng: pickup.lng + DEPOT_OFFSET.lng };
      if (await driveLeg(depot, pickup, 'pickupStarted', SECONDS.toPickup)) {
        await operator.run('markArrived', { tripId, position: toCoordinates(pickup) });
      }
      return;
    }
    case 'driverArrived': {
      if (!hasWaited('driverArrived', SECONDS.atPickup)) return;
      // Stands in for the rider saying the code aloud.
      const code = (await collections.getTripSecrets(tripId).get()).data()?.pickupCode ?? '';
      await operator.run('verifyPickupCode', { tripId, code });
      return;
    }
    case 'outbound':
      if (await driveLeg(pickup, dropoff, 'tripStarted', SECONDS.perLeg)) {
        await operator.run(trip.tripType === 'round' ? 'reachDestination' : 'endTrip', { tripId });
      }
      return;
    case 'stay':
      if (hasWaited('destinationReached', SECONDS.stay))
        await operator.run('startReturn', tracking);
      return;
    case 'return':
      if (await driveLeg(dropoff, pickup, 'returnStarted', SECONDS.perLeg))
        await operator.run('endTrip', { tripId });
  }
}

export async function driveSimulatedTrips(
  context: ServiceContext,
  operator: SimulatedUser,
): Promise<void> {
  const { docs } = await context.collections.trips
    .where('operatorId', '==', operator.id)
    .where('endedAt', '==', null)
    .get();
  for (const snapshot of docs) await advanceTrip(context, operator, snapshot.data());
}
