import { isTripTracked, type LocationPing, type Trip } from '@farelane/domain';

import { getRecentPingsSource } from '../services/sources/tripSources';
import { useLiveData } from './useLiveData';

const NO_PINGS: LocationPing[] = [];

/** The latest pings, newest first; none while the trip is not tracked. */
export function useTripPings(trip: Trip): LocationPing[] {
  return useLiveData(isTripTracked(trip) ? getRecentPingsSource(trip.id) : null).data ?? NO_PINGS;
}
