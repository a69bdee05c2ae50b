import * as z from 'zod';

export const coordinatesSchema = z.strictObject({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

const EARTH_RADIUS_KM = 6371;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial bearing in degrees clockwise from north, in [0, 360). */
export function getBearing(from: Coordinates, to: Coordinates): number {
  const lngDelta = toRadians(to.lng - from.lng);
  const east = Math.sin(lngDelta) * Math.cos(toRadians(to.lat));
  const north =
    Math.cos(toRadians(from.lat)) * Math.sin(toRadians(to.lat)) -
    Math.sin(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.cos(lngDelta);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

export interface BoundingBox {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function getBoundingBox(centre: Coordinates, radiusKm: number): BoundingBox {
  const latDelta = radiusKm / toRadians(EARTH_RADIUS_KM);
  const south = Math.max(-90, centre.lat - latDelta);
  const north = Math.min(90, centre.lat + latDelta);
  // A degree of longitude is shortest on the edge that is nearest to a pole.
  const lngDelta = latDelta / Math.cos(toRadians(Math.max(Math.abs(south), Math.abs(north))));
  return {
    south,
    west: Math.max(-180, centre.lng - lngDelta),
    north,
    east: Math.min(180, centre.lng + lngDelta),
  };
}

/** Drops every other field, so that a place can be passed to a strict coordinates schema. */
export function toCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat, lng };
}

/** Rounds to two decimal places, about 1 km, so that an open request does not reveal a door. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}

/** Points of a quadratic curve that stands for a planned route, since there is no road geometry. */
export function getArcPoints(from: Coordinates, to: Coordinates, segmentCount = 32): Coordinates[] {
  const curvature = to.lng >= from.lng ? 0.15 : -0.15;
  const control = {
    lat: (from.lat + to.lat) / 2 + (to.lng - from.lng) * curvature,
    lng: (from.lng + to.lng) / 2 - (to.lat - from.lat) * curvature,
  };
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const fraction = index / segmentCount;
    const interpolateAxis = (axis: keyof Coordinates): number =>
      (1 - fraction) ** 2 * from[axis] +
      2 * (1 - fraction) * fraction * control[axis] +
      fraction ** 2 * to[axis];
    return { lat: interpolateAxis('lat'), lng: interpolateAxis('lng') };
  });
}
