import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Details, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useMapCamera, type MapCameraState } from '../../components/map/useMapCamera';
import type { Viewport } from '../../components/map/viewport';
import { getMapStyle } from '../../constants/mapStyles';
import { durations } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { MapViewProps } from '../types';
import { PlaceMarker, VehicleMarker } from './GoogleMapMarkers';
import { GoogleMapOverlays } from './GoogleMapOverlays';
import { toLatLng } from './toLatLng';

export function GoogleMapView(props: MapViewProps) {
  const { style = StyleSheet.absoluteFill, isInteractive = true } = props;
  const { colors } = useTheme();
  const cameraState = useMapCamera(props);
  return (
    <View
      testID="map"
      onLayout={cameraState.handleLayout}
      style={[
        { backgroundColor: colors.mapLand, pointerEvents: isInteractive ? 'auto' : 'none' },
        style,
      ]}
    >
      {cameraState.layout && (
        <NativeMap {...props} cameraState={cameraState} viewport={cameraState.layout.viewport} />
      )}
    </View>
  );
}

interface NativeMapProps extends MapViewProps {
  cameraState: MapCameraState;
  viewport: Viewport;
}

function NativeMap({ cameraState, viewport, ...props }: NativeMapProps) {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { isFollowing, stopFollowing } = cameraState;
  const { top, bottom } = cameraState.padding;
  const { lat, lng } = viewport.centre;
  const { zoom } = viewport;

  // The padding is a dependency because it moves the point on which the camera is centred.
  useEffect(() => {
    if (!isReady || !isFollowing) {
      return;
    }
    const camera = { center: toLatLng({ lat, lng }), zoom };
    if (isMotionReduced) {
      mapRef.current?.setCamera(camera);
    } else {
      mapRef.current?.animateCamera(camera, { duration: durations.slow });
    }
  }, [isReady, isFollowing, isMotionReduced, lat, lng, zoom, top, bottom]);

  function handleRegionChangeStart(_region: Region, { isGesture }: Details) {
    if (isGesture) {
      stopFollowing();
      props.onMoveStart?.();
    }
  }

  function handleRegionChangeComplete({ latitude, longitude }: Region, { isGesture }: Details) {
    if (isGesture) {
      props.onMoveEnd?.({ lat: latitude, lng: longitude });
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel ?? 'Map'}
      customMapStyle={getMapStyle(colors)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      initialCamera={{ center: toLatLng(viewport.centre), zoom, heading: 0, pitch: 0 }}
      // Android applies padding to the Google map object, which exists only once it is ready.
      mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={handleRegionChangeStart}
      onRegionChangeComplete={handleRegionChangeComplete}
    >
      <GoogleMapOverlays
        circle={props.circle}
        plannedRoute={props.plannedRoute}
        drivenPath={props.drivenPath}
      />
      {props.markers?.map((marker) => (
        <PlaceMarker key={marker.id} marker={marker} />
      ))}
      {props.vehicle && <VehicleMarker vehicle={props.vehicle} />}
    </MapView>
  );
}
