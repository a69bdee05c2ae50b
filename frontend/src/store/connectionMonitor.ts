import NetInfo from '@react-native-community/netinfo';

import { subscribeToForeground } from '../services/appState';
import { sendCommand } from '../services/callables';
import { restartFirestoreStreams } from '../services/connection';
import { toFailure } from '../services/failures';
import type { FirebaseClient } from '../services/firebase';
import { getBackOffDelayMs } from './backOff';
import { recordServerTime } from './clockStore';
import { markOffline, markOnline, useConnectionStore } from './connectionStore';

const PROBE_TIMEOUT_MS = 15_000;

/** Also sets the clock. A refusal, as when signed out, is an answer too. */
async function probeServer(client: FirebaseClient): Promise<boolean> {
  const sentAt = Date.now();
  try {
    const { serverTime } = await sendCommand(client, 'getServerTime', {}, PROBE_TIMEOUT_MS);
    recordServerTime(serverTime, sentAt, Date.now());
    return true;
  } catch (error) {
    return toFailure(error).reason !== 'unreachable';
  }
}

/** Keeps the connection state and the server clock current. Returns the function that stops it. */
export function startConnectionMonitor(client: FirebaseClient): () => void {
  let hasNetwork = true;
  let failureCount = 0;
  let latestProbeId = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelProbe(): void {
    clearTimeout(retryTimer);
    latestProbeId += 1;
  }

  async function checkConnection(): Promise<void> {
    cancelProbe();
    const probeId = latestProbeId;
    const isReachable = await probeServer(client);
    if (probeId !== latestProbeId) return;
    if (isReachable) {
      failureCount = 0;
      const wasOffline = useConnectionStore.getState().isOffline;
      markOnline();
      if (wasOffline) await restartFirestoreStreams(client);
      return;
    }
    failureCount += 1;
    markOffline();
    if (hasNetwork) retryTimer = setTimeout(checkConnection, getBackOffDelayMs(failureCount));
  }

  // Reachability is ignored: it is unknown at first, and it tests a third party's host, not ours.
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const hadNetwork = hasNetwork;
    hasNetwork = isConnected !== false;
    if (!hasNetwork) {
      cancelProbe();
      markOffline();
    } else if (!hadNetwork) {
      void checkConnection();
    }
  });
  const unsubscribeFromForeground = subscribeToForeground(() => void checkConnection());
  const unsubscribeFromRequests = useConnectionStore.subscribe((state, previousState) => {
    if (state.checkRequestCount !== previousState.checkRequestCount) void checkConnection();
  });
  void checkConnection();

  return () => {
    cancelProbe();
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
    unsubscribeFromRequests();
    useConnectionStore.setState(useConnectionStore.getInitialState());
  };
}
