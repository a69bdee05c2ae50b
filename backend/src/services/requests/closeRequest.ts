import { readQuotes } from '../quotes/readQuotes';
import type { UnitOfWork } from '../unitOfWork';

/** Ends an open request without a booking. Returns the number of quotes that are lost by it. */
export async function closeRequest(
  unit: UnitOfWork,
  requestId: string,
  status: 'expired' | 'cancelled',
): Promise<number> {
  const { transaction, collections, now } = unit;
  const sentQuotes = await readQuotes(unit, requestId, ['sent']);
  for (const { id } of sentQuotes) {
    transaction.update(collections.getQuotes(requestId).doc(id), {
      status: 'lost',
      updatedAt: now,
    });
  }
  transaction.update(collections.requests.doc(requestId), { status });
  return sentQuotes.length;
}
