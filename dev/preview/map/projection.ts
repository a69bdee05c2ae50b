import type { Coordinates } from '@farelane/domain';

import type { MapPadding } from '../../../frontend/src/adapters/types';
import {
  fromWorldPoint,
  getWorldSize,
  toWorldPoint,
  type Point,
  type Size,
  type Viewport,
} from '../../../frontend/src/components/map/viewport';

export function createProjection({ centre, zoom }: Viewport, size: Size, padding: MapPadding) {
  const worldSize = getWorldSize(zoom);
  const worldCentre = toWorldPoint(centre);
  const screenCentre = { x: size.width / 2, y: (padding.top + size.height - padding.bottom) / 2 };
  /** The screen position of the world's north-west corner. */
  const origin = {
    x: screenCentre.x - worldCentre.x * worldSize,
    y: screenCentre.y - worldCentre.y * worldSize,
  };
  return {
    zoom,
    size,
    padding,
    origin,
    worldSize,
    toScreenPoint(coordinates: Coordinates): Point {
      const { x, y } = toWorldPoint(coordinates);
      return { x: origin.x + x * worldSize, y: origin.y + y * worldSize };
    },
  };
}

export type Projection = ReturnType<typeof createProjection>;

/** The viewport after the map has been dragged by `offset` screen points. */
export function panViewport({ centre, zoom }: Viewport, offset: Point): Viewport {
  const { x, y } = toWorldPoint(centre);
  const worldSize = getWorldSize(zoom);
  return {
    centre: fromWorldPoint({ x: x - offset.x / worldSize, y: y - offset.y / worldSize }),
    zoom,
  };
}

export function toSvgPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
