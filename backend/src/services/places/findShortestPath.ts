import { getDistanceKm } from '@farelane/domain';

import { findMinimum } from './findMinimum';
import type { RoadNode } from './placeData';

interface OpenEntry {
  node: RoadNode;
  pathKm: number;
  lowerBoundKm: number;
}

/** A* search. Returns the path's length, or null when `goal` is unreachable from `start`. */
export function findShortestPathKm(
  graph: RoadNode[],
  start: RoadNode,
  goal: RoadNode,
): number | null {
  const closedNodes = new Set<RoadNode>();
  // The frontier of this planar graph stays near 100 nodes, so a scan serves as priority queue.
  const openEntries = new Map<RoadNode, OpenEntry>();
  let current: OpenEntry | null = { node: start, pathKm: 0, lowerBoundKm: 0 };

  while (current && current.node !== goal) {
    openEntries.delete(current.node);
    closedNodes.add(current.node);
    for (const [nodeIndex, lengthKm] of current.node.edges) {
      const node = graph[nodeIndex];
      if (!node || closedNodes.has(node)) continue;
      const pathKm = current.pathKm + lengthKm;
      if (pathKm < (openEntries.get(node)?.pathKm ?? Infinity)) {
        openEntries.set(node, { node, pathKm, lowerBoundKm: pathKm + getDistanceKm(node, goal) });
      }
    }
    current = findMinimum(openEntries.values(), (entry) => entry.lowerBoundKm);
  }
  return current && current.pathKm;
}
