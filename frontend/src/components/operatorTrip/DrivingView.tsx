import {
  estimateArrival,
  formatDistance,
  formatDuration,
  formatTime,
  getTripTarget,
  isPositionStale,
  SECOND_MS,
  type Trip,
} from '@farelane/domain';

import { useServerNow } from '../../hooks/useServerTime';
import { useTripPings } from '../../hooks/useTripPings';
import { Text } from '../ui/Text';
import { StageHeading } from './StageHeading';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Follows the pings and the clock itself, so that neither renders the screen around it. */
export function DrivingView({ trip, title }: { trip: Trip; title: string }) {
  const now = useServerNow(REFRESH_INTERVAL_MS);
  const [ping] = useTripPings(trip);
  const estimate = ping && !isPositionStale(ping.at, now) && estimateArrival(trip, ping, now);
  const facts = [
    getTripTarget(trip).label,
    estimate && `${formatDistance(estimate.remainingKm)} to go`,
    trip.status === 'enRoute' && `Due ${formatTime(trip.pickupAt)}`,
  ];
  return (
    <StageHeading
      title={title}
      detail={facts.filter(Boolean).join(' · ')}
      trailing={
        estimate && (
          <Text variant="title" color="primary">
            {formatDuration(estimate.remainingMinutes)}
          </Text>
        )
      }
    />
  );
}
