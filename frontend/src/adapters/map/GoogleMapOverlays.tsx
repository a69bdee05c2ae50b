import { getArcPoints, getDistanceKm, type Coordinates } from '@farelane/domain';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polyline } from 'react-native-maps';

import { mapStrokeWidths } from '../../constants/mapStyles';
import { useTheme } from '../../hooks/useTheme';
import type { MapViewProps } from '../types';
import { toLatLng } from './toLatLng';

const IOS_DASH_COUNT = 36;
const ANDROID_DOT_GAP = 5;

/** Google Maps measures a dash pattern in metres on iOS and in pixels on Android. */
function getDashPattern(from: Coordinates, to: Coordinates): number[] {
  const length =
    Platform.OS === 'ios'
      ? Math.max(1, (getDistanceKm(from, to) * 1000) / (2 * IOS_DASH_COUNT))
      : PixelRatio.getPixelSizeForLayoutSize(ANDROID_DOT_GAP);
  return [length, length];
}

export function GoogleMapOverlays({
  circle,
  plannedRoute,
  drivenPath = [],
}: Pick<MapViewProps, 'circle' | 'plannedRoute' | 'drivenPath'>) {
  const { colors } = useTheme();
  return (
    <>
      {circle && (
        <Circle
          center={toLatLng(circle.centre)}
          radius={circle.radiusKm * 1000}
          fillColor={colors.mapOverlay}
          strokeColor={colors.primary}
          strokeWidth={mapStrokeWidths.circle}
        />
      )}
      {plannedRoute && (
        <Polyline
          coordinates={getArcPoints(plannedRoute.from, plannedRoute.to).map(toLatLng)}
          lineCap="round"
          lineDashPattern={getDashPattern(plannedRoute.from, plannedRoute.to)}
          strokeColor={colors.primary}
          strokeWidth={mapStrokeWidths.plannedRoute}
        />
      )}
      {drivenPath.length > 1 && (
        <Polyline
          coordinates={drivenPath.map(toLatLng)}
          lineCap="round"
          lineJoin="round"
          strokeColor={colors.primary}
          strokeWidth={mapStrokeWidths.drivenPath}
        />
      )}
    </>
  );
}
