import { getDistanceKm } from '@farelane/domain';

import { filterNearby } from '../../src/services/places/boundingBoxes';
import { findMinimum } from '../../src/services/places/findMinimum';
import { getNames, getSettlementRadiusKm, isSamePlace, type SourcePlace } from './sourcePlace';

const MAX_REPLACEMENT_DISTANCE_KM = 20;
const MIN_CITY_POPULATION = 100_000;
/** A settlement inside a city is its locality when the city is this many times larger. */
const MIN_CITY_TO_LOCALITY_RATIO = 10;

/** Each curated place replaces the nearby settlements of the same name, and inherits their data. */
export function replaceSettlements(
  settlements: SourcePlace[],
  curatedPlaces: SourcePlace[],
): SourcePlace[] {
  const replacedSettlements = new Set<SourcePlace>();
  const curatedLabels = new Set(curatedPlaces.map(({ label }) => label));
  const mergedPlaces = curatedPlaces.map((place) => {
    const duplicates = filterNearby(settlements, place, MAX_REPLACEMENT_DISTANCE_KM)
      .filter((settlement) => settlement.minImportance === 0)
      .filter((settlement) =>
        isSamePlace(place, { ...settlement, alternateNames: [] }, MAX_REPLACEMENT_DISTANCE_KM),
      );
    duplicates.forEach((duplicate) => replacedSettlements.add(duplicate));
    const largest = findMinimum(duplicates, ({ population }) => -(population ?? 0));
    return {
      ...place,
      area: place.area || (largest?.area ?? ''),
      // GeoNames lists "New Delhi" as a name of Delhi.
      alternateNames: duplicates.flatMap(getNames).filter((name) => !curatedLabels.has(name)),
      population: largest?.population ?? null,
      elevationMetres: largest?.elevationMetres ?? null,
    };
  });
  return [...mergedPlaces, ...settlements.filter((place) => !replacedSettlements.has(place))];
}

/** Tells cities, towns and localities apart, by population and by what encloses them. */
export function classifySettlements(settlements: SourcePlace[]): SourcePlace[] {
  const isCity = ({ population }: SourcePlace): boolean => (population ?? 0) >= MIN_CITY_POPULATION;
  const cities = settlements.filter((place) => place.placeType === 'town' && isCity(place));

  return settlements.map((place) => {
    if (place.placeType !== 'town') return place;
    const enclosingCities = cities.filter(
      (city) =>
        city.state === place.state &&
        (city.population ?? 0) >= (place.population ?? 0) * MIN_CITY_TO_LOCALITY_RATIO &&
        getDistanceKm(city, place) <= getSettlementRadiusKm(city),
    );
    const city = findMinimum(enclosingCities, (other) => getDistanceKm(other, place));
    const isCurated = place.minImportance > 0;
    if (city && !isCurated) return { ...place, placeType: 'locality', area: city.label };
    return isCity(place) ? { ...place, placeType: 'city' } : place;
  });
}
