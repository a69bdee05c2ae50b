import {
  CommandError,
  estimateDurationMinutes,
  getDistanceKm,
  type Coordinates,
  type RouteEstimate,
} from '@farelane/domain';

import { filterNearby } from './boundingBoxes';
import { findMinimum } from './findMinimum';
import { findShortestPathKm } from './findShortestPath';
import { findIsland, isSeparatedBySea } from './islands';
import { loadRoadGraph, type RoadNode } from './placeData';

/** Road kilometres per kilometre of graph path; `docs/places.md` describes the fit. */
const ROAD_NETWORK_FACTOR = 1.03;
/** Long routes stray further from the shortest path: 4% more for each 1,000 km. */
const DETOUR_RATIO_PER_KM = 0.00004;
const STRAIGHT_LINE_FACTOR = 1.26;
/** Streets wind more than highways, so the first 30 km of a trip count 25% extra. */
const STREET_DISTANCE_KM = 30;
const STREET_DETOUR_RATIO = 0.25;
const MAX_NODE_DISTANCE_KM = 80;

function findNearestNode(point: Coordinates): RoadNode | null {
  return findMinimum(filterNearby(loadRoadGraph(), point, MAX_NODE_DISTANCE_KM), (node) =>
    getDistanceKm(point, node),
  );
}

/**
 * What minor roads, climbs, sea and foreign land add to the straight line between the towns nearest to each
 * end. Null where the graph does not cover both ends.
 */
function findDetourKm(pickup: Coordinates, dropoff: Coordinates): number | null {
  if (findIsland(pickup)) return null;
  const start = findNearestNode(pickup);
  const goal = findNearestNode(dropoff);
  if (!start || !goal) return null;
  const pathKm = findShortestPathKm(loadRoadGraph(), start, goal);
  if (pathKm === null) return null;
  if (start === goal) return 0;
  const townDistanceKm = getDistanceKm(start, goal);
  // A short trip that happens to lie between two towns bears only its share of their detour.
  const share = Math.min(1, getDistanceKm(pickup, dropoff) / townDistanceKm);
  return (pathKm - townDistanceKm) * share;
}

function getNetworkRoadKm(straightKm: number, detourKm: number): number {
  const pathKm = straightKm + detourKm;
  const streetDetourKm = Math.min(straightKm, STREET_DISTANCE_KM) * STREET_DETOUR_RATIO;
  return pathKm * ROAD_NETWORK_FACTOR * (1 + pathKm * DETOUR_RATIO_PER_KM) + streetDetourKm;
}

/** @throws CommandError `noRoadConnection` when the sea separates the two points. */
export function estimateRoute(pickup: Coordinates, dropoff: Coordinates): RouteEstimate {
  if (isSeparatedBySea(pickup, dropoff)) {
    throw new CommandError(
      'noRoadConnection',
      `No road connects pickup on ${findIsland(pickup)?.name ?? 'the mainland'} ` +
        `and dropoff on ${findIsland(dropoff)?.name ?? 'the mainland'}`,
    );
  }
  const straightKm = getDistanceKm(pickup, dropoff);
  const detourKm = findDetourKm(pickup, dropoff);
  const roadKm =
    detourKm === null ? straightKm * STRAIGHT_LINE_FACTOR : getNetworkRoadKm(straightKm, detourKm);
  const distanceKm = Math.round(roadKm * 10) / 10;
  return {
    distanceKm,
    durationMinutes: estimateDurationMinutes(distanceKm),
    estimationMethod: detourKm === null ? 'straightLine' : 'roadNetwork',
  };
}
