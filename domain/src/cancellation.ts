import { durations, limits } from './limits';
import type { MinorUnits } from './money';
import type { EpochMs } from './time';
import type { Trip } from './trips';
import { isAwaitingPickup } from './tripState';

interface CancellationPolicy {
  cancelledBy: 'rider' | 'operator' | 'system' | 'admin';
  refund: 'none' | 'late' | 'full' | 'stated';
}

const policyByRule = {
  beforePayment: { cancelledBy: 'rider', refund: 'none' },
  early: { cancelledBy: 'rider', refund: 'full' },
  late: { cancelledBy: 'rider', refund: 'late' },
  driverLate: { cancelledBy: 'rider', refund: 'full' },
  vehicleChanged: { cancelledBy: 'rider', refund: 'full' },
  wrongVehicle: { cancelledBy: 'rider', refund: 'late' },
  operatorCancelled: { cancelledBy: 'operator', refund: 'full' },
  riderAbsent: { cancelledBy: 'operator', refund: 'late' },
  paymentTimeout: { cancelledBy: 'system', refund: 'none' },
  pickupTimeout: { cancelledBy: 'system', refund: 'full' },
  operatorSuspended: { cancelledBy: 'system', refund: 'full' },
  adminClosed: { cancelledBy: 'admin', refund: 'stated' },
} as const satisfies Record<string, CancellationPolicy>;

export type CancellationRule = keyof typeof policyByRule;
/** A rule whose refund follows from the trip alone. */
export type FixedRefundRule = Exclude<CancellationRule, 'adminClosed'>;

export const getCancelledBy = (rule: CancellationRule): CancellationPolicy['cancelledBy'] =>
  policyByRule[rule].cancelledBy;

export const riderCancellationCauses = ['changeOfPlans', 'wrongVehicle'] as const;
export const operatorCancellationCauses = ['operatorUnavailable', 'riderAbsent'] as const;
export type CancellationCause =
  (typeof riderCancellationCauses)[number] | (typeof operatorCancellationCauses)[number];

/** A rider who cancels strictly before this time gets a full refund. */
export const getFreeCancellationEndsAt = (pickupAt: EpochMs): EpochMs =>
  pickupAt - durations.freeCancellationLead;

/** Rounds in the rider's favour. */
export const getLateRefundAmount = (fare: MinorUnits, lateRefundPercent: number): MinorUnits =>
  Math.ceil((fare * lateRefundPercent) / 100);

/** An arrival counts for refunds only if it was reported near the pickup. */
export const hasValidArrival = ({ arrivalDistanceKm }: Pick<Trip, 'arrivalDistanceKm'>): boolean =>
  arrivalDistanceKm !== null && arrivalDistanceKm <= limits.arrivalRadiusKm;

const getValidArrivedAt = (trip: Trip): EpochMs | null =>
  hasValidArrival(trip) ? trip.arrivedAt : null;

/** When the operator may first report the rider absent, or null without a valid arrival. */
export function getRiderAbsentAt(trip: Trip): EpochMs | null {
  const arrivedAt = getValidArrivedAt(trip);
  return arrivedAt === null
    ? null
    : Math.max(arrivedAt, trip.pickupAt) + durations.riderAbsentGrace;
}

function getRiderRule(trip: Trip, now: EpochMs): FixedRefundRule {
  if (getValidArrivedAt(trip) === null && now >= trip.pickupAt + durations.driverLateGrace) {
    return 'driverLate';
  }
  if (now < getFreeCancellationEndsAt(trip.pickupAt)) return 'early';
  return trip.vehicleChangedAt !== null && trip.vehicleConfirmedAt === null
    ? 'vehicleChanged'
    : 'late';
}

function getCancellationRule(
  trip: Trip,
  cause: CancellationCause,
  now: EpochMs,
): FixedRefundRule | null {
  if (trip.status === 'awaitingPayment') {
    if (cause === 'changeOfPlans') return 'beforePayment';
    return cause === 'operatorUnavailable' ? 'operatorCancelled' : null;
  }
  if (!isAwaitingPickup(trip)) return null;

  switch (cause) {
    case 'changeOfPlans':
      return getRiderRule(trip, now);
    case 'wrongVehicle': {
      if (trip.arrivedAt === null || trip.vehicleConfirmedAt !== null) return null;
      // Reporting the wrong car never refunds less than a plain cancellation.
      const riderRule = getRiderRule(trip, now);
      return riderRule === 'late' ? 'wrongVehicle' : riderRule;
    }
    case 'operatorUnavailable':
      return 'operatorCancelled';
    case 'riderAbsent': {
      const riderAbsentAt = getRiderAbsentAt(trip);
      return riderAbsentAt !== null && now >= riderAbsentAt ? 'riderAbsent' : null;
    }
  }
}

/** The part of the fare that has been charged and not yet granted back. */
export const getRefundableAmount = (trip: Trip): MinorUnits =>
  trip.paymentRef === null ? 0 : trip.fare - trip.refundAmount;

/** The refund that a rule adds to any that the trip already has. An admin states their own. */
export function getCancellationRefund(trip: Trip, rule: FixedRefundRule): MinorUnits {
  const refundByKind = {
    none: 0,
    late: getLateRefundAmount(trip.fare, trip.lateRefundPercent),
    full: trip.fare,
  };
  return Math.min(refundByKind[policyByRule[rule].refund], getRefundableAmount(trip));
}

export interface CancellationTerms {
  rule: FixedRefundRule;
  refundAmount: MinorUnits;
}

/** What cancelling now would mean, or null if `cause` does not allow it now. */
export function getCancellationTerms(
  trip: Trip,
  cause: CancellationCause,
  now: EpochMs,
): CancellationTerms | null {
  const rule = getCancellationRule(trip, cause, now);
  return rule === null ? null : { rule, refundAmount: getCancellationRefund(trip, rule) };
}

/** Whether cancelling `trip` under `rule` counts in the operator's cancellation rate. */
export function isOperatorAtFault(trip: Trip, rule: CancellationRule): boolean {
  if (trip.paymentRef === null) return false;
  if (rule === 'pickupTimeout') return getValidArrivedAt(trip) === null;
  return rule === 'operatorCancelled' || rule === 'driverLate';
}
