import { getDistanceKm } from '@farelane/domain';

import { findMinimum } from '../../src/services/places/findMinimum';
import type { IndexedPlace, PlaceTerms } from '../../src/services/places/placeData';
import { tokenizeText } from '../../src/services/places/tokenizeText';
import { getNames, getSettlementRadiusKm, type SourcePlace } from './sourcePlace';

const ASSUMED_POPULATION = 5_000;
const MAX_POPULATION = 15_000_000;
const LOCALITY_RADIUS_KM = 2.5;

const KIND_TERMS: Record<SourcePlace['placeType'], string> = {
  city: 'city',
  town: 'town',
  locality: '',
  airport: 'international domestic airport terminal',
  railwayStation: 'railway train station junction',
  busStation: 'bus stand station terminal terminus stop',
  landmark: '',
};

const roundTo = (value: number, digitCount: number): number => Number(value.toFixed(digitCount));

function getImportance({ population, minImportance }: SourcePlace): number {
  const populationImportance =
    Math.log(population ?? ASSUMED_POPULATION) / Math.log(MAX_POPULATION);
  return Math.min(1, Math.max(minImportance, populationImportance));
}

function getRadiusKm(place: SourcePlace): number {
  if (place.placeType === 'locality') return LOCALITY_RADIUS_KM;
  const isSettlement = place.placeType === 'city' || place.placeType === 'town';
  return isSettlement && !place.isRegion ? getSettlementRadiusKm(place) : 0;
}

function getSecondaryLabel({ label, area, state, placeType }: SourcePlace): string {
  const isAreaInformative = placeType !== 'city' && ![label, state, ''].includes(area);
  if (isAreaInformative) return `${area}, ${state}`;
  return label === state ? 'India' : state;
}

function toIndexedPlace(place: SourcePlace): IndexedPlace {
  const { label, placeType } = place;
  return {
    label,
    secondaryLabel: getSecondaryLabel(place),
    placeType,
    lat: roundTo(place.lat, 4),
    lng: roundTo(place.lng, 4),
    importance: roundTo(getImportance(place), 3),
    radiusKm: roundTo(getRadiusKm(place), 1),
  };
}

function toPlaceTerms(place: SourcePlace, areaAliases: string[]): PlaceTerms {
  // "Mysuru Palace" is also "Mysore Palace".
  const namesWithAreaAlias = [place.label, ...place.aliases]
    .filter((name) => name !== place.area && name.includes(place.area))
    .flatMap((name) => areaAliases.map((alias) => name.replace(place.area, alias)));
  const names = [...getNames(place), ...namesWithAreaAlias].map(tokenizeText);
  // "Anna Nagar" is also "Annanagar".
  const joinedNames = [place.label, ...place.aliases]
    .map(tokenizeText)
    .filter((terms) => terms.length === 2 && getRadiusKm(place) > 0)
    .map((terms) => [terms.join('')]);
  const uniqueNames = new Map([...names, ...joinedNames].map((terms) => [terms.join(' '), terms]));
  const contextTexts = [place.area, ...areaAliases, place.state, KIND_TERMS[place.placeType]];
  return {
    names: [...uniqueNames.values()],
    codes: place.codes.map((code) => code.toLowerCase()),
    context: [...new Set(contextTexts.flatMap(tokenizeText))],
  };
}

/** Replaces a district's old spelling with the name of its town: Mysore becomes Mysuru. */
function findAreaTown(place: SourcePlace, curatedTowns: SourcePlace[]): SourcePlace | null {
  return findMinimum(
    curatedTowns.filter(
      ({ label, aliases, state }) =>
        state === place.state && (label === place.area || aliases.includes(place.area)),
    ),
    (town) => getDistanceKm(town, place),
  );
}

/** Where a district holds two places of one name, the lesser is described by its nearest town. */
function distinguishNamesakes(places: IndexedPlace[]): IndexedPlace[] {
  const usedDescriptions = new Set<string>();
  return places.map((place) => {
    const description = `${place.label}, ${place.secondaryLabel}`;
    const isDuplicate = usedDescriptions.has(description);
    usedDescriptions.add(description);
    if (!isDuplicate) return place;
    const nearestTown = findMinimum(
      places.filter((other) => other.label !== place.label && other.radiusKm > 0),
      (other) => getDistanceKm(other, place),
    );
    return nearestTown
      ? { ...place, secondaryLabel: `Near ${nearestTown.label}, ${place.secondaryLabel}` }
      : place;
  });
}

export function buildSearchData(sourcePlaces: SourcePlace[], curatedTowns: SourcePlace[]) {
  const entries = sourcePlaces
    .map((sourcePlace) => {
      const areaTown = findAreaTown(sourcePlace, curatedTowns);
      const place = { ...sourcePlace, area: areaTown?.label ?? sourcePlace.area };
      return { place: toIndexedPlace(place), terms: toPlaceTerms(place, areaTown?.aliases ?? []) };
    })
    .sort((a, b) => b.place.importance - a.place.importance);
  return {
    places: distinguishNamesakes(entries.map(({ place }) => place)),
    placeTerms: entries.map(({ terms }) => terms),
  };
}
