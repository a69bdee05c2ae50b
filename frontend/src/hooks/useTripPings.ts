import { isTripTracked, type LocationPing, type Trip } from '@farelane/domain';
import { useMemo } from 'react';

import { getRecentPingsSource } from '../services/sources/tripSources';
import { usePingBuffer } from '../store/pingBuffer';
import { useLiveData } from './useLiveData';

const NO_PINGS: LocationPing[] = [];

/**
 * The latest pings, newest first; none while the trip is not tracked. On the driver's phone they
 * include the unsent ones, so that its own map moves offline too.
 */
export function useTripPings(trip: Trip): LocationPing[] {
  const isTracked = isTripTracked(trip);
  const storedPings =
    useLiveData(isTracked ? getRecentPingsSource(trip.id) : null).data ?? NO_PINGS;
  const bufferedPings = usePingBuffer(({ pings }) => (isTracked ? pings : NO_PINGS));

  return useMemo(() => {
    const storedUntil = storedPings[0]?.at ?? 0;
    const newerPings = bufferedPings.filter(
      ({ tripId, at }) => tripId === trip.id && at > storedUntil,
    );
    return newerPings.length > 0 ? [...newerPings.reverse(), ...storedPings] : storedPings;
  }, [bufferedPings, storedPings, trip.id]);
}
