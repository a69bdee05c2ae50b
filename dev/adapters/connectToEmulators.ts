import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient } from '../../frontend/src/services/firebase';

const ports = {
  auth: Number(process.env.EXPO_PUBLIC_AUTH_PORT ?? 9099),
  firestore: Number(process.env.EXPO_PUBLIC_FIRESTORE_PORT ?? 8080),
  functions: Number(process.env.EXPO_PUBLIC_FUNCTIONS_PORT ?? 5001),
  share: Number(process.env.EXPO_PUBLIC_SHARE_PORT ?? 5002),
};

/** Returns the `App` props that point at the local emulators. */
export function connectToEmulators(defaultHost: string, authPersistence: Persistence) {
  const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? defaultHost;
  const firebase = createFirebaseClient({
    options: { projectId: 'demo-farelane', apiKey: 'demo-api-key', appId: 'demo-app-id' },
    authPersistence,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return { firebase, shareBaseUrl: `http://${host}:${ports.share}` };
}
