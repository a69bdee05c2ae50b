import { durations, HOUR_MS, MINUTE_MS } from '@farelane/domain';

import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { buildOperatorDetails } from '../../support/builders/inputs';
import { createBooking, FARE } from '../../support/scenarios/createBooking';

const LATE_REFUND = FARE / 2;

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

describe('cancelTripAsRider', () => {
  it.each([
    {
      time: 'just over 2 hours before pickup',
      offsetMs: -2 * HOUR_MS - 1,
      rule: 'early',
      refund: FARE,
    },
    { time: '2 hours before pickup', offsetMs: -2 * HOUR_MS, rule: 'late', refund: LATE_REFUND },
    {
      time: 'just under 15 minutes after pickup',
      offsetMs: 15 * MINUTE_MS - 1,
      rule: 'late',
      refund: LATE_REFUND,
    },
    { time: '15 minutes after pickup', offsetMs: 15 * MINUTE_MS, rule: 'driverLate', refund: FARE },
  ])('applies the $rule rule $time', async ({ offsetMs, rule, refund }) => {
    const booking = await createBooking(backend, 'confirmed');
    backend.clock.set(booking.pickupAt + offsetMs);

    expect(await booking.cancelAsRider(refund)).toEqual({ refundAmount: refund });

    expect(await booking.getTrip()).toMatchObject({
      status: 'cancelled',
      cancellation: { rule },
      paymentStatus: 'refunded',
      refundAmount: refund,
      refundStatus: 'paid',
    });
    expect(booking.getGatewayTotals()).toEqual({ charged: FARE, refunded: refund });
  });

  it('refunds nothing before payment', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');

    await booking.cancelAsRider(0);

    expect(await booking.getTrip()).toMatchObject({
      cancellation: { rule: 'beforePayment' },
      refundStatus: 'none',
    });
  });

  it('uses the refund policy that the rider accepted, not the current one', async () => {
    const operator = await backend.createOperator({ lateRefundPercent: 100 });
    const booking = await createBooking(backend, 'confirmed', { operator });
    await operator.run('updateOperatorProfile', buildOperatorDetails({ lateRefundPercent: 25 }));
    backend.clock.set(booking.pickupAt);

    expect(await booking.cancelAsRider(FARE)).toEqual({ refundAmount: FARE });
  });

  it('applies the late rule when the driver has arrived', async () => {
    const booking = await createBooking(backend, 'arrived');
    backend.clock.set(booking.pickupAt + durations.driverLateGrace);

    expect(await booking.cancelAsRider(LATE_REFUND)).toEqual({ refundAmount: LATE_REFUND });
  });

  it.each([
    { rule: 'driverLate', offsetMs: durations.driverLateGrace, cancelledTripCount: 1 },
    { rule: 'early', offsetMs: -3 * HOUR_MS, cancelledTripCount: 0 },
  ])(
    'adds $cancelledTripCount to the cancellations of the operator under $rule',
    async ({ offsetMs, cancelledTripCount }) => {
      const booking = await createBooking(backend, 'confirmed');
      backend.clock.set(booking.pickupAt + offsetMs);

      await booking.cancelAsRider(FARE);

      expect(await booking.getOperatorProfile()).toMatchObject({ cancelledTripCount });
    },
  );

  it('asks again when the refund has changed', async () => {
    const booking = await createBooking(backend, 'confirmed');
    backend.clock.set(booking.pickupAt);

    await expectRefusal(booking.cancelAsRider(FARE), 'refundChanged', {
      refundAmount: LATE_REFUND,
    });
    expect((await booking.getTrip()).status).toBe('confirmed');
  });

  it('refunds once when repeated', async () => {
    const booking = await createBooking(backend, 'confirmed');
    backend.clock.set(booking.pickupAt);
    await booking.cancelAsRider(LATE_REFUND);

    expect(await booking.cancelAsRider(LATE_REFUND)).toEqual({ refundAmount: LATE_REFUND });
    expect(booking.getGatewayTotals().refunded).toBe(LATE_REFUND);
  });

  it('notifies the operator', async () => {
    const booking = await createBooking(backend, 'confirmed');

    await booking.cancelAsRider(FARE);

    expect(booking.listPushTitles(booking.operator).at(-1)).toBe('The rider cancelled');
  });

  it('refunds in full after the pickup timeout, before the job has recorded it', async () => {
    const booking = await createBooking(backend, 'arrived');
    backend.clock.set(booking.pickupAt + durations.pickupTimeout);

    expect(await booking.cancelAsRider(LATE_REFUND)).toEqual({ refundAmount: FARE });
  });

  it('is refused after the code is entered', async () => {
    const booking = await createBooking(backend, 'inProgress');

    await expectRefusal(booking.cancelAsRider(FARE), 'cancellationNotAllowed');
  });

  it('is refused for another rider', async () => {
    const { tripId } = await createBooking(backend, 'confirmed');
    const otherRider = await backend.createRider();

    await expectRefusal(
      otherRider.run('cancelTripAsRider', {
        tripId,
        cause: 'changeOfPlans',
        expectedRefundAmount: FARE,
      }),
      'forbidden',
    );
  });
});

describe('cancelling for a wrong vehicle', () => {
  it('refunds as a late cancellation and files a report', async () => {
    const booking = await createBooking(backend, 'arrived');
    backend.clock.set(booking.pickupAt);

    await booking.cancelAsRider(LATE_REFUND, 'wrongVehicle');

    expect(booking.getGatewayTotals().refunded).toBe(LATE_REFUND);
    expect(await booking.listReports()).toEqual([
      expect.objectContaining({ category: 'wrongVehicle', status: 'open' }),
    ]);
  });

  it('files no second report when the rider has already reported the car', async () => {
    const booking = await createBooking(backend, 'arrived');
    await booking.rider.run('reportProblem', {
      tripId: booking.tripId,
      reportId: 'report',
      category: 'wrongVehicle',
      description: 'The plate is different',
    });

    await booking.cancelAsRider(FARE, 'wrongVehicle');

    expect(await booking.listReports()).toHaveLength(1);
  });

  it('is refused before the arrival', async () => {
    const booking = await createBooking(backend, 'enRoute');

    await expectRefusal(booking.cancelAsRider(FARE, 'wrongVehicle'), 'cancellationNotAllowed');
  });

  it('is refused after the rider has confirmed the vehicle', async () => {
    const booking = await createBooking(backend, 'arrived');
    await booking.rider.run('confirmVehicle', { tripId: booking.tripId });

    await expectRefusal(booking.cancelAsRider(FARE, 'wrongVehicle'), 'cancellationNotAllowed');
  });
});
