import { DAY_MS } from '@farelane/domain';

import type { TestBackend } from '../backend/openTestBackend';
import { buildQuoteInput } from '../builders/inputs';
import { createBooking } from '../scenarios/createBooking';
import { PICKUP_CODE, REPORT_ID, ROUND_TRIP_TERMS, type SceneState } from './commandSamples';

export const WINNING_PRICE = 2913_00;
export const LOSING_PRICE = 3177_00;

/** A round trip in `state`, on which two operators have quoted. */
export async function createScene(backend: TestBackend, state: SceneState) {
  const [noProfile, admin, losingOperator, booking] = await Promise.all([
    backend.createSignedInUser(),
    backend.createAdmin(),
    backend.createOperator(),
    createBooking(backend, 'quoted', {
      request: { tripType: 'round', returnAt: backend.clock.now + 2 * DAY_MS },
      quote: { price: WINNING_PRICE, terms: ROUND_TRIP_TERMS },
    }),
  ]);
  const { rider, operator, requestId, tripId } = booking;
  await losingOperator.run(
    'sendQuote',
    buildQuoteInput(requestId, { price: LOSING_PRICE, terms: ROUND_TRIP_TERMS }),
  );

  async function acceptQuote() {
    await booking.acceptQuote();
    await backend.collections.getTripSecrets(tripId).update({ pickupCode: PICKUP_CODE });
  }
  const reportProblem = () =>
    rider.run('reportProblem', {
      tripId,
      reportId: REPORT_ID,
      category: 'extraCharge',
      description: 'I was asked to pay for parking',
    });
  const confirmed = [acceptQuote, booking.payTrip];
  const outbound = [...confirmed, booking.startPickup, booking.enterCorrectCode];
  const stepsByState: Record<SceneState, (() => Promise<unknown>)[]> = {
    quoted: [],
    requestCancelled: [() => rider.run('cancelRequest', { requestId })],
    awaitingPayment: [acceptQuote],
    confirmed,
    reported: [...confirmed, reportProblem],
    enRoute: [...confirmed, booking.startPickup],
    outbound,
    stay: [...outbound, () => operator.run('reachDestination', { tripId })],
    completed: [...outbound, booking.endTrip],
  };
  for (const performStep of stepsByState[state]) await performStep();

  return {
    ids: { requestId, tripId, operatorId: operator.id },
    users: { noProfile, admin, owner: rider, winningOperator: operator, losingOperator },
  };
}
