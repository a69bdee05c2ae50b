import { getDistanceKm, type BoundingBox, type Coordinates } from '@farelane/domain';

import { isInBounds } from './boundingBoxes';

interface Island extends BoundingBox {
  name: string;
  /** For an archipelago: two points further apart than this are on different islands. */
  maxSpanKm?: number;
}

// The first match counts, so a small island precedes a box that overlaps it.
const ISLANDS: Island[] = [
  { name: 'Swaraj Dweep', south: 11.87, north: 12.07, west: 92.91, east: 93.08 },
  { name: 'Shaheed Dweep', south: 11.79, north: 11.87, west: 92.99, east: 93.1 },
  { name: 'Great Andaman', south: 11.2, north: 14, west: 92, east: 94.4 },
  { name: 'Little Andaman', south: 10.3, north: 11.2, west: 92, east: 93 },
  { name: 'Great Nicobar', south: 6.6, north: 7.25, west: 93.5, east: 94.1 },
  { name: 'Nicobar Islands', south: 7.25, north: 9.5, west: 92.5, east: 94, maxSpanKm: 16 },
  { name: 'Lakshadweep', south: 8, north: 12.5, west: 71.5, east: 74.1, maxSpanKm: 10 },
  { name: 'Elephanta Island', south: 18.952, north: 18.975, west: 72.92, east: 72.945 },
  { name: 'Sri Lanka', south: 5.8, north: 9.9, west: 79.6, east: 82 },
  { name: 'Maldives', south: -1, north: 7.2, west: 72.4, east: 74, maxSpanKm: 10 },
];

/** The island without a bridge to the mainland that holds `point`, if any. */
export const findIsland = (point: Coordinates): Island | undefined =>
  ISLANDS.find((island) => isInBounds(point, island));

export function isSeparatedBySea(from: Coordinates, to: Coordinates): boolean {
  const island = findIsland(from);
  return island !== findIsland(to) || getDistanceKm(from, to) > (island?.maxSpanKm ?? Infinity);
}
