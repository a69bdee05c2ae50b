import type { Trip } from '@farelane/domain';

import type { Refund } from '../../repositories/payments';
import type { ServiceContext } from '../context';
import { logFailure } from '../deadlines/logFailure';
import { saveTrip } from '../trips/saveTrip';
import { runUnitOfWork, type UnitOfWork } from '../unitOfWork';
import { callGateway, requirePaymentGateway } from './callGateway';
import { readTripPayment } from './readTripPayment';
import { getUnsettledFields, SETTLED } from './settlement';

/** Returns the idempotency keys of the refunds that the gateway confirmed. */
async function sendDueRefunds(
  context: ServiceContext,
  tripId: string,
  paymentRef: string,
): Promise<string[]> {
  const gateway = requirePaymentGateway(context);
  const payment = await context.collections.payments.doc(tripId).get();
  const paidKeys: string[] = [];
  for (const { amount, idempotencyKey } of payment.data()?.dueRefunds ?? []) {
    const result = await callGateway('refund', tripId, async () => {
      await gateway.refund(paymentRef, amount, { idempotencyKey });
      return 'paid' as const;
    });
    if (result !== 'paid') break;
    paidKeys.push(idempotencyKey);
  }
  return paidKeys;
}

async function recordRefunds(unit: UnitOfWork, tripId: string, paidKeys: string[]): Promise<void> {
  const { trip, payment } = await readTripPayment(unit, tripId);
  const isPaid = (refund: Refund) => paidKeys.includes(refund.idempotencyKey);
  const paidRefunds = payment.dueRefunds.filter(isPaid);
  const dueRefunds = payment.dueRefunds.filter((refund) => !isPaid(refund));
  const isSettled = dueRefunds.length === 0;

  unit.transaction.update(unit.collections.payments.doc(tripId), {
    dueRefunds,
    paidRefunds: [...payment.paidRefunds, ...paidRefunds],
    refundFailureCount: isSettled ? 0 : payment.refundFailureCount + 1,
    ...(isSettled ? SETTLED : getUnsettledFields(trip, unit.now, payment.refundFailureCount)),
  });
  if (paidRefunds.length > 0) {
    const refundStatus = isSettled ? 'paid' : 'due';
    saveTrip(unit, trip, { paymentStatus: 'refunded', refundStatus }, 'refundPaid');
  }
}

/** Never rejects: a refund that fails stays due, and `processDeadlines` retries it. */
export async function payDueRefunds(context: ServiceContext, trip: Trip): Promise<void> {
  if (trip.refundStatus !== 'due' || trip.paymentRef === null) return;
  try {
    const paidKeys = await sendDueRefunds(context, trip.id, trip.paymentRef);
    await runUnitOfWork(context, (unit) => recordRefunds(unit, trip.id, paidKeys));
  } catch (error) {
    logFailure('payDueRefunds', error, trip.id);
  }
}
