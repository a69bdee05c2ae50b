import {
  CommandError,
  durations,
  type EpochMs,
  formatAmount,
  formatItinerary,
  isTripActive,
  type OperatorProfile,
  type Quote,
  toItinerary,
  toOperatorSummary,
  type Trip,
  type TripRequest,
} from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertFound, assertOwner, assertRole } from '../guards';
import { requirePaymentGateway } from '../payments/callGateway';
import { assertRequestOpen } from '../requests/requestGuards';
import { saveTrip } from '../trips/saveTrip';
import { createTripSecrets } from '../trips/tripSecrets';
import { runUnitOfWork, type UnitOfWork } from '../unitOfWork';
import { readQuotes } from './readQuotes';

function buildUnpaidTrip(
  id: string,
  request: TripRequest,
  quote: Quote,
  profile: OperatorProfile,
  now: EpochMs,
): Trip {
  const { carType, carModel, plate, driverName } = quote;
  return {
    ...toItinerary(request),
    id,
    requestId: request.id,
    quoteId: quote.id,
    riderId: request.riderId,
    operatorId: quote.operatorId,
    status: 'awaitingPayment',
    leg: 'outbound',
    note: request.note,
    operator: toOperatorSummary(profile),
    vehicle: { carType, carModel, plate, driverName },
    contact: null,
    fare: quote.price,
    currency: request.currency,
    terms: quote.terms,
    lateRefundPercent: quote.lateRefundPercent,
    paymentStatus: 'unpaid',
    paymentFailure: null,
    paymentRef: null,
    paymentDueAt: now + durations.paymentWindow,
    refundAmount: 0,
    refundStatus: 'none',
    trackingDeviceId: null,
    arrivedAt: null,
    arrivalDistanceKm: null,
    vehicleConfirmedAt: null,
    vehicleChangedAt: null,
    wrongCodeCount: 0,
    codeLockCount: 0,
    codeLockedUntil: null,
    cancellation: null,
    ratingStars: null,
    timeline: [],
    nextDeadlineAt: null,
    createdAt: now,
    startedAt: null,
    endedAt: null,
  };
}

/** The live trip that `quote` has already become, as after a lost reply and a restart of the app. */
async function findLiveTripId(
  { transaction, collections }: UnitOfWork,
  request: TripRequest,
  quote: Quote,
): Promise<string | null> {
  if (quote.status !== 'accepted' || request.tripId === null) return null;
  const [trip] = await readDocuments(transaction, collections.trips.doc(request.tripId));
  return trip && isTripActive(trip) ? trip.id : null;
}

async function bookTrip(unit: UnitOfWork, trip: Trip): Promise<void> {
  const { transaction, collections, now } = unit;
  for (const { id } of await readQuotes(unit, trip.requestId, ['sent'])) {
    transaction.update(collections.getQuotes(trip.requestId).doc(id), {
      status: id === trip.quoteId ? 'accepted' : 'lost',
      updatedAt: now,
    });
  }
  transaction.update(collections.requests.doc(trip.requestId), {
    status: 'booked',
    tripId: trip.id,
  });
  saveTrip(unit, trip, {}, 'quoteAccepted');
  createTripSecrets(unit, trip);
  unit.notifyUser({
    userId: trip.operatorId,
    kind: 'quoteAccepted',
    refId: trip.id,
    title: `Your ${formatAmount(trip.fare)} quote was accepted`,
    body: `${formatItinerary(trip)}. Waiting for the rider to pay.`,
  });
}

export const acceptQuote: CommandHandler<'acceptQuote'> = async (
  context,
  { requestId, quoteId, revision, tripId },
) => {
  const { callerId, collections } = context;
  requirePaymentGateway(context);

  return runUnitOfWork(context, async (unit) => {
    const [rider, request, quote, profile, existingTrip] = await readDocuments(
      unit.transaction,
      collections.users.doc(callerId),
      collections.requests.doc(requestId),
      collections.getQuotes(requestId).doc(quoteId),
      collections.operatorProfiles.doc(quoteId),
      collections.trips.doc(tripId),
    );
    assertRole(rider, 'rider');
    assertFound(request, `Request ${requestId}`);
    assertOwner(request.riderId, callerId, `Request ${requestId}`);
    if (existingTrip) {
      if (existingTrip.requestId === requestId && existingTrip.quoteId === quoteId) {
        return { tripId };
      }
      throw new CommandError('forbidden', `tripId ${tripId} belongs to another booking`);
    }
    assertFound(quote, `Quote ${quoteId}`);
    const liveTripId = await findLiveTripId(unit, request, quote);
    if (liveTripId !== null) return { tripId: liveTripId };

    assertRequestOpen(request, unit.now);
    if (quote.status !== 'sent' || profile?.status !== 'approved') {
      throw new CommandError(
        'quoteUnavailable',
        `Quote ${quoteId} has status ${quote.status}, and its operator ${profile?.status}`,
      );
    }
    if (quote.revision !== revision) {
      throw new CommandError(
        'quoteChanged',
        `Quote ${quoteId} has revision ${quote.revision}, expected ${revision}`,
      );
    }
    await bookTrip(unit, buildUnpaidTrip(tripId, request, quote, profile, unit.now));
    return { tripId };
  });
};
