import type { Quote, QuoteStatus } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { UnitOfWork } from '../unitOfWork';

/**
 * A request's quotes with one of `statuses`. They are read by id, because a query takes a range
 * lock, which can hold up other requests. A concurrent first quote conflicts on the list of bidders.
 */
export async function readQuotes(
  { transaction, collections }: UnitOfWork,
  requestId: string,
  statuses: QuoteStatus[],
): Promise<Quote[]> {
  const [bidders] = await readDocuments(transaction, collections.getBidders(requestId));
  if (!bidders) return [];
  const quotes = await readDocuments(
    transaction,
    ...bidders.operatorIds.map((operatorId) => collections.getQuotes(requestId).doc(operatorId)),
  );
  return quotes.flatMap((quote) => (quote && statuses.includes(quote.status) ? [quote] : []));
}
