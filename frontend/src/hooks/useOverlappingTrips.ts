import type { Itinerary, Trip } from '@farelane/domain';

import { listOverlappingTrips } from '../components/fleet/availability';
import { getActiveTripsSource } from '../services/sources/tripSources';
import { useLiveData } from './useLiveData';
import { useUser } from './useUser';

/** The operator's other active trips that run at the time of a request or trip. */
export function useOverlappingTrips(itinerary: Itinerary & { id: string }): Trip[] {
  const trips = useLiveData(getActiveTripsSource('operator', useUser().id));
  return listOverlappingTrips(trips.data ?? [], itinerary);
}
