import { isDeepStrictEqual } from 'node:util';

import {
  assertNoFieldErrors,
  formatItinerary,
  isAwaitingPickup,
  validateCarType,
} from '@farelane/domain';

import type { CommandHandler } from '../context';
import { runTripCommand } from './runTripCommand';
import { saveTrip } from './saveTrip';
import { assertOperatorNotSuspended, assertTripState, createTripStatusError } from './tripGuards';
import { notifyTripParty } from './tripNotifications';

export const changeVehicle: CommandHandler<'changeVehicle'> = (
  context,
  { tripId, driverPhone, ...vehicle },
) =>
  runTripCommand(context, 'operator', tripId, async (unit, trip, operator) => {
    if (!isAwaitingPickup(trip) || trip.contact === null) {
      throw createTripStatusError(trip, 'confirmed or enRoute');
    }
    await assertOperatorNotSuspended(unit, trip);
    assertNoFieldErrors(validateCarType(vehicle.carType, trip.vehicle.carType));

    const contact = { ...trip.contact, driverPhone: driverPhone ?? operator.phone };
    if (!isDeepStrictEqual(vehicle, trip.vehicle)) {
      const changes = { vehicle, contact, vehicleChangedAt: unit.now, vehicleConfirmedAt: null };
      saveTrip(unit, trip, changes, 'vehicleChanged');
      const body = `${formatItinerary(trip)}. Check the details, or cancel for a full refund.`;
      notifyTripParty(unit, trip, 'rider', 'Your car or driver has changed', body);
    } else if (contact.driverPhone !== trip.contact.driverPhone) {
      saveTrip(unit, trip, { contact });
      const body = `${formatItinerary(trip)}.`;
      notifyTripParty(unit, trip, 'rider', 'Your driver has a new phone number', body);
    }
    return null;
  });

export const confirmVehicle: CommandHandler<'confirmVehicle'> = (context, { tripId }) =>
  runTripCommand(context, 'rider', tripId, async (unit, trip) => {
    if (trip.vehicleConfirmedAt !== null && trip.status !== 'cancelled') return null;
    // The operator may enter the code while the rider is still confirming.
    const canConfirm = isAwaitingPickup(trip) || trip.status === 'inProgress';
    assertTripState(trip, canConfirm, 'confirmed, enRoute or inProgress');

    saveTrip(unit, trip, { vehicleConfirmedAt: unit.now }, 'vehicleConfirmed');
    return null;
  });
