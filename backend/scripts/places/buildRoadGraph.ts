import { getDistanceKm } from '@farelane/domain';
import { Delaunay } from 'd3-delaunay';

import { filterNearby } from '../../src/services/places/boundingBoxes';
import { findMinimum } from '../../src/services/places/findMinimum';
import { findIsland } from '../../src/services/places/islands';
import type { RoadNode } from '../../src/services/places/placeData';
import { createLandTest, type LandTest } from './createLandTest';
import { getOffLandKm, measureLandPathKm } from './measureLandPath';
import type { SourcePlace } from './sourcePlace';

const MIN_HIGHWAY_POPULATION = 100_000;
const MIN_NODE_POPULATION = 20_000;
/** A smaller settlement becomes a node where the nearest one is further, or across water. */
const MAX_NODE_SPACING_KM = 20;
const MAX_WATER_TO_NODE_KM = 3;

const HIGHWAY_FACTOR = 1;
const MINOR_ROAD_FACTOR = 1.25;
/** A long gap between towns means hills, forest or desert: 5% more for each 100 km. */
const DETOUR_RATIO_PER_KM_OF_GAP = 0.0005;
const DETOUR_KM_PER_METRE_OF_CLIMB = 0.02;

const getPopulation = ({ population }: SourcePlace): number => population ?? 0;

/** Returns the nodes in descending order of population. */
function selectNodes(settlements: SourcePlace[], isOnLand: LandTest): SourcePlace[] {
  const nodes: SourcePlace[] = [];
  const hasNodeNearby = (settlement: SourcePlace): boolean => {
    const node = findMinimum(filterNearby(nodes, settlement, MAX_NODE_SPACING_KM), (other) =>
      getDistanceKm(other, settlement),
    );
    return node !== null && getOffLandKm(settlement, node, isOnLand) <= MAX_WATER_TO_NODE_KM;
  };
  const mainlandSettlements = settlements
    .filter((settlement) => !settlement.isRegion && !findIsland(settlement))
    .sort((a, b) => getPopulation(b) - getPopulation(a));
  for (const settlement of mainlandSettlements) {
    if (getPopulation(settlement) >= MIN_NODE_POPULATION || !hasNodeNearby(settlement)) {
      nodes.push(settlement);
    }
  }
  return nodes;
}

function getClimbMetres(from: SourcePlace, to: SourcePlace): number {
  if (from.elevationMetres === null || to.elevationMetres === null) return 0;
  return Math.abs(from.elevationMetres - to.elevationMetres);
}

/** Each node's Delaunay edges, without those that cross the sea or another country. */
function triangulateNodes(
  nodes: SourcePlace[],
  roadFactor: number,
  isOnLand: LandTest,
): RoadNode['edges'][] {
  const triangulation = Delaunay.from(nodes.map(({ lat, lng }): [number, number] => [lng, lat]));
  return nodes.map((node, nodeIndex) =>
    [...triangulation.neighbors(nodeIndex)].flatMap((neighbourIndex): RoadNode['edges'] => {
      const neighbour = nodes[neighbourIndex];
      const pathKm = neighbour && measureLandPathKm(node, neighbour, isOnLand);
      if (!pathKm) return [];
      const lengthKm =
        pathKm * (roadFactor + pathKm * DETOUR_RATIO_PER_KM_OF_GAP) +
        getClimbMetres(node, neighbour) * DETOUR_KM_PER_METRE_OF_CLIMB;
      // Rounding up keeps the straight line a lower bound, which A* relies on.
      return [[neighbourIndex, Math.ceil(lengthKm * 10) / 10]];
    }),
  );
}

/** Joins neighbouring cities by highways, and neighbouring towns by less direct minor roads. */
export function buildRoadGraph(settlements: SourcePlace[]): RoadNode[] {
  const isOnLand = createLandTest();
  const nodes = selectNodes(settlements, isOnLand);
  // The cities are a prefix of the nodes, so each has the same index in both triangulations.
  const cities = nodes.filter((node) => getPopulation(node) >= MIN_HIGHWAY_POPULATION);
  const highways = triangulateNodes(cities, HIGHWAY_FACTOR, isOnLand);
  const minorRoads = triangulateNodes(nodes, MINOR_ROAD_FACTOR, isOnLand);
  return nodes.map(({ lat, lng }, nodeIndex) => ({
    lat,
    lng,
    edges: [...(highways[nodeIndex] ?? []), ...(minorRoads[nodeIndex] ?? [])],
  }));
}
