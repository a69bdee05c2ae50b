import { formatDateTime, getTripStage } from '@farelane/domain';

import type { CommandHandler } from '../context';
import { finishTrip } from './finishTrip';
import { reserveTrackingDevice } from './reserveTrackingDevice';
import { runTripCommand } from './runTripCommand';
import { saveTrip } from './saveTrip';
import { assertTripState, createTripStatusError } from './tripGuards';
import { notifyTripParty } from './tripNotifications';

export const reachDestination: CommandHandler<'reachDestination'> = (context, { tripId }) =>
  runTripCommand(context, 'operator', tripId, async (unit, trip) => {
    if (trip.leg !== 'outbound' && trip.status !== 'cancelled') return null;
    if (trip.returnAt === null || getTripStage(trip) !== 'outbound') {
      throw createTripStatusError(trip, 'the outbound leg of a round trip');
    }

    saveTrip(unit, trip, { leg: 'stay' }, 'destinationReached');
    const body = `Your return is on ${formatDateTime(trip.returnAt)}.`;
    notifyTripParty(unit, trip, 'rider', `You have reached ${trip.dropoff.label}`, body);
    return null;
  });

export const startReturn: CommandHandler<'startReturn'> = (context, { tripId, deviceId }) =>
  runTripCommand(context, 'operator', tripId, async (unit, trip) => {
    const isRepeat = trip.leg === 'return' && trip.trackingDeviceId === deviceId;
    if (isRepeat && trip.status !== 'cancelled') return null;
    assertTripState(trip, getTripStage(trip) === 'stay', 'the stay of a round trip');
    await reserveTrackingDevice(unit, trip, deviceId);

    saveTrip(unit, trip, { leg: 'return', trackingDeviceId: deviceId }, 'returnStarted');
    const body = `Heading back to ${trip.pickup.label}. Live tracking is on again.`;
    notifyTripParty(unit, trip, 'rider', 'Your return has started', body);
    return null;
  });

export const endTrip: CommandHandler<'endTrip'> = (context, { tripId }) =>
  runTripCommand(context, 'operator', tripId, async (unit, trip) => {
    if (trip.status !== 'completed') {
      await finishTrip(unit, trip, { cancellation: null, refundAmount: 0 });
    }
    return null;
  });
