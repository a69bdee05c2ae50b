import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertApprovedOperator, assertFound, assertRole } from '../guards';
import { assertRequestOpen } from '../requests/requestGuards';
import { runUnitOfWork } from '../unitOfWork';

export const declineRequest: CommandHandler<'declineRequest'> = (context, { requestId, reason }) =>
  runUnitOfWork(context, async ({ transaction, collections, now }) => {
    const operatorId = context.callerId;
    const quoteReference = collections.getQuotes(requestId).doc(operatorId);
    const [user, profile, request, quote] = await readDocuments(
      transaction,
      collections.users.doc(operatorId),
      collections.operatorProfiles.doc(operatorId),
      collections.requests.doc(requestId),
      quoteReference,
    );
    assertRole(user, 'operator');
    assertApprovedOperator(profile);
    assertFound(request, `Request ${requestId}`);
    assertRequestOpen(request, now);

    const decline = { requestId, operatorId, reason, createdAt: now };
    transaction.set(collections.getDeclines(requestId).doc(operatorId), decline);
    if (quote?.status === 'sent') {
      transaction.update(quoteReference, { status: 'withdrawn', updatedAt: now });
    }
    return null;
  });
