import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapPadding, MapViewProps } from '../../adapters/types';
import { getViewport, type Size } from './viewport';

const NO_PADDING: MapPadding = { top: 0, bottom: 0 };

/** Turns the camera props into a viewport, and tracks whether the map should still follow it. */
export function useMapCamera({ camera, padding = NO_PADDING, recentreCount = 0 }: MapViewProps) {
  const [size, setSize] = useState<Size | null>(null);
  const [recentreCountAtGesture, setRecentreCountAtGesture] = useState<number | null>(null);

  const visibleSize = size && { ...size, height: size.height - padding.top - padding.bottom };

  return {
    padding,
    /** Null until the map has been laid out. */
    layout: size && visibleSize && { size, viewport: getViewport(camera, visibleSize) },
    isFollowing: recentreCountAtGesture !== recentreCount,
    stopFollowing: () => setRecentreCountAtGesture(recentreCount),
    handleLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A screen that another one covers can report an empty layout.
      if (layout.width > 0 && layout.height > 0) {
        setSize({ width: layout.width, height: layout.height });
      }
    },
  };
}

export type MapCameraState = ReturnType<typeof useMapCamera>;
