import { type LocationPing, SECOND_MS } from '@farelane/domain';

import { createUnreachableError, toFailure } from '../services/failures';
import { useConnectionStore } from './connectionStore';
import { getBufferedPings, removeBufferedPing, usePingBuffer } from './pingBuffer';

const STALL_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * Uploads each buffered ping, oldest first. Firestore commits a client's writes in the order of
 * their calls, so none waits for the reply to the one before. Returns the function that stops it.
 */
export function startPingUploader(writePing: (ping: LocationPing) => Promise<void>): () => void {
  const pendingPings = new Set<LocationPing>();

  /** Whether the server gave a final answer. The rules would refuse a refused ping again. */
  async function sendPing(ping: LocationPing): Promise<boolean> {
    try {
      await writePing(ping);
      return true;
    } catch (error) {
      return toFailure(error).reason === 'forbidden';
    }
  }

  async function uploadPing(ping: LocationPing): Promise<void> {
    pendingPings.add(ping);
    const isAnswered = await sendPing(ping);
    pendingPings.delete(ping);
    if (isAnswered) removeBufferedPing(ping);
  }

  function uploadPings(): void {
    if (useConnectionStore.getState().isOffline) return;
    for (const ping of getBufferedPings()) {
      if (!pendingPings.has(ping)) void uploadPing(ping);
    }
  }

  // No timer drives a retry, since timers pause behind a navigation app; the next ping does.
  const unsubscribeFromBuffer = usePingBuffer.subscribe(uploadPings);
  const unsubscribeFromConnection = useConnectionStore.subscribe(uploadPings);
  uploadPings();

  return () => {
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
