import { CommandError, getRefundableAmount, type MinorUnits, type Trip } from '@farelane/domain';
import { FieldValue } from 'firebase-admin/firestore';

import type { Refund } from '../../repositories/payments';
import { saveTrip } from '../trips/saveTrip';
import type { UnitOfWork } from '../unitOfWork';
import { getUnsettledFields } from './settlement';

/** Records `amount` as due. The caller passes the result to `payDueRefunds` after the commit. */
export function grantRefund(unit: UnitOfWork, trip: Trip, amount: MinorUnits): Trip {
  if (amount === 0) return trip;
  const refundableAmount = getRefundableAmount(trip);
  if (amount > refundableAmount) {
    throw new CommandError(
      'refundExceedsCharge',
      `Refund ${amount} exceeds the ${refundableAmount} that is left of trip ${trip.id}`,
    );
  }

  // The running total only grows, so it identifies each refund of a trip.
  const refundAmount = trip.refundAmount + amount;
  const refund: Refund = { idempotencyKey: `${trip.id}_refund_${refundAmount}`, amount };
  unit.transaction.update(unit.collections.payments.doc(trip.id), {
    dueRefunds: FieldValue.arrayUnion(refund),
    ...getUnsettledFields(trip, unit.now),
  });
  return saveTrip(unit, trip, { refundAmount, refundStatus: 'due' }, 'refundGranted');
}
