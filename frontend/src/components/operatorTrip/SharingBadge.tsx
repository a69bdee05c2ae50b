import { formatCount, getTripStage, isTripTracked, type Trip } from '@farelane/domain';

import { useIsOffline } from '../../hooks/useIsOffline';
import { isTrackedByThisPhone } from '../../hooks/useTripTracking';
import { usePingBuffer } from '../../store/pingBuffer';
import { useTrackerStatusStore } from '../../store/tripTracker';
import type { StatusBadge } from '../trips/statusBadges';
import { Badge } from '../ui/Badge';

/** Whether the rider can see the car right now. */
export function SharingBadge({ trip }: { trip: Trip }) {
  const isOffline = useIsOffline();
  const status = useTrackerStatusStore((state) => state.status);
  // One ping in flight is no backlog.
  const waitingCount = usePingBuffer(({ pings }) =>
    isOffline || pings.length > 1 ? pings.length : 0,
  );

  function getBadge(): StatusBadge {
    if (!isTripTracked(trip)) {
      const label = getTripStage(trip) === 'stay' ? 'Sharing paused' : 'Not sharing location';
      return { label, tone: 'neutral', icon: 'eye-off-outline' };
    }
    if (!isTrackedByThisPhone(trip)) {
      return { label: 'On another phone', tone: 'neutral', icon: 'phone-portrait-outline' };
    }
    if (status === 'unavailable') {
      return { label: 'No location signal', tone: 'danger', icon: 'alert-circle-outline' };
    }
    if (waitingCount > 0) {
      const label = `${formatCount(waitingCount, 'update')} waiting`;
      return { label, tone: 'warning', icon: 'cloud-upload-outline' };
    }
    if (isOffline)
      return { label: 'Saving offline', tone: 'warning', icon: 'cloud-upload-outline' };
    return status === 'sharing'
      ? { label: 'Sharing location', tone: 'success', icon: 'radio-outline' }
      : { label: 'Finding location', tone: 'neutral', icon: 'locate-outline' };
  }

  return <Badge isFloating {...getBadge()} />;
}
