import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { FirebaseClient } from './firebase';

/** On a phone the SDK does not watch the network, and its own back-off reaches a minute. */
export async function restartFirestoreStreams({ firestore }: FirebaseClient): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
