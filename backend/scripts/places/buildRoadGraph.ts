import { getDistanceKm, type Coordinates } from '@farelane/domain';
import { Delaunay } from 'd3-delaunay';

import { filterNearby } from '../../src/services/places/boundingBoxes';
import { findMinimum } from '../../src/services/places/findMinimum';
import { findIsland } from '../../src/services/places/islands';
import type { RoadNode } from '../../src/services/places/placeData';
import { createLandTest, type LandTest } from './createLandTest';
import type { SourcePlace } from './sourcePlace';

const MIN_NODE_POPULATION = 20_000;
/** A smaller settlement becomes a node where the nearest one is further, or across water. */
const MAX_NODE_SPACING_KM = 20;
const SAMPLE_SPACING_KM = 1;
/** Allows for bridges over creeks and for the coarse outline. */
const MAX_OFF_LAND_KM = 6;
const DETOUR_KM_PER_METRE_OF_CLIMB = 0.02;

function selectNodes(settlements: SourcePlace[], isOnLand: LandTest): SourcePlace[] {
  const nodes: SourcePlace[] = [];
  const mainlandSettlements = settlements
    .filter((settlement) => !findIsland(settlement))
    .sort((a, b) => (b.population ?? 0) - (a.population ?? 0));
  for (const settlement of mainlandSettlements) {
    const nearestNode = findMinimum(filterNearby(nodes, settlement, MAX_NODE_SPACING_KM), (node) =>
      getDistanceKm(node, settlement),
    );
    const isServed =
      nearestNode !== null &&
      getOffLandKm(settlement, nearestNode, isOnLand) <= MAX_OFF_LAND_KM / 2;
    if (!isServed || (settlement.population ?? 0) >= MIN_NODE_POPULATION) nodes.push(settlement);
  }
  return nodes;
}

function getOffLandKm(from: Coordinates, to: Coordinates, isOnLand: LandTest): number {
  const sampleCount = Math.floor(getDistanceKm(from, to) / SAMPLE_SPACING_KM);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const fraction = (index + 0.5) / sampleCount;
    return {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lng: from.lng + (to.lng - from.lng) * fraction,
    };
  });
  return samples.filter((sample) => !isOnLand(sample)).length * SAMPLE_SPACING_KM;
}

function getEdgeLengthKm(from: SourcePlace, to: SourcePlace): number {
  const climbMetres =
    from.elevationMetres === null || to.elevationMetres === null
      ? 0
      : Math.abs(from.elevationMetres - to.elevationMetres);
  const lengthKm = getDistanceKm(from, to) + climbMetres * DETOUR_KM_PER_METRE_OF_CLIMB;
  // Rounding up keeps the straight line a lower bound, which A* relies on.
  return Math.ceil(lengthKm * 10) / 10;
}

/** Triangulates the towns, and drops the edges that cross the sea or another country. */
export function buildRoadGraph(settlements: SourcePlace[]): RoadNode[] {
  const isOnLand = createLandTest();
  const nodes = selectNodes(settlements, isOnLand);
  const triangulation = Delaunay.from(
    nodes,
    ({ lng }) => lng,
    ({ lat }) => lat,
  );
  return nodes.map((node, nodeIndex) => ({
    lat: node.lat,
    lng: node.lng,
    edges: [...triangulation.neighbors(nodeIndex)].flatMap((neighbourIndex): RoadNode['edges'] => {
      const neighbour = nodes[neighbourIndex];
      if (!neighbour || getOffLandKm(node, neighbour, isOnLand) > MAX_OFF_LAND_KM) return [];
      return [[neighbourIndex, getEdgeLengthKm(node, neighbour)]];
    }),
  }));
}
