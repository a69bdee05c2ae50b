import type { Coordinates } from '@farelane/domain';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

export type LandTest = (point: Coordinates) => boolean;

const INDIA_ISO_NUMERIC_CODE = '356';
const ROWS_PER_DEGREE = 200;

function readOutlineRings(): number[][][] {
  const world: Topology<{
    countries: GeometryCollection;
  }> = require('world-atlas/countries-10m.json');
  const outline = feature(world, world.objects.countries).features.find(
    ({ id }) => id === INDIA_ISO_NUMERIC_CODE,
  )?.geometry;
  if (outline?.type !== 'MultiPolygon') {
    throw new Error(`world-atlas has no MultiPolygon with id ${INDIA_ISO_NUMERIC_CODE}`);
  }
  return outline.coordinates.flat();
}

/**
 * Returns a test for India's land, by the even-odd rule on precomputed scanlines about 500 m apart.
 * The build tests half a million points, too many for a general point-in-polygon library.
 */
export function createLandTest(): LandTest {
  const crossingsByRow = new Map<number, number[]>();
  for (const ring of readOutlineRings()) {
    ring.slice(1).forEach(([endLng = 0, endLat = 0], index) => {
      const [startLng = 0, startLat = 0] = ring[index] ?? [];
      const firstRow = Math.ceil(Math.min(startLat, endLat) * ROWS_PER_DEGREE);
      for (let row = firstRow; row < Math.max(startLat, endLat) * ROWS_PER_DEGREE; row++) {
        const fraction = (row / ROWS_PER_DEGREE - startLat) / (endLat - startLat);
        const crossingLng = startLng + (endLng - startLng) * fraction;
        crossingsByRow.set(row, [...(crossingsByRow.get(row) ?? []), crossingLng]);
      }
    });
  }
  return ({ lat, lng }) => {
    const crossings = crossingsByRow.get(Math.round(lat * ROWS_PER_DEGREE)) ?? [];
    return crossings.filter((crossingLng) => crossingLng < lng).length % 2 === 1;
  };
}
