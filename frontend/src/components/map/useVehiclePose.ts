import type { Coordinates } from '@farelane/domain';
import { useState } from 'react';

import type { MapVehicle } from '../../adapters/types';
import { useAnimatedNumber } from './useAnimatedNumber';

const GLIDE_DURATION_MS = 1000;

/** Glides between pings, and keeps the last heading while the vehicle stands still. */
export function useVehiclePose(vehicle: MapVehicle): { position: Coordinates; heading: number } {
  const lat = useAnimatedNumber(vehicle.position.lat, GLIDE_DURATION_MS);
  const lng = useAnimatedNumber(vehicle.position.lng, GLIDE_DURATION_MS);
  const [heading, setHeading] = useState(vehicle.heading ?? 0);
  if (vehicle.heading !== null && vehicle.heading !== heading) {
    setHeading(vehicle.heading);
  }
  return { position: { lat, lng }, heading };
}
