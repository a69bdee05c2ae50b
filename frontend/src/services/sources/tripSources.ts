import {
  activeTripStatuses,
  type LocationPing,
  type Role,
  type Trip,
  type TripSecrets,
} from '@farelane/domain';
import { limit, orderBy, where } from 'firebase/firestore';

import { createDocumentSource, createListSource } from './source';

const MAX_ACTIVE_TRIP_COUNT = 100;
/** Ten minutes of driving: the trail behind the vehicle. */
const TRAIL_PING_COUNT = 60;

const ownerFieldByRole = { rider: 'riderId', operator: 'operatorId' } as const;

export const getTripSource = (tripId: string) =>
  createDocumentSource<Trip>(`trips/${tripId}`, { isPersisted: true });

export const getTripSecretsSource = (tripId: string) =>
  createDocumentSource<TripSecrets>(`trips/${tripId}/private/secrets`, { isPersisted: true });

/** Soonest pickup first. */
export const getActiveTripsSource = (role: Role, userId: string) =>
  createListSource<Trip>({
    key: `activeTrips:${userId}`,
    path: 'trips',
    isPersisted: true,
    constraints: [
      where(ownerFieldByRole[role], '==', userId),
      where('status', 'in', activeTripStatuses),
      orderBy('pickupAt'),
      limit(MAX_ACTIVE_TRIP_COUNT),
    ],
  });

/** Most recently ended first. */
export const getEndedTripsSource = (role: Role, userId: string, maxCount: number) =>
  createListSource<Trip>({
    key: `endedTrips:${userId}:${maxCount}`,
    path: 'trips',
    constraints: [
      where(ownerFieldByRole[role], '==', userId),
      where('endedAt', '>', 0),
      orderBy('endedAt', 'desc'),
      limit(maxCount),
    ],
  });

/** Newest first by the time of the fix, so that a late upload never moves the marker back. */
export const getRecentPingsSource = (tripId: string) =>
  createListSource<LocationPing>({
    key: `recentPings:${tripId}`,
    path: `trips/${tripId}/pings`,
    constraints: [orderBy('at', 'desc'), limit(TRAIL_PING_COUNT)],
  });
