import { randomUUID } from 'node:crypto';

import { type CommandInput, DAY_MS, type EpochMs } from '@farelane/domain';

import { TEST_CARDS, type TestCardOutcome } from '../../fakes/testCards';
import type { TestBackend } from '../backend/openTestBackend';
import type { TestUser } from '../backend/testUsers';
import { buildQuoteInput, buildRequestInput } from '../builders/inputs';
import { KORAMANGALA } from '../builders/samples';
import { createBookingReaders } from './createBookingReaders';

/** The price of the default quote. */
export const FARE = 2900_00;
export const DEVICE_ID = 'first-phone';
export const AT_PICKUP = { lat: KORAMANGALA.lat, lng: KORAMANGALA.lng };

/** In order. */
const bookingStages = [
  'quoted',
  'awaitingPayment',
  'confirmed',
  'enRoute',
  'arrived',
  'inProgress',
  'completed',
] as const;
export type BookingStage = (typeof bookingStages)[number];

export interface BookingOptions {
  rider?: TestUser;
  operator?: TestUser;
  /** Other operators who quote before the rider accepts. */
  rivals?: TestUser[];
  request?: Partial<CommandInput<'createRequest'>>;
  quote?: Partial<CommandInput<'sendQuote'>>;
  deviceId?: string;
}

/** Options for a round trip that returns two days after `now`. */
export const getRoundTripOptions = (now: EpochMs): BookingOptions => ({
  request: { tripType: 'round', returnAt: now + 2 * DAY_MS },
  quote: { terms: { extraCaps: {}, roundTrip: { carStaysWithRider: true, includedKm: 500 } } },
});

/**
 * Brings a booking to `stage` through the real commands, without moving the clock. By default the
 * pickup is four hours from now, and the rider and the operator are new.
 */
export async function createBooking(
  backend: TestBackend,
  stage: BookingStage,
  options: BookingOptions = {},
) {
  const [rider, operator] = await Promise.all([
    options.rider ?? backend.createRider(),
    options.operator ?? backend.createOperator(),
  ]);
  const requestInput = buildRequestInput(backend.clock.now, options.request);
  const { requestId, pickupAt } = requestInput;
  await rider.run('createRequest', requestInput);
  for (const bidder of [operator, ...(options.rivals ?? [])]) {
    await bidder.run('sendQuote', buildQuoteInput(requestId, options.quote));
  }

  const tripId: string = randomUUID();
  const deviceId = options.deviceId ?? DEVICE_ID;
  const readers = createBookingReaders(backend, { requestId, tripId, operatorId: operator.id });
  const actions = {
    acceptQuote: (overrides: Partial<CommandInput<'acceptQuote'>> = {}) =>
      rider.run('acceptQuote', {
        requestId,
        quoteId: operator.id,
        revision: 1,
        tripId,
        ...overrides,
      }),
    payTrip: (card: TestCardOutcome = 'approve') =>
      rider.run('payTrip', { tripId, cardToken: TEST_CARDS[card].token }),
    startPickup: () => operator.run('startPickup', { tripId, deviceId }),
    markArrived: (position = AT_PICKUP) => operator.run('markArrived', { tripId, position }),
    async enterCorrectCode() {
      const { pickupCode } = await readers.getSecrets();
      return operator.run('verifyPickupCode', { tripId, code: pickupCode });
    },
    async enterWrongCode() {
      const { pickupCode } = await readers.getSecrets();
      const code = pickupCode === '0000' ? '0001' : '0000';
      return operator.run('verifyPickupCode', { tripId, code });
    },
    endTrip: () => operator.run('endTrip', { tripId }),
    cancelAsRider: (
      expectedRefundAmount: number,
      cause: CommandInput<'cancelTripAsRider'>['cause'] = 'changeOfPlans',
    ) => rider.run('cancelTripAsRider', { tripId, cause, expectedRefundAmount }),
    cancelAsOperator: (
      cause: CommandInput<'cancelTripAsOperator'>['cause'] = 'operatorUnavailable',
    ) => operator.run('cancelTripAsOperator', { tripId, cause, note: 'Unable to run this trip' }),
    /** Stores a ping at the clock's time, as the tracking phone would. */
    async sendPing(position = AT_PICKUP) {
      const at = backend.clock.now;
      const ping = { ...position, tripId, deviceId, heading: null, at };
      await backend.collections.getPings(tripId).doc(String(at)).set(ping);
    },
  };

  const steps = [
    actions.acceptQuote,
    actions.payTrip,
    actions.startPickup,
    actions.markArrived,
    actions.enterCorrectCode,
    actions.endTrip,
  ];
  for (const performStep of steps.slice(0, bookingStages.indexOf(stage))) await performStep();
  return { rider, operator, requestId, tripId, pickupAt, ...readers, ...actions };
}

export type Booking = Awaited<ReturnType<typeof createBooking>>;
