import { canRateTrip, DAY_MS, type EpochMs, MINUTE_MS, type TripRequest } from '@farelane/domain';

import { type Loadable, useLiveData } from '../../hooks/useLiveData';
import { useServerNow } from '../../hooks/useServerTime';
import { useUser } from '../../hooks/useUser';
import {
  getPastRequestsSource,
  getRiderOpenRequestsSource,
} from '../../services/sources/riderRequestSources';
import { getActiveTripsSource, getEndedTripsSource } from '../../services/sources/tripSources';

const RECENT_COUNT = 5;

/** The newest past request, if it expired within a day and the rider has posted none since. */
function findMissedRequest(
  [newestPastRequest]: TripRequest[],
  others: { createdAt: EpochMs }[],
  now: EpochMs,
): TripRequest[] {
  const isMissed =
    newestPastRequest?.status === 'expired' &&
    now - newestPastRequest.expiresAt < DAY_MS &&
    others.every(({ createdAt }) => createdAt < newestPastRequest.createdAt);
  return isMissed ? [newestPastRequest] : [];
}

/** What Home lists, from a bounded number of documents. */
export function useRiderActivity() {
  const riderId = useUser().id;
  const now = useServerNow(MINUTE_MS);
  const activeTrips = useLiveData(getActiveTripsSource('rider', riderId));
  const openRequests = useLiveData(getRiderOpenRequestsSource(riderId));
  const endedTrips = useLiveData(getEndedTripsSource('rider', riderId, RECENT_COUNT));
  const pastRequests = useLiveData(getPastRequestsSource(riderId, 1));

  const lists: Loadable<unknown[]>[] = [activeTrips, openRequests, endedTrips, pastRequests];
  const unknownLists = lists.filter((list) => list.data === undefined);
  const active = activeTrips.data ?? [];
  const open = openRequests.data ?? [];
  const ended = endedTrips.data ?? [];

  return {
    activeTrips: active,
    requests: [
      ...open,
      ...findMissedRequest(pastRequests.data ?? [], [...open, ...active, ...ended], now),
    ],
    /** The last trip, and earlier ones that can still be rated. */
    recentTrips: ended
      .map((trip) => ({ trip, canRate: canRateTrip(trip, now) }))
      .filter(({ canRate }, index) => index === 0 || canRate),
    /** A list that is not known yet, a failed one first. */
    unknownList: unknownLists.find((list) => list.failure) ?? unknownLists[0],
    /** True only once the server has confirmed it for every list. */
    isEmpty: lists.every((list) => list.data?.length === 0),
  };
}

export type RiderActivity = ReturnType<typeof useRiderActivity>;
