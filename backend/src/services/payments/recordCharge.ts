import { formatAmount, formatItinerary, type Trip, type TripContact } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import { assertFound } from '../guards';
import { cancelTrip } from '../trips/finishTrip';
import { saveTrip } from '../trips/saveTrip';
import { getTimeoutRule } from '../trips/tripDeadlines';
import { formatRefundSuffix, notifyTripParty } from '../trips/tripNotifications';
import type { UnitOfWork } from '../unitOfWork';
import { grantRefund } from './grantRefund';
import { SETTLED } from './settlement';

/** Returns null if the operator has lost approval since the quote was accepted. */
async function readTripContact(
  { transaction, collections }: UnitOfWork,
  trip: Trip,
): Promise<TripContact | null> {
  const [profile, rider, details, driver] = await readDocuments(
    transaction,
    collections.operatorProfiles.doc(trip.operatorId),
    collections.users.doc(trip.riderId),
    collections.getRequestDetails(trip.requestId),
    collections.getQuoteDriver(trip.requestId, trip.operatorId),
  );
  if (profile?.status !== 'approved') return null;
  assertFound(rider, `User ${trip.riderId}`);
  assertFound(details, `The details document of request ${trip.requestId}`);
  assertFound(driver, `The driver document of quote ${trip.quoteId}`);
  return {
    pickup: details.pickup,
    dropoff: details.dropoff,
    rider: { name: rider.name, phone: rider.phone },
    passenger: details.passenger,
    driverPhone: driver.driverPhone,
  };
}

function savePaidTrip(unit: UnitOfWork, trip: Trip, changes: Partial<Trip>): Trip {
  unit.transaction.update(unit.collections.payments.doc(trip.id), {
    chargeStatus: 'charged',
    ...SETTLED,
  });
  return saveTrip(unit, trip, { ...changes, paymentStatus: 'paid', paymentFailure: null }, 'paid');
}

function confirmTrip(unit: UnitOfWork, trip: Trip, paymentRef: string, contact: TripContact): Trip {
  const body = `${formatItinerary(trip)}. ${formatAmount(trip.fare)} paid.`;
  notifyTripParty(unit, trip, 'rider', 'Your trip is confirmed', body);
  notifyTripParty(unit, trip, 'operator', 'Trip confirmed', body);
  return savePaidTrip(unit, trip, { status: 'confirmed', paymentRef, contact });
}

function refundLateCharge(unit: UnitOfWork, cancelledTrip: Trip, paymentRef: string): Trip {
  const { fare } = cancelledTrip;
  const body = `Your card was charged after the booking was cancelled.${formatRefundSuffix(fare)}`;
  notifyTripParty(unit, cancelledTrip, 'rider', 'We are refunding your payment', body);
  return grantRefund(unit, savePaidTrip(unit, cancelledTrip, { paymentRef }), fare);
}

/** Confirms the trip that a successful charge pays for, or refunds it if the trip cannot go ahead. */
export async function recordCharge(
  unit: UnitOfWork,
  trip: Trip,
  paymentRef: string,
): Promise<Trip> {
  if (trip.paymentRef !== null) return trip;
  if (trip.status === 'cancelled') return refundLateCharge(unit, trip, paymentRef);

  const timeoutRule = getTimeoutRule(trip, unit.now);
  const contact = timeoutRule ? null : await readTripContact(unit, trip);
  if (contact) return confirmTrip(unit, trip, paymentRef, contact);

  const cancelledTrip = await cancelTrip(unit, trip, timeoutRule ?? 'operatorSuspended');
  return refundLateCharge(unit, cancelledTrip, paymentRef);
}
