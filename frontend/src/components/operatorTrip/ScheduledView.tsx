import {
  formatDuration,
  formatRelativeDateTime,
  HOUR_MS,
  MINUTE_MS,
  type Trip,
} from '@farelane/domain';

import { useServerNow } from '../../hooks/useServerTime';
import { Badge } from '../ui/Badge';
import { StageHeading } from './StageHeading';
import { getTravellerName } from './tripWording';

const MAX_SHOWN_LEAD_MS = 12 * HOUR_MS;

export function ScheduledView({ trip }: { trip: Trip }) {
  const now = useServerNow(MINUTE_MS);
  const leadMs = trip.pickupAt - now;
  const duration = formatDuration(Math.abs(leadMs) / MINUTE_MS);
  const badge =
    leadMs < 0 ? (
      <Badge tone="danger" icon="time-outline" label={`${duration} late`} />
    ) : (
      <Badge tone="primary" icon="time-outline" label={`In ${duration}`} />
    );
  return (
    <StageHeading
      title={formatRelativeDateTime(trip.pickupAt, now)}
      detail={`Start the pickup as you set off, so ${getTravellerName(trip)} can follow the car.`}
      trailing={leadMs < MAX_SHOWN_LEAD_MS && badge}
    />
  );
}
