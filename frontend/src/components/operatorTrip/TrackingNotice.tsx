import { isTripTracked, type Trip } from '@farelane/domain';

import { usePermission } from '../../hooks/usePermission';
import { isTrackedByThisPhone } from '../../hooks/useTripTracking';
import { useTrackerStatusStore } from '../../store/tripTracker';
import { Banner } from '../ui/Banner';
import { LocationPrompt } from './LocationPrompt';

const NOT_VISIBLE = 'The rider can’t see the car.';

/** Says what keeps this phone from sharing its location, and how to change that. */
export function TrackingNotice({ trip, onTakeOver }: { trip: Trip; onTakeOver: () => void }) {
  const permission = usePermission('location');
  const isUnavailable = useTrackerStatusStore((state) => state.status === 'unavailable');
  const isDenied = permission.status === 'denied' || permission.status === 'blocked';

  if (!isTripTracked(trip)) {
    if (!isDenied || trip.status === 'awaitingPayment') return null;
    return <LocationPrompt detail="You can’t set off until Farelane may use your location." />;
  }
  if (!isTrackedByThisPhone(trip)) {
    return (
      <Banner
        icon="phone-portrait-outline"
        title="Another phone runs this trip"
        action={{ label: 'Take over on this phone', onPress: onTakeOver }}
      />
    );
  }
  if (isDenied) return <LocationPrompt detail={`${NOT_VISIBLE} Allow location for Farelane.`} />;
  // A permission that was given for one use lapses when the app closes.
  if (permission.status === 'undetermined') {
    return (
      <Banner
        tone="warning"
        icon="location-outline"
        title="Location is off"
        detail={NOT_VISIBLE}
        action={{ label: 'Allow location', onPress: () => void permission.request() }}
      />
    );
  }
  if (!isUnavailable) return null;
  return (
    <Banner
      tone="warning"
      title="The rider can’t see the car"
      detail="Check that location is on. Sharing resumes by itself."
    />
  );
}
