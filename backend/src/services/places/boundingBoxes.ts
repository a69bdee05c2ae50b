import { getBoundingBox, type BoundingBox, type Coordinates } from '@farelane/domain';

export function isInBounds({ lat, lng }: Coordinates, bounds: BoundingBox): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** The points within a square around `centre`: a cheap filter before exact distances. */
export function filterNearby<Point extends Coordinates>(
  points: Point[],
  centre: Coordinates,
  radiusKm: number,
): Point[] {
  const bounds = getBoundingBox(centre, radiusKm);
  return points.filter((point) => isInBounds(point, bounds));
}
