import { type PagedList, usePagedLiveData } from '../../hooks/useLiveData';
import { useUser } from '../../hooks/useUser';
import { getPastRequestsSource } from '../../services/sources/riderRequestSources';
import { getEndedTripsSource } from '../../services/sources/tripSources';
import { type HistoryEntry, mergeHistory } from './historyEntries';

export function useHistory(): PagedList<HistoryEntry> {
  const riderId = useUser().id;
  const trips = usePagedLiveData((maxCount) => getEndedTripsSource('rider', riderId, maxCount));
  const requests = usePagedLiveData((maxCount) => getPastRequestsSource(riderId, maxCount));
  const lists = [trips, requests];
  return {
    data:
      trips.data &&
      requests.data &&
      mergeHistory(lists.map(({ data = [], hasMore }) => ({ models: data, hasMore }))),
    failure: trips.failure ?? requests.failure,
    hasMore: trips.hasMore || requests.hasMore,
    loadMore: () => lists.forEach((list) => list.loadMore()),
    retry: () => lists.forEach((list) => list.retry()),
  };
}
