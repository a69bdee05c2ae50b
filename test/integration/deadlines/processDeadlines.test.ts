import { DAY_MS, durations, getExpectedEndAt, HOUR_MS, MINUTE_MS } from '@farelane/domain';

import { processDeadlines } from '../../../backend/src/services/deadlines/processDeadlines';
import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { buildTrip } from '../../support/builders/documents';
import { type Booking, createBooking, FARE } from '../../support/scenarios/createBooking';

const REMINDER = 'Pickup within the hour';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

async function processDeadlinesAt(time: number): Promise<void> {
  backend.clock.set(time);
  await processDeadlines(backend.context);
}

const countReminders = (booking: Booking): number =>
  booking.listPushTitles(booking.operator).filter((title) => title === REMINDER).length;

describe('timeouts', () => {
  it.each([
    { offsetMs: -1, status: 'open' },
    { offsetMs: 0, status: 'expired' },
  ])('leaves a request $status at $offsetMs ms from its expiry', async ({ offsetMs, status }) => {
    const booking = await createBooking(backend, 'quoted');

    await processDeadlinesAt(backend.clock.now + 2 * HOUR_MS + offsetMs);

    expect(await booking.getRequest()).toMatchObject({ status });
  });

  it.each([
    { offsetMs: -1, tripStatus: 'awaitingPayment', requestStatus: 'booked' },
    { offsetMs: 0, tripStatus: 'cancelled', requestStatus: 'open' },
  ])(
    'leaves an unpaid trip $tripStatus at $offsetMs ms from 15 minutes',
    async ({ offsetMs, tripStatus, requestStatus }) => {
      const booking = await createBooking(backend, 'awaitingPayment');

      await processDeadlinesAt(backend.clock.now + 15 * MINUTE_MS + offsetMs);

      expect((await booking.getTrip()).status).toBe(tripStatus);
      expect((await booking.getRequest()).status).toBe(requestStatus);
    },
  );

  it.each([
    { offsetMs: -1, status: 'enRoute', refunded: 0 },
    { offsetMs: 0, status: 'cancelled', refunded: FARE },
  ])(
    'leaves a trip without a code $status at $offsetMs ms from 6 hours',
    async ({ offsetMs, status, refunded }) => {
      const booking = await createBooking(backend, 'enRoute');

      await processDeadlinesAt(booking.pickupAt + 6 * HOUR_MS + offsetMs);

      expect(await booking.getTrip()).toMatchObject({ status });
      expect(booking.getGatewayTotals()).toMatchObject({ refunded });
    },
  );

  it.each([
    { stage: 'confirmed', cancelledTripCount: 1 },
    { stage: 'arrived', cancelledTripCount: 0 },
  ] as const)(
    'adds $cancelledTripCount to the cancellations for a pickup timeout when $stage',
    async ({ stage, cancelledTripCount }) => {
      const booking = await createBooking(backend, stage);

      await processDeadlinesAt(booking.pickupAt + durations.pickupTimeout);

      expect(await booking.getOperatorProfile()).toMatchObject({ cancelledTripCount });
    },
  );

  it('refuses the code after the pickup timeout, before the job has run', async () => {
    const booking = await createBooking(backend, 'arrived');
    backend.clock.set(booking.pickupAt + durations.pickupTimeout);

    await expectRefusal(booking.enterCorrectCode(), 'tripStatusChanged');
  });
});

