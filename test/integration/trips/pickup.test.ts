import { durations, MINUTE_MS } from '@farelane/domain';

import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { buildOperatorDetails } from '../../support/builders/inputs';
import { AT_PICKUP, createBooking, DEVICE_ID, FARE } from '../../support/scenarios/createBooking';

const KM_PER_DEGREE = 111.195;
const getPositionFromPickup = (distanceKm: number) => ({
  ...AT_PICKUP,
  lat: AT_PICKUP.lat + distanceKm / KM_PER_DEGREE,
});

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

describe('startPickup', () => {
  it('moves the trip to enRoute on the calling device', async () => {
    const booking = await createBooking(backend, 'enRoute');

    expect(await booking.getTrip()).toMatchObject({
      status: 'enRoute',
      trackingDeviceId: DEVICE_ID,
    });
  });

  it('notifies the rider once when repeated', async () => {
    const booking = await createBooking(backend, 'enRoute');

    await booking.startPickup();

    expect(booking.listPushTitles(booking.rider)).toEqual([
      'Your trip is confirmed',
      'Your driver is on the way',
    ]);
  });

  it('is refused before payment', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');

    await expectRefusal(booking.startPickup(), 'tripStatusChanged');
  });

  it('is refused for another operator', async () => {
    const { tripId } = await createBooking(backend, 'confirmed');
    const otherOperator = await backend.createOperator();

    await expectRefusal(
      otherOperator.run('startPickup', { tripId, deviceId: DEVICE_ID }),
      'forbidden',
    );
  });

  it('is refused for a suspended operator', async () => {
    const booking = await createBooking(backend, 'confirmed');
    await backend.collections.operatorProfiles
      .doc(booking.operator.id)
      .update({ status: 'suspended' });

    await expectRefusal(booking.startPickup(), 'operatorNotApproved');
  });

  it('is allowed for an operator whose profile change awaits approval', async () => {
    const booking = await createBooking(backend, 'confirmed');
    await booking.operator.run(
      'updateOperatorProfile',
      buildOperatorDetails({ companyName: 'Neem Cabs' }),
    );

    await booking.startPickup();

    expect((await booking.getTrip()).status).toBe('enRoute');
  });
});

describe('tracking devices', () => {
  it('refuses a second trip on a device that is tracking', async () => {
    const { operator } = await createBooking(backend, 'inProgress');
    const secondBooking = await createBooking(backend, 'confirmed', { operator });

    await expectRefusal(secondBooking.startPickup(), 'deviceTracksAnotherTrip');
  });

  it('runs two trips of one operator on two devices', async () => {
    const { operator } = await createBooking(backend, 'inProgress');

    const secondBooking = await createBooking(backend, 'enRoute', {
      operator,
      deviceId: 'second-phone',
    });

    expect((await secondBooking.getTrip()).trackingDeviceId).toBe('second-phone');
  });

  it('frees a device when its trip ends', async () => {
    const { operator } = await createBooking(backend, 'completed');

    const secondBooking = await createBooking(backend, 'enRoute', { operator });

    expect((await secondBooking.getTrip()).trackingDeviceId).toBe(DEVICE_ID);
  });

  it('hands a trip to the device that takes it over', async () => {
    const { operator, tripId, getTrip } = await createBooking(backend, 'inProgress');

    await operator.run('takeOverTracking', { tripId, deviceId: 'second-phone' });

    expect((await getTrip()).trackingDeviceId).toBe('second-phone');
  });

  it('refuses a takeover by a device that is tracking', async () => {
    const { operator } = await createBooking(backend, 'inProgress');
    const { tripId } = await createBooking(backend, 'enRoute', {
      operator,
      deviceId: 'second-phone',
    });

    await expectRefusal(
      operator.run('takeOverTracking', { tripId, deviceId: DEVICE_ID }),
      'deviceTracksAnotherTrip',
    );
  });
});

describe('markArrived', () => {
  it.each([
    { distanceKm: 2.99, title: 'Your driver has arrived' },
    { distanceKm: 3.01, title: 'Your driver may be at the wrong place' },
  ])('records an arrival $distanceKm km from the exact pickup', async ({ distanceKm, title }) => {
    const booking = await createBooking(backend, 'enRoute');

    await booking.markArrived(getPositionFromPickup(distanceKm));

    expect(await booking.getTrip()).toMatchObject({
      arrivedAt: backend.clock.now,
      arrivalDistanceKm: expect.closeTo(distanceKm, 3),
    });
    expect(booking.listPushTitles(booking.rider).at(-1)).toBe(title);
  });

  it('does not count a distant arrival for refunds', async () => {
    const booking = await createBooking(backend, 'enRoute');
    await booking.markArrived(getPositionFromPickup(3.01));
    backend.clock.set(booking.pickupAt + durations.driverLateGrace);

    expect(await booking.cancelAsRider(FARE)).toEqual({ refundAmount: FARE });
  });

  it('replaces a distant arrival with a valid one', async () => {
    const booking = await createBooking(backend, 'enRoute');
    await booking.markArrived(getPositionFromPickup(10));
    backend.clock.advance(20 * MINUTE_MS);

    await booking.markArrived();

    expect(await booking.getTrip()).toMatchObject({
      arrivedAt: backend.clock.now,
      arrivalDistanceKm: 0,
    });
  });

  it('keeps a valid arrival when repeated', async () => {
    const booking = await createBooking(backend, 'arrived');
    const arrivedTrip = await booking.getTrip();
    backend.clock.advance(MINUTE_MS);

    await booking.markArrived();

    expect(await booking.getTrip()).toEqual(arrivedTrip);
  });

  it('is refused before the pickup has started', async () => {
    const booking = await createBooking(backend, 'confirmed');

    await expectRefusal(booking.markArrived(), 'tripStatusChanged');
  });
});
