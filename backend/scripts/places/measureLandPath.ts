import { getBoundingBox, getDistanceKm, type Coordinates } from '@farelane/domain';

import { isInBounds } from '../../src/services/places/boundingBoxes';
import type { LandTest } from './createLandTest';

const SAMPLE_SPACING_KM = 1;
/** Allows for bridges over creeks and for the coarse outline. */
const MAX_OFF_LAND_KM = 6;
/** Sideways offsets of a path's midpoint, relative to its length, so that it can skirt a bay. */
const BEND_RATIOS = [0, 0.15, -0.15, 0.3, -0.3];

// The outline's creeks are wider than the real ones, so the water at these bridges counts as land.
const BRIDGE_AREAS = [
  { name: 'Vashi Bridge', lat: 19.06, lng: 72.965 },
  { name: 'Atal Setu', lat: 18.995, lng: 72.95 },
  { name: 'Pamban Bridge', lat: 9.28, lng: 79.2 },
].map((bridge) => getBoundingBox(bridge, 4));

/** How much of the straight line lies over the sea or in another country. */
export function getOffLandKm(from: Coordinates, to: Coordinates, isOnLand: LandTest): number {
  const sampleCount = Math.floor(getDistanceKm(from, to) / SAMPLE_SPACING_KM);
  let offLandKm = 0;
  for (let index = 0; index < sampleCount; index++) {
    const fraction = (index + 0.5) / sampleCount;
    const sample = {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lng: from.lng + (to.lng - from.lng) * fraction,
    };
    if (!isOnLand(sample) && !BRIDGE_AREAS.some((area) => isInBounds(sample, area))) {
      offLandKm += SAMPLE_SPACING_KM;
    }
  }
  return offLandKm;
}

/** The length of a straight or once-bent path over India's land, or null when there is none. */
export function measureLandPathKm(
  from: Coordinates,
  to: Coordinates,
  isOnLand: LandTest,
): number | null {
  const bend = BEND_RATIOS.map((ratio) => ({
    lat: (from.lat + to.lat) / 2 + (to.lng - from.lng) * ratio,
    lng: (from.lng + to.lng) / 2 - (to.lat - from.lat) * ratio,
  })).find(
    (point) =>
      getOffLandKm(from, point, isOnLand) + getOffLandKm(point, to, isOnLand) <= MAX_OFF_LAND_KM,
  );
  return bend ? getDistanceKm(from, bend) + getDistanceKm(bend, to) : null;
}
