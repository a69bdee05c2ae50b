import {
  type CancellationRule,
  type EpochMs,
  estimateArrival,
  formatAge,
  formatAmount,
  formatDateTime,
  formatDistance,
  formatDuration,
  formatPhone,
  formatRelativeDateTime,
  formatRoute,
  formatTime,
  getFirstName,
  getTripStage,
  getTripTarget,
  hasValidArrival,
  isPositionStale,
  isTripTracked,
  type LocationPing,
  type Trip,
} from '@farelane/domain';

import { getCompanyName } from '../quotes/quoteWording';

interface TripStatusText {
  title: string;
  detail: string;
}

interface LiveTripStatus extends TripStatusText {
  /** Null without a fresh position. */
  eta: string | null;
  /** Why a tracked trip has no fresh position. */
  signalNotice: string | null;
}

/** Account deletion empties the name. */
export const getDriverFirstName = ({ vehicle }: Trip): string =>
  getFirstName(vehicle.driverName) || 'Your driver';

export const cancellationTextByRule: Record<CancellationRule, TripStatusText> = {
  beforePayment: { title: 'You cancelled this trip', detail: 'You cancelled before paying.' },
  early: { title: 'You cancelled this trip', detail: 'You cancelled in time for a full refund.' },
  late: {
    title: 'You cancelled this trip',
    detail: 'Pickup was close, so the operator’s late cancellation terms applied.',
  },
  driverLate: { title: 'You cancelled this trip', detail: 'The driver was late.' },
  vehicleChanged: {
    title: 'You cancelled this trip',
    detail: 'The operator had changed the car or driver.',
  },
  wrongVehicle: {
    title: 'You cancelled this trip',
    detail: 'You reported a different car or driver.',
  },
  operatorCancelled: {
    title: 'The operator cancelled',
    detail: 'We’re sorry. They can’t run this trip.',
  },
  riderAbsent: {
    title: 'The operator cancelled',
    detail: 'The driver reported that nobody came to the pickup.',
  },
  paymentTimeout: {
    title: 'Time to pay ran out',
    detail: 'The trip wasn’t paid in time, so it was cancelled.',
  },
  pickupTimeout: {
    title: 'This trip never started',
    detail: 'No pickup code was entered, so Farelane cancelled it.',
  },
  operatorSuspended: {
    title: 'Farelane cancelled this trip',
    detail: 'The operator can no longer run trips on Farelane.',
  },
  adminClosed: {
    title: 'Farelane cancelled this trip',
    detail: 'Our team closed it after a review.',
  },
};

/** The stage in plain words, without the vehicle's position. */
export function describeStage(trip: Trip, now: EpochMs): TripStatusText {
  const driver = getDriverFirstName(trip);
  const pickupDetail = `Pickup at ${trip.pickup.label} · ${formatRelativeDateTime(trip.pickupAt, now)}`;
  switch (getTripStage(trip)) {
    case 'awaitingPayment':
      return {
        title: 'Pay to confirm',
        detail: `Your quote is held until ${formatTime(trip.paymentDueAt)}`,
      };
    case 'scheduled':
      return { title: 'Your trip is confirmed', detail: pickupDetail };
    case 'driverOnTheWay':
      return { title: `${driver} is on the way`, detail: pickupDetail };
    case 'driverArrived':
      return hasValidArrival(trip)
        ? { title: `${driver} has arrived`, detail: pickupDetail }
        : {
            title: `${driver} may be at the wrong place`,
            detail: `They stopped ${formatDistance(trip.arrivalDistanceKm ?? 0)} from your pickup. Give them a call.`,
          };
    case 'outbound':
      return { title: 'You’re on your way', detail: `To ${trip.dropoff.label}` };
    case 'stay':
      return {
        title: `You’ve reached ${trip.dropoff.label}`,
        detail: `Return · ${formatRelativeDateTime(trip.returnAt ?? now, now)}\nTracking is paused until then`,
      };
    case 'return':
      return { title: 'You’re on your way back', detail: `To ${trip.pickup.label}` };
    case 'completed':
      return {
        title: 'Trip completed',
        detail: `Ended · ${formatRelativeDateTime(trip.endedAt ?? now, now)}`,
      };
    case 'cancelled':
      return cancellationTextByRule[trip.cancellation?.rule ?? 'adminClosed'];
  }
}

