import type { Trip } from '@farelane/domain';

import type { ChargeResult } from '../../gateways/paymentGateway';
import type { ServiceContext } from '../context';
import { saveTrip } from '../trips/saveTrip';
import { runUnitOfWork } from '../unitOfWork';
import { payDueRefunds } from './payDueRefunds';
import { readTripPayment } from './readTripPayment';
import { recordCharge } from './recordCharge';
import { SETTLED } from './settlement';

/** Records the gateway's answer for `chargeKey`. Safe to repeat. Returns the trip as committed. */
export async function settleCharge(
  context: ServiceContext,
  tripId: string,
  chargeKey: string,
  result: ChargeResult,
): Promise<Trip> {
  const settledTrip = await runUnitOfWork(context, async (unit) => {
    const { trip, payment } = await readTripPayment(unit, tripId);
    if ('ref' in result) return recordCharge(unit, trip, result.ref);
    if (payment.chargeKey !== chargeKey || payment.chargeStatus !== 'unresolved') return trip;

    if (result.error === 'declined') {
      unit.transaction.update(unit.collections.payments.doc(tripId), {
        chargeStatus: 'declined',
        declineCount: payment.declineCount + 1,
        ...SETTLED,
      });
    }
    if (trip.status !== 'awaitingPayment') return trip;
    const failure = { paymentStatus: 'failed', paymentFailure: result.error } as const;
    return saveTrip(unit, trip, failure, 'paymentFailed');
  });
  await payDueRefunds(context, settledTrip);
  return settledTrip;
}
