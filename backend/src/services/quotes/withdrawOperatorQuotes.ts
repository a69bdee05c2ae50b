import { readPages } from '../../repositories/queryPages';
import type { ServiceContext } from '../context';
import { runUnitOfWork } from '../unitOfWork';

/** Withdraws every `sent` quote of an operator who is no longer approved. Safe to repeat. */
export async function withdrawOperatorQuotes(
  context: ServiceContext,
  operatorId: string,
): Promise<void> {
  const sentQuotes = context.collections.allQuotes
    .where('operatorId', '==', operatorId)
    .where('status', '==', 'sent');
  for await (const page of readPages(sentQuotes)) {
    await runUnitOfWork(context, async ({ transaction, now }) => {
      // Read again under lock, since a quote may have been lost or deleted after the query.
      const quotes = await transaction.getAll(...page.map(({ ref }) => ref));
      for (const quote of quotes.filter((snapshot) => snapshot.data()?.status === 'sent')) {
        transaction.update(quote.ref, { status: 'withdrawn', updatedAt: now });
      }
    });
  }
}
