import { getArcPoints, getBoundingBox, type Coordinates } from '@farelane/domain';
import { Circle, Path, Text } from 'react-native-svg';

import type { MapCircle, MapViewProps } from '../../../frontend/src/adapters/types';
import { PILL_HEIGHT } from '../../../frontend/src/components/map/MarkerView';
import { mapStrokeWidths } from '../../../frontend/src/constants/mapStyles';
import { fontFamilies } from '../../../frontend/src/constants/theme';
import { useTheme } from '../../../frontend/src/hooks/useTheme';
import { getPlaceLabels } from './placeLabels';
import { toSvgPath, type Projection } from './projection';

function getCircleGeometry({ centre, radiusKm }: MapCircle, projection: Projection) {
  const { x, y } = projection.toScreenPoint(centre);
  const { north } = getBoundingBox(centre, radiusKm);
  return { cx: x, cy: y, r: y - projection.toScreenPoint({ ...centre, lat: north }).y };
}

export function OverlayLayer({
  projection,
  circle,
  plannedRoute,
  drivenPath = [],
  markers = [],
}: MapViewProps & { projection: Projection }) {
  const { colors } = useTheme();
  const toPath = (points: Coordinates[]) => toSvgPath(points.map(projection.toScreenPoint));
  const markerPoints = markers.flatMap(({ position, label }) => {
    const point = projection.toScreenPoint(position);
    return label ? [point, { x: point.x, y: point.y - PILL_HEIGHT }] : [point];
  });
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
      {getPlaceLabels(projection, markerPoints).map(({ name, x, y }) => (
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
