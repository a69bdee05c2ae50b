import {
  type CancellationCause,
  type CancellationTerms,
  CommandError,
  durations,
  type EpochMs,
  getCancellationTerms,
  getDistanceKm,
  getTripTarget,
  limits,
  type Trip,
} from '@farelane/domain';

import type { CommandHandler } from '../context';
import { payDueRefunds } from '../payments/payDueRefunds';
import { fileReport } from '../reports/fileReport';
import { findOpenReport } from '../reports/findOpenReport';
import type { UnitOfWork } from '../unitOfWork';
import { cancelTrip } from './finishTrip';
import { runTripCommand } from './runTripCommand';

function requireCancellationTerms(
  trip: Trip,
  cause: CancellationCause,
  now: EpochMs,
): CancellationTerms {
  const terms = getCancellationTerms(trip, cause, now);
  if (terms) return terms;
  throw new CommandError(
    'cancellationNotAllowed',
    `Trip ${trip.id} with status ${trip.status} cannot be cancelled now with cause ${cause}`,
  );
}

async function assertVehicleAtPickup(unit: UnitOfWork, trip: Trip): Promise<void> {
  const recentPings = await unit.transaction.get(
    unit.collections
      .getPings(trip.id)
      .where('at', '>=', unit.now - durations.recentPing)
      .orderBy('at', 'desc')
      .limit(1),
  );
  const ping = recentPings.docs[0]?.data();
  if (!ping || getDistanceKm(ping, getTripTarget(trip)) > limits.arrivalRadiusKm) {
    throw new CommandError(
      'riderAbsenceUnproven',
      `Trip ${trip.id} has no recent ping within ${limits.arrivalRadiusKm} km of the pickup`,
    );
  }
}

export const cancelTripAsRider: CommandHandler<'cancelTripAsRider'> = async (
  context,
  { tripId, cause, expectedRefundAmount },
) => {
  const cancelledTrip = await runTripCommand(context, 'rider', tripId, async (unit, trip) => {
    if (trip.status === 'cancelled') return trip;
    const { rule, refundAmount } = requireCancellationTerms(trip, cause, unit.now);
    if (refundAmount !== expectedRefundAmount) {
      throw new CommandError(
        'refundChanged',
        `The refund of trip ${tripId} is ${refundAmount}, expected ${expectedRefundAmount}`,
        { refundAmount },
      );
    }
    const needsReport =
      cause === 'wrongVehicle' && !(await findOpenReport(unit, tripId, 'wrongVehicle'));
    const endedTrip = await cancelTrip(unit, trip, rule);
    return needsReport ? fileReport(unit, endedTrip, { category: 'wrongVehicle' }) : endedTrip;
  });
  await payDueRefunds(context, cancelledTrip);
  return { refundAmount: cancelledTrip.refundAmount };
};

export const cancelTripAsOperator: CommandHandler<'cancelTripAsOperator'> = async (
  context,
  { tripId, cause, note },
) => {
  const cancelledTrip = await runTripCommand(context, 'operator', tripId, async (unit, trip) => {
    if (trip.status === 'cancelled') return trip;
    const { rule } = requireCancellationTerms(trip, cause, unit.now);
    if (rule === 'riderAbsent') await assertVehicleAtPickup(unit, trip);
    return cancelTrip(unit, trip, rule, note);
  });
  await payDueRefunds(context, cancelledTrip);
  return null;
};
