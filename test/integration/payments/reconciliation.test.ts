import { processDeadlines } from '../../../backend/src/services/deadlines/processDeadlines';
import { CHARGE_ABANDONMENT_MS } from '../../../backend/src/services/payments/reconcilePayment';
import { FIRST_RETRY_DELAY_MS } from '../../../backend/src/services/payments/settlement';
import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { type Booking, createBooking, FARE } from '../../support/scenarios/createBooking';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

async function processDeadlinesAfter(durationMs: number): Promise<void> {
  backend.clock.advance(durationMs);
  await processDeadlines(backend.context);
}

describe('an unresolved charge', () => {
  async function createUnresolvedCharge(card: 'timeout' | 'chargeThenTimeout'): Promise<Booking> {
    const booking = await createBooking(backend, 'awaitingPayment');
    await expectRefusal(booking.payTrip(card), 'paymentTimedOut');
    return booking;
  }

  it('confirms the trip when it is found within the payment window', async () => {
    const booking = await createUnresolvedCharge('chargeThenTimeout');

    await processDeadlinesAfter(FIRST_RETRY_DELAY_MS);

    expect(await booking.getTrip()).toMatchObject({ status: 'confirmed', paymentStatus: 'paid' });
  });

  it('is refunded when it is found after a cancellation', async () => {
    const booking = await createUnresolvedCharge('chargeThenTimeout');
    await booking.cancelAsRider(0);

    await processDeadlinesAfter(FIRST_RETRY_DELAY_MS);

    expect(booking.getGatewayTotals()).toEqual({ charged: FARE, refunded: FARE });
  });

  it('becomes a decline when the gateway had declined it', async () => {
    const booking = await createBooking(backend, 'awaitingPayment');
    backend.payment.injectFault('charge', 'replyLost');
    await expectRefusal(booking.payTrip('decline'), 'paymentTimedOut');

    await processDeadlinesAfter(FIRST_RETRY_DELAY_MS);

    expect((await booking.getTrip()).paymentFailure).toBe('declined');
  });

  it.each([
    { elapsedMs: CHARGE_ABANDONMENT_MS - 1, chargeStatus: 'unresolved' },
    { elapsedMs: CHARGE_ABANDONMENT_MS, chargeStatus: 'abandoned' },
  ])(
    'is $chargeStatus when still unknown after $elapsedMs ms',
    async ({ elapsedMs, chargeStatus }) => {
      const booking = await createUnresolvedCharge('timeout');
      await booking.cancelAsRider(0);

      await processDeadlinesAfter(elapsedMs);

      expect(await booking.getPayment()).toMatchObject({ chargeStatus });
    },
  );

  it('is not abandoned when the lookup fails', async () => {
    const booking = await createUnresolvedCharge('chargeThenTimeout');
    await booking.cancelAsRider(0);
    backend.payment.injectFault('findCharge', 'requestLost');

    await processDeadlinesAfter(CHARGE_ABANDONMENT_MS);

    expect((await booking.getPayment()).chargeStatus).toBe('unresolved');
  });

  it('blocks the account deletion of both sides', async () => {
    const booking = await createUnresolvedCharge('timeout');
    await booking.cancelAsRider(0);

    await expectRefusal(booking.rider.run('deleteAccount', {}), 'deletionBlockedByPayment');
    await expectRefusal(booking.operator.run('deleteAccount', {}), 'deletionBlockedByPayment');
  });
});

describe('a refund that fails', () => {
  async function createDueRefund(
    fault: 'requestLost' | 'replyLost' = 'requestLost',
  ): Promise<Booking> {
    const booking = await createBooking(backend, 'confirmed');
    backend.clock.set(booking.pickupAt);
    backend.payment.injectFault('refund', fault);
    await booking.cancelAsRider(FARE / 2);
    return booking;
  }

  it('stays due on a cancelled trip', async () => {
    const booking = await createDueRefund();

    expect(await booking.getTrip()).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'paid',
      refundStatus: 'due',
    });
  });

  it.each(['requestLost', 'replyLost'] as const)(
    'is paid once by the retry after %s',
    async (fault) => {
      const booking = await createDueRefund(fault);

      await processDeadlinesAfter(FIRST_RETRY_DELAY_MS);

      expect(await booking.getTrip()).toMatchObject({
        paymentStatus: 'refunded',
        refundStatus: 'paid',
      });
      expect(booking.getGatewayTotals().refunded).toBe(FARE / 2);
    },
  );

  it('waits twice as long after a second failure', async () => {
    const booking = await createDueRefund();
    backend.payment.injectFault('refund', 'requestLost');
    await processDeadlinesAfter(FIRST_RETRY_DELAY_MS);

    await processDeadlinesAfter(2 * FIRST_RETRY_DELAY_MS - 1);
    expect((await booking.getTrip()).refundStatus).toBe('due');

    await processDeadlinesAfter(1);
    expect((await booking.getTrip()).refundStatus).toBe('paid');
  });

  it('blocks account deletion until it is paid', async () => {
    const { rider } = await createDueRefund();
    await expectRefusal(rider.run('deleteAccount', {}), 'deletionBlockedByPayment');

    await processDeadlinesAfter(FIRST_RETRY_DELAY_MS);

    expect(await rider.run('deleteAccount', {})).toBeNull();
  });
});
