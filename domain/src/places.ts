import * as z from 'zod';

import { createOptionalTextSchema, createRequiredTextSchema } from './fields';
import { type Coordinates, coordinatesSchema, roundCoordinates } from './geography';
import { limits } from './limits';

export const placeTypes = [
  'city',
  'town',
  'locality',
  'airport',
  'railwayStation',
  'busStation',
  'landmark',
] as const;
export type PlaceType = (typeof placeTypes)[number];

/** A locality or landmark, at a precision that any approved operator may see. */
export interface Place extends Coordinates {
  label: string;
}

export interface PlaceResult extends Place {
  /** Tells namesakes apart: "Mysuru, Karnataka". */
  secondaryLabel: string;
  placeType: PlaceType;
}

/** An exact pin. `label` names its locality or landmark; `address` is the building and street. */
export const exactPlaceSchema = coordinatesSchema.extend({
  label: createRequiredTextSchema('Choose a place'),
  address: createOptionalTextSchema(limits.maxAddressLength),
});
export type ExactPlace = z.output<typeof exactPlaceSchema>;

export const toPublicPlace = (place: Place): Place => ({
  label: place.label,
  ...roundCoordinates(place),
});

export interface RouteEstimate {
  distanceKm: number;
  durationMinutes: number;
  estimationMethod: 'roadNetwork' | 'straightLine';
}

export const savedPlaceSchema = z.strictObject({
  kind: z.enum(['home', 'work', 'other']),
  name: createRequiredTextSchema('Enter a name for this place'),
  place: exactPlaceSchema,
});

/** `users/{userId}/savedPlaces/{id}`. The id is a slot, "0" to "9", so rules can cap the count. */
export interface SavedPlace extends z.output<typeof savedPlaceSchema> {
  id: string;
}

/** "Koramangala to Mysore Palace" */
export const formatRoute = ({ pickup, dropoff }: { pickup: Place; dropoff: Place }): string =>
  `${pickup.label} to ${dropoff.label}`;
