import { type LocationPing, SECOND_MS } from '@farelane/domain';

import { createUnreachableError, toFailure } from '../services/failures';
import { useConnectionStore } from './connectionStore';
import { getBufferedPings, removeBufferedPing, usePingBuffer } from './pingBuffer';

const STALL_TIMEOUT_MS = 30 * SECOND_MS;

/** Uploads the buffer one ping at a time, oldest first. Returns the function that stops it. */
export function startPingUploader(writePing: (ping: LocationPing) => Promise<void>): () => void {
  let isUploading = false;
  let isStopped = false;

  function getNextPing(): LocationPing | undefined {
    return isStopped || useConnectionStore.getState().isOffline ? undefined : getBufferedPings()[0];
  }

  /** Whether the server gave a final answer. The rules would refuse a refused ping again. */
  async function sendPing(ping: LocationPing): Promise<boolean> {
    try {
      await writePing(ping);
      return true;
    } catch (error) {
      return toFailure(error).reason === 'forbidden';
    }
  }

  async function uploadPings(): Promise<void> {
    if (isUploading) return;
    isUploading = true;
    let ping = getNextPing();
    while (ping && (await sendPing(ping))) {
      removeBufferedPing(ping);
      ping = getNextPing();
    }
    isUploading = false;
  }

  // No timer drives a retry, since timers pause behind a navigation app; the next ping does.
  const unsubscribeFromBuffer = usePingBuffer.subscribe(() => void uploadPings());
  const unsubscribeFromConnection = useConnectionStore.subscribe(() => void uploadPings());
  void uploadPings();

  return () => {
    isStopped = true;
    unsubscribeFromBuffer();
    unsubscribeFromConnection();
  };
}

/**
 * Resolves once the pings that are buffered now have left the buffer, since the rules refuse those
 * that arrive after a leg has ended. Rejects when the upload stalls; a slow one may take longer.
 */
export function waitForPingUpload(): Promise<void> {
  const lastPing = getBufferedPings().at(-1);
  if (!lastPing) return Promise.resolve();
  return new Promise((resolve, reject) => {
    let timer = setTimeout(rejectAsStalled, STALL_TIMEOUT_MS);
    function rejectAsStalled(): void {
      unsubscribe();
      reject(createUnreachableError(`No ping was uploaded for ${STALL_TIMEOUT_MS} ms`));
    }
    const unsubscribe = usePingBuffer.subscribe(({ pings }, previous) => {
      if (pings.length >= previous.pings.length) return;
      clearTimeout(timer);
      if (pings.includes(lastPing)) {
        timer = setTimeout(rejectAsStalled, STALL_TIMEOUT_MS);
      } else {
        unsubscribe();
        resolve();
      }
    });
  });
}
