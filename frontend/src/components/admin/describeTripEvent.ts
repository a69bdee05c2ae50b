import {
  type CancellationRule,
  formatDistance,
  type Trip,
  type TripEventKind,
} from '@farelane/domain';

const titleByKind: Record<TripEventKind, string> = {
  quoteAccepted: 'Rider accepted the quote',
  paymentFailed: 'Payment failed',
  paid: 'Rider paid',
  vehicleChanged: 'Operator changed the car or driver',
  pickupStarted: 'Driver set off',
  trackingTakenOver: 'Another phone took over tracking',
  driverArrived: 'Driver arrived',
  vehicleConfirmed: 'Rider confirmed the car and driver',
  pickupCodeLocked: 'Code entry locked after wrong codes',
  pickupCodeReplaced: 'Rider got a new pickup code',
  tripStarted: 'Pickup code entered, trip started',
  destinationReached: 'Reached the destination',
  returnStarted: 'Return started',
  completed: 'Trip completed',
  cancelled: 'Trip cancelled',
  problemReported: 'Problem reported',
  refundGranted: 'Refund granted',
  refundPaid: 'Refund paid out',
};

const causeByRule: Record<CancellationRule, string> = {
  beforePayment: 'By the rider, before paying.',
  early: 'By the rider, in time for a full refund.',
  late: 'By the rider, close to pickup.',
  driverLate: 'By the rider, as the driver was late.',
  vehicleChanged: 'By the rider, after a change of car or driver.',
  wrongVehicle: 'By the rider, who reported a different car or driver.',
  operatorCancelled: 'By the operator.',
  riderAbsent: 'By the operator, who reported the rider absent.',
  paymentTimeout: 'It was not paid in time.',
  pickupTimeout: 'The pickup code was never entered.',
  operatorSuspended: 'The operator was suspended.',
  adminClosed: 'By an admin.',
};

function getEventDetail({ arrivalDistanceKm, cancellation }: Trip, kind: TripEventKind) {
  if (kind === 'driverArrived' && arrivalDistanceKm !== null) {
    return `Reported ${formatDistance(arrivalDistanceKm)} from the pickup`;
  }
  if (kind === 'cancelled' && cancellation) {
    const { rule, note } = cancellation;
    return note ? `${causeByRule[rule]} “${note}”` : causeByRule[rule];
  }
  return null;
}

export function describeTripEvent(
  trip: Trip,
  kind: TripEventKind,
): { title: string; detail: string | null } {
  return { title: titleByKind[kind], detail: getEventDetail(trip, kind) };
}
