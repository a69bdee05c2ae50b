import type { CSSProperties } from 'react';
import { Pressable } from 'react-native';

import type { MapMarker, MapVehicle } from '../../../frontend/src/adapters/types';
import {
  getMarkerAccessibilityLabel,
  getMarkerAnchor,
  MarkerView,
} from '../../../frontend/src/components/map/MarkerView';
import { useVehiclePose } from '../../../frontend/src/components/map/useVehiclePose';
import {
  VEHICLE_ACCESSIBILITY_LABEL,
  VehicleSymbol,
} from '../../../frontend/src/components/map/VehicleSymbol';
import type { Point } from '../../../frontend/src/components/map/viewport';
import type { Projection } from './projection';

function getMarkerStyle(point: Point, anchor: Point, rotation = 0): CSSProperties {
  return {
    position: 'absolute',
    left: point.x,
    top: point.y,
    display: 'flex',
    width: 'max-content',
    transform: `translate(${-anchor.x * 100}%, ${-anchor.y * 100}%) rotate(${rotation}deg)`,
    pointerEvents: 'none',
  };
}

export function PlaceMarker({ marker, projection }: { marker: MapMarker; projection: Projection }) {
  const style = getMarkerStyle(projection.toScreenPoint(marker.position), getMarkerAnchor(marker));
  const label = getMarkerAccessibilityLabel(marker);
  if (!marker.onPress) {
    return (
      <div data-testid={`map-marker-${marker.id}`} role="img" aria-label={label} style={style}>
        <MarkerView marker={marker} />
      </div>
    );
  }
  return (
    <div data-testid={`map-marker-${marker.id}`} style={{ ...style, pointerEvents: 'auto' }}>
      <Pressable role="button" aria-label={label} onPress={marker.onPress}>
        <MarkerView marker={marker} />
      </Pressable>
    </div>
  );
}

interface VehicleMarkerProps {
  vehicle: MapVehicle;
  projection: Projection;
}

export function VehicleMarker({ vehicle, projection }: VehicleMarkerProps) {
  const { position, heading } = useVehiclePose(vehicle);
  return (
    <div
      data-testid="map-vehicle"
      data-position={`${vehicle.position.lat},${vehicle.position.lng}`}
      role="img"
      aria-label={VEHICLE_ACCESSIBILITY_LABEL}
      style={getMarkerStyle(projection.toScreenPoint(position), { x: 0.5, y: 0.5 }, heading)}
    >
      <VehicleSymbol />
    </div>
  );
}
