// Either call may win a race, so each test lists the results that the two orders may have.
import { limits } from '@farelane/domain';

import { processDeadlines } from '../../../backend/src/services/deadlines/processDeadlines';
import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { settleBackend } from '../../support/model/settleBackend';
import { type Booking, createBooking, FARE } from '../../support/scenarios/createBooking';
import { finishRace } from './finishRace';

const CONFIRMED = { status: 'confirmed', keptAmount: FARE };
const CANCELLED = { status: 'cancelled', keptAmount: 0 };

async function getSettledOutcome(backend: TestBackend, booking: Booking) {
  await settleBackend(backend);
  const { charged, refunded } = booking.getGatewayTotals();
  return { status: (await booking.getTrip()).status, keptAmount: charged - refunded };
}

// Concurrent, because a conflict in the emulator spends seconds waiting for a lock to time out.
describe('paying', () => {
  it.concurrent('at the deadline keeps the fare only for a confirmed trip', async () => {
    const backend = createTestBackend();
    const booking = await createBooking(backend, 'awaitingPayment');
    const { paymentDueAt } = await booking.getTrip();
    backend.clock.set(paymentDueAt - 1);

    const [outcome] = await finishRace(backend, [
      booking.payTrip(),
      processDeadlines({ ...backend.context, getNow: () => paymentDueAt }),
    ]);

    expect([
      { outcome: 'succeeded', ...CONFIRMED },
      { outcome: 'paymentWindowClosed', ...CANCELLED },
    ]).toContainEqual({ outcome, ...(await getSettledOutcome(backend, booking)) });
  });

  it.concurrent("during the rider's cancellation lets one of the two succeed", async () => {
    const backend = createTestBackend();
    const booking = await createBooking(backend, 'awaitingPayment');

    const outcomes = await finishRace(backend, [booking.payTrip(), booking.cancelAsRider(0)]);

    expect([
      { outcomes: ['succeeded', 'refundChanged'], ...CONFIRMED },
      { outcomes: ['tripStatusChanged', 'succeeded'], ...CANCELLED },
    ]).toContainEqual({ outcomes, ...(await getSettledOutcome(backend, booking)) });
  });

  it.concurrent("during the operator's cancellation keeps no money", async () => {
    const backend = createTestBackend();
    const booking = await createBooking(backend, 'awaitingPayment');

    await finishRace(backend, [booking.payTrip(), booking.cancelAsOperator()]);

    expect(await getSettledOutcome(backend, booking)).toEqual(CANCELLED);
  });

  it.concurrent('with a declined and a good card, then again, charges once', async () => {
    const backend = createTestBackend();
    const booking = await createBooking(backend, 'awaitingPayment');

    await finishRace(backend, [booking.payTrip('decline'), booking.payTrip()]);
    await booking.payTrip();

    expect(booking.getGatewayTotals()).toEqual({ charged: FARE, refunded: 0 });
  });
});

describe('cancelling a paid trip', () => {
  it.concurrent('from both sides refunds once', async () => {
    const backend = createTestBackend();
    const booking = await createBooking(backend, 'confirmed');

    await finishRace(backend, [booking.cancelAsRider(FARE), booking.cancelAsOperator()]);

    expect(await getSettledOutcome(backend, booking)).toEqual(CANCELLED);
  });

  it.concurrent('while the code is entered never refunds a started trip', async () => {
    const backend = createTestBackend();
    const booking = await createBooking(backend, 'enRoute');
    const { pickupCode } = await booking.getSecrets();

    const outcomes = await finishRace(backend, [
      booking.operator.run('verifyPickupCode', { tripId: booking.tripId, code: pickupCode }),
      booking.cancelAsRider(FARE),
    ]);

    expect([
      { outcomes: ['succeeded', 'cancellationNotAllowed'], status: 'inProgress', keptAmount: FARE },
      { outcomes: ['tripStatusChanged', 'succeeded'], ...CANCELLED },
    ]).toContainEqual({ outcomes, ...(await getSettledOutcome(backend, booking)) });
  });
});

it.concurrent('parallel guesses at a pickup code get no more than the allowed tries', async () => {
  const backend = createTestBackend();
  const booking = await createBooking(backend, 'enRoute');
  const guesses = Array.from({ length: limits.maxPickupCodeTries + 2 }, booking.enterWrongCode);

  const outcomes = await finishRace(backend, guesses);

  expect(outcomes.sort()).toEqual([
    'pickupCodeIncorrect',
    'pickupCodeIncorrect',
    'pickupCodeLocked',
    'pickupCodeLocked',
    'pickupCodeLocked',
  ]);
  expect(await booking.getTrip()).toMatchObject({ codeLockCount: 1, wrongCodeCount: 0 });
});

it.concurrent('two ratings of one operator at once both count in the average', async () => {
  const backend = createTestBackend();
  const first = await createBooking(backend, 'completed');
  const second = await createBooking(backend, 'completed', { operator: first.operator });

  await finishRace(backend, [
    first.rider.run('rateTrip', { tripId: first.tripId, stars: 5 }),
    second.rider.run('rateTrip', { tripId: second.tripId, stars: 2 }),
  ]);

  expect(await first.getOperatorProfile()).toMatchObject({ ratingCount: 2, ratingAvg: 3.5 });
});

it.concurrent('one phone that starts two pickups at once tracks one of them', async () => {
  const backend = createTestBackend();
  const first = await createBooking(backend, 'confirmed');
  const second = await createBooking(backend, 'confirmed', { operator: first.operator });

  const outcomes = await finishRace(backend, [first.startPickup(), second.startPickup()]);

  expect(outcomes.sort()).toEqual(['deviceTracksAnotherTrip', 'succeeded']);
});
