import { durations, limits, MINUTE_MS } from '@farelane/domain';

import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { type Booking, createBooking } from '../../support/scenarios/createBooking';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

async function lockCodeEntry(booking: Booking): Promise<void> {
  for (let tryCount = 0; tryCount < limits.maxPickupCodeTries; tryCount += 1) {
    await expect(booking.enterWrongCode()).rejects.toThrow();
  }
}

async function exhaustLocks(booking: Booking, lockCount: number): Promise<void> {
  for (let index = 0; index < lockCount; index += 1) {
    await lockCodeEntry(booking);
    backend.clock.advance(durations.pickupCodeLock);
  }
}

describe('verifyPickupCode', () => {
  it('starts the trip without an arrival or a vehicle confirmation', async () => {
    const booking = await createBooking(backend, 'enRoute');

    await booking.enterCorrectCode();

    expect(await booking.getTrip()).toMatchObject({
      status: 'inProgress',
      startedAt: backend.clock.now,
    });
  });

  it('changes nothing when repeated', async () => {
    const booking = await createBooking(backend, 'inProgress');
    const startedTrip = await booking.getTrip();
    backend.clock.advance(MINUTE_MS);

    await booking.enterCorrectCode();

    expect(await booking.getTrip()).toEqual(startedTrip);
  });

  it('answers right and wrong codes alike before the pickup has started', async () => {
    const booking = await createBooking(backend, 'confirmed');

    await expectRefusal(booking.enterCorrectCode(), 'tripStatusChanged');
    await expectRefusal(booking.enterWrongCode(), 'tripStatusChanged');
  });

  it('counts down the tries and locks on the third wrong code', async () => {
    const booking = await createBooking(backend, 'enRoute');

    await expectRefusal(booking.enterWrongCode(), 'pickupCodeIncorrect', { triesLeft: 2 });
    await expectRefusal(booking.enterWrongCode(), 'pickupCodeIncorrect', { triesLeft: 1 });
    await expectRefusal(booking.enterWrongCode(), 'pickupCodeLocked', {
      retryAt: backend.clock.now + 5 * MINUTE_MS,
    });
  });

  it('refuses the correct code 1 ms before the lock ends', async () => {
    const booking = await createBooking(backend, 'enRoute');
    await lockCodeEntry(booking);
    backend.clock.advance(5 * MINUTE_MS - 1);

    await expectRefusal(booking.enterCorrectCode(), 'pickupCodeLocked');
  });

  it('accepts the correct code when the lock ends', async () => {
    const booking = await createBooking(backend, 'enRoute');
    await lockCodeEntry(booking);
    backend.clock.advance(5 * MINUTE_MS);

    await booking.enterCorrectCode();

    expect((await booking.getTrip()).status).toBe('inProgress');
  });

  it('notifies the rider of each lock', async () => {
    const booking = await createBooking(backend, 'enRoute');

    await exhaustLocks(booking, 2);

    const titles = booking.listPushTitles(booking.rider);
    expect(titles.filter((title) => title === 'Wrong pickup code entered')).toHaveLength(2);
  });

  it('opens again after the fourth lock', async () => {
    const booking = await createBooking(backend, 'enRoute');
    await exhaustLocks(booking, 4);

    await expectRefusal(booking.enterWrongCode(), 'pickupCodeIncorrect', { triesLeft: 2 });
  });

  it('needs a new code after the fifth lock', async () => {
    const booking = await createBooking(backend, 'enRoute');
    await exhaustLocks(booking, 5);

    await expectRefusal(booking.enterCorrectCode(), 'pickupCodeReplacementRequired');
  });
});

describe('replacePickupCode', () => {
  it('opens code entry after five locks', async () => {
    const booking = await createBooking(backend, 'enRoute');
    await exhaustLocks(booking, 5);

    await booking.rider.run('replacePickupCode', { tripId: booking.tripId });
    await booking.enterCorrectCode();

    expect((await booking.getTrip()).status).toBe('inProgress');
  });

  it('invalidates the earlier code', async () => {
    const { rider, operator, tripId, getSecrets } = await createBooking(backend, 'enRoute');
    const { pickupCode } = await getSecrets();

    await rider.run('replacePickupCode', { tripId });

    await expectRefusal(
      operator.run('verifyPickupCode', { tripId, code: pickupCode }),
      'pickupCodeIncorrect',
    );
  });

  it('is refused for the operator', async () => {
    const { operator, tripId } = await createBooking(backend, 'enRoute');

    await expectRefusal(operator.run('replacePickupCode', { tripId }), 'forbidden');
  });
});
