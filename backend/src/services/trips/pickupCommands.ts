import {
  formatDistance,
  formatTime,
  getDistanceKm,
  getTripTarget,
  hasValidArrival,
  isTripTracked,
} from '@farelane/domain';

import type { CommandHandler } from '../context';
import { reserveTrackingDevice } from './reserveTrackingDevice';
import { runTripCommand } from './runTripCommand';
import { saveTrip } from './saveTrip';
import { assertOperatorNotSuspended, assertTripState } from './tripGuards';
import { notifyTripParty } from './tripNotifications';

export const startPickup: CommandHandler<'startPickup'> = (context, { tripId, deviceId }) =>
  runTripCommand(context, 'operator', tripId, async (unit, trip) => {
    if (trip.trackingDeviceId === deviceId && trip.status !== 'cancelled') return null;
    assertTripState(trip, trip.status === 'confirmed', 'confirmed');
    await Promise.all([
      assertOperatorNotSuspended(unit, trip),
      reserveTrackingDevice(unit, trip, deviceId),
    ]);

    saveTrip(unit, trip, { status: 'enRoute', trackingDeviceId: deviceId }, 'pickupStarted');
    const body = `Pickup at ${trip.pickup.label}, ${formatTime(trip.pickupAt)}. Follow the car live.`;
    notifyTripParty(unit, trip, 'rider', 'Your driver is on the way', body);
    return null;
  });

export const takeOverTracking: CommandHandler<'takeOverTracking'> = (
  context,
  { tripId, deviceId },
) =>
  runTripCommand(context, 'operator', tripId, async (unit, trip) => {
    assertTripState(trip, isTripTracked(trip), 'a tracked trip');
    if (trip.trackingDeviceId === deviceId) return null;
    await reserveTrackingDevice(unit, trip, deviceId);

    saveTrip(unit, trip, { trackingDeviceId: deviceId }, 'trackingTakenOver');
    return null;
  });

export const markArrived: CommandHandler<'markArrived'> = (context, { tripId, position }) =>
  runTripCommand(context, 'operator', tripId, async (unit, trip) => {
    if (trip.arrivedAt !== null && trip.startedAt !== null) return null;
    assertTripState(trip, trip.status === 'enRoute', 'enRoute');

    const arrivalDistanceKm = getDistanceKm(position, getTripTarget(trip));
    const arrival = { arrivedAt: unit.now, arrivalDistanceKm };
    const isValid = hasValidArrival(arrival);
    // A repetition matters only when it turns a distant arrival into a valid one.
    if (hasValidArrival(trip) || (trip.arrivedAt !== null && !isValid)) return null;

    saveTrip(unit, trip, arrival, 'driverArrived');
    if (isValid) {
      const body = 'Check the plate and the driver, then give your pickup code.';
      notifyTripParty(unit, trip, 'rider', 'Your driver has arrived', body);
    } else {
      const body = `The car is ${formatDistance(arrivalDistanceKm)} from your pickup. Call the driver.`;
      notifyTripParty(unit, trip, 'rider', 'Your driver may be at the wrong place', body);
    }
    return null;
  });
