import { getArcPoints, getBearing, getDistanceKm, type Coordinates } from '@farelane/domain';

import type { LocationAdapter, PermissionAdapter } from '../../../frontend/src/adapters/types';

const KORAMANGALA: Coordinates = { lat: 12.9352, lng: 77.6245 };
const POSITION_KEY = 'preview.position';
const FIX_INTERVAL_MS = 1000;
const FIXES_PER_DRIVE = 60;
const ARRIVAL_DISTANCE_KM = 0.01;

/** Starts in Koramangala, Bengaluru, and drives to each tracking target in one minute. */
export function createSimulatedLocation(permission: PermissionAdapter): LocationAdapter {
  const storedPosition = sessionStorage.getItem(POSITION_KEY);
  let position: Coordinates = storedPosition ? JSON.parse(storedPosition) : KORAMANGALA;
  let timer: ReturnType<typeof setInterval> | undefined;

  async function assertPermission() {
    const status = await permission.getPermission();
    if (status !== 'granted') {
      throw new Error(`Location permission is ${status}, expected granted`);
    }
  }

  return {
    ...permission,

    async getCurrentPosition() {
      await assertPermission();
      return position;
    },

    async startTracking({ onFix, target = position }) {
      await assertPermission();
      const hasArrived = getDistanceKm(position, target) < ARRIVAL_DISTANCE_KM;
      const route = hasArrived ? [] : getArcPoints(position, target, FIXES_PER_DRIVE).slice(1);

      function emitFix() {
        const nextPosition = route.shift();
        const heading = nextPosition ? getBearing(position, nextPosition) : null;
        position = nextPosition ?? position;
        sessionStorage.setItem(POSITION_KEY, JSON.stringify(position));
        onFix({ ...position, heading, timestamp: Date.now() });
      }

      clearInterval(timer);
      timer = setInterval(emitFix, FIX_INTERVAL_MS);
      emitFix();
    },

    async stopTracking() {
      clearInterval(timer);
    },
  };
}
