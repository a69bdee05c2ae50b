import { formatDistance, hasValidArrival, type Trip } from '@farelane/domain';

import { useArrivalReport } from '../../hooks/useArrivalReport';
import { SendButton } from '../data/SendButton';
import { Banner } from '../ui/Banner';
import { ErrorBanner } from '../ui/ErrorBanner';

/** Beside the code boxes, offers the arrival report for as long as none has counted. */
export function ArrivalNotice({ trip }: { trip: Trip }) {
  const arrival = useArrivalReport(trip);
  if (hasValidArrival(trip)) return null;
  return (
    <>
      {trip.arrivalDistanceKm !== null && (
        <Banner
          tone="warning"
          title="Too far to count as arrived"
          detail={`You were ${formatDistance(trip.arrivalDistanceKm)} from the pickup. Report it again when you’re there.`}
        />
      )}
      <ErrorBanner message={arrival.error} />
      <SendButton
        label="I’ve arrived"
        variant="secondary"
        isCompact
        isLoading={arrival.isPending}
        onPress={arrival.send}
      />
    </>
  );
}
