import type { Coordinates, PlaceResult } from '@farelane/domain';

export interface IndexedPlace extends PlaceResult {
  /** From 0 to 1. For a settlement it grows with the logarithm of the population. */
  importance: number;
  /** Approximate extent of a settlement; 0 for a region, airport, station or landmark. */
  radiusKm: number;
}

/** What a place can be found by. Each name is a list of terms from `tokenizeText`. */
export interface PlaceTerms {
  /** The label comes first. */
  names: string[][];
  codes: string[];
  /** City, district, state and kind: these confirm a match but cannot make one. */
  context: string[];
}

export interface RoadNode extends Coordinates {
  edges: [nodeIndex: number, lengthKm: number][];
}

// `npm run build:places` writes these files. `require` parses each once, on first use, and keeps
// it from the type checker. The backend build copies them beside the bundle.

/** Sorted by descending importance. */
export const loadPlaces = (): IndexedPlace[] =>
  require('../../../data/generated/places.generated.json');

/** In the order of `loadPlaces`. */
export const loadPlaceTerms = (): PlaceTerms[] =>
  require('../../../data/generated/placeTerms.generated.json');

export const loadRoadGraph = (): RoadNode[] =>
  require('../../../data/generated/roadGraph.generated.json');

export function toPlaceResult(place: IndexedPlace): PlaceResult {
  const { label, secondaryLabel, placeType, lat, lng } = place;
  return { label, secondaryLabel, placeType, lat, lng };
}
