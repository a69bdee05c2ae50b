import { MINUTE_MS } from '@farelane/domain';

import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { type Booking, createBooking, FARE } from '../../support/scenarios/createBooking';

const BOOKED_VEHICLE = {
  carType: 'sedan',
  carModel: 'Honda Amaze',
  plate: 'KA 01 AB 1234',
  driverName: 'Ravi',
  driverPhone: '+919100000077',
} as const;

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

const changeVehicle = ({ operator, tripId }: Booking, changes: object) =>
  operator.run('changeVehicle', { tripId, ...BOOKED_VEHICLE, ...changes });

describe('changeVehicle', () => {
  it('stores the new car and notifies the rider', async () => {
    const booking = await createBooking(backend, 'confirmed');

    await changeVehicle(booking, { carType: 'suv', plate: 'ka05mn4321' });

    expect(await booking.getTrip()).toMatchObject({
      vehicle: { carType: 'suv', plate: 'KA 05 MN 4321' },
      vehicleChangedAt: backend.clock.now,
    });
    expect(booking.listPushTitles(booking.rider).at(-1)).toBe('Your car or driver has changed');
  });

  it('refuses a car smaller than the booked one, even of the requested type', async () => {
    const booking = await createBooking(backend, 'confirmed', { quote: { carType: 'suv' } });

    await expectRefusal(changeVehicle(booking, { carType: 'sedan' }), 'invalidInput');
  });

  it('clears the confirmation of the rider', async () => {
    const booking = await createBooking(backend, 'arrived');
    await booking.rider.run('confirmVehicle', { tripId: booking.tripId });

    await changeVehicle(booking, { driverName: 'Imran' });

    expect((await booking.getTrip()).vehicleConfirmedAt).toBeNull();
  });

  it('lets the rider cancel late with a full refund', async () => {
    const booking = await createBooking(backend, 'confirmed');
    backend.clock.set(booking.pickupAt);

    await changeVehicle(booking, { driverName: 'Imran' });

    expect(await booking.cancelAsRider(FARE)).toEqual({ refundAmount: FARE });
  });

  it('changes nothing for another spelling of the same plate', async () => {
    const booking = await createBooking(backend, 'confirmed');
    const bookedTrip = await booking.getTrip();

    await changeVehicle(booking, { plate: 'KA-01-AB-1234' });

    expect(await booking.getTrip()).toEqual(bookedTrip);
  });

  it('does not treat a new phone number as a change of vehicle', async () => {
    const booking = await createBooking(backend, 'confirmed');

    await changeVehicle(booking, { driverPhone: '9100000088' });

    expect(await booking.getTrip()).toMatchObject({
      contact: { driverPhone: '+919100000088' },
      vehicleChangedAt: null,
    });
  });

  it('uses the phone number of the operator when the driver has none', async () => {
    const booking = await createBooking(backend, 'confirmed');

    await changeVehicle(booking, { driverName: 'Imran', driverPhone: null });

    expect((await booking.getTrip()).contact?.driverPhone).toBe('+919100000002');
  });

  it('is refused after the code is entered', async () => {
    const booking = await createBooking(backend, 'inProgress');

    await expectRefusal(changeVehicle(booking, { driverName: 'Imran' }), 'tripStatusChanged');
  });
});

describe('confirmVehicle', () => {
  it('keeps the first time when repeated', async () => {
    const { rider, tripId, getTrip } = await createBooking(backend, 'arrived');
    const confirmedAt = backend.clock.now;
    await rider.run('confirmVehicle', { tripId });
    backend.clock.advance(MINUTE_MS);

    await rider.run('confirmVehicle', { tripId });

    expect((await getTrip()).vehicleConfirmedAt).toBe(confirmedAt);
  });

  it('is refused before payment', async () => {
    const { rider, tripId } = await createBooking(backend, 'awaitingPayment');

    await expectRefusal(rider.run('confirmVehicle', { tripId }), 'tripStatusChanged');
  });
});