/** Adds the ETA. A stale position gives its age in place of an estimate that may be wrong. */
export function describeLiveStatus(
  trip: Trip,
  latestPing: LocationPing | undefined,
  now: EpochMs,
): LiveTripStatus {
  const status = { ...describeStage(trip, now), eta: null, signalNotice: null };
  if (!isTripTracked(trip)) return status;
  if (!latestPing) return { ...status, signalNotice: 'Waiting for the car’s location' };
  if (isPositionStale(latestPing.at, now)) {
    return { ...status, signalNotice: `Car last seen ${formatAge(latestPing.at, now)}` };
  }
  if (getTripStage(trip) === 'driverArrived') return status;

  const { arrivalAt, remainingKm, remainingMinutes } = estimateArrival(trip, latestPing, now);
  const eta = formatDuration(remainingMinutes);
  if (trip.status === 'enRoute') return { ...status, eta };
  return {
    title: `${trip.leg === 'return' ? 'Back' : 'Arriving'} at ${formatTime(arrivalAt)}`,
    detail: `${getTripTarget(trip).label} · ${formatDistance(remainingKm)} to go`,
    eta,
    signalNotice: null,
  };
}

const STEPS = ['Confirmed', 'On the way', 'On trip', 'Completed'];
const ROUND_TRIP_STEPS = ['Picked up', 'On trip', 'Return', 'Completed'];

/** Null for a trip that is unpaid or cancelled. */
export function getTripProgress(trip: Trip): { steps: string[]; currentIndex: number } | null {
  const stage = getTripStage(trip);
  if (stage === 'awaitingPayment' || stage === 'cancelled') return null;
  // Five labels do not fit a small phone, so a started round trip shows its remaining steps.
  if (trip.tripType === 'round' && trip.status === 'inProgress') {
    return { steps: ROUND_TRIP_STEPS, currentIndex: stage === 'return' ? 2 : 1 };
  }
  const indexByStage = {
    scheduled: 0,
    driverOnTheWay: 1,
    driverArrived: 1,
    outbound: 2,
    stay: 2,
    return: 2,
    completed: 3,
  };
  return { steps: STEPS, currentIndex: indexByStage[stage] };
}

/** Null when nothing is refunded. */
export function describeRefund({ refundStatus, refundAmount }: Trip): TripStatusText | null {
  if (refundStatus === 'none') return null;
  const amount = formatAmount(refundAmount);
  return refundStatus === 'paid'
    ? { title: `${amount} refunded`, detail: 'It was sent to the card you paid with.' }
    : {
        title: `${amount} refund on its way`,
        detail: 'It goes to the card you paid with. You don’t need to do anything.',
      };
}

export const formatShareMessage = (trip: Trip, shareUrl: string): string =>
  `Follow my Farelane trip from ${formatRoute(trip)} in ${trip.vehicle.plate}: ${shareUrl}`;

export function formatPassengerMessage(
  trip: Trip,
  driverPhone: string,
  pickupCode: string,
): string {
  const { carModel, plate, driverName } = trip.vehicle;
  return [
    `Your cab from ${formatRoute(trip)} is booked for ${formatDateTime(trip.pickupAt)}.`,
    `Car: ${carModel}, ${plate} (${getCompanyName(trip.operator)})`,
    `Driver: ${driverName}, ${formatPhone(driverPhone)}`,
    `Pickup code: ${pickupCode}. Tell the driver once you’ve checked the plate.`,
  ].join('\n');
}
