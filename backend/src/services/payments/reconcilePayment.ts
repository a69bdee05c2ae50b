import { MINUTE_MS } from '@farelane/domain';

import type { Payment } from '../../repositories/payments';
import type { ServiceContext } from '../context';
import { assertFound } from '../guards';
import { runUnitOfWork } from '../unitOfWork';
import { callGateway, requirePaymentGateway } from './callGateway';
import { payDueRefunds } from './payDueRefunds';
import { readTripPayment } from './readTripPayment';
import { settleCharge } from './settleCharge';
import { getUnsettledFields, SETTLED } from './settlement';

/** A charge that the gateway still does not know after this long is no longer in transit. */
export const CHARGE_ABANDONMENT_MS = 30 * MINUTE_MS;

async function lookUpCharge(context: ServiceContext, { tripId, chargeKey }: Payment) {
  const gateway = requirePaymentGateway(context);
  const lookedUpAt = context.getNow();
  const result = await callGateway('findCharge', tripId, () => gateway.findCharge(chargeKey));
  if (result !== null && ('ref' in result || result.error === 'declined')) {
    await settleCharge(context, tripId, chargeKey, result);
    return;
  }

  await runUnitOfWork(context, async (unit) => {
    const { trip, payment } = await readTripPayment(unit, tripId);
    if (payment.chargeStatus !== 'unresolved') return;
    const isLost = result === null && lookedUpAt - payment.chargeSentAt >= CHARGE_ABANDONMENT_MS;
    unit.transaction.update(
      unit.collections.payments.doc(tripId),
      isLost ? { chargeStatus: 'abandoned', ...SETTLED } : getUnsettledFields(trip, unit.now),
    );
  });
}

/** Takes an unsettled payment one step further: looks up its charge, or retries its refunds. */
export async function reconcilePayment(context: ServiceContext, payment: Payment): Promise<void> {
  if (payment.chargeStatus === 'unresolved') return lookUpCharge(context, payment);

  const trip = (await context.collections.trips.doc(payment.tripId).get()).data();
  assertFound(trip, `Trip ${payment.tripId}`);
  await payDueRefunds(context, trip);
}
