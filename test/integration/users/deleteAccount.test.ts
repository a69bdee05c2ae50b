import { activeTripStatuses } from '@farelane/domain';

import { TEST_CARDS } from '../../fakes/testCards';
import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { postRequest, readRequest } from '../../support/backend/requestHelpers';
import { buildTrip } from '../../support/builders/documents';
import { buildOperatorDetails, buildQuoteInput } from '../../support/builders/inputs';
import { SAMPLE_NOW } from '../../support/builders/samples';

const PROFILE_INPUT = { role: 'rider', name: 'Asha', phone: '+919100000001' } as const;
const tripId = 'trip';

let backend: TestBackend;
let rider: TestUser;
let operator: TestUser;

const deleteAccount = (user: TestUser) => user.run('deleteAccount', {});

async function postQuotedRequest() {
  const requestId = await postRequest(backend, rider);
  await operator.run('sendQuote', buildQuoteInput(requestId));
  return requestId;
}

const acceptQuote = (requestId: string) =>
  rider.run('acceptQuote', { requestId, quoteId: operator.id, revision: 1, tripId });

beforeEach(async () => {
  backend = createTestBackend();
  [rider, operator] = await Promise.all([backend.createRider(), backend.createOperator()]);
});

describe('deletion is blocked for both sides', () => {
  it.each(activeTripStatuses)('by a trip that is %s', async (status) => {
    const trip = buildTrip({ riderId: rider.id, operatorId: operator.id, status });
    await backend.collections.trips.doc(trip.id).set(trip);

    await expectRefusal(deleteAccount(rider), 'deletionBlockedByTrip');
    await expectRefusal(deleteAccount(operator), 'deletionBlockedByTrip');
  });

  it('by an unresolved charge', async () => {
    await acceptQuote(await postQuotedRequest());
    await expectRefusal(
      rider.run('payTrip', { tripId, cardToken: TEST_CARDS.timeout.token }),
      'paymentTimedOut',
    );
    await rider.run('cancelTripAsRider', {
      tripId,
      cause: 'changeOfPlans',
      expectedRefundAmount: 0,
    });

    await expectRefusal(deleteAccount(rider), 'deletionBlockedByPayment');
    await expectRefusal(deleteAccount(operator), 'deletionBlockedByPayment');
  });

  it('by a due refund', async () => {
    await acceptQuote(await postQuotedRequest());
    await rider.run('payTrip', { tripId, cardToken: TEST_CARDS.approve.token });
    backend.payment.injectFault('refund', 'requestLost');
    await operator.run('cancelTripAsOperator', {
      tripId,
      cause: 'operatorUnavailable',
      note: 'No car',
    });

    await expectRefusal(deleteAccount(rider), 'deletionBlockedByPayment');
    await expectRefusal(deleteAccount(operator), 'deletionBlockedByPayment');
  });
});

describe('deleteAccount', () => {
  it('keeps the first deletion time when repeated', async () => {
    await deleteAccount(rider);
    backend.clock.advance(1);
    await deleteAccount(rider);

    const user = await backend.collections.users.doc(rider.id).get();
    expect(user.data()).toMatchObject({ name: '', phone: '', deletedAt: SAMPLE_NOW });
  });

  it("leaves another rider's request open", async () => {
    const requestId = await postRequest(backend, await backend.createRider());
    await deleteAccount(rider);

    expect(await readRequest(backend, requestId)).toMatchObject({ status: 'open' });
  });

  it('and a concurrent booking of that operator do not both succeed', async () => {
    const requestId = await postQuotedRequest();

    const results = await Promise.allSettled([deleteAccount(operator), acceptQuote(requestId)]);

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });
});

describe('a token issued before the deletion', () => {
  it('creates no request', async () => {
    await deleteAccount(rider);

    await expectRefusal(postRequest(backend, rider), 'accountDeleted');
  });

  it('sends no quote', async () => {
    await deleteAccount(operator);

    await expectRefusal(postQuotedRequest(), 'accountDeleted');
  });

  it('restores no operator profile', async () => {
    await deleteAccount(operator);

    await expectRefusal(
      operator.run('updateOperatorProfile', buildOperatorDetails()),
      'accountDeleted',
    );
  });

  it('registers no push token', async () => {
    await deleteAccount(rider);

    await expectRefusal(rider.run('registerPush', {}), 'accountDeleted');
  });

  it('creates no profile, even if the account had none', async () => {
    const user = await backend.createSignedInUser();
    await deleteAccount(user);

    await expectRefusal(user.run('createProfile', PROFILE_INPUT), 'accountDeleted');
  });
});
