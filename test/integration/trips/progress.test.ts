import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import {
  type Booking,
  createBooking,
  DEVICE_ID,
  FARE,
  getRoundTripOptions,
} from '../../support/scenarios/createBooking';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

describe('endTrip', () => {
  it('completes the trip with a timeline of every step', async () => {
    const booking = await createBooking(backend, 'completed');

    const trip = await booking.getTrip();

    expect(trip).toMatchObject({
      status: 'completed',
      endedAt: backend.clock.now,
      nextDeadlineAt: null,
    });
    expect(trip.timeline.map(({ kind }) => kind)).toEqual([
      'quoteAccepted',
      'paid',
      'pickupStarted',
      'driverArrived',
      'tripStarted',
      'completed',
    ]);
  });

  it('counts the trip and its fare once when repeated', async () => {
    const booking = await createBooking(backend, 'completed');

    await booking.endTrip();

    expect((await booking.getOperatorProfile()).completedTripCount).toBe(1);
    expect(await booking.listEarnings()).toEqual([
      { dayKey: '2027-01-16', fareTotal: FARE, refundTotal: 0, tripCount: 1 },
    ]);
  });

  it('is refused before the code is entered', async () => {
    const booking = await createBooking(backend, 'arrived');

    await expectRefusal(booking.endTrip(), 'tripStatusChanged');
  });

  it('puts no name, plate or phone number in any notification', async () => {
    await createBooking(backend, 'completed');

    const texts = backend.push.sentMessages.map(({ title, body }) => `${title} ${body}`);

    expect(texts.join('\n')).not.toMatch(/Ananya|Suresh|Ravi|Tamarind|KA 01|9100000|5th Cross/);
  });
});

describe('daily earnings', () => {
  it('adds up the completed and the cancelled trips of a day', async () => {
    const { operator } = await createBooking(backend, 'completed');
    const booking = await createBooking(backend, 'confirmed', { operator });
    backend.clock.set(booking.pickupAt);

    await booking.cancelAsRider(FARE / 2);

    expect(await booking.listEarnings()).toEqual([
      { dayKey: '2027-01-16', fareTotal: 2 * FARE, refundTotal: FARE / 2, tripCount: 2 },
    ]);
  });

  it.each([
    { endedAt: '2027-01-16T23:59:59.999+05:30', dayKey: '2027-01-16' },
    { endedAt: '2027-01-17T00:00:00.000+05:30', dayKey: '2027-01-17' },
  ])('counts a trip that ends at $endedAt on $dayKey', async ({ endedAt, dayKey }) => {
    const booking = await createBooking(backend, 'inProgress');
    backend.clock.set(Date.parse(endedAt));

    await booking.endTrip();

    expect(await booking.listEarnings()).toEqual([expect.objectContaining({ dayKey })]);
  });
});

describe('a round trip', () => {
  async function createStay(): Promise<Booking> {
    const booking = await createBooking(
      backend,
      'inProgress',
      getRoundTripOptions(backend.clock.now),
    );
    await booking.operator.run('reachDestination', { tripId: booking.tripId });
    return booking;
  }

  it('stays in progress at the destination', async () => {
    const { getTrip } = await createStay();

    expect(await getTrip()).toMatchObject({ status: 'inProgress', leg: 'stay' });
  });

  it('returns on the device that starts the return', async () => {
    const { operator, tripId, getTrip } = await createStay();

    await operator.run('startReturn', { tripId, deviceId: 'second-phone' });

    expect(await getTrip()).toMatchObject({ leg: 'return', trackingDeviceId: 'second-phone' });
  });

  it('changes nothing when its steps are repeated', async () => {
    const { operator, tripId, getTrip } = await createStay();
    await operator.run('startReturn', { tripId, deviceId: DEVICE_ID });
    const returningTrip = await getTrip();

    await operator.run('reachDestination', { tripId });
    await operator.run('startReturn', { tripId, deviceId: DEVICE_ID });

    expect(await getTrip()).toEqual(returningTrip);
  });

  it('cannot return on a device that took another trip during the stay', async () => {
    const { operator, tripId } = await createStay();
    await createBooking(backend, 'enRoute', { operator });

    await expectRefusal(
      operator.run('startReturn', { tripId, deviceId: DEVICE_ID }),
      'deviceTracksAnotherTrip',
    );
  });

  it('can end during the stay', async () => {
    const booking = await createStay();

    await booking.endTrip();

    expect((await booking.getTrip()).status).toBe('completed');
  });

  it('cannot return before it has reached the destination', async () => {
    const { operator, tripId } = await createBooking(
      backend,
      'inProgress',
      getRoundTripOptions(backend.clock.now),
    );

    await expectRefusal(
      operator.run('startReturn', { tripId, deviceId: DEVICE_ID }),
      'tripStatusChanged',
    );
  });

  it('is the only kind of trip with a stay', async () => {
    const { operator, tripId } = await createBooking(backend, 'inProgress');

    await expectRefusal(operator.run('reachDestination', { tripId }), 'tripStatusChanged');
  });
});
