import {
  type CarType,
  countCalendarDaysBetween,
  type EpochMs,
  type MinorUnits,
  type RequestPreview,
} from '@farelane/domain';

export interface FeedItem {
  request: RequestPreview;
  /** The price of this operator's sent quote. */
  quotedPrice: MinorUnits | null;
  isReturnLeg: boolean;
}

export interface FeedFilters {
  carType: CarType | 'any';
  day: 'any' | 'today' | 'tomorrow' | 'later';
  sortKey: 'pickupTime' | 'pricePerKm';
}

export const DEFAULT_FILTERS: FeedFilters = { carType: 'any', day: 'any', sortKey: 'pickupTime' };

export const isFiltering = ({ carType, day }: FeedFilters): boolean =>
  carType !== 'any' || day !== 'any';

export const getPricePerKm = ({ proposedPrice, distanceKm }: RequestPreview): MinorUnits =>
  Math.round(proposedPrice / distanceKm);

function getPickupDay({ pickupAt }: RequestPreview, now: EpochMs): FeedFilters['day'] {
  const dayOffset = countCalendarDaysBetween(now, pickupAt);
  if (dayOffset <= 0) return 'today';
  return dayOffset === 1 ? 'tomorrow' : 'later';
}

export function applyFeedFilters(
  items: FeedItem[],
  { carType, day, sortKey }: FeedFilters,
  now: EpochMs,
): FeedItem[] {
  return items
    .filter(({ request }) => carType === 'any' || request.carType === carType)
    .filter(({ request }) => day === 'any' || getPickupDay(request, now) === day)
    .sort(
      ({ request: first }, { request: second }) =>
        (sortKey === 'pricePerKm' ? getPricePerKm(second) - getPricePerKm(first) : 0) ||
        first.pickupAt - second.pickupAt,
    );
}
