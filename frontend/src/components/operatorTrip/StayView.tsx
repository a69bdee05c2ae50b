import { formatRelativeDateTime, MINUTE_MS, type Trip } from '@farelane/domain';

import { useServerNow } from '../../hooks/useServerTime';
import { StageHeading } from './StageHeading';

export function StayView({ trip }: { trip: Trip }) {
  const now = useServerNow(MINUTE_MS);
  return (
    <StageHeading
      title={`Return: ${formatRelativeDateTime(trip.returnAt ?? now, now)}`}
      detail={`You’ve reached ${trip.dropoff.label}. Location sharing is paused until the return.`}
    />
  );
}
