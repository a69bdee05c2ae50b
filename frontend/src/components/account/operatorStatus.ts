import {
  formatCount,
  getCancellationPercent,
  type OperatorStatus,
  type OperatorSummary,
} from '@farelane/domain';

import type { StatusBadge } from '../trips/statusBadges';

export const badgeByOperatorStatus: Record<OperatorStatus, StatusBadge> = {
  pending: { label: 'Waiting for approval', tone: 'warning', icon: 'time-outline' },
  approved: { label: 'Approved', tone: 'success', icon: 'shield-checkmark-outline' },
  suspended: { label: 'Suspended', tone: 'danger', icon: 'ban-outline' },
};

export function listOperatorFigures(operator: OperatorSummary): { value: string; label: string }[] {
  const { ratingAvg, ratingCount, completedTripCount } = operator;
  const cancellationPercent = getCancellationPercent(operator);
  return [
    ratingCount === 0
      ? { value: 'New', label: 'No ratings' }
      : { value: ratingAvg.toFixed(1), label: formatCount(ratingCount, 'rating') },
    { value: String(completedTripCount), label: 'Completed' },
    { value: `${cancellationPercent ?? 0}%`, label: 'Cancelled' },
  ];
}
