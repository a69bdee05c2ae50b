import { FUNCTIONS_REGION } from '@farelane/domain';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

interface FirebaseClientOptions {
  options: FirebaseOptions;
  authPersistence: Persistence;
  appName?: string;
}

export function createFirebaseClient({
  options,
  authPersistence,
  appName,
}: FirebaseClientOptions): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
