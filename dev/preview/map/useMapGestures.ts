import { clampNumber } from '@farelane/domain';
import { useRef, type DOMAttributes } from 'react';

import {
  MAX_ZOOM,
  MIN_ZOOM,
  type Point,
  type Viewport,
} from '../../../frontend/src/components/map/viewport';
import { panViewport } from './projection';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

interface MapGestureOptions {
  viewport: Viewport;
  onStart: () => void;
  onChange: (viewport: Viewport) => void;
  onEnd: (viewport: Viewport) => void;
}

/** Dragging pans the map; the wheel and a double click zoom it. */
export function useMapGestures(options: MapGestureOptions): DOMAttributes<HTMLDivElement> {
  const { viewport, onStart, onChange, onEnd } = options;
  const dragRef = useRef<{ start: Point; viewport: Viewport; result: Viewport | null }>(null);

  function changeZoom(delta: number) {
    const zoom = clampNumber(viewport.zoom + delta, MIN_ZOOM, MAX_ZOOM);
    onStart();
    onChange({ ...viewport, zoom });
    onEnd({ ...viewport, zoom });
  }

  return {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      dragRef.current = { start: { x: event.clientX, y: event.clientY }, viewport, result: null };
    },
    onPointerMove({ clientX, clientY }) {
      const drag = dragRef.current;
      if (!drag) {
        return;
      }
      if (!drag.result) {
        onStart();
      }
      const offset = { x: clientX - drag.start.x, y: clientY - drag.start.y };
      drag.result = panViewport(drag.viewport, offset);
      onChange(drag.result);
    },
    onLostPointerCapture() {
      if (dragRef.current?.result) {
        onEnd(dragRef.current.result);
      }
      dragRef.current = null;
    },
    onWheel: ({ deltaY }) => changeZoom(-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL),
    onDoubleClick: () => changeZoom(1),
  };
}
