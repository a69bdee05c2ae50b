import type { UnitOfWork } from '../unitOfWork';

/** Ends an open request without a booking. Returns the number of quotes that are lost by it. */
export async function closeRequest(
  { transaction, collections, now }: UnitOfWork,
  requestId: string,
  status: 'expired' | 'cancelled',
): Promise<number> {
  const sentQuotes = await transaction.get(
    collections.getQuotes(requestId).where('status', '==', 'sent'),
  );
  for (const { ref } of sentQuotes.docs)
    transaction.update(ref, { status: 'lost', updatedAt: now });
  transaction.update(collections.requests.doc(requestId), { status });
  return sentQuotes.size;
}
