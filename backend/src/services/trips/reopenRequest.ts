import {
  type CancellationRule,
  formatAmount,
  formatItinerary,
  getRequestStatus,
  type Trip,
} from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import { assertFound } from '../guards';
import { readQuotes } from '../quotes/readQuotes';
import { filterApprovedOperators } from '../requests/filterApprovedOperators';
import type { UnitOfWork } from '../unitOfWork';

/**
 * Undoes the booking of an unpaid trip, or expires its request if that is past its expiry. Reads
 * before it writes. Returns whether the request is open again.
 */
export async function reopenRequest(
  unit: UnitOfWork,
  trip: Trip,
  rule: CancellationRule,
): Promise<boolean> {
  const { transaction, collections, now } = unit;
  const requestReference = collections.requests.doc(trip.requestId);
  const quotes = collections.getQuotes(trip.requestId);
  const [[request], closedQuotes] = await Promise.all([
    readDocuments(transaction, requestReference),
    readQuotes(unit, trip.requestId, ['accepted', 'lost']),
  ]);
  assertFound(request, `Request ${trip.requestId}`);

  if (getRequestStatus({ ...request, status: 'open' }, now) === 'expired') {
    transaction.update(requestReference, { status: 'expired' });
    transaction.update(quotes.doc(trip.quoteId), { status: 'lost', updatedAt: now });
    return false;
  }

  const approvedIds = await filterApprovedOperators(
    unit,
    closedQuotes.map(({ id }) => id),
  );
  transaction.update(requestReference, { status: 'open' });
  for (const { id, operatorId, price } of closedQuotes) {
    const hasCancelled = rule === 'operatorCancelled' && operatorId === trip.operatorId;
    const isAvailable = approvedIds.includes(operatorId) && !hasCancelled;
    transaction.update(quotes.doc(id), {
      status: isAvailable ? 'sent' : 'withdrawn',
      updatedAt: now,
    });
    if (!isAvailable) continue;
    unit.notifyUser({
      userId: operatorId,
      kind: 'requestUpdate',
      refId: request.id,
      title: `Your ${formatAmount(price)} quote is live again`,
      body: `The request has reopened: ${formatItinerary(request)}.`,
    });
  }
  return true;
}
