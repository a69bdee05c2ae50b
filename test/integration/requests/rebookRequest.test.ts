import { type CancellationRule, durations, HOUR_MS, MINUTE_MS, type Trip } from '@farelane/domain';

import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { postRequest, readRequest } from '../../support/backend/requestHelpers';
import { buildTrip } from '../../support/builders/documents';
import { buildQuoteInput } from '../../support/builders/inputs';
import { KORAMANGALA, SAMPLE_NOW } from '../../support/builders/samples';

const PASSENGER = { name: 'Meera Rao', phone: '+919100000009' };

let backend: TestBackend;
let rider: TestUser;
let operator: TestUser;
let previousRequestId: string;

const rebookRequest = (requestId = 'repost') =>
  rider.run('rebookRequest', { requestId, previousRequestId });

const cancelPrevious = () => rider.run('cancelRequest', { requestId: previousRequestId });

async function storeBooking(requestId: string, overrides: Partial<Trip> = {}) {
  const trip = buildTrip({ requestId, riderId: rider.id, operatorId: operator.id, ...overrides });
  await backend.collections.trips.doc(trip.id).set(trip);
  await backend.collections.requests.doc(requestId).update({ status: 'booked', tripId: trip.id });
}

const storeCancelledBooking = (rule: CancellationRule) =>
  storeBooking(previousRequestId, { status: 'cancelled', cancellation: { rule, note: null } });

const listRepostRecipientIds = () =>
  backend.push.sentMessages.filter(({ refId }) => refId === 'repost').map(({ userId }) => userId);

beforeEach(async () => {
  backend = createTestBackend();
  [rider, operator] = await Promise.all([backend.createRider(), backend.createOperator()]);
  previousRequestId = await postRequest(backend, rider, { note: 'Two bags', passenger: PASSENGER });
  await operator.run('sendQuote', buildQuoteInput(previousRequestId));
});

describe('the repost', () => {
  it('equals the previous request but for its identity and status', async () => {
    await cancelPrevious();
    await rebookRequest();

    expect(await readRequest(backend, 'repost')).toEqual({
      ...(await readRequest(backend, previousRequestId)),
      id: 'repost',
      previousRequestId,
      status: 'open',
    });
  });

  it('keeps the exact places and the passenger', async () => {
    await cancelPrevious();
    await rebookRequest();

    const details = await backend.collections.getRequestDetails('repost').get();
    expect(details.data()).toMatchObject({ pickup: KORAMANGALA, passenger: PASSENGER });
  });

  it('moves a pickup that has passed to the earliest time that leaves room for quotes', async () => {
    backend.clock.advance(5 * HOUR_MS);
    await rebookRequest();

    expect(await readRequest(backend, 'repost')).toMatchObject({
      pickupAt: SAMPLE_NOW + 5 * HOUR_MS + 40 * MINUTE_MS,
    });
  });
});

describe('the previous request', () => {
  it('is refused 1 ms before its expiry', async () => {
    backend.clock.advance(durations.requestLifetime - 1);

    await expectRefusal(rebookRequest(), 'requestStillActive');
  });

  it('is accepted at its expiry', async () => {
    backend.clock.advance(durations.requestLifetime);

    expect(await rebookRequest()).toEqual({ requestId: 'repost' });
  });

  it.each(['confirmed', 'completed'] as const)('is refused with a %s trip', async (status) => {
    await storeBooking(previousRequestId, { status });

    await expectRefusal(rebookRequest(), 'requestStillActive');
  });

  it('is refused for another rider', async () => {
    await cancelPrevious();
    rider = await backend.createRider();

    await expectRefusal(rebookRequest(), 'forbidden');
  });
});

describe('a second rebooking', () => {
  beforeEach(async () => {
    await cancelPrevious();
    await rebookRequest();
  });

  it('with the same id notifies nobody again', async () => {
    await rebookRequest();

    expect(listRepostRecipientIds()).toEqual([operator.id]);
  });

  it('returns the repost while it is open', async () => {
    expect(await rebookRequest('second')).toEqual({ requestId: 'repost' });
  });

  it('returns the repost while its trip is unfinished', async () => {
    await storeBooking('repost');

    expect(await rebookRequest('second')).toEqual({ requestId: 'repost' });
  });

  it('posts again once the repost has expired', async () => {
    backend.clock.advance(durations.requestLifetime);

    expect(await rebookRequest('second')).toEqual({ requestId: 'second' });
  });
});

describe('two concurrent rebookings', () => {
  it('return one repost', async () => {
    await cancelPrevious();

    const [first, second] = await Promise.all([rebookRequest('first'), rebookRequest('second')]);

    expect(first).toEqual(second);
  });
});

describe('earlier bidders', () => {
  it('are notified of the repost', async () => {
    await cancelPrevious();
    await rebookRequest();

    expect(await backend.listNotifications(operator.id)).toMatchObject([
      { kind: 'requestUpdate', refId: 'repost' },
    ]);
  });

  it.each(['operatorCancelled', 'driverLate', 'pickupTimeout'] as const)(
    'exclude the operator of a trip cancelled as %s',
    async (rule) => {
      const rival = await backend.createOperator();
      await rival.run('sendQuote', buildQuoteInput(previousRequestId));
      await storeCancelledBooking(rule);
      await rebookRequest();

      expect(listRepostRecipientIds()).toEqual([rival.id]);
    },
  );

  it('include the operator of a trip that the rider cancelled', async () => {
    await storeCancelledBooking('early');
    await rebookRequest();

    expect(await backend.listNotifications(operator.id)).toHaveLength(1);
  });

  it('exclude an operator who is no longer approved', async () => {
    await cancelPrevious();
    await backend.collections.operatorProfiles.doc(operator.id).update({ status: 'suspended' });
    await rebookRequest();

    expect(listRepostRecipientIds()).toEqual([]);
  });
});
