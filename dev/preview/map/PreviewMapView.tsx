import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { MapViewProps } from '../../../frontend/src/adapters/types';
import {
  useMapCamera,
  type MapCameraState,
} from '../../../frontend/src/components/map/useMapCamera';
import type { Size, Viewport } from '../../../frontend/src/components/map/viewport';
import { useTheme } from '../../../frontend/src/hooks/useTheme';
import { OverlayLayer } from './OverlayLayer';
import { PlaceMarker, VehicleMarker } from './PreviewMarkers';
import { createProjection } from './projection';
import { TerrainLayer } from './TerrainLayer';
import { useMapGestures } from './useMapGestures';

/** Stands in for Google Maps. Positions are to scale; the streets, parks and lakes are schematic. */
export function PreviewMapView(props: MapViewProps) {
  const { style = StyleSheet.absoluteFill, isInteractive = true } = props;
  const { colors } = useTheme();
  const cameraState = useMapCamera(props);
  return (
    <View
      testID="map"
      role="group"
      aria-label={props.accessibilityLabel ?? 'Map'}
      onLayout={cameraState.handleLayout}
      style={[
        styles.map,
        { backgroundColor: colors.mapLand },
        !isInteractive && styles.staticMap,
        style,
      ]}
    >
      {cameraState.layout && (
        <MapCanvas {...props} {...cameraState.layout} cameraState={cameraState} />
      )}
    </View>
  );
}

interface MapCanvasProps extends MapViewProps {
  cameraState: MapCameraState;
  size: Size;
  viewport: Viewport;
}

function MapCanvas({ cameraState, size, viewport: cameraViewport, ...props }: MapCanvasProps) {
  const [userViewport, setUserViewport] = useState(cameraViewport);
  const viewport = cameraState.isFollowing ? cameraViewport : userViewport;
  const projection = createProjection(viewport, size, cameraState.padding);
  const gestureHandlers = useMapGestures({
    viewport,
    onStart: () => {
      cameraState.stopFollowing();
      props.onMoveStart?.();
    },
    onChange: setUserViewport,
    onEnd: ({ centre }) => props.onMoveEnd?.(centre),
  });

  return (
    <>
      <div
        {...gestureHandlers}
        aria-hidden
        style={{ position: 'absolute', inset: 0, cursor: 'grab', touchAction: 'none' }}
      >
        <Svg {...size}>
          <TerrainLayer projection={projection} />
          <OverlayLayer {...props} projection={projection} />
        </Svg>
      </div>
      {props.markers?.map((marker) => (
        <PlaceMarker key={marker.id} marker={marker} projection={projection} />
      ))}
      {props.vehicle && <VehicleMarker vehicle={props.vehicle} projection={projection} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
  staticMap: { pointerEvents: 'none' },
});
