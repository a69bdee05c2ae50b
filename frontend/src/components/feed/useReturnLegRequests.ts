import {
  DAY_MS,
  getExpectedEndAt,
  getReturnLegArea,
  HOUR_MS,
  isReturnLegMatch,
  type TripRequest,
} from '@farelane/domain';

import { useLiveData } from '../../hooks/useLiveData';
import { useServerNow } from '../../hooks/useServerTime';
import { useOperatorProfile } from '../../hooks/useUser';
import { getReturnLegRequestsSource } from '../../services/sources/feedSources';
import { getActiveTripsSource, getEndedTripsSource } from '../../services/sources/tripSources';

const MAX_RETURN_LEG_COUNT = 5;

/** Open requests that fill the empty way home from the operator's nearest few trips. */
export function useReturnLegRequests(): TripRequest[] {
  const profile = useOperatorProfile();
  const now = useServerNow(HOUR_MS);
  const isApproved = profile.status === 'approved';
  const activeTrips = useLiveData(getActiveTripsSource('operator', profile.userId));
  // A car that has just arrived is still at its destination.
  const endedTrips = useLiveData(
    isApproved ? getEndedTripsSource('operator', profile.userId, MAX_RETURN_LEG_COUNT) : null,
  );

  const legs = [...(endedTrips.data ?? []), ...(activeTrips.data ?? [])]
    .flatMap((trip) => {
      const area = getReturnLegArea(trip, profile);
      const freeAt = trip.endedAt ?? getExpectedEndAt(trip);
      return area && freeAt + DAY_MS > now ? [{ trip, area, freeAt }] : [];
    })
    .slice(0, MAX_RETURN_LEG_COUNT);

  const candidates = useLiveData(
    isApproved && legs.length > 0 ? getReturnLegRequestsSource(legs) : null,
  );
  return (candidates.data ?? []).filter((request) =>
    legs.some(({ trip }) => isReturnLegMatch(request, trip, profile)),
  );
}
