import * as logger from 'firebase-functions/logger';

import { type AccountDeletion, getAccountDeletions } from '../../repositories/accountRecords';
import type { ServiceContext } from '../context';
import { getErrorStack } from '../getErrorStack';
import { listErasureSteps } from './erasureSteps';

/**
 * Erases the data of a closed account. Never rejects: after a failure the deletion record stays,
 * and `resumeAccountDeletions` runs the steps again.
 */
export async function eraseAccountData(
  context: ServiceContext,
  deletion: AccountDeletion,
): Promise<void> {
  try {
    for (const runStep of listErasureSteps(deletion.role)) await runStep(context, deletion);
    await getAccountDeletions(context.firestore).doc(deletion.userId).delete();
  } catch (error) {
    logger.error('Account erasure failed', {
      userId: deletion.userId,
      stack: getErrorStack(error),
    });
  }
}
