import { type LocationPing, SECOND_MS } from '@farelane/domain';

import { createUnreachableError, toFailure } from '../services/failures';
import { useConnectionStore } from './connectionStore';
import { getBufferedPings, removeBufferedPing, usePingBuffer } from './pingBuffer';

const UPLOAD_TIMEOUT_MS = 30 * SECOND_MS;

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

/** Resolves once the buffer is empty. The rules refuse pings that arrive after a leg has ended. */
export function waitForPingUpload(): Promise<void> {
  if (getBufferedPings().length === 0) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      const pingCount = getBufferedPings().length;
      reject(createUnreachableError(`${pingCount} pings unsent after ${UPLOAD_TIMEOUT_MS} ms`));
    }, UPLOAD_TIMEOUT_MS);
    const unsubscribe = usePingBuffer.subscribe(({ pings }) => {
      if (pings.length > 0) return;
      clearTimeout(timer);
      unsubscribe();
      resolve();
    });
  });
}
