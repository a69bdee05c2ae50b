import type { Point } from '../../../frontend/src/components/map/viewport';
import { toSvgPath, type Projection } from './projection';

// The terrain is generated, not surveyed: a distorted grid whose cells halve at each level.
// Every shape depends only on its cell, so it stays in position while the map moves.

const GRID_ANGLE = 0.24;
const COS = Math.cos(GRID_ANGLE);
const SIN = Math.sin(GRID_ANGLE);
/** The distortion can carry a shape this many cells away from its own. */
const OVERSCAN_CELLS = 2;

/** A repeatable pseudo-random number in [0, 1). */
function getHash(column: number, row: number, seed: number): number {
  let hash = Math.imul(column, 374761393) + Math.imul(row, 668265263) + Math.imul(seed, 1274126177);
  hash = Math.imul(hash ^ (hash >>> 13), 1103515245);
  hash = Math.imul(hash ^ (hash >>> 15), 2246822519);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Continuous value noise in [-0.5, 0.5). */
function getNoise(x: number, y: number, seed: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const interpolateRow = (index: number) =>
    getHash(column, index, seed) * (1 - (x - column)) +
    getHash(column + 1, index, seed) * (x - column);
  return interpolateRow(row) * (1 - (y - row)) + interpolateRow(row + 1) * (y - row) - 0.5;
}

function createGrid({ origin, size, worldSize, zoom }: Projection, level: number) {
  const cellSize = worldSize / 2 ** level;
  const corners = [0, size.width].flatMap((x) =>
    [0, size.height].map((y) => ({ x: (x - origin.x) / cellSize, y: (y - origin.y) / cellSize })),
  );
  const getIndexes = (values: number[]) => {
    const first = Math.floor(Math.min(...values)) - OVERSCAN_CELLS;
    const length = Math.ceil(Math.max(...values)) + OVERSCAN_CELLS - first;
    return Array.from({ length }, (_, index) => first + index);
  };
  const columns = getIndexes(corners.map(({ x, y }) => x * COS + y * SIN));
  const rows = getIndexes(corners.map(({ x, y }) => y * COS - x * SIN));

  // Every level shares one distortion, so that side streets meet the main roads.
  const distortionScale = 2 ** (Math.floor(zoom) - level + 0.5);
  function getDistortion(column: number, row: number, seed: number): number {
    const x = column * distortionScale;
    const y = row * distortionScale;
    const broad = getNoise(x * 0.9, y * 0.9, seed) * 0.62;
    const medium = getNoise(x * 2.7, y * 2.7, seed + 1) * 0.15;
    const fine = getNoise(x * 7.3, y * 7.3, seed + 2) * 0.035;
    return (broad + medium + fine) / distortionScale;
  }

  return {
    cells: columns.flatMap((column) => rows.map((row) => ({ column, row }))),
    toScreenPoint(column: number, row: number): Point {
      const x = column + getDistortion(column, row, 10);
      const y = row + getDistortion(column, row, 20);
      return {
        x: origin.x + (x * COS - y * SIN) * cellSize,
        y: origin.y + (x * SIN + y * COS) * cellSize,
      };
    },
  };
}

interface RoadLayer {
  /** Levels below the zoom level: each one halves the distance between roads. */
  depth: number;
  /** The probability that a cell's edge is a road, and that its diagonal is. */
  edgeDensity: number;
  diagonalDensity: number;
  segmentCount: number;
}

export function getRoadsPath(projection: Projection, layer: RoadLayer): string {
  const { depth, edgeDensity, diagonalDensity, segmentCount } = layer;
  const level = Math.floor(projection.zoom) + depth;
  const grid = createGrid(projection, level);
  const directions = [
    { x: 1, y: 0, density: edgeDensity },
    { x: 0, y: 1, density: edgeDensity },
    { x: 1, y: 1, density: diagonalDensity },
  ];
  const fractions = Array.from({ length: segmentCount + 1 }, (_, index) => index / segmentCount);
  return grid.cells
    .flatMap(({ column, row }) =>
      directions
        .filter(({ density }, index) => getHash(column, row, level * 3 + index) < density)
        .map(({ x, y }) =>
          toSvgPath(fractions.map((step) => grid.toScreenPoint(column + x * step, row + y * step))),
        ),
    )
    .join('');
}

const AREA_VERTEX_COUNT = 32;

/** Irregular areas, such as lakes or parks. Each `seed` selects other cells. */
export function getAreasPath(projection: Projection, seed: number, density: number): string {
  const grid = createGrid(projection, Math.floor(projection.zoom) + 2);
  return grid.cells
    .filter(({ column, row }) => getHash(column, row, seed) < density)
    .map(({ column, row }) => {
      const vertices = Array.from({ length: AREA_VERTEX_COUNT }, (_, index) => {
        const angle = (2 * Math.PI * index) / AREA_VERTEX_COUNT;
        const x = Math.cos(angle);
        const y = Math.sin(angle);
        const radius = 0.22 + getNoise(column + x * 1.3, row + y * 1.3, seed) * 0.3;
        return grid.toScreenPoint(column + 0.5 + x * radius, row + 0.5 + y * radius);
      });
      return `${toSvgPath(vertices)}Z`;
    })
    .join('');
}
