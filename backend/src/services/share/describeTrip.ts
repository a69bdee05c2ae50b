import {
  type EpochMs,
  estimateArrival,
  formatDistance,
  formatDuration,
  formatRelativeDate,
  formatTime,
  getFirstName,
  getStartOfDay,
  getTraveller,
  getTripStage,
  isPositionStale,
  isTripTracked,
  type Trip,
  type TripStage,
} from '@farelane/domain';

import type { SharedTrip } from './loadSharedTrip';

export interface StatusBadge {
  label: string;
  tone: 'live' | 'primary' | 'success' | 'warning' | 'danger';
}

/** The one time that matters at this stage, such as the pickup or the estimated arrival. */
export interface KeyTime {
  label: string;
  time: string;
  detail: string;
  secondaryDetail: string | null;
}

interface TripDescription {
  badge: StatusBadge;
  headline: string;
  keyTime: KeyTime | null;
  notice: string | null;
}

const LIVE_BADGE: StatusBadge = { label: 'Live', tone: 'live' };

const badgeByStage: Record<TripStage, StatusBadge> = {
  awaitingPayment: { label: 'Not confirmed', tone: 'warning' },
  scheduled: { label: 'Scheduled', tone: 'primary' },
  driverOnTheWay: LIVE_BADGE,
  driverArrived: LIVE_BADGE,
  outbound: LIVE_BADGE,
  stay: { label: 'Round trip', tone: 'primary' },
  return: LIVE_BADGE,
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

const noticeByStage: Partial<Record<TripStage, string>> = {
  awaitingPayment: 'The booking is still being confirmed.',
  scheduled: 'The car appears on the map once the driver sets off.',
  stay: 'Location sharing resumes when the return journey starts.',
  completed: 'The car’s location is no longer shared.',
  cancelled: 'The car’s location is not shared.',
};

function getHeadline(trip: Trip): string {
  const traveller = getTraveller(trip);
  const name = traveller ? getFirstName(traveller.name) : 'The rider';
  const pickup = trip.pickup.label;
  const dropoff = trip.dropoff.label;
  const headlineByStage: Record<TripStage, string> = {
    awaitingPayment: `${name} is booking a trip to ${dropoff}`,
    scheduled: `${name} has booked a trip to ${dropoff}`,
    driverOnTheWay: `${name}’s driver is on the way to ${pickup}`,
    driverArrived: `${name}’s driver has arrived at ${pickup}`,
    outbound: `${name} is on the way to ${dropoff}`,
    stay: `${name} has reached ${dropoff}`,
    return: `${name} is on the way back to ${pickup}`,
    completed: `${name}’s trip to ${dropoff} has ended`,
    cancelled: `${name}’s trip to ${dropoff} was cancelled`,
  };
  return headlineByStage[getTripStage(trip)];
}

function describeTime(label: string, time: EpochMs | null, now: EpochMs): KeyTime | null {
  if (time === null) return null;
  const detail = formatRelativeDate(time, now);
  return { label, time: formatTime(time), detail, secondaryDetail: null };
}

function describeArrival(
  label: string,
  { trip, latestPing }: SharedTrip,
  now: EpochMs,
): KeyTime | null {
  if (!latestPing || isPositionStale(latestPing.at, now)) return null;
  const { arrivalAt, remainingMinutes, remainingKm } = estimateArrival(trip, latestPing, now);
  const isToday = getStartOfDay(arrivalAt) === getStartOfDay(now);
  return {
    label: isToday ? label : `${label} · ${formatRelativeDate(arrivalAt, now)}`,
    time: formatTime(arrivalAt),
    detail: formatDuration(remainingMinutes),
    secondaryDetail: `${formatDistance(remainingKm)} to go`,
  };
}

function getKeyTime(sharedTrip: SharedTrip, now: EpochMs): KeyTime | null {
  const { trip } = sharedTrip;
  switch (getTripStage(trip)) {
    case 'awaitingPayment':
    case 'scheduled':
    case 'driverArrived':
      return describeTime('Pickup', trip.pickupAt, now);
    case 'driverOnTheWay':
      return (
        describeArrival('Estimated arrival at pickup', sharedTrip, now) ??
        describeTime('Pickup', trip.pickupAt, now)
      );
    case 'outbound':
    case 'return':
      return describeArrival('Estimated arrival', sharedTrip, now);
    case 'stay':
      return describeTime('Return', trip.returnAt, now);
    case 'completed':
      return describeTime('Ended', trip.endedAt, now);
    case 'cancelled':
      return null;
  }
}

function getSignalStatus(
  { trip, latestPing }: SharedTrip,
  now: EpochMs,
): Pick<TripDescription, 'badge' | 'notice'> {
  if (isTripTracked(trip) && !latestPing) {
    return {
      badge: { label: 'No location yet', tone: 'warning' },
      notice: 'Waiting for the driver’s phone to send its location.',
    };
  }
  if (latestPing && isPositionStale(latestPing.at, now)) {
    return {
      badge: { label: 'Signal lost', tone: 'warning' },
      notice:
        'The driver’s phone has stopped sending its location, which can happen where coverage is weak. The map shows where the car was last seen.',
    };
  }
  const stage = getTripStage(trip);
  return { badge: badgeByStage[stage], notice: noticeByStage[stage] ?? null };
}

/** The share page's wording for the trip's current stage. */
export function describeTrip(sharedTrip: SharedTrip, now: EpochMs): TripDescription {
  return {
    ...getSignalStatus(sharedTrip, now),
    headline: getHeadline(sharedTrip.trip),
    keyTime: getKeyTime(sharedTrip, now),
  };
}
