import { type DailyEarnings, type EpochMs, getDayKey, type Trip } from '@farelane/domain';
import { limit, orderBy, where } from 'firebase/firestore';

import { createListSource } from './source';

const MAX_DAY_COUNT = 31;

/** Whole days: `start` is included and `end` is not. */
export interface TimeRange {
  start: EpochMs;
  end: EpochMs;
}

export const getDailyEarningsSource = (operatorId: string, { start, end }: TimeRange) =>
  createListSource<DailyEarnings>({
    key: `dailyEarnings:${operatorId}:${start}:${end}`,
    path: `operatorProfiles/${operatorId}/earnings`,
    constraints: [
      where('dayKey', '>=', getDayKey(start)),
      where('dayKey', '<', getDayKey(end)),
      limit(MAX_DAY_COUNT),
    ],
  });

/** Most recently ended first, unpaid ones included. */
export const getTripsEndedInSource = (
  operatorId: string,
  { start, end }: TimeRange,
  maxCount: number,
) =>
  createListSource<Trip>({
    key: `tripsEndedIn:${operatorId}:${start}:${end}:${maxCount}`,
    path: 'trips',
    constraints: [
      where('operatorId', '==', operatorId),
      where('endedAt', '>=', start),
      where('endedAt', '<', end),
      orderBy('endedAt', 'desc'),
      limit(maxCount),
    ],
  });
