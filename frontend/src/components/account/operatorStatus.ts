import { type OperatorStatus } from '@farelane/domain';

import type { StatusBadge } from '../trips/statusBadges';

export const badgeByOperatorStatus: Record<OperatorStatus, StatusBadge> = {
  pending: { label: 'Waiting for approval', tone: 'warning', icon: 'time-outline' },
  approved: { label: 'Approved', tone: 'success', icon: 'shield-checkmark-outline' },
  suspended: { label: 'Suspended', tone: 'danger', icon: 'ban-outline' },
};
