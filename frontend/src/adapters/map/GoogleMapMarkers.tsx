import { useEffect, useState } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';

import {
  getMarkerAccessibilityLabel,
  getMarkerAnchor,
  MarkerView,
} from '../../components/map/MarkerView';
import { useVehiclePose } from '../../components/map/useVehiclePose';
import { VEHICLE_ACCESSIBILITY_LABEL, VehicleSymbol } from '../../components/map/VehicleSymbol';
import { useTheme } from '../../hooks/useTheme';
import type { MapMarker, MapVehicle } from '../types';
import { toLatLng } from './toLatLng';

const DRAW_DURATION_MS = 500;

/** Google Maps redraws a tracked view on every frame, so tracking stops once it has been drawn. */
function BitmapMarker(props: MapMarkerProps) {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker {...props} tracksViewChanges={!isDrawn} />;
}

export function PlaceMarker({ marker }: { marker: MapMarker }) {
  const { isDark } = useTheme();
  return (
    <BitmapMarker
      // A new appearance needs a new bitmap.
      key={`${marker.kind}:${marker.label}:${isDark}`}
      identifier={marker.id}
      coordinate={toLatLng(marker.position)}
      anchor={getMarkerAnchor(marker)}
      accessibilityLabel={getMarkerAccessibilityLabel(marker)}
      tappable={marker.onPress !== undefined}
      onPress={() => marker.onPress?.()}
    >
      <MarkerView marker={marker} />
    </BitmapMarker>
  );
}

export function VehicleMarker({ vehicle }: { vehicle: MapVehicle }) {
  const { isDark } = useTheme();
  const { position, heading } = useVehiclePose(vehicle);
  return (
    <BitmapMarker
      key={String(isDark)}
      coordinate={toLatLng(position)}
      anchor={{ x: 0.5, y: 0.5 }}
      rotation={heading}
      flat
      zIndex={1}
      tappable={false}
      accessibilityLabel={VEHICLE_ACCESSIBILITY_LABEL}
    >
      <VehicleSymbol />
    </BitmapMarker>
  );
}
