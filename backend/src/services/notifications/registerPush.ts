import * as logger from 'firebase-functions/logger';

import { getPushTokens } from '../../repositories/accountRecords';
import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertActiveUser } from '../guards';
import { runUnitOfWork } from '../unitOfWork';

/** Succeeds without a gateway, or with a failing one: the app's own list needs no push. */
export const registerPush: CommandHandler<'registerPush'> = async (context) => {
  const { firestore, collections, gateways, callerId } = context;
  const userReference = collections.users.doc(callerId);
  assertActiveUser((await userReference.get()).data());

  const token = await gateways.push?.register(callerId).catch(() => {
    logger.warn('Push registration failed', { userId: callerId });
    return null;
  });
  if (!token) return null;

  return runUnitOfWork(context, async ({ transaction, now }) => {
    // Read again, since the account may have been deleted during the gateway call.
    const [user] = await readDocuments(transaction, userReference);
    assertActiveUser(user);
    transaction.set(getPushTokens(firestore).doc(callerId), { token, updatedAt: now });
    return null;
  });
};
