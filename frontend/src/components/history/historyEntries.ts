import { type EpochMs, formatMonth, type Trip, type TripRequest } from '@farelane/domain';

export interface HistoryEntry {
  source: Trip | TripRequest;
  /** Set on the first entry of each month. */
  monthTitle: string | null;
}

interface LoadedPages {
  models: (Trip | TripRequest)[];
  hasMore: boolean;
}

/** The time that the model's own query orders by. */
const getOrderTime = (model: Trip | TripRequest): EpochMs =>
  ('endedAt' in model ? model.endedAt : null) ?? model.createdAt;

/**
 * Merges lists that are paged separately, newest first. It stops where a list's next page would
 * begin, so that loading that page only ever appends.
 */
export function mergeHistory(lists: LoadedPages[]): HistoryEntry[] {
  const oldestCompleteTime = Math.max(
    ...lists.map(({ models, hasMore }) => (hasMore ? Math.min(...models.map(getOrderTime)) : 0)),
  );
  const sources = lists
    .flatMap(({ models }) => models)
    .filter((model) => getOrderTime(model) >= oldestCompleteTime)
    .sort((a, b) => getOrderTime(b) - getOrderTime(a));
  const months = sources.map((source) => formatMonth(getOrderTime(source)));
  return sources.map((source, index) => ({
    source,
    monthTitle: months[index] === months[index - 1] ? null : formatMonth(getOrderTime(source)),
  }));
}
