import {
  type CancellationRule,
  formatAmount,
  formatItinerary,
  getCancelledBy,
  type MinorUnits,
  type Role,
  type Trip,
} from '@farelane/domain';

import type { UnitOfWork } from '../unitOfWork';

/** A sentence to append to a body, or nothing if there is no refund. */
export const formatRefundSuffix = (refundAmount: MinorUnits): string =>
  refundAmount > 0 ? ` Your refund of ${formatAmount(refundAmount)} is on its way.` : '';

export const getPartyId = (trip: Trip, role: Role): string =>
  role === 'rider' ? trip.riderId : trip.operatorId;

export function notifyTripParty(
  unit: UnitOfWork,
  trip: Trip,
  role: Role,
  title: string,
  body: string,
): void {
  unit.notifyUser({
    userId: getPartyId(trip, role),
    kind: 'tripUpdate',
    refId: trip.id,
    title,
    body,
  });
}

const titleByRule: Record<CancellationRule, string> = {
  beforePayment: 'The rider cancelled before paying',
  early: 'The rider cancelled',
  late: 'The rider cancelled',
  driverLate: 'Cancelled: the driver was late',
  vehicleChanged: 'Cancelled after the change of car or driver',
  wrongVehicle: 'Cancelled: a different car or driver came',
  operatorCancelled: 'The operator cancelled your trip',
  riderAbsent: 'Cancelled: the driver could not find you',
  paymentTimeout: 'Cancelled: not paid in time',
  pickupTimeout: 'Cancelled: the trip never started',
  operatorSuspended: 'Cancelled: the operator is unavailable',
  adminClosed: 'Farelane support cancelled the trip',
};

/** Tells each side that did not cancel the trip itself. */
export function notifyCancellation(
  unit: UnitOfWork,
  trip: Trip,
  cancellation: { rule: CancellationRule; refundAmount: MinorUnits; isRequestReopened: boolean },
): void {
  const { rule, refundAmount, isRequestReopened } = cancellation;
  const title = titleByRule[rule];
  const body = `${formatItinerary(trip)}.`;
  if (getCancelledBy(rule) !== 'rider') {
    const suffix = isRequestReopened
      ? ' Your request is open again.'
      : formatRefundSuffix(refundAmount);
    notifyTripParty(unit, trip, 'rider', title, body + suffix);
  }
  if (getCancelledBy(rule) !== 'operator') notifyTripParty(unit, trip, 'operator', title, body);
}
