import {
  getDistanceKm,
  type BoundingBox,
  type Coordinates,
  type PlaceResult,
} from '@farelane/domain';

import { filterNearby, isInBounds } from './boundingBoxes';
import { findMinimum } from './findMinimum';
import { loadPlaces, toPlaceResult, type IndexedPlace } from './placeData';

const MAX_DISTANCE_KM = 50;

const isSettlement = (place: IndexedPlace): boolean => place.radiusKm > 0;

/** Names a point by its nearest locality or town; null when none lies within 50 km. */
export function findNearestPlace(coordinates: Coordinates): PlaceResult | null {
  const getCentreDistanceKm = (place: IndexedPlace): number => getDistanceKm(coordinates, place);
  const getEdgeDistanceKm = (place: IndexedPlace): number =>
    getCentreDistanceKm(place) - place.radiusKm;

  const settlements = filterNearby(loadPlaces(), coordinates, MAX_DISTANCE_KM).filter(
    (place) => isSettlement(place) && getCentreDistanceKm(place) <= MAX_DISTANCE_KM,
  );
  const enclosingSettlements = settlements.filter((place) => getEdgeDistanceKm(place) <= 0);
  const enclosingLocalities = enclosingSettlements.filter(
    (place) => place.placeType === 'locality',
  );
  const nearestPlace =
    findMinimum(enclosingLocalities, getCentreDistanceKm) ??
    findMinimum(enclosingSettlements, getCentreDistanceKm) ??
    findMinimum(settlements, getEdgeDistanceKm);
  return nearestPlace && toPlaceResult(nearestPlace);
}

/** The cities, towns and localities in `boundingBox`, most important first. */
export function findPlacesInBounds(boundingBox: BoundingBox, limit: number): PlaceResult[] {
  return loadPlaces()
    .filter((place) => isSettlement(place) && isInBounds(place, boundingBox))
    .slice(0, limit)
    .map(toPlaceResult);
}
