import { formatTime, getRiderAbsentAt, type Trip } from '@farelane/domain';

import { useHasPassed } from '../../hooks/useServerTime';
import { Button } from '../ui/Button';
import { InfoRow } from '../ui/InfoRow';

/** Says how long the driver has to wait, and then offers the cancellation. */
export function RiderAbsentNotice({ trip, onReport }: { trip: Trip; onReport: () => void }) {
  const riderAbsentAt = getRiderAbsentAt(trip);
  const hasWaitEnded = useHasPassed(riderAbsentAt);
  if (riderAbsentAt === null) return null;
  if (hasWaitEnded) {
    return <Button label="Rider didn’t come" variant="danger" isCompact onPress={onReport} />;
  }
  return (
    <InfoRow
      icon="checkmark-circle-outline"
      iconColor="success"
      title="The rider knows you’re here"
      detail={`If nobody comes by ${formatTime(riderAbsentAt)}, you can report it here.`}
    />
  );
}
