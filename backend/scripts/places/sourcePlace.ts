import { getDistanceKm, type Coordinates, type PlaceResult } from '@farelane/domain';

import { tokenizeText } from '../../src/services/places/tokenizeText';

/** A place during the build, before it is split into the generated files. */
export interface SourcePlace extends Coordinates {
  label: string;
  placeType: PlaceResult['placeType'];
  /** The city that holds the place, or else its district. Empty when unknown. */
  area: string;
  state: string;
  /** Curated names. Those of a city also find the places in it. */
  aliases: string[];
  /** Names from the data packages, in Latin and Indian scripts. */
  alternateNames: string[];
  codes: string[];
  population: number | null;
  elevationMetres: number | null;
  /** A holiday region such as Coorg: it can be searched for, but never names a pin. */
  isRegion?: boolean;
  /** The least importance, whatever the population. */
  minImportance: number;
}

const toNameKey = (name: string): string => tokenizeText(name).join('');

export const getNames = (place: SourcePlace): string[] => [
  place.label,
  ...place.aliases,
  ...place.alternateNames,
];

export function isSamePlace(a: SourcePlace, b: SourcePlace, maxDistanceKm: number): boolean {
  if (getDistanceKm(a, b) > maxDistanceKm) return false;
  const hasName = (place: SourcePlace, name: string): boolean =>
    getNames(place).map(toNameKey).includes(toNameKey(name));
  return [a.label, ...a.aliases].some((name) => hasName(b, name)) || hasName(a, b.label);
}

/** About 15 km for a city of 9 million people, 5 km for 1 million, and never under 2 km. */
export const getSettlementRadiusKm = ({ population }: SourcePlace): number =>
  Math.max(2, Math.sqrt(population ?? 0) / 200);
