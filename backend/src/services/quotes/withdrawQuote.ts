import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertFound, assertRole } from '../guards';
import { assertRequestOpen } from '../requests/requestGuards';
import { runUnitOfWork } from '../unitOfWork';

export const withdrawQuote: CommandHandler<'withdrawQuote'> = (context, { requestId }) =>
  runUnitOfWork(context, async ({ transaction, collections, now }) => {
    const { callerId } = context;
    const quoteReference = collections.getQuotes(requestId).doc(callerId);
    const [user, request, quote] = await readDocuments(
      transaction,
      collections.users.doc(callerId),
      collections.requests.doc(requestId),
      quoteReference,
    );
    assertRole(user, 'operator');
    assertFound(request, `Request ${requestId}`);
    assertFound(quote, `Quote of operator ${callerId} on request ${requestId}`);
    if (quote.status === 'withdrawn') return null;
    assertRequestOpen(request, now);
    transaction.update(quoteReference, { status: 'withdrawn', updatedAt: now });
    return null;
  });
