import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { enforceSuspension } from '../admin/enforceSuspension';
import type { ServiceContext } from '../context';
import { reconcilePayment } from '../payments/reconcilePayment';
import { expireRequest } from '../requests/expireRequest';
import { resumeAccountDeletions } from '../users/resumeAccountDeletions';
import { processInPages } from './processInPages';
import { processTripDeadline } from './processTripDeadline';

/**
 * Records every deadline that has passed, and resumes interrupted work. Each step decides again in
 * its own transaction, so runs may overlap.
 */
export async function processDeadlines(context: ServiceContext): Promise<void> {
  const { requests, trips, payments, adminActions } = context.collections;
  const now = context.getNow();
  const processDue = async <Model extends DocumentData>(
    query: Query<Model, Model>,
    field: keyof Model & string,
    processDocument: (snapshot: QueryDocumentSnapshot<Model, Model>) => Promise<unknown>,
  ) =>
    processInPages(
      `processDeadlines.${field}`,
      query.where(field, '<=', now).orderBy(field),
      processDocument,
    );

  // Side by side, so that a slow gateway or one long backlog delays no other kind of work.
  const results = await Promise.allSettled([
    processDue(requests.where('status', '==', 'open'), 'expiresAt', ({ id }) =>
      expireRequest(context, id),
    ),
    processDue(trips, 'nextDeadlineAt', ({ id }) => processTripDeadline(context, id)),
    processDue(payments, 'nextAttemptAt', (payment) => reconcilePayment(context, payment.data())),
    processDue(adminActions, 'resumeAt', async (action) => {
      const isEnforced = await enforceSuspension(context, action.data().subjectId);
      if (isEnforced) await action.ref.update({ resumeAt: null });
    }),
    resumeAccountDeletions(context),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
