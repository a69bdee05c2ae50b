import { type EpochMs, formatCountdown, SECOND_MS } from '@farelane/domain';

import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useServerNow } from '../../hooks/useServerTime';
import { Badge } from '../ui/Badge';

interface CountdownBadgeProps {
  endsAt: EpochMs;
  formatLabel: (countdown: string) => string;
}

export function CountdownBadge({ endsAt, formatLabel }: CountdownBadgeProps) {
  const now = useServerNow(SECOND_MS);
  // `now` is rounded down, so the end is too; otherwise 15 minutes would start at 15:01.
  const remainingMs = Math.floor(endsAt / SECOND_MS) * SECOND_MS - now;
  const isCompact = useIsCompactWidth();
  return (
    <Badge
      tone="warning"
      icon={isCompact ? undefined : 'time-outline'}
      label={formatLabel(formatCountdown(remainingMs))}
    />
  );
}
