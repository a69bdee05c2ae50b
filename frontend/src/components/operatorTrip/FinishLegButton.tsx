import {
  estimateArrival,
  formatDistance,
  getDistanceKm,
  getTripTarget,
  isPositionStale,
  limits,
  type Trip,
} from '@farelane/domain';
import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useTripPings } from '../../hooks/useTripPings';
import { isTrackedByThisPhone } from '../../hooks/useTripTracking';
import { sendCommand } from '../../services/callables';
import { playSuccessHaptic } from '../../services/haptics';
import { getServerNow } from '../../store/clockStore';
import { waitForPingUpload } from '../../store/pingUploader';
import { useTrackerStatusStore } from '../../store/tripTracker';
import { SendButton } from '../data/SendButton';
import { SendSheet } from '../data/SendSheet';
import { ErrorBanner } from '../ui/ErrorBanner';

const textByCommand = {
  reachDestination: {
    label: 'Reached destination',
    question: 'Are you there already?',
    consequence: 'Location sharing pauses until the return.',
    confirmLabel: 'Yes, we’re there',
  },
  endTrip: {
    label: 'End trip',
    question: 'End the trip here?',
    consequence: 'An ended trip can’t be restarted.',
    confirmLabel: 'Yes, end trip',
  },
};

interface FinishLegButtonProps {
  trip: Trip;
  commandName: keyof typeof textByCommand;
}

/** Ends the drive after its pings are uploaded. Away from the destination it asks first. */
export function FinishLegButton({ trip, commandName }: FinishLegButtonProps) {
  const [latestPing] = useTripPings(trip);
  const [warning, setWarning] = useState<string | null>(null);
  const finishLeg = useAction<void, void>(async (client) => {
    await waitForPingUpload();
    await sendCommand(client, commandName, { tripId: trip.id });
  });
  const text = textByCommand[commandName];

  function getDistanceWarning(): string | null {
    const target = getTripTarget(trip);
    const { status, latestFix } = useTrackerStatusStore.getState();
    const ownFix = isTrackedByThisPhone(trip) && status === 'sharing' ? latestFix : null;
    const now = getServerNow();
    const isPingRecent = latestPing && !isPositionStale(latestPing.at, now);
    const position = ownFix ?? (isPingRecent ? latestPing : null);
    if (!position) return `We can’t tell whether the car is at ${target.label}.`;
    if (getDistanceKm(position, target) <= limits.arrivalRadiusKm) return null;
    const { remainingKm } = estimateArrival(trip, position, now);
    return `The car is ${formatDistance(remainingKm)} from ${target.label}.`;
  }

  async function sendFinish(): Promise<void> {
    const result = await finishLeg.run();
    setWarning(null);
    if (result.isOk) playSuccessHaptic();
  }

  function requestFinish(): void {
    const distanceWarning = getDistanceWarning();
    if (distanceWarning) setWarning(distanceWarning);
    else void sendFinish();
  }

  return (
    <>
      <ErrorBanner message={finishLeg.errorMessage} />
      <SendButton label={text.label} isLoading={finishLeg.isPending} onPress={requestFinish} />
      <SendSheet
        isVisible={warning !== null}
        onClose={() => setWarning(null)}
        title={text.question}
        message={`${warning} ${text.consequence}`}
        confirmLabel={text.confirmLabel}
        cancelLabel="Keep driving"
        isLoading={finishLeg.isPending}
        onConfirm={() => void sendFinish()}
      />
    </>
  );
}
