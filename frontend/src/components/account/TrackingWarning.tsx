import { formatRoute } from '@farelane/domain';

import { useTrackedTrip } from '../../hooks/useTripTracking';
import { Banner } from '../ui/Banner';

export function TrackingWarning() {
  const trip = useTrackedTrip();
  if (!trip) return null;
  return (
    <Banner
      tone="warning"
      title="This phone is running a trip"
      detail={`Signing out stops the rider’s live map for ${formatRoute(trip)}. End the trip first, or take it over on another phone.`}
    />
  );
}
