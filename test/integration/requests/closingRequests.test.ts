import { durations } from '@farelane/domain';

import { expireRequest } from '../../../backend/src/services/requests/expireRequest';
import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/backend/createTestBackend';
import { findStoredTexts } from '../../support/backend/dumpDatabase';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { postRequest, readQuote, readRequest } from '../../support/backend/requestHelpers';
import { buildQuoteInput } from '../../support/builders/inputs';

let backend: TestBackend;
let rider: TestUser;
let operator: TestUser;
let requestId: string;

beforeEach(async () => {
  backend = createTestBackend();
  [rider, operator] = await Promise.all([backend.createRider(), backend.createOperator()]);
  requestId = await postRequest(backend, rider);
  await operator.run('sendQuote', buildQuoteInput(requestId));
});

describe('expireRequest', () => {
  async function expireAfter(durationMs: number) {
    backend.clock.advance(durationMs);
    await expireRequest(backend.context, requestId);
  }

  it('leaves a request open 1 ms before its expiry', async () => {
    await expireAfter(durations.requestLifetime - 1);

    expect(await readRequest(backend, requestId)).toMatchObject({ status: 'open' });
  });

  it('expires a request at its expiry', async () => {
    await expireAfter(durations.requestLifetime);

    expect(await readRequest(backend, requestId)).toMatchObject({ status: 'expired' });
  });

  it('marks a sent quote as lost', async () => {
    await expireAfter(durations.requestLifetime);

    expect(await readQuote(backend, requestId, operator)).toMatchObject({ status: 'lost' });
  });

  it('leaves a withdrawn quote withdrawn', async () => {
    await operator.run('withdrawQuote', { requestId });
    await expireAfter(durations.requestLifetime);

    expect(await readQuote(backend, requestId, operator)).toMatchObject({ status: 'withdrawn' });
  });

  it('leaves a cancelled request cancelled', async () => {
    await rider.run('cancelRequest', { requestId });
    await expireAfter(durations.requestLifetime);

    expect(await readRequest(backend, requestId)).toMatchObject({ status: 'cancelled' });
  });

  it('notifies the rider once when run twice at once', async () => {
    await Promise.all([expireAfter(durations.requestLifetime), expireAfter(0)]);

    expect(await backend.listNotifications(rider.id)).toMatchObject([
      { kind: 'quoteReceived' },
      { kind: 'requestExpired', refId: requestId },
    ]);
  });
});

describe('cancelRequest', () => {
  it('cancels the request and marks its quotes as lost', async () => {
    await rider.run('cancelRequest', { requestId });

    expect(await readRequest(backend, requestId)).toMatchObject({ status: 'cancelled' });
    expect(await readQuote(backend, requestId, operator)).toMatchObject({ status: 'lost' });
  });

  it('succeeds when repeated', async () => {
    await rider.run('cancelRequest', { requestId });

    expect(await rider.run('cancelRequest', { requestId })).toBeNull();
  });

  it('refuses a booked request', async () => {
    await backend.collections.requests.doc(requestId).update({ status: 'booked' });

    await expectRefusal(rider.run('cancelRequest', { requestId }), 'requestNotOpen');
  });

  it('refuses another rider', async () => {
    const otherRider = await backend.createRider();

    await expectRefusal(otherRider.run('cancelRequest', { requestId }), 'forbidden');
  });

  it('refuses an unknown request', async () => {
    await expectRefusal(rider.run('cancelRequest', { requestId: 'unknown' }), 'notFound');
  });
});

describe('deleteRequest', () => {
  it('leaves no document that refers to a cancelled request', async () => {
    await operator.run('declineRequest', { requestId, reason: 'noCar' });
    await rider.run('cancelRequest', { requestId });
    await rider.run('deleteRequest', { requestId });

    expect(await findStoredTexts(backend.context.firestore, [requestId])).toEqual([]);
  });

  it('refuses a request 1 ms before its expiry', async () => {
    backend.clock.advance(durations.requestLifetime - 1);

    await expectRefusal(rider.run('deleteRequest', { requestId }), 'requestStillActive');
  });

  it('deletes a request at its expiry, before that is recorded', async () => {
    backend.clock.advance(durations.requestLifetime);
    await rider.run('deleteRequest', { requestId });

    expect(await readRequest(backend, requestId)).toBeUndefined();
  });

  it('refuses a past request that became a trip', async () => {
    await backend.collections.requests.doc(requestId).update({ status: 'expired', tripId: 'trip' });

    await expectRefusal(rider.run('deleteRequest', { requestId }), 'requestHasTrip');
  });

  it('refuses another rider', async () => {
    await rider.run('cancelRequest', { requestId });
    const otherRider = await backend.createRider();

    await expectRefusal(otherRider.run('deleteRequest', { requestId }), 'forbidden');
  });

  it('succeeds when repeated', async () => {
    await rider.run('cancelRequest', { requestId });
    await rider.run('deleteRequest', { requestId });

    expect(await rider.run('deleteRequest', { requestId })).toBeNull();
  });
});
