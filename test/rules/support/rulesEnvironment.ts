import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, type Firestore, setLogLevel, writeBatch } from 'firebase/firestore';

import { seedDocuments } from './seedDocuments';

/** Each name is also that caller's uid. `noProfile` and `admin` have no user document. */
export const callers = [
  'signedOut',
  'noProfile',
  'rider',
  'otherRider',
  'pendingOperator',
  'suspendedOperator',
  'losingOperator',
  'winningOperator',
  'deletedRider',
  'deletedOperator',
  'admin',
] as const;
export type Caller = (typeof callers)[number];

export const rulesSource = readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8');

export const expectAllowed = (operation: Promise<unknown>) =>
  expect(operation.then(() => 'allowed')).resolves.toBe('allowed');

export const expectDenied = (operation: Promise<unknown>) =>
  expect(operation).rejects.toMatchObject({ code: 'permission-denied' });

/** Registers hooks that give the test file its own project, holding `seedDocuments`. */
export function setUpRulesEnvironment() {
  const projectId = `demo-rules-${randomUUID()}`;
  const firestoreByCaller = new Map<Caller, Firestore>();
  let environment: RulesTestEnvironment;

  function createContext(caller: Caller) {
    if (caller === 'signedOut') return environment.unauthenticatedContext();
    return environment.authenticatedContext(caller, caller === 'admin' ? { admin: true } : {});
  }

  function getFirestore(caller: Caller): Firestore {
    const firestore = firestoreByCaller.get(caller) ?? createContext(caller).firestore();
    firestoreByCaller.set(caller, firestore);
    return firestore;
  }

  /** Writes past the rules, as the server does. */
  const storeDocuments = (documentsByPath: Record<string, object>) =>
    environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [documentPath, data] of Object.entries(documentsByPath)) {
        batch.set(doc(firestore, documentPath), data);
      }
      return batch.commit();
    });

  async function resetDocuments() {
    await environment.clearFirestore();
    await storeDocuments(seedDocuments);
  }

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules: rulesSource } });
    await storeDocuments(seedDocuments);
  });

  afterAll(() => environment.cleanup());

  return { projectId, getFirestore, storeDocuments, resetDocuments };
}
