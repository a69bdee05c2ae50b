import { type DailyEarnings, getDayKey, type Trip } from '@farelane/domain';
import { FieldValue } from 'firebase-admin/firestore';

import type { UnitOfWork } from '../unitOfWork';

/** What one trip contributes to its operator's day: nothing until it is both paid and ended. */
function getTripEarnings(trip: Trip): DailyEarnings | null {
  if (trip.paymentRef === null || trip.endedAt === null) return null;
  return {
    dayKey: getDayKey(trip.endedAt),
    fareTotal: trip.fare,
    refundTotal: trip.refundAmount,
    tripCount: 1,
  };
}

/** Adds the difference between two versions of a trip, so that a day always equals its trips. */
export function recordEarnings(unit: UnitOfWork, previousTrip: Trip, trip: Trip): void {
  const previous = getTripEarnings(previousTrip);
  const current = getTripEarnings(trip);
  if (current === null || current.refundTotal === previous?.refundTotal) return;

  const getIncrement = (field: Exclude<keyof DailyEarnings, 'dayKey'>) =>
    FieldValue.increment(current[field] - (previous?.[field] ?? 0));
  unit.transaction.set(
    unit.collections.getEarnings(trip.operatorId).doc(current.dayKey),
    {
      dayKey: current.dayKey,
      fareTotal: getIncrement('fareTotal'),
      refundTotal: getIncrement('refundTotal'),
      tripCount: getIncrement('tripCount'),
    },
    { merge: true },
  );
}
