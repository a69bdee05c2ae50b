import type { EpochMs } from '@farelane/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from './typedReferences';

// Only the server reads these. Identifiers and origins appear as HMACs, and `deleteAt` is for TTL.

/** `signInIdentities/{identifierHash}` */
interface SignInIdentity {
  userId: string;
}

/** `signInChallenges/{identifierHash}`: one for each identifier, so a new code ends the earlier one. */
interface SignInChallenge {
  challengeId: string;
  codeHash: string;
  wrongCodeCount: number;
  expiresAt: EpochMs;
  deleteAt: Date;
}

/** `signInCounters/{key}`: the codes sent in a window that opens with the first of them. */
interface SignInCounter {
  count: number;
  windowEndsAt: EpochMs;
  deleteAt: Date;
}

export const getSignInIdentities = (firestore: Firestore) =>
  getCollection<SignInIdentity>(firestore, 'signInIdentities');

export const getSignInChallenges = (firestore: Firestore) =>
  getCollection<SignInChallenge>(firestore, 'signInChallenges');

export const getSignInCounters = (firestore: Firestore) =>
  getCollection<SignInCounter>(firestore, 'signInCounters');
