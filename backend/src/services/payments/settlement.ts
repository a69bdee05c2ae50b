import { type EpochMs, HOUR_MS, SECOND_MS, type Trip } from '@farelane/domain';

import type { Payment } from '../../repositories/payments';

/** Longer than a gateway call, so that `processDeadlines` leaves a call in flight alone. */
export const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

type Settlement = Pick<Payment, 'unsettledUserIds' | 'nextAttemptAt'>;

export const SETTLED: Settlement = { unsettledUserIds: [], nextAttemptAt: null };

/** Blocks both sides' account deletion, and schedules a retry with exponential back-off. */
export function getUnsettledFields(trip: Trip, now: EpochMs, failureCount = 0): Settlement {
  return {
    unsettledUserIds: [trip.riderId, trip.operatorId],
    nextAttemptAt: now + Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
  };
}
