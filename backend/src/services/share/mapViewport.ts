import { type BoundingBox, type Coordinates, getDistanceKm } from '@farelane/domain';

export const MAP_WIDTH = 360;
export const MAP_HEIGHT = 240;

const PADDING = 40;
const KM_PER_LAT_DEGREE = getDistanceKm({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });
/** Pickup and drop-off are rounded to about 1 km, so a closer view would misplace them. */
const MAX_PIXELS_PER_KM = 40;

export interface Point {
  x: number;
  y: number;
}

export interface MapViewport {
  bounds: BoundingBox;
  pixelsPerKm: number;
  toPoint: (coordinates: Coordinates) => Point;
}

function getRange(values: number[]): { middle: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, span: max - min };
}

/** An equirectangular projection that fits `positions` inside the map's padding. */
export function fitViewport(positions: readonly Coordinates[]): MapViewport {
  const lat = getRange(positions.map((position) => position.lat));
  const lng = getRange(positions.map((position) => position.lng));
  const kmPerLngDegree = KM_PER_LAT_DEGREE * Math.cos((lat.middle * Math.PI) / 180);
  const pixelsPerKm = Math.min(
    MAX_PIXELS_PER_KM,
    (MAP_WIDTH - 2 * PADDING) / (lng.span * kmPerLngDegree),
    (MAP_HEIGHT - 2 * PADDING) / (lat.span * KM_PER_LAT_DEGREE),
  );
  const pixelsPerLngDegree = pixelsPerKm * kmPerLngDegree;
  const pixelsPerLatDegree = pixelsPerKm * KM_PER_LAT_DEGREE;

  return {
    pixelsPerKm,
    bounds: {
      south: lat.middle - MAP_HEIGHT / 2 / pixelsPerLatDegree,
      north: lat.middle + MAP_HEIGHT / 2 / pixelsPerLatDegree,
      west: lng.middle - MAP_WIDTH / 2 / pixelsPerLngDegree,
      east: lng.middle + MAP_WIDTH / 2 / pixelsPerLngDegree,
    },
    toPoint: (coordinates) => ({
      x: Math.round(MAP_WIDTH / 2 + (coordinates.lng - lng.middle) * pixelsPerLngDegree),
      y: Math.round(MAP_HEIGHT / 2 - (coordinates.lat - lat.middle) * pixelsPerLatDegree),
    }),
  };
}
