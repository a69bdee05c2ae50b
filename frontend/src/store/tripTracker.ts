import { type Coordinates, durations } from '@farelane/domain';
import { create } from 'zustand';

import type { LocationAdapter, LocationFix } from '../adapters/types';
import { getBackOffDelayMs } from './backOff';
import { toServerTime } from './clockStore';
import { requestConnectionCheck } from './connectionStore';
import { bufferPing, getBufferedPings } from './pingBuffer';

interface TrackerStatus {
  status: 'off' | 'searching' | 'sharing' | 'unavailable';
  latestFix: LocationFix | null;
}

export const useTrackerStatusStore = create<TrackerStatus>(() => ({
  status: 'off',
  latestFix: null,
}));

interface TrackedTrip {
  tripId: string;
  deviceId: string;
  target: Coordinates;
}

interface TripTracker {
  /** Calling it again for the same trip restarts the location source and keeps the ping schedule. */
  start: (trip: TrackedTrip) => void;
  /** Also ends a native task that an earlier process left running. */
  stop: () => void;
}

/** Turns the phone's location fixes into buffered pings, one for each ping interval. */
export function createTripTracker(location: LocationAdapter): TripTracker {
  let currentTrip: TrackedTrip | null = null;
  let firstFixAt: number | null = null;
  let lastIntervalIndex: number | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  function markUnavailable(): void {
    useTrackerStatusStore.setState({ status: 'unavailable' });
  }

  function restartStaleTimer(): void {
    clearTimeout(staleTimer);
    staleTimer = setTimeout(markUnavailable, durations.stalePosition);
  }

  function recordFix(fix: LocationFix): void {
    if (!currentTrip) return;
    useTrackerStatusStore.setState({ status: 'sharing', latestFix: fix });
    restartStaleTimer();

    // The fixes' timestamps set the schedule, since timers pause behind a navigation app.
    firstFixAt ??= fix.timestamp;
    const intervalIndex = Math.floor((fix.timestamp - firstFixAt) / durations.pingInterval);
    if (intervalIndex === lastIntervalIndex) return;
    lastIntervalIndex = intervalIndex;

    // A backlog means a lost connection, and the timers that would restore it may be paused too.
    if (getBufferedPings().length > 0) requestConnectionCheck();
    const { tripId, deviceId } = currentTrip;
    const { lat, lng, heading, timestamp } = fix;
    bufferPing({ tripId, deviceId, lat, lng, heading, at: toServerTime(timestamp) });
  }

  async function startSource(trip: TrackedTrip, attemptCount: number): Promise<void> {
    try {
      await location.startTracking({
        target: trip.target,
        onFix: recordFix,
        onError: markUnavailable,
      });
    } catch {
      if (trip !== currentTrip) return;
      markUnavailable();
      retryTimer = setTimeout(
        () => void startSource(trip, attemptCount + 1),
        getBackOffDelayMs(attemptCount),
      );
    }
  }

  function start(trip: TrackedTrip): void {
    if (trip.tripId !== currentTrip?.tripId) {
      firstFixAt = null;
      lastIntervalIndex = null;
      useTrackerStatusStore.setState({ status: 'searching', latestFix: null });
      restartStaleTimer();
    }
    clearTimeout(retryTimer);
    // A copy, so that a late failure of an earlier start is told apart from this one's.
    currentTrip = { ...trip };
    void startSource(currentTrip, 1);
  }

  function stop(): void {
    currentTrip = null;
    clearTimeout(retryTimer);
    clearTimeout(staleTimer);
    useTrackerStatusStore.setState({ status: 'off', latestFix: null });
    // After a failed stop, the native task ends itself at its next fix.
    location.stopTracking().catch(() => {});
  }

  return { start, stop };
}
