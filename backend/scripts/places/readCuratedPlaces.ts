import { getDistanceKm, type Coordinates } from '@farelane/domain';
import { getAirportByIata } from 'airport-data-js';
import { z } from 'zod';

import { filterNearby } from '../../src/services/places/boundingBoxes';
import { findMinimum } from '../../src/services/places/findMinimum';
import { latColumn, listColumn, lngColumn, nameColumn, readCuratedRows } from './readCuratedRows';
import type { SourcePlace } from './sourcePlace';

const MAX_CITY_DISTANCE_KM = 80;
/** A holiday destination ranks like a city of 300,000 people, however few live there. */
const CURATED_TOWN_IMPORTANCE = 0.76;
const LARGE_AIRPORT_IMPORTANCE = 0.8;
const AIRPORT_IMPORTANCE = 0.68;

const FILES_OF_PLACES_IN_CITIES = [
  { fileName: 'regions.csv', placeType: 'town', minImportance: 0.8 },
  { fileName: 'localities.csv', placeType: 'locality', minImportance: 0.72 },
  { fileName: 'railwayStations.csv', placeType: 'railwayStation', minImportance: 0.68 },
  { fileName: 'busStations.csv', placeType: 'busStation', minImportance: 0.66 },
  { fileName: 'landmarks.csv', placeType: 'landmark', minImportance: 0.7 },
] as const;

const placeRowSchema = z.object({
  label: nameColumn,
  lat: latColumn,
  lng: lngColumn,
  aliases: listColumn,
  codes: listColumn.default([]),
});
const townRowSchema = placeRowSchema.extend({ state: nameColumn });
const cityPlaceRowSchema = placeRowSchema.extend({ city: nameColumn });
const airportRowSchema = z.object({
  code: z.string().length(3),
  label: nameColumn,
  city: nameColumn,
  // Empty where the package's coordinates are right.
  lat: z.literal('').or(latColumn),
  lng: z.literal('').or(lngColumn),
  aliases: listColumn,
});

const NO_PACKAGE_DATA = { alternateNames: [], population: null, elevationMetres: null };

function findArea(row: Coordinates & { label: string; city: string }, towns: SourcePlace[]) {
  const city = findMinimum(
    filterNearby(towns, row, MAX_CITY_DISTANCE_KM).filter(({ label }) => label === row.city),
    (town) => getDistanceKm(town, row),
  );
  if (!city) {
    throw new Error(`No city "${row.city}" within ${MAX_CITY_DISTANCE_KM} km of "${row.label}"`);
  }
  return { area: city.label, state: city.state };
}

export function readCuratedTowns(): SourcePlace[] {
  return readCuratedRows('towns.csv', townRowSchema).map((row) => ({
    ...row,
    ...NO_PACKAGE_DATA,
    placeType: 'town',
    area: '',
    minImportance: CURATED_TOWN_IMPORTANCE,
  }));
}

export function readPlacesInCities(towns: SourcePlace[]): SourcePlace[] {
  return FILES_OF_PLACES_IN_CITIES.flatMap(({ fileName, placeType, minImportance }) =>
    readCuratedRows(fileName, cityPlaceRowSchema).map((row) => ({
      ...row,
      ...NO_PACKAGE_DATA,
      ...findArea(row, towns),
      placeType,
      isRegion: placeType === 'town',
      minImportance,
    })),
  );
}

/** The curated file selects and names the airports; the package supplies the rest. */
export function readAirports(towns: SourcePlace[]): Promise<SourcePlace[]> {
  return Promise.all(
    readCuratedRows('airports.csv', airportRowSchema).map(async (row) => {
      const [airport] = await getAirportByIata(row.code);
      if (!airport) throw new Error(`airport-data-js has no airport with code ${row.code}`);
      const coordinates = {
        lat: row.lat || Number(airport.latitude),
        lng: row.lng || Number(airport.longitude),
      };
      return {
        ...NO_PACKAGE_DATA,
        ...coordinates,
        ...findArea({ ...row, ...coordinates }, towns),
        label: row.label,
        placeType: 'airport',
        aliases: row.aliases,
        alternateNames: [airport.airport],
        codes: [row.code],
        minImportance:
          airport.type === 'large_airport' ? LARGE_AIRPORT_IMPORTANCE : AIRPORT_IMPORTANCE,
      };
    }),
  );
}
