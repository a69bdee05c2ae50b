import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { readPages } from '../../repositories/queryPages';
import { logFailure } from './logFailure';

const WORKER_COUNT = 10;

/**
 * Passes each result of `query` to `processDocument` once. A document that fails is logged and stays
 * behind the cursor, so it neither repeats nor holds up the others. Returns the number of failures.
 */
export async function processInPages<Model extends DocumentData>(
  operation: string,
  query: Query<Model, Model>,
  processDocument: (snapshot: QueryDocumentSnapshot<Model, Model>) => Promise<unknown>,
): Promise<number> {
  let failureCount = 0;
  async function drainQueue(queue: Iterable<QueryDocumentSnapshot<Model, Model>>): Promise<void> {
    for (const snapshot of queue) {
      try {
        await processDocument(snapshot);
      } catch (error) {
        failureCount += 1;
        logFailure(operation, error, snapshot.id);
      }
    }
  }

  for await (const page of readPages(query)) {
    // The workers share one iterator, so each document goes to exactly one of them.
    const queue = page.values();
    await Promise.all(Array.from({ length: WORKER_COUNT }, () => drainQueue(queue)));
  }
  return failureCount;
}
