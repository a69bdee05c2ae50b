import { getTripTarget, isTripTracked, type Trip } from '@farelane/domain';
import { useEffect, useState } from 'react';

import { useAdapters } from '../adapters/AdaptersContext';
import { subscribeToForeground } from '../services/appState';
import { writePing } from '../services/pingWrites';
import { getActiveTripsSource } from '../services/sources/tripSources';
import { getDeviceId } from '../store/deviceStore';
import { startPingUploader } from '../store/pingUploader';
import { createTripTracker } from '../store/tripTracker';
import { useBackend } from './useBackend';
import { useLiveData } from './useLiveData';
import { usePermission } from './usePermission';
import { useUser } from './useUser';

export const isTrackedByThisPhone = (trip: Trip): boolean =>
  isTripTracked(trip) && trip.trackingDeviceId === getDeviceId();

/** The trip whose location this phone shares. It is known offline too, from the persisted list. */
export function useTrackedTrip(): Trip | undefined {
  return useLiveData(getActiveTripsSource('operator', useUser().id)).data?.find(
    isTrackedByThisPhone,
  );
}

/** Shares this phone's location for the trip that it runs. Call it once, above every screen. */
export function useTripTracking(): void {
  const { client } = useBackend();
  const { location } = useAdapters();
  const [tracker] = useState(() => createTripTracker(location));
  const permissionStatus = usePermission('location').status;
  const trip = useTrackedTrip();
  const tripId = trip?.id;
  const { lat, lng } = trip ? getTripTarget(trip) : {};

  useEffect(() => startPingUploader((ping) => writePing(client, ping)), [client]);
  useEffect(() => tracker.stop, [tracker]);

  useEffect(() => {
    if (tripId === undefined || lat === undefined || lng === undefined) return tracker.stop();
    const startTracker = () =>
      tracker.start({ tripId, deviceId: getDeviceId(), target: { lat, lng } });
    startTracker();
    // The system grants the background task only to an app that is visible.
    return subscribeToForeground(startTracker);
  }, [tracker, tripId, lat, lng, permissionStatus]);
}
