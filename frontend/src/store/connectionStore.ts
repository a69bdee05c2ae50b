import type { EpochMs } from '@farelane/domain';
import { create } from 'zustand';

import { getServerNow } from './clockStore';

interface ConnectionState {
  isOffline: boolean;
  /** When the data on screen was last in sync; null if it has not been since the app started. */
  lastSyncedAt: EpochMs | null;
  /** Whether the server has answered since the connection was last lost. */
  hasServerAnswered: boolean;
  /** Grows with each request to check the connection. */
  checkRequestCount: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOffline: false,
  lastSyncedAt: null,
  hasServerAnswered: false,
  checkRequestCount: 0,
}));

/** Only an answer from the server ends the offline state; the system's report can be wrong. */
export function markOnline(): void {
  if (useConnectionStore.getState().hasServerAnswered) return;
  useConnectionStore.setState({ isOffline: false, hasServerAnswered: true });
}

export function markOffline(): void {
  useConnectionStore.setState(({ hasServerAnswered, lastSyncedAt }) => ({
    isOffline: true,
    hasServerAnswered: false,
    lastSyncedAt: hasServerAnswered ? getServerNow() : lastSyncedAt,
  }));
}

export function requestConnectionCheck(): void {
  useConnectionStore.setState(({ checkRequestCount }) => ({
    checkRequestCount: checkRequestCount + 1,
  }));
}
