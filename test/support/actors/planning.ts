// Stored documents of a rider's places and history, for tests that need many of them quickly.
import { randomUUID } from 'node:crypto';

import { HOUR_MS, type SavedPlace, type Trip, type TripRequest } from '@farelane/domain';

import { buildRequest, buildTrip } from '../builders/documents';
import { KORAMANGALA, MYSORE_PALACE } from '../builders/samples';
import type { Actor } from './actors';
import { writeDocument } from './database';

export const HOME: SavedPlace = {
  id: '0',
  kind: 'home',
  name: 'Home',
  place: { label: 'Jayanagar', address: '41, 9th Main Road', lat: 12.9299, lng: 77.5826 },
};

export const WORK: SavedPlace = {
  id: '1',
  kind: 'work',
  name: 'Work',
  place: { label: 'Whitefield', address: null, lat: 12.9698, lng: 77.75 },
};

export async function storeSavedPlaces(rider: Actor, places: SavedPlace[]): Promise<void> {
  await Promise.all(
    places.map((place) => writeDocument(`users/${rider.id}/savedPlaces/${place.id}`, place)),
  );
}

export async function storeEndedTrip(
  rider: Actor,
  endedAt: number,
  overrides: Partial<Trip> = {},
): Promise<Trip> {
  const trip = buildTrip({
    id: randomUUID(),
    riderId: rider.id,
    operatorId: randomUUID(),
    status: 'completed',
    createdAt: endedAt - 5 * HOUR_MS,
    pickupAt: endedAt - 3 * HOUR_MS,
    startedAt: endedAt - 3 * HOUR_MS,
    endedAt,
    nextDeadlineAt: null,
    ...overrides,
  });
  await writeDocument(`trips/${trip.id}`, trip);
  return trip;
}

export async function storeExpiredRequest(
  rider: Actor,
  createdAt: number,
  overrides: Partial<TripRequest> = {},
): Promise<TripRequest> {
  const request = buildRequest({
    id: randomUUID(),
    riderId: rider.id,
    status: 'expired',
    createdAt,
    expiresAt: createdAt + 2 * HOUR_MS,
    pickupAt: createdAt + 4 * HOUR_MS,
    ...overrides,
  });
  await writeDocument(`requests/${request.id}/private/details`, {
    riderId: rider.id,
    pickup: KORAMANGALA,
    dropoff: MYSORE_PALACE,
    passenger: null,
  });
  await writeDocument(`requests/${request.id}`, request);
  return request;
}
