import { durations, MINUTE_MS } from '@farelane/domain';

import { processDeadlines } from '../../../backend/src/services/deadlines/processDeadlines';
import { CHARGE_ABANDONMENT_MS } from '../../../backend/src/services/payments/reconcilePayment';
import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { KORAMANGALA, MYSORE_PALACE } from '../../support/builders/samples';
import { type Booking, createBooking, FARE } from '../../support/scenarios/createBooking';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

describe('payTrip', () => {
  it('charges the fare and confirms the trip', async () => {
    const booking = await createBooking(backend, 'confirmed');

    expect(await booking.getTrip()).toMatchObject({
      status: 'confirmed',
      paymentStatus: 'paid',
      paymentRef: expect.any(String),
    });
    expect(booking.getGatewayTotals()).toEqual({ charged: FARE, refunded: 0 });
  });

  it('reveals the exact places and the phone numbers', async () => {
    const passenger = { name: 'Meera Rao', phone: '+919100000033' };
    const booking = await createBooking(backend, 'confirmed', { request: { passenger } });

    expect((await booking.getTrip()).contact).toEqual({
      pickup: KORAMANGALA,
      dropoff: MYSORE_PALACE,
      rider: { name: 'Ananya Rao', phone: '+919100000001' },
      passenger,
      driverPhone: '+919100000077',
    });
  });

  it('charges and notifies once for a double tap', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');

    await Promise.all([booking.payTrip(), booking.payTrip()]);

    expect(booking.getGatewayTotals().charged).toBe(FARE);
    expect(booking.listPushTitles(booking.rider)).toEqual(['Your trip is confirmed']);
  });

  it('succeeds for a paid trip without calling the gateway', async () => {
    const booking = await createBooking(backend, 'confirmed');
    const charge = jest.spyOn(backend.payment, 'charge');

    await booking.payTrip();

    expect(charge).not.toHaveBeenCalled();
  });

  it.each([
    { card: 'decline', reason: 'paymentDeclined', paymentFailure: 'declined' },
    { card: 'timeout', reason: 'paymentTimedOut', paymentFailure: 'timedOut' },
  ] as const)(
    'records a $card and keeps the trip awaiting payment',
    async ({ card, reason, paymentFailure }) => {
      const booking = await createBooking(backend, 'awaitingPayment');

      await expectRefusal(booking.payTrip(card), reason);

      expect(await booking.getTrip()).toMatchObject({
        status: 'awaitingPayment',
        paymentStatus: 'failed',
        paymentFailure,
        contact: null,
      });
    },
  );

  it.each(['decline', 'timeout', 'chargeThenTimeout'] as const)(
    'confirms with one charge on Retry after a %s',
    async (card) => {
      const booking = await createBooking(backend, 'awaitingPayment');
      await expect(booking.payTrip(card)).rejects.toThrow();

      await booking.payTrip();

      expect(await booking.getTrip()).toMatchObject({ status: 'confirmed', paymentFailure: null });
      expect(booking.getGatewayTotals().charged).toBe(FARE);
    },
  );

  it('treats a gateway error as a timeout', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');
    backend.payment.injectFault('charge', 'replyLost');

    await expectRefusal(booking.payTrip(), 'paymentTimedOut');
    expect((await booking.getPayment()).chargeStatus).toBe('unresolved');
  });

  it('confirms 1 ms before the payment window closes', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');
    backend.clock.advance(15 * MINUTE_MS - 1);

    await booking.payTrip();

    expect((await booking.getTrip()).status).toBe('confirmed');
  });

  it('charges nothing once the payment window has closed', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');
    backend.clock.advance(15 * MINUTE_MS);

    await expectRefusal(booking.payTrip(), 'paymentWindowClosed');
    expect(booking.getGatewayTotals().charged).toBe(0);
  });

  it('reopens the request without a charge if the operator has lost approval', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');
    await backend.collections.operatorProfiles
      .doc(booking.operator.id)
      .update({ status: 'pending' });

    await expectRefusal(booking.payTrip(), 'quoteUnavailable');

    expect(booking.getGatewayTotals().charged).toBe(0);
    expect((await booking.getRequest()).status).toBe('open');
  });
});

describe('a charge that lands too late', () => {
  function runDuringCharge(performAction: () => unknown): void {
    const { charge } = backend.payment;
    jest.spyOn(backend.payment, 'charge').mockImplementationOnce(async (...parameters) => {
      await performAction();
      return charge(...parameters);
    });
  }

  async function expectRefundedCancellation(booking: Booking): Promise<void> {
    expect(await booking.getTrip()).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'refunded',
      refundAmount: FARE,
      contact: null,
    });
    expect(booking.getGatewayTotals()).toEqual({ charged: FARE, refunded: FARE });
    expect(await booking.listEarnings()).toMatchObject([
      { fareTotal: FARE, refundTotal: FARE, tripCount: 1 },
    ]);
  }

  it('is refunded after a cancellation', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');
    runDuringCharge(() => booking.cancelAsOperator());

    await expectRefusal(booking.payTrip(), 'tripStatusChanged');
    await expectRefundedCancellation(booking);
  });

  it('is refunded after the payment window', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');
    runDuringCharge(() => backend.clock.advance(durations.paymentWindow));

    await expectRefusal(booking.payTrip(), 'paymentWindowClosed');
    await expectRefundedCancellation(booking);
  });

  it('is refunded after the operator has lost approval', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');
    const profile = backend.collections.operatorProfiles.doc(booking.operator.id);
    runDuringCharge(() => profile.update({ status: 'suspended' }));

    await expectRefusal(booking.payTrip(), 'quoteUnavailable');
    await expectRefundedCancellation(booking);
  });

  it('is refunded after its attempt was abandoned', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');
    runDuringCharge(() => {
      backend.clock.advance(CHARGE_ABANDONMENT_MS);
      return processDeadlines(backend.context);
    });

    await expectRefusal(booking.payTrip(), 'paymentWindowClosed');
    await expectRefundedCancellation(booking);
  });
});
