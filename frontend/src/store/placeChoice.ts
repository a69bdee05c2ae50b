import { coordinatesSchema, type ExactPlace, type PlaceResult, placeTypes } from '@farelane/domain';
import { z } from 'zod';

/** A place as the rider chose it, before it is validated and sent. */
export const placeChoiceSchema = coordinatesSchema.extend({
  /** Always a name from the address index, since operators see it before they are booked. */
  label: z.string(),
  secondaryLabel: z.string(),
  /** The building and street, as typed. */
  address: z.string(),
  kind: z.enum([...placeTypes, 'pin', 'currentLocation']),
});
export type PlaceChoice = z.infer<typeof placeChoiceSchema>;

export function fromPlaceResult(result: PlaceResult, address = ''): PlaceChoice {
  const { label, secondaryLabel, lat, lng, placeType } = result;
  return { label, secondaryLabel, lat, lng, address, kind: placeType };
}

export function fromExactPlace({ label, lat, lng, address }: ExactPlace): PlaceChoice {
  return { label, secondaryLabel: '', lat, lng, address: address ?? '', kind: 'pin' };
}

export function toExactPlace({ label, lat, lng, address }: PlaceChoice): ExactPlace {
  return { label, lat, lng, address: address.trim() || null };
}

/** The coordinates of an area are its centre, which a driver cannot use as a door. */
export const isArea = (kind: PlaceChoice['kind']): boolean =>
  kind === 'city' || kind === 'town' || kind === 'locality';

export const isSamePlace = (first: PlaceChoice, second: PlaceChoice): boolean =>
  first.lat === second.lat && first.lng === second.lng;
