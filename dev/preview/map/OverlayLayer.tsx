import { getArcPoints, getBoundingBox, type Coordinates } from '@farelane/domain';
import { Circle, Path, Text } from 'react-native-svg';

import type { MapCircle, MapViewProps } from '../../../frontend/src/adapters/types';
import { PILL_HEIGHT } from '../../../frontend/src/components/map/MarkerView';
import { mapStrokeWidths } from '../../../frontend/src/constants/mapStyles';
import { fontFamilies } from '../../../frontend/src/constants/theme';
import { useTheme } from '../../../frontend/src/hooks/useTheme';
import { type Box, getPlaceLabels, getTextWidth } from './placeLabels';
import { toSvgPath, type Projection } from './projection';

function getCircleGeometry({ centre, radiusKm }: MapCircle, projection: Projection) {
  const { x, y } = projection.toScreenPoint(centre);
  const { north } = getBoundingBox(centre, radiusKm);
  return { cx: x, cy: y, r: y - projection.toScreenPoint({ ...centre, lat: north }).y };
}

const DOT_SIZE = 28;
const HALO_SIZE = 56;
const ROUTE_CLEARANCE = 6;

/** What a place name must not lie under: markers, their labels, the vehicle and the route. */
function listObstacles(
  { markers = [], vehicle, plannedRoute }: MapViewProps,
  projection: Projection,
) {
  const getSquare = (position: Coordinates, size: number): Box => ({
    ...projection.toScreenPoint(position),
    width: size,
    height: size,
  });
  const markerBoxes = markers.flatMap(({ kind, position, label }) => {
    const box = getSquare(position, kind === 'currentLocation' ? HALO_SIZE : DOT_SIZE);
    if (!label) return [box];
    return [box, { ...box, y: box.y - PILL_HEIGHT, width: getTextWidth(label) + PILL_HEIGHT }];
  });
  const routePoints = plannedRoute ? getArcPoints(plannedRoute.from, plannedRoute.to) : [];
  return [
    ...markerBoxes,
    ...(vehicle ? [getSquare(vehicle.position, HALO_SIZE)] : []),
    ...routePoints.map((point) => getSquare(point, ROUTE_CLEARANCE)),
  ];
}

export function OverlayLayer({ projection, ...props }: MapViewProps & { projection: Projection }) {
  const { circle, plannedRoute, drivenPath = [], markers = [] } = props;
  const { colors } = useTheme();
  const toPath = (points: Coordinates[]) => toSvgPath(points.map(projection.toScreenPoint));
  const placeLabels = getPlaceLabels(projection, listObstacles(props, projection)).filter(
    ({ name }) => !markers.some(({ label }) => label === name),
  );
  return (
    <>
      {circle && (
        <Circle
          {...getCircleGeometry(circle, projection)}
          fill={colors.mapOverlay}
          stroke={colors.primary}
          strokeWidth={mapStrokeWidths.circle}
        />
      )}
      {placeLabels.map(({ name, x, y }) => (
        <Text
          key={name}
          x={x}
          y={y + 4}
          fill={colors.mapLabel}
          fontFamily={fontFamilies.semibold}
          fontSize={11}
          textAnchor="middle"
        >
          {name}
        </Text>
      ))}
      {plannedRoute && (
        <Path
          d={toPath(getArcPoints(plannedRoute.from, plannedRoute.to))}
          fill="none"
          stroke={colors.primary}
          strokeDasharray="0 8"
          strokeLinecap="round"
          strokeWidth={mapStrokeWidths.plannedRoute}
        />
      )}
      {drivenPath.length > 1 && (
        <Path
          d={toPath(drivenPath)}
          fill="none"
          stroke={colors.primary}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={mapStrokeWidths.drivenPath}
        />
      )}
    </>
  );
}
