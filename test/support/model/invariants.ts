import assert from 'node:assert/strict';

import { getDayKey, isTripActive, sumNumbers, type Trip } from '@farelane/domain';

import { getRefundedAmount } from '../../fakes/ledgerStore';
import type { DatabaseState } from './readDatabaseState';

const FULL_REFUND_RULES = [
  'beforePayment',
  'early',
  'driverLate',
  'vehicleChanged',
  'operatorCancelled',
  'paymentTimeout',
  'pickupTimeout',
  'operatorSuspended',
];

const sumAmounts = (entries: { amount: number }[] = []): number =>
  sumNumbers(entries.map(({ amount }) => amount));

function assertBookingsConsistent({ requests, quotes, trips }: DatabaseState): void {
  for (const { id, status, tripId } of requests) {
    const liveTrips = trips.filter((trip) => trip.requestId === id && trip.status !== 'cancelled');
    const countQuotes = (quoteStatus: string) =>
      quotes.filter((quote) => quote.requestId === id && quote.status === quoteStatus).length;

    assert.ok(liveTrips.length <= 1, `Request ${id} has ${liveTrips.length} live trips`);
    for (const trip of liveTrips) {
      assert.ok(
        status === 'booked' && tripId === trip.id,
        `Live trip ${trip.id} has a ${status} request with tripId ${tripId}`,
      );
    }
    assert.ok(
      countQuotes('accepted') === (status === 'booked' ? 1 : 0),
      `Request ${id} is ${status} with ${countQuotes('accepted')} accepted quotes`,
    );
    assert.ok(
      status === 'open' || countQuotes('sent') === 0,
      `Request ${id} is ${status} with a sent quote`,
    );
  }
}

/** The gateway may be ahead of the database only by an amount that the database is following up. */
function assertMoneyAccounted(trip: Trip, state: DatabaseState): void {
  const { id, fare, paymentRef, refundAmount, cancellation } = trip;
  const payment = state.payments.find(({ tripId }) => tripId === id);
  const charges = state.charges.filter(({ tripId }) => tripId === id);
  const chargedAmount = sumAmounts(charges);
  const refundedAmount = sumNumbers(charges.map(getRefundedAmount));
  const paidAmount = sumAmounts(payment?.paidRefunds);
  const dueAmount = sumAmounts(payment?.dueRefunds);
  const isUnresolved = payment?.chargeStatus === 'unresolved';

  const recordedCharge = paymentRef === null ? 0 : fare;
  assert.ok(
    chargedAmount === recordedCharge || (isUnresolved && chargedAmount === fare),
    `The gateway charged ${chargedAmount} for trip ${id}, which records ${recordedCharge}`,
  );
  assert.ok(
    paidAmount <= refundedAmount && refundedAmount <= paidAmount + dueAmount,
    `The gateway refunded ${refundedAmount} for trip ${id}, with ${paidAmount} paid and ${dueAmount} due`,
  );
  assert.ok(
    refundAmount === paidAmount + dueAmount && refundAmount <= recordedCharge,
    `Trip ${id} has refundAmount ${refundAmount}, with ${paidAmount} paid and ${dueAmount} due`,
  );
  assert.ok(
    !FULL_REFUND_RULES.includes(cancellation?.rule ?? '') || refundAmount === recordedCharge,
    `Trip ${id} has refundAmount ${refundAmount} under rule ${cancellation?.rule}`,
  );
  assert.ok(
    (trip.refundStatus === 'due') === dueAmount > 0,
    `Trip ${id} has refundStatus ${trip.refundStatus} with ${dueAmount} due`,
  );
  assert.ok(
    (isUnresolved || dueAmount > 0) === Boolean(payment?.nextAttemptAt),
    `Payment ${id} is ${payment?.chargeStatus} with ${dueAmount} due and nextAttemptAt ${payment?.nextAttemptAt}`,
  );
}

