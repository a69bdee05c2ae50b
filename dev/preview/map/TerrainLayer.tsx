import { Path } from 'react-native-svg';

import { useTheme } from '../../../frontend/src/hooks/useTheme';
import type { Projection } from './projection';
import { getAreasPath, getRoadsPath } from './terrain';

const ROAD_LAYERS = [
  { depth: 4, edgeDensity: 0.42, diagonalDensity: 0, segmentCount: 1, width: 1, opacity: 0.6 },
  { depth: 3, edgeDensity: 0.5, diagonalDensity: 0, segmentCount: 2, width: 1.7, opacity: 0.7 },
  { depth: 2, edgeDensity: 0.55, diagonalDensity: 0.06, segmentCount: 4, width: 2.8, opacity: 0.9 },
  { depth: 0, edgeDensity: 1, diagonalDensity: 0.6, segmentCount: 16, width: 5, opacity: 1 },
];
const PARK_SEED = 101;
const LAKE_SEED = 202;
/** Below this zoom the map shows a region, where roads are thinner. */
const CITY_ZOOM = 11;

export function TerrainLayer({ projection }: { projection: Projection }) {
  const { colors } = useTheme();
  const widthScale = projection.zoom < CITY_ZOOM ? 0.6 : 1;
  const parksPath = getAreasPath(projection, PARK_SEED, 0.1);
  const roadPaths = ROAD_LAYERS.map((layer) => (
    <Path
      key={layer.depth}
      d={getRoadsPath(projection, layer)}
      fill="none"
      stroke={colors.mapRoad}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeOpacity={layer.opacity}
      strokeWidth={layer.width * widthScale}
    />
  ));
  return (
    <>
      {roadPaths.slice(0, 2)}
      <Path d={parksPath} fill={colors.mapLand} />
      <Path d={parksPath} fill={colors.success} fillOpacity={0.08} />
      <Path d={getAreasPath(projection, LAKE_SEED, 0.06)} fill={colors.mapWater} />
      {roadPaths.slice(2)}
    </>
  );
}
