import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import {
  connectAuthEmulator,
  inMemoryPersistence,
  type Persistence,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFirestoreEmulator, terminate } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient, type FirebaseClient } from '../../frontend/src/services/firebase';
import { LOOPBACK_HOST, PROJECT_ID } from '../runner/constants';

export type EmulatorPorts = Record<'auth' | 'firestore' | 'functions', number>;

interface EmulatorClientOptions {
  authPersistence?: Persistence;
  appName?: string;
  /** Reads and writes as the project's owner, whom the emulator exempts from the rules. */
  bypassesRules?: boolean;
}

/** The app's own Firebase client, for scripts and tests that act as users. */
export function createEmulatorClient(
  ports: EmulatorPorts,
  {
    authPersistence = inMemoryPersistence,
    appName = randomUUID(),
    bypassesRules,
  }: EmulatorClientOptions = {},
): FirebaseClient {
  const client = createFirebaseClient({
    options: { projectId: PROJECT_ID, apiKey: 'demo-api-key' },
    authPersistence,
    appName,
  });
  connectAuthEmulator(client.auth, `http://${LOOPBACK_HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(
    client.firestore,
    LOOPBACK_HOST,
    ports.firestore,
    bypassesRules ? { mockUserToken: 'owner' } : {},
  );
  connectFunctionsEmulator(client.functions, LOOPBACK_HOST, ports.functions);
  return client;
}

/** The Auth emulator accepts plain JSON in place of a signed custom token. */
export async function signInAs({ auth }: FirebaseClient, userId: string): Promise<void> {
  await signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
}

export async function closeClient({ auth, firestore }: FirebaseClient): Promise<void> {
  await terminate(firestore);
  await deleteApp(auth.app);
}
