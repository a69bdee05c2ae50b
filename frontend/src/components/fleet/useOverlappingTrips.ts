import type { Itinerary, Trip } from '@farelane/domain';

import { useLiveData } from '../../hooks/useLiveData';
import { useUser } from '../../hooks/useUser';
import { getActiveTripsSource } from '../../services/sources/tripSources';
import { listOverlappingTrips } from './availability';

/** The operator's other active trips that run at the time of a request or trip. */
export function useOverlappingTrips(itinerary: Itinerary & { id: string }): Trip[] {
  const trips = useLiveData(getActiveTripsSource('operator', useUser().id));
  return listOverlappingTrips(trips.data ?? [], itinerary);
}
