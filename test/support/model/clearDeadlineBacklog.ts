import { durations } from '@farelane/domain';

import { processDeadlines } from '../../../backend/src/services/deadlines/processDeadlines';
import { openTestBackend } from '../backend/openTestBackend';
import { buildRequest } from '../builders/documents';

const BATCH_SIZE = 500;

/**
 * Stores `requestCount` open requests that all expire at one time, and runs `processDeadlines` once
 * after it. Needs no test runner.
 */
export async function clearDeadlineBacklog(requestCount: number) {
  const backend = openTestBackend();
  const { context, collections, clock } = backend;
  try {
    for (let offset = 0; offset < requestCount; offset += BATCH_SIZE) {
      const batch = context.firestore.batch();
      for (let index = offset; index < Math.min(offset + BATCH_SIZE, requestCount); index += 1) {
        const request = buildRequest({ id: `request-${index}`, riderId: `rider-${index}` });
        batch.create(collections.requests.doc(request.id), request);
      }
      await batch.commit();
    }
    clock.advance(durations.requestLifetime);

    const startTime = performance.now();
    await processDeadlines(context);
    const durationMs = performance.now() - startTime;

    const [expiredRequests, notifications] = await Promise.all([
      collections.requests.where('status', '==', 'expired').count().get(),
      collections.notifications.count().get(),
    ]);
    return {
      durationMs,
      expiredCount: expiredRequests.data().count,
      notificationCount: notifications.data().count,
    };
  } finally {
    await backend.close();
  }
}
