import { CommandError, getRequestStatus } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertOwner, assertRole } from '../guards';
import { runUnitOfWork } from '../unitOfWork';

export const deleteRequest: CommandHandler<'deleteRequest'> = (context, { requestId }) =>
  runUnitOfWork(context, async ({ transaction, collections, now }) => {
    const { callerId } = context;
    const requestReference = collections.requests.doc(requestId);
    const [user, request] = await readDocuments(
      transaction,
      collections.users.doc(callerId),
      requestReference,
    );
    assertRole(user, 'rider');
    // A repeated call finds nothing left.
    if (!request) return null;
    assertOwner(request.riderId, callerId, `Request ${requestId}`);
    if (request.tripId !== null) {
      throw new CommandError('requestHasTrip', `Request ${requestId} has trip ${request.tripId}`);
    }
    if (getRequestStatus(request, now) === 'open') {
      throw new CommandError('requestStillActive', `Request ${requestId} is open`);
    }

    // A request that is no longer open gains no quotes or declines, so these reads need no lock.
    const [quotes, declines, notifications] = await Promise.all([
      collections.getQuotes(requestId).get(),
      collections.getDeclines(requestId).get(),
      collections.notifications
        .where('refId', '==', requestId)
        .where('userId', '==', callerId)
        .get(),
    ]);
    const references = [
      requestReference,
      collections.getRequestDetails(requestId),
      collections.getBidders(requestId),
      ...quotes.docs.map(({ id }) => collections.getQuoteDriver(requestId, id)),
      ...[...quotes.docs, ...declines.docs, ...notifications.docs].map(({ ref }) => ref),
    ];
    for (const reference of references) transaction.delete(reference);
    return null;
  });
