import { durations, limits } from './limits';
import type { EpochMs } from './time';
import type { Trip, TripStatus } from './trips';

const nextStatusesByStatus: Record<TripStatus, readonly TripStatus[]> = {
  awaitingPayment: ['confirmed', 'cancelled'],
  confirmed: ['enRoute', 'cancelled'],
  enRoute: ['inProgress', 'cancelled'],
  // Only an admin cancels after the pickup code.
  inProgress: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};

export const canTransitionTrip = (from: TripStatus, to: TripStatus): boolean =>
  nextStatusesByStatus[from].includes(to);

export const activeTripStatuses: readonly TripStatus[] = [
  'awaitingPayment',
  'confirmed',
  'enRoute',
  'inProgress',
];

export const isTripActive = (trip: Trip): boolean => activeTripStatuses.includes(trip.status);

/** Paid, with the pickup code not yet entered. */
export const isAwaitingPickup = (trip: Trip): boolean =>
  trip.status === 'confirmed' || trip.status === 'enRoute';

/** The status, split where the screens and the share page differ. */
export type TripStage =
  | 'awaitingPayment'
  | 'scheduled'
  | 'driverOnTheWay'
  | 'driverArrived'
  | 'outbound'
  | 'stay'
  | 'return'
  | 'completed'
  | 'cancelled';

export function getTripStage(trip: Trip): TripStage {
  switch (trip.status) {
    case 'confirmed':
      return 'scheduled';
    case 'enRoute':
      return trip.arrivedAt === null ? 'driverOnTheWay' : 'driverArrived';
    case 'inProgress':
      return trip.leg;
    default:
      return trip.status;
  }
}

/** Whether the vehicle's position is sent and shown. The stay of a round trip pauses it. */
export const isTripTracked = (trip: Trip): boolean =>
  trip.status === 'enRoute' || (trip.status === 'inProgress' && trip.leg !== 'stay');

export const isPositionStale = (pingAt: EpochMs, now: EpochMs): boolean =>
  now - pingAt > durations.stalePosition;

export type PickupCodeEntry =
  | { state: 'open'; triesLeft: number }
  | { state: 'locked'; until: EpochMs }
  | { state: 'replacementRequired' };

export function getPickupCodeEntry(trip: Trip, now: EpochMs): PickupCodeEntry {
  if (trip.codeLockCount >= limits.maxPickupCodeLocks) return { state: 'replacementRequired' };
  if (trip.codeLockedUntil !== null && now < trip.codeLockedUntil) {
    return { state: 'locked', until: trip.codeLockedUntil };
  }
  return { state: 'open', triesLeft: limits.maxPickupCodeTries - trip.wrongCodeCount };
}

export const canRateTrip = (trip: Trip, now: EpochMs): boolean =>
  trip.status === 'completed' &&
  trip.ratingStars === null &&
  trip.endedAt !== null &&
  now - trip.endedAt <= durations.ratingWindow;

export const isShareLinkExpired = (trip: Trip, now: EpochMs): boolean =>
  trip.endedAt !== null && now - trip.endedAt >= durations.shareLinkAfterEnd;
