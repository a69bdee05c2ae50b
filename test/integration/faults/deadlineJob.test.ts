import { durations } from '@farelane/domain';
import * as logger from 'firebase-functions/logger';

import { processDeadlines } from '../../../backend/src/services/deadlines/processDeadlines';
import { createTestBackend } from '../../support/backend/createTestBackend';
import { dumpDatabase } from '../../support/backend/dumpDatabase';
import { clearDeadlineBacklog } from '../../support/model/clearDeadlineBacklog';
import { createBooking, FARE } from '../../support/scenarios/createBooking';

describe('a malformed document in each collection that processDeadlines reads', () => {
  /** Each is due first, and lacks the fields that its step needs. */
  const malformedDocuments = {
    'requests/bad-request': { status: 'open', expiresAt: 0 },
    'trips/bad-trip': { status: 'awaitingPayment', paymentDueAt: 0, nextDeadlineAt: 0 },
    'payments/bad-payment': { chargeStatus: 'charged', nextAttemptAt: 0 },
    'adminActions/bad-action': { resumeAt: 0 },
    'accountDeletions/bad-deletion': { role: 'unknown' },
  };

  async function runWithMalformedDocuments() {
    const backend = createTestBackend();
    const quoted = await createBooking(backend, 'quoted');
    const unpaid = await createBooking(backend, 'awaitingPayment');
    const refundDue = await createBooking(backend, 'confirmed');
    backend.payment.injectFault('refund', 'requestLost');
    await refundDue.cancelAsRider(FARE);
    for (const [path, fields] of Object.entries(malformedDocuments)) {
      await backend.context.firestore.doc(path).set(fields);
    }
    backend.clock.advance(durations.requestLifetime);
    await processDeadlines(backend.context);
    return { backend, quoted, unpaid, refundDue };
  }

  let result: Awaited<ReturnType<typeof runWithMalformedDocuments>>;

  beforeAll(async () => {
    result = await runWithMalformedDocuments();
  });

  it('does not stop a request from expiring', async () => {
    expect((await result.quoted.getRequest()).status).toBe('expired');
  });

  it('does not stop an unpaid trip from timing out', async () => {
    expect((await result.unpaid.getTrip()).status).toBe('cancelled');
  });

  it('does not stop a due refund', () => {
    expect(result.refundDue.getGatewayTotals().refunded).toBe(FARE);
  });

  it('is left as it was', async () => {
    expect(await dumpDatabase(result.backend.context.firestore)).toEqual(
      expect.objectContaining(malformedDocuments),
    );
  });

  it('is logged once', () => {
    expect(logger.error).toHaveBeenCalledTimes(Object.keys(malformedDocuments).length);
  });
});

it('clears a backlog of several pages in one run, with one notification each', async () => {
  const requestCount = 250;

  expect(await clearDeadlineBacklog(requestCount)).toMatchObject({
    expiredCount: requestCount,
    notificationCount: requestCount,
  });
});
