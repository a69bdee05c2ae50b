import { clampNumber, type EpochMs } from '@farelane/domain';
import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

export const useClockStore = createPersistedStore({
  name: 'clock',
  scope: 'device',
  schema: z.object({ offsetMs: z.int() }),
  initialState: { offsetMs: 0 },
});

/** Converts a reading of the phone's clock, which can be minutes off, to the server's. */
export const toServerTime = (deviceTime: EpochMs): EpochMs =>
  Math.round(deviceTime) + useClockStore.getState().offsetMs;

export const getServerNow = (): EpochMs => toServerTime(Date.now());

/**
 * The server read its clock between `sentAt` and `receivedAt`, which bounds the offset. The offset
 * moves only as far as those bounds require, so a slow reply cannot spoil a correct clock.
 */
export function recordServerTime(serverTime: EpochMs, sentAt: EpochMs, receivedAt: EpochMs): void {
  useClockStore.setState(({ offsetMs }) => ({
    offsetMs: clampNumber(offsetMs, serverTime - receivedAt, serverTime - sentAt),
  }));
}
