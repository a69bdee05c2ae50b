import { MINUTE_MS } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertFound } from '../guards';
import { runUnitOfWork } from '../unitOfWork';
import { assertAdmin } from './assertAdmin';
import { enforceSuspension } from './enforceSuspension';

/** The timeout of a callable: after it, the call that began a suspension is no longer running. */
export const SUSPENSION_RESUME_DELAY_MS = MINUTE_MS;

const messageByStatus = {
  approved: {
    title: 'Your account is approved',
    body: 'You can now quote on requests in your service area.',
  },
  suspended: {
    title: 'Your account is suspended',
    body: 'Your quotes are withdrawn and upcoming trips are cancelled. Running trips can finish.',
  },
};

export const setOperatorStatus: CommandHandler<'setOperatorStatus'> = async (
  context,
  { operatorId, status },
) => {
  await assertAdmin(context);
  const { collections, callerId } = context;
  const actionReference = collections.adminActions.doc();

  const hasChanged = await runUnitOfWork(context, async ({ transaction, now, notifyUser }) => {
    const profileReference = collections.operatorProfiles.doc(operatorId);
    const [profile, operator] = await readDocuments(
      transaction,
      profileReference,
      collections.users.doc(operatorId),
    );
    assertFound(operator?.deletedAt === null ? profile : undefined, `Operator ${operatorId}`);
    if (profile?.status === status) return false;

    transaction.update(profileReference, { status });
    transaction.create(actionReference, {
      adminId: callerId,
      commandName: 'setOperatorStatus',
      subjectId: operatorId,
      outcome: status,
      refundAmount: 0,
      at: now,
      resumeAt: status === 'suspended' ? now + SUSPENSION_RESUME_DELAY_MS : null,
    });
    notifyUser({
      userId: operatorId,
      kind: 'accountUpdate',
      refId: operatorId,
      ...messageByStatus[status],
    });
    return true;
  });

  if (status === 'suspended') {
    const isEnforced = await enforceSuspension(context, operatorId);
    if (isEnforced && hasChanged) await actionReference.update({ resumeAt: null });
  }
  return null;
};
