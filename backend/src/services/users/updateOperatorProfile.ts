import { getServiceCells, needsNewApproval } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertFound, assertRole } from '../guards';
import { withdrawOperatorQuotes } from '../quotes/withdrawOperatorQuotes';
import { runUnitOfWork } from '../unitOfWork';

export const updateOperatorProfile: CommandHandler<'updateOperatorProfile'> = async (
  context,
  details,
) => {
  const { callerId } = context;
  const newStatus = await runUnitOfWork(context, async ({ transaction, collections }) => {
    const profileReference = collections.operatorProfiles.doc(callerId);
    const [user, profile] = await readDocuments(
      transaction,
      collections.users.doc(callerId),
      profileReference,
    );
    assertRole(user, 'operator');
    assertFound(profile, `Operator profile ${callerId}`);

    const status = needsNewApproval(profile, details) ? 'pending' : profile.status;
    const serviceCells = getServiceCells(details);
    transaction.update(profileReference, { ...details, serviceCells, status });
    return status;
  });

  // Also when the status did not change, so that a repeated call finishes an interrupted one.
  if (newStatus !== 'approved') await withdrawOperatorQuotes(context, callerId);
  return null;
};
