import { CommandError, type Trip } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { cancelTrip } from '../trips/finishTrip';
import { runTripCommand } from '../trips/runTripCommand';
import { createTripStatusError } from '../trips/tripGuards';
import type { UnitOfWork } from '../unitOfWork';
import { callGateway, requirePaymentGateway } from './callGateway';
import { settleCharge } from './settleCharge';
import { getUnsettledFields } from './settlement';

/** `chargeKey` is null if the trip is not to be charged: it is paid already, or cancelled. */
async function recordAttempt(
  unit: UnitOfWork,
  trip: Trip,
): Promise<{ trip: Trip; chargeKey: string | null }> {
  if (trip.status !== 'awaitingPayment') return { trip, chargeKey: null };
  const { transaction, collections, now } = unit;
  const paymentReference = collections.payments.doc(trip.id);
  const [profile, payment] = await readDocuments(
    transaction,
    collections.operatorProfiles.doc(trip.operatorId),
    paymentReference,
  );
  if (profile?.status !== 'approved') {
    return { trip: await cancelTrip(unit, trip, 'operatorSuspended'), chargeKey: null };
  }

  const declineCount = payment?.declineCount ?? 0;
  const chargeKey = `${trip.id}_charge_${declineCount}`;
  transaction.set(paymentReference, {
    tripId: trip.id,
    chargeKey,
    chargeStatus: 'unresolved',
    chargeSentAt: now,
    declineCount,
    dueRefunds: [],
    paidRefunds: [],
    refundFailureCount: 0,
    ...getUnsettledFields(trip, now),
  });
  return { trip, chargeKey };
}

function assertNotCancelled(trip: Trip): void {
  switch (trip.cancellation?.rule) {
    case undefined:
      return;
    case 'paymentTimeout':
      throw new CommandError(
        'paymentWindowClosed',
        `The payment of trip ${trip.id} was due at ${trip.paymentDueAt}`,
      );
    case 'operatorSuspended':
      throw new CommandError('quoteUnavailable', `Operator ${trip.operatorId} is not approved`);
    default:
      throw createTripStatusError(trip, 'awaitingPayment');
  }
}

export const payTrip: CommandHandler<'payTrip'> = async (context, { tripId, cardToken }) => {
  const gateway = requirePaymentGateway(context);
  const { trip, chargeKey } = await runTripCommand(context, 'rider', tripId, recordAttempt);
  assertNotCancelled(trip);
  if (chargeKey === null) return null;

  // Outside any transaction, because a transaction may run more than once.
  const result = await callGateway('charge', tripId, () =>
    gateway.charge(tripId, trip.fare, trip.currency, { cardToken, idempotencyKey: chargeKey }),
  );

  const settledTrip = await settleCharge(context, tripId, chargeKey, result);
  assertNotCancelled(settledTrip);
  if ('ref' in result || settledTrip.paymentRef !== null) return null;
  throw result.error === 'declined'
    ? new CommandError('paymentDeclined', `The charge for trip ${tripId} was declined`)
    : new CommandError('paymentTimedOut', `The charge for trip ${tripId} has no known outcome`);
};
