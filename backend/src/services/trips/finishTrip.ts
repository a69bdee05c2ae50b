import {
  type FixedRefundRule,
  formatRoute,
  getCancellationRefund,
  isOperatorAtFault,
  type MinorUnits,
  type Trip,
  type TripCancellation,
} from '@farelane/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { grantRefund } from '../payments/grantRefund';
import type { UnitOfWork } from '../unitOfWork';
import { reopenRequest } from './reopenRequest';
import { saveTrip } from './saveTrip';
import { formatRefundSuffix, notifyCancellation, notifyTripParty } from './tripNotifications';

interface TripEnding {
  /** Null completes the trip. */
  cancellation: TripCancellation | null;
  refundAmount: MinorUnits;
}

function incrementOperatorCount(
  { transaction, collections }: UnitOfWork,
  trip: Trip,
  field: 'completedTripCount' | 'cancelledTripCount',
): void {
  transaction.update(collections.operatorProfiles.doc(trip.operatorId), {
    [field]: FieldValue.increment(1),
  });
}

/**
 * The one way in which a trip ends. It may read, so it precedes the transaction's other writes. The
 * caller passes the result to `payDueRefunds` after the commit.
 */
export async function finishTrip(
  unit: UnitOfWork,
  trip: Trip,
  { cancellation, refundAmount }: TripEnding,
): Promise<Trip> {
  const isRequestReopened =
    cancellation !== null &&
    trip.status === 'awaitingPayment' &&
    (await reopenRequest(unit, trip, cancellation.rule));

  const status = cancellation ? 'cancelled' : 'completed';
  const endedTrip = saveTrip(unit, trip, { status, cancellation, endedAt: unit.now }, status);

  if (cancellation) {
    const { rule } = cancellation;
    if (isOperatorAtFault(trip, rule)) incrementOperatorCount(unit, trip, 'cancelledTripCount');
    notifyCancellation(unit, trip, { rule, refundAmount, isRequestReopened });
  } else {
    incrementOperatorCount(unit, trip, 'completedTripCount');
    const body = `How was ${formatRoute(trip)}? Rate your trip.${formatRefundSuffix(refundAmount)}`;
    notifyTripParty(unit, trip, 'rider', 'Trip completed', body);
  }
  return grantRefund(unit, endedTrip, refundAmount);
}

/** Finishes a trip with the refund that `rule` prescribes. */
export const cancelTrip = (
  unit: UnitOfWork,
  trip: Trip,
  rule: FixedRefundRule,
  note: string | null = null,
): Promise<Trip> =>
  finishTrip(unit, trip, {
    cancellation: { rule, note },
    refundAmount: getCancellationRefund(trip, rule),
  });
