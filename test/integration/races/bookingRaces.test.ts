// Either call may win a race, so each test lists the results that the two orders may have.
import { limits } from '@farelane/domain';

import { processDeadlines } from '../../../backend/src/services/deadlines/processDeadlines';
import { createTestBackend } from '../../support/backend/createTestBackend';
import { postRequest } from '../../support/backend/requestHelpers';
import { buildQuoteInput } from '../../support/builders/inputs';
import { readDatabaseState } from '../../support/model/readDatabaseState';
import { createBooking, FARE } from '../../support/scenarios/createBooking';
import { finishRace } from './finishRace';

async function createQuotedBooking() {
  const backend = createTestBackend();
  const rival = await backend.createOperator();
  return { backend, rival, booking: await createBooking(backend, 'quoted', { rivals: [rival] }) };
}

// Concurrent, because a conflict in the emulator spends seconds waiting for a lock to time out.
describe('accepting a quote', () => {
  it.concurrent('and another quote books one of them', async () => {
    const { backend, booking, rival } = await createQuotedBooking();

    const outcomes = await finishRace(backend, [
      booking.acceptQuote(),
      booking.acceptQuote({ quoteId: rival.id, tripId: 'second-trip' }),
    ]);

    expect(outcomes.sort()).toEqual(['requestNotOpen', 'succeeded']);
  });

  it.concurrent('from two phones gives both the same trip', async () => {
    const { backend, booking } = await createQuotedBooking();

    const outputs = await Promise.all([
      booking.acceptQuote(),
      booking.acceptQuote({ tripId: 'second-trip' }),
    ]);

    const { trips } = await readDatabaseState(backend);
    expect(trips.map(({ id }) => [{ tripId: id }, { tripId: id }])).toEqual([outputs]);
  });

  it.concurrent('during its edit never books the new price', async () => {
    const { backend, booking } = await createQuotedBooking();

    const outcomes = await finishRace(backend, [
      booking.acceptQuote(),
      booking.operator.run('sendQuote', buildQuoteInput(booking.requestId, { price: 2 * FARE })),
    ]);

    const fares = (await readDatabaseState(backend)).trips.map(({ fare }) => fare);
    expect([
      { outcomes: ['succeeded', 'requestNotOpen'], fares: [FARE] },
      { outcomes: ['quoteChanged', 'succeeded'], fares: [] },
    ]).toContainEqual({ outcomes, fares });
  });

  it.concurrent('during its withdrawal lets one of the two succeed', async () => {
    const { backend, booking } = await createQuotedBooking();

    const outcomes = await finishRace(backend, [
      booking.acceptQuote(),
      booking.operator.run('withdrawQuote', { requestId: booking.requestId }),
    ]);

    expect([
      ['succeeded', 'requestNotOpen'],
      ['quoteUnavailable', 'succeeded'],
    ]).toContainEqual(outcomes);
  });

  it.concurrent("during the request's cancellation lets one of the two succeed", async () => {
    const { backend, booking } = await createQuotedBooking();

    const outcomes = await finishRace(backend, [
      booking.acceptQuote(),
      booking.rider.run('cancelRequest', { requestId: booking.requestId }),
    ]);

    expect(outcomes.sort()).toEqual(['requestNotOpen', 'succeeded']);
  });

  it.concurrent("during the request's expiry books it or expires it", async () => {
    const { backend, booking } = await createQuotedBooking();
    const { expiresAt } = await booking.getRequest();
    backend.clock.set(expiresAt - 1);

    const [outcome] = await finishRace(backend, [
      booking.acceptQuote(),
      processDeadlines({ ...backend.context, getNow: () => expiresAt }),
    ]);

    expect([
      ['succeeded', 'booked'],
      ['requestNotOpen', 'expired'],
    ]).toContainEqual([outcome, (await booking.getRequest()).status]);
  });

  it.concurrent('during a new quote leaves no quote open', async () => {
    const { backend, booking } = await createQuotedBooking();
    const newcomer = await backend.createOperator();

    await finishRace(backend, [
      booking.acceptQuote(),
      newcomer.run('sendQuote', buildQuoteInput(booking.requestId)),
    ]);

    const { quotes } = await readDatabaseState(backend);
    expect(quotes.map(({ status }) => status)).not.toContain('sent');
  });

  it.concurrent("during the operator's suspension leaves them no trip", async () => {
    const { backend, booking } = await createQuotedBooking();
    const admin = await backend.createAdmin();

    await finishRace(backend, [
      booking.acceptQuote(),
      admin.run('setOperatorStatus', { operatorId: booking.operator.id, status: 'suspended' }),
    ]);

    const { trips } = await readDatabaseState(backend);
    expect(trips.filter(({ status }) => status !== 'cancelled')).toEqual([]);
  });

  it.concurrent("during the rider's deletion lets one of the two succeed", async () => {
    const { backend, booking } = await createQuotedBooking();

    const outcomes = await finishRace(backend, [
      booking.acceptQuote(),
      booking.rider.run('deleteAccount', {}),
    ]);

    expect([
      ['succeeded', 'deletionBlockedByTrip'],
      ['accountDeleted', 'succeeded'],
    ]).toContainEqual(outcomes);
  });
});

describe('posting a request', () => {
  it.concurrent("during the rider's deletion leaves no open request and no note", async () => {
    const backend = createTestBackend();
    const rider = await backend.createRider();

    await finishRace(backend, [
      postRequest(backend, rider, { note: 'Ring the bell twice' }),
      rider.run('deleteAccount', {}),
    ]);

    const { requests } = await readDatabaseState(backend);
    expect(requests.filter(({ status, note }) => status === 'open' || note !== null)).toEqual([]);
  });

  it.concurrent('twice with room for one keeps to the limit of open requests', async () => {
    const backend = createTestBackend();
    const rider = await backend.createRider();
    for (let count = 1; count < limits.maxOpenRequests; count += 1) {
      await postRequest(backend, rider);
    }

    const outcomes = await finishRace(backend, [
      postRequest(backend, rider),
      postRequest(backend, rider),
    ]);

    expect(outcomes.sort()).toEqual(['succeeded', 'tooManyOpenRequests']);
  });
});
