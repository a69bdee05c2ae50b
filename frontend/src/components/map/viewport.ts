import { getBoundingBox, region, type Coordinates } from '@farelane/domain';

import type { MapCamera } from '../../adapters/types';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Viewport {
  centre: Coordinates;
  zoom: number;
}

const TILE_SIZE = 256;
export const MIN_ZOOM = 3;
export const MAX_ZOOM = 17;
/** Keeps some streets in view around a single point. */
const MAX_POINTS_ZOOM = 15;
/** Room for a marker and its label. */
const POINTS_MARGIN = 64;
const CIRCLE_MARGIN = 16;

/** The width of the whole world, in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Web Mercator, as Google Maps uses it. Both axes run from 0 to 1. */
export function toWorldPoint({ lat, lng }: Coordinates): Point {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function fromWorldPoint({ x, y }: Point): Coordinates {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}

export function getViewport(camera: MapCamera, visibleSize: Size): Viewport {
  if ('points' in camera) {
    const points = camera.points.length > 0 ? camera.points : [region.defaultMapCentre];
    const { centre, zoom } = fitPoints(points, visibleSize, POINTS_MARGIN);
    return { centre, zoom: Math.min(zoom, MAX_POINTS_ZOOM) };
  }
  const { south, west, north, east } = getBoundingBox(camera.centre, camera.radiusKm);
  const corners = [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
  const { zoom } = fitPoints(corners, visibleSize, CIRCLE_MARGIN);
  return { centre: camera.centre, zoom: Math.min(zoom, MAX_ZOOM) };
}

function fitPoints(points: Coordinates[], visibleSize: Size, margin: number): Viewport {
  const worldPoints = points.map(toWorldPoint);
  const fitAxis = (axis: keyof Point, visibleLength: number) => {
    const values = worldPoints.map((point) => point[axis]);
    const min = Math.min(...values);
    const max = Math.max(...values);
    // The margins never take more than half of a small map.
    const availableLength = Math.max(visibleLength - 2 * margin, visibleLength / 2, 1);
    return { centre: (min + max) / 2, zoom: Math.log2(availableLength / TILE_SIZE / (max - min)) };
  };
  const horizontal = fitAxis('x', visibleSize.width);
  const vertical = fitAxis('y', visibleSize.height);
  return {
    centre: fromWorldPoint({ x: horizontal.centre, y: vertical.centre }),
    zoom: Math.max(MIN_ZOOM, Math.min(horizontal.zoom, vertical.zoom)),
  };
}
