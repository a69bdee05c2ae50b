import { toCoordinates, type Trip } from '@farelane/domain';
import { useState } from 'react';

import { useAdapters } from '../adapters/AdaptersContext';
import { sendCommand } from '../services/callables';
import { playSuccessHaptic } from '../services/haptics';
import { useAction } from './useAction';
import { usePermission } from './usePermission';

/** Sends the phone's position as the car's arrival at the pickup. */
export function useArrivalReport(trip: Trip) {
  const { location } = useAdapters();
  const permission = usePermission('location');
  const [isPositionMissing, setIsPositionMissing] = useState(false);

  const markArrived = useAction<void, void>(async (client) => {
    setIsPositionMissing(false);
    if (permission.status !== 'granted') await permission.request();
    const position = await location.getCurrentPosition().catch(() => null);
    if (!position) return setIsPositionMissing(true);
    await sendCommand(client, 'markArrived', {
      tripId: trip.id,
      position: toCoordinates(position),
    });
    playSuccessHaptic();
  });

  return {
    send: () => void markArrived.run(),
    isPending: markArrived.isPending,
    error: isPositionMissing
      ? 'We can’t find your location. Turn it on and try again.'
      : markArrived.errorMessage,
  };
}