function assertPaidOnceConfirmed({ id, status, paymentRef, contact }: Trip): void {
  const needsPayment = status !== 'awaitingPayment' && status !== 'cancelled';
  assert.ok(paymentRef !== null || !needsPayment, `Trip ${id} is ${status} without a payment`);
  assert.ok(paymentRef !== null || contact === null, `Unpaid trip ${id} has contact details`);
}

function assertAveragesMatchRatings({ profiles, ratings }: DatabaseState): void {
  for (const { userId, ratingAvg, ratingCount } of profiles) {
    const stars = ratings
      .filter(({ operatorId }) => operatorId === userId)
      .map(({ stars }) => stars);
    const mean = stars.length === 0 ? 0 : sumNumbers(stars) / stars.length;
    assert.ok(
      ratingAvg === mean && ratingCount === stars.length,
      `Operator ${userId} has ratingAvg ${ratingAvg} of ${ratingCount} for ratings [${stars}]`,
    );
  }
}

function assertEarningsMatchTrips({ profiles, trips, earnings }: DatabaseState): void {
  for (const { userId, completedTripCount } of profiles) {
    const endedTrips = trips.filter(
      (trip) => trip.operatorId === userId && trip.paymentRef !== null && !isTripActive(trip),
    );
    const getEndDayKey = (trip: Trip) => getDayKey(trip.endedAt ?? 0);
    const expectedDays = [...new Set(endedTrips.map(getEndDayKey))].sort().map((dayKey) => {
      const dayTrips = endedTrips.filter((trip) => getEndDayKey(trip) === dayKey);
      return {
        operatorId: userId,
        dayKey,
        fareTotal: sumNumbers(dayTrips.map(({ fare }) => fare)),
        refundTotal: sumNumbers(dayTrips.map(({ refundAmount }) => refundAmount)),
        tripCount: dayTrips.length,
      };
    });
    const storedDays = earnings.filter(({ operatorId }) => operatorId === userId);
    assert.deepEqual(storedDays, expectedDays);
    assert.ok(
      completedTripCount === endedTrips.filter(({ status }) => status === 'completed').length,
      `Operator ${userId} has an incorrect completedTripCount of ${completedTripCount}`,
    );
  }
}

function assertOpenReportsDistinct({ reports }: DatabaseState): void {
  const keys = reports
    .filter(({ status }) => status === 'open')
    .map(({ tripId, category }) => `${tripId}/${category}`);
  assert.ok(new Set(keys).size === keys.length, `Open reports repeat a category: ${keys}`);
}

function assertDeletedUsersInactive({ users, requests, quotes, trips }: DatabaseState): void {
  for (const { id } of users.filter(({ deletedAt }) => deletedAt !== null)) {
    const activeDocuments = [
      ...requests.filter(({ riderId, status }) => riderId === id && status === 'open'),
      ...quotes.filter(({ operatorId, status }) => operatorId === id && status === 'sent'),
      ...trips.filter((trip) => [trip.riderId, trip.operatorId].includes(id) && isTripActive(trip)),
    ];
    assert.ok(
      activeDocuments.length === 0,
      `Deleted user ${id} has active documents ${activeDocuments.map((document) => document.id)}`,
    );
  }
}

function assertEndedTripsUnchanged(state: DatabaseState, previousState: DatabaseState): void {
  for (const { id, status, endedAt } of previousState.trips.filter((trip) => !isTripActive(trip))) {
    const trip = state.trips.find((candidate) => candidate.id === id);
    assert.ok(
      trip?.status === status && trip.endedAt === endedAt,
      `Trip ${id} was ${status} at ${endedAt}, and is ${trip?.status} at ${trip?.endedAt}`,
    );
  }
}

/** Throws unless every rule that must hold between any two commands holds in `state`. */
export function assertInvariants(state: DatabaseState, previousState = state): void {
  assertBookingsConsistent(state);
  for (const trip of state.trips) {
    assertPaidOnceConfirmed(trip);
    assertMoneyAccounted(trip, state);
  }
  assertAveragesMatchRatings(state);
  assertEarningsMatchTrips(state);
  assertOpenReportsDistinct(state);
  assertDeletedUsersInactive(state);
  assertEndedTripsUnchanged(state, previousState);
}
