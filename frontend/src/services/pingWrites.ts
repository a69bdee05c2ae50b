import { durations, type LocationPing } from '@farelane/domain';
import { doc, setDoc } from 'firebase/firestore';

import type { FirebaseClient } from './firebase';

/** Resolves once the server has the ping. Its id is its time, so a repetition stores nothing more. */
export const writePing = ({ firestore }: FirebaseClient, ping: LocationPing): Promise<void> =>
  setDoc(doc(firestore, `trips/${ping.tripId}/pings/${ping.at}`), {
    ...ping,
    deleteAt: new Date(ping.at + durations.pingRetention),
  });
