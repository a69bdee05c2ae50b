import { DAY_MS, type EpochMs, type UserNotification } from '@farelane/domain';
import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';

import type { Collections } from '../repositories/collections';
import type { ServiceContext } from './context';
import { sendPush } from './notifications/sendPush';

const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;

export type NotificationDraft = Omit<UserNotification, 'id' | 'read' | 'at'>;

/** One attempt of a Firestore transaction, with the time at which it decides. */
export interface UnitOfWork {
  transaction: Transaction;
  collections: Collections;
  now: EpochMs;
  /** Queues a notification. It is written with the commit and pushed after it. */
  notifyUser: (draft: NotificationDraft) => void;
}

/**
 * The SDK repeats a read that a conflict aborted, and can then fail on the closed transaction with
 * a status that it does not retry. Restoring ABORTED makes it retry the whole transaction.
 */
function rethrowAsRetryable(error: unknown): never {
  if (error instanceof Error && error.message.includes('Transaction is invalid or closed')) {
    throw Object.assign(error, { code: GrpcStatus.ABORTED });
  }
  throw error;
}

export async function runUnitOfWork<Result>(
  context: ServiceContext,
  performWork: (unit: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  const { firestore, collections } = context;
  const committed = await firestore.runTransaction(async (transaction) => {
    const now = context.getNow();
    const drafts: NotificationDraft[] = [];
    const result = await performWork({
      transaction,
      collections,
      now,
      notifyUser: (draft) => drafts.push(draft),
    }).catch(rethrowAsRetryable);
    for (const draft of drafts) {
      const reference = collections.notifications.doc();
      const deleteAt = new Date(now + NOTIFICATION_RETENTION_MS);
      const notification = { ...draft, id: reference.id, read: false, at: now, deleteAt };
      transaction.create(reference, notification);
    }
    return { result, drafts };
  });
  await sendPush(context, committed.drafts);
  return committed.result;
}
