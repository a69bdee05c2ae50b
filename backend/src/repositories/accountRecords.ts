import type { EpochMs, Role } from '@farelane/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from './typedReferences';

/** `pushTokens/{userId}`, which only the server reads. */
interface PushToken {
  token: string;
  updatedAt: EpochMs;
}

/** `accountDeletions/{userId}`, which exists until all of that user's data is erased. */
export interface AccountDeletion {
  userId: string;
  role: Role;
}

export const getPushTokens = (firestore: Firestore) =>
  getCollection<PushToken>(firestore, 'pushTokens');

export const getAccountDeletions = (firestore: Firestore) =>
  getCollection<AccountDeletion>(firestore, 'accountDeletions');
