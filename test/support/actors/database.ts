// Direct access to the emulated database, for arranging a state and for checking what was stored.
import {
  collection,
  doc,
  type DocumentData,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import type { FirebaseClient } from '../../../frontend/src/services/firebase';
import { getFunctionsUrl } from '../emulators/addresses';
import { openClient } from './clients';

let ownerClient: FirebaseClient | undefined;

const getOwnerFirestore = () => (ownerClient ??= openClient({ bypassesRules: true })).firestore;

export async function readDocument<Model = DocumentData>(path: string): Promise<Model> {
  const snapshot = await getDoc(doc(getOwnerFirestore(), path));
  if (!snapshot.exists()) throw new Error(`Document ${path} does not exist`);
  return snapshot.data() as Model;
}

/** The documents of a collection whose fields equal those of `filter`. */
export async function listDocuments<Model = DocumentData>(
  path: string,
  filter: DocumentData = {},
): Promise<Model[]> {
  // Only the first field is queried, so that a test's own reads need no composite index.
  const conditions = Object.entries(filter);
  const constraints = conditions.slice(0, 1).map(([field, value]) => where(field, '==', value));
  const snapshot = await getDocs(query(collection(getOwnerFirestore(), path), ...constraints));
  return snapshot.docs
    .filter((document) => conditions.every(([field, value]) => document.get(field) === value))
    .map((document) => document.data() as Model);
}

export const writeDocument = (path: string, data: DocumentData): Promise<void> =>
  setDoc(doc(getOwnerFirestore(), path), data);

/** Deployed functions use the real clock, so a test moves a document's times instead. */
export const patchDocument = (path: string, fields: DocumentData): Promise<void> =>
  updateDoc(doc(getOwnerFirestore(), path), fields);

export async function runDeadlines(): Promise<void> {
  const response = await fetch(`${getFunctionsUrl()}/processDeadlines`, { method: 'POST' });
  if (!response.ok) throw new Error(`processDeadlines answered with status ${response.status}`);
}
