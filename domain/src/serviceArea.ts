import ngeohash from 'ngeohash';

import { getExpectedEndAt } from './eta';
import { type Coordinates, getBoundingBox, getDistanceKm } from './geography';
import { clampNumber } from './numbers';
import type { ServiceArea } from './operators';
import type { RequestPreview } from './requests';
import { DAY_MS } from './time';
import type { Trip } from './trips';
import { isSameOrLargerCarType } from './vehicles';

/** Geohash lengths from coarse to fine: cells of about 1,250, 156, 39 and 5 km. */
const CELL_PRECISIONS = [2, 3, 4, 5];
/** Firestore's limit on the values of one `array-contains-any` filter. */
const MAX_CELL_COUNT = 30;
const RETURN_LEG_PICKUP_RADIUS_KM = 30;

/** The cell of each precision that holds `point`. */
export const getPointCells = (point: Coordinates): string[] =>
  CELL_PRECISIONS.map((precision) => ngeohash.encode(point.lat, point.lng, precision));

function getIntersectingCells(area: ServiceArea, precision: number): string[] {
  const { serviceCentre: centre, serviceRadiusKm: radiusKm } = area;
  const { south, west, north, east } = getBoundingBox(centre, radiusKm);
  return ngeohash.bboxes(south, west, north, east, precision).filter((cell) => {
    const [minLat, minLng, maxLat, maxLng] = ngeohash.decode_bbox(cell);
    const nearestPoint = {
      lat: clampNumber(centre.lat, minLat, maxLat),
      lng: clampNumber(centre.lng, minLng, maxLng),
    };
    // The clamped point is only close to the nearest one on a sphere, hence the margin.
    return getDistanceKm(centre, nearestPoint) <= radiusKm * 1.001;
  });
}

/** The finest cells that cover the area and fit in one query. */
export function getServiceCells(area: ServiceArea): string[] {
  let finestCells: string[] = [];
  for (const precision of CELL_PRECISIONS) {
    const cells = getIntersectingCells(area, precision);
    if (cells.length > MAX_CELL_COUNT) break;
    finestCells = cells;
  }
  return finestCells;
}

export const isInServiceArea = (point: Coordinates, area: ServiceArea): boolean =>
  getDistanceKm(area.serviceCentre, point) <= area.serviceRadiusKm;

/** Where a car that ends `trip` away from home could pick up, or null if it has no empty leg. */
export function getReturnLegArea(trip: Trip, homeArea: ServiceArea): ServiceArea | null {
  const isBooked = trip.paymentRef !== null && trip.status !== 'cancelled';
  if (!isBooked || trip.tripType === 'round' || isInServiceArea(trip.dropoff, homeArea))
    return null;
  return { serviceCentre: trip.dropoff, serviceRadiusKm: RETURN_LEG_PICKUP_RADIUS_KM };
}

/** Whether `request` takes the car of `trip` back home within a day of that trip's end. */
export function isReturnLegMatch(
  request: RequestPreview,
  trip: Trip,
  homeArea: ServiceArea,
): boolean {
  const returnLegArea = getReturnLegArea(trip, homeArea);
  const waitMs = request.pickupAt - (trip.endedAt ?? getExpectedEndAt(trip));
  return (
    returnLegArea !== null &&
    request.tripType === 'oneWay' &&
    isSameOrLargerCarType(trip.vehicle.carType, request.carType) &&
    isInServiceArea(request.pickup, returnLegArea) &&
    isInServiceArea(request.dropoff, homeArea) &&
    waitMs >= 0 &&
    waitMs <= DAY_MS
  );
}