describe('alerts', () => {
  it('reminds the operator once, an hour before pickup', async () => {
    const booking = await createBooking(backend, 'confirmed');

    await processDeadlinesAt(booking.pickupAt - HOUR_MS - 1);
    expect(countReminders(booking)).toBe(0);

    await processDeadlinesAt(booking.pickupAt - HOUR_MS);
    await processDeadlines(backend.context);
    expect(countReminders(booking)).toBe(1);
  });

  it('keeps a due reminder when a command writes the trip first', async () => {
    const booking = await createBooking(backend, 'confirmed');
    backend.clock.set(booking.pickupAt - HOUR_MS + 1);
    await booking.rider.run('replacePickupCode', { tripId: booking.tripId });

    await processDeadlines(backend.context);

    expect(countReminders(booking)).toBe(1);
  });

  it('does not repeat a reminder when a command writes the trip afterwards', async () => {
    const booking = await createBooking(backend, 'confirmed');
    await processDeadlinesAt(booking.pickupAt - HOUR_MS);
    await booking.rider.run('replacePickupCode', { tripId: booking.tripId });

    await processDeadlines(backend.context);

    expect(countReminders(booking)).toBe(1);
  });

  it('sends no reminder for a trip that was paid within its last hour', async () => {
    const request = { pickupAt: backend.clock.now + 45 * MINUTE_MS };
    const booking = await createBooking(backend, 'confirmed', { request });

    await processDeadlinesAt(backend.clock.now + MINUTE_MS);

    expect(countReminders(booking)).toBe(0);
  });

  it('warns both sides once if nobody has set off 15 minutes before pickup', async () => {
    const booking = await createBooking(backend, 'confirmed');
    await processDeadlinesAt(booking.pickupAt - 15 * MINUTE_MS - 1);
    const earlierCount = backend.push.sentMessages.length;

    await processDeadlinesAt(booking.pickupAt - 15 * MINUTE_MS);
    await processDeadlinesAt(booking.pickupAt);

    expect(backend.push.sentMessages.slice(earlierCount)).toMatchObject([
      { userId: booking.operator.id, title: 'Time to start the pickup' },
      { userId: booking.rider.id, title: 'Your driver has not set off yet' },
    ]);
  });

  it('sends nothing once the driver is on the way', async () => {
    const booking = await createBooking(backend, 'enRoute');
    const earlierCount = backend.push.sentMessages.length;

    await processDeadlinesAt(booking.pickupAt);

    expect(backend.push.sentMessages).toHaveLength(earlierCount);
  });

  it('files one report for a trip still running a day after its expected end', async () => {
    const booking = await createBooking(backend, 'inProgress');
    const overdueAt = getExpectedEndAt(await booking.getTrip()) + DAY_MS;

    await processDeadlinesAt(overdueAt - 1);
    expect(await booking.listReports()).toEqual([]);

    await processDeadlinesAt(overdueAt);
    await processDeadlinesAt(overdueAt + DAY_MS);
    expect(await booking.listReports()).toMatchObject([
      { category: 'tripOverdue', status: 'open' },
    ]);
  });
});

describe('a run', () => {
  it('does its work once when two overlap', async () => {
    const booking = await createBooking(backend, 'confirmed');
    backend.clock.set(booking.pickupAt - HOUR_MS);

    await Promise.all([processDeadlines(backend.context), processDeadlines(backend.context)]);

    expect(countReminders(booking)).toBe(1);
  });

  it('reaches a trip behind more than a page of documents that fail', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');
    const batch = backend.context.firestore.batch();
    for (let index = 0; index < 101; index += 1) {
      // Cancelling it fails, because its request does not exist.
      const trip = buildTrip({
        id: `orphan-${index}`,
        requestId: `missing-${index}`,
        status: 'awaitingPayment',
        nextDeadlineAt: 0,
      });
      batch.set(backend.collections.trips.doc(trip.id), trip);
    }
    await batch.commit();

    await processDeadlinesAt(backend.clock.now + durations.paymentWindow);

    expect((await booking.getTrip()).status).toBe('cancelled');
  });

  it('finishes the other kinds of work when one query fails', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');
    jest.spyOn(backend.collections.payments, 'where').mockImplementationOnce(() => {
      throw new Error('Injected query failure');
    });

    await expect(processDeadlinesAt(backend.clock.now + durations.paymentWindow)).rejects.toThrow(
      'Injected',
    );

    expect((await booking.getTrip()).status).toBe('cancelled');
  });
});
