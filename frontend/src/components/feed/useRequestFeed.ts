import {
  durations,
  getRequestStatus,
  isInServiceArea,
  MINUTE_MS,
  type RequestPreview,
} from '@farelane/domain';
import { useEffect, useState } from 'react';

import { type PagedList, useLiveData, usePagedLiveData } from '../../hooks/useLiveData';
import { useRequestPreviews } from '../../hooks/useRequestPreviews';
import { useHasPassed, useServerNow } from '../../hooks/useServerTime';
import { useOperatorProfile } from '../../hooks/useUser';
import { getAreaRequestsSource } from '../../services/sources/feedSources';
import {
  getRecentDeclinesSource,
  getSentQuotesSource,
} from '../../services/sources/operatorQuoteSources';
import { getServerNow } from '../../store/clockStore';
import { applyFeedFilters, type FeedFilters, type FeedItem } from './feedItems';
import { useReturnLegRequests } from './useReturnLegRequests';

const PAGE_SIZE = 50;
/** While fewer requests than this pass the filters, further pages load by themselves. */
const MIN_SHOWN_COUNT = 5;
const MAX_AUTOMATIC_READ_COUNT = 200;
/** The region's midnight falls on a UTC half hour. */
const DAY_CHANGE_INTERVAL_MS = 30 * MINUTE_MS;

/** Renders once more at each expiry, before the deadline job records it. */
function useUnexpiredRequests(requests: RequestPreview[]): RequestPreview[] {
  const [checkedAt, setCheckedAt] = useState(getServerNow);
  const openRequests = requests.filter(
    (request) => getRequestStatus(request, checkedAt) === 'open',
  );
  const nextExpiresAt = Math.min(...openRequests.map(({ expiresAt }) => expiresAt));
  if (useHasPassed(nextExpiresAt)) setCheckedAt(getServerNow());
  return openRequests;
}

/** The requests that the operator can answer: live once approved, and previews while pending. */
export function useRequestFeed(filters: FeedFilters): PagedList<FeedItem> {
  const profile = useOperatorProfile();
  const isApproved = profile.status === 'approved';
  const now = useServerNow(DAY_CHANGE_INTERVAL_MS);
  // No request outlives `requestLifetime`, so an older decline hides nothing.
  const [declinesSince] = useState(now - durations.requestLifetime);

  const previews = useRequestPreviews();
  const areaRequests = usePagedLiveData(
    (count) => (isApproved ? getAreaRequestsSource(profile, count) : null),
    PAGE_SIZE,
  );
  const quotes = useLiveData(isApproved ? getSentQuotesSource(profile.userId) : null);
  const declines = useLiveData(
    isApproved ? getRecentDeclinesSource(profile.userId, declinesSince) : null,
  );
  const returnLegRequests = useReturnLegRequests();

  const localRequests = (isApproved ? areaRequests : previews).data ?? [];
  const requests = [
    ...localRequests.filter(({ pickup }) => isInServiceArea(pickup, profile)),
    ...returnLegRequests,
  ];
  const requestById = new Map(requests.map((request) => [request.id, request]));
  declines.data?.forEach(({ requestId }) => requestById.delete(requestId));
  const items = useUnexpiredRequests([...requestById.values()]).map((request) => ({
    request,
    quotedPrice: quotes.data?.find(({ requestId }) => requestId === request.id)?.price ?? null,
    isReturnLeg: returnLegRequests.some(({ id }) => id === request.id),
  }));
  const shownItems = applyFeedFilters(items, filters, now);

  const { hasMore, loadMore } = areaRequests;
  const needsNextPage =
    hasMore &&
    shownItems.length < MIN_SHOWN_COUNT &&
    localRequests.length < MAX_AUTOMATIC_READ_COUNT;
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  const loadables = {
    approved: [areaRequests, quotes, declines],
    pending: [previews],
    suspended: [],
  }[profile.status];
  const isKnown = loadables.length > 0 && loadables.every(({ data }) => data !== undefined);
  return {
    data: isKnown && !(needsNextPage && shownItems.length === 0) ? shownItems : undefined,
    failure: loadables.find(({ failure }) => failure)?.failure ?? null,
    retry: () => loadables.forEach(({ retry }) => retry()),
    hasMore,
    loadMore,
  };
}
