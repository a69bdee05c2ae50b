import { randomUUID } from 'node:crypto';

import {
  type CommandInput,
  type CommandName,
  commandSchemas,
  isCommandName,
} from '@farelane/domain';

import { TEST_CARDS } from '../../fakes/testCards';
import { buildOperatorDetails, buildQuoteInput, buildRequestInput } from '../builders/inputs';
import { BENGALURU_CENTRE, KORAMANGALA, SAMPLE_NOW } from '../builders/samples';

export const PICKUP_CODE = '7391';
export const REPORT_ID = 'report';

export type SceneState =
  | 'quoted'
  | 'requestCancelled'
  | 'awaitingPayment'
  | 'confirmed'
  | 'enRoute'
  | 'outbound'
  | 'stay'
  | 'completed'
  | 'reported';

interface SceneIds {
  requestId: string;
  tripId: string;
  operatorId: string;
}

/** A valid call of a command: who makes it, on a round trip in which state, and with what input. */
interface CommandSample<Name extends CommandName> {
  caller: 'noProfile' | 'owner' | 'winningOperator' | 'admin';
  state: SceneState;
  input: CommandInput<Name>;
}

export const ROUND_TRIP_TERMS = {
  extraCaps: { tolls: 100_00 },
  roundTrip: { carStaysWithRider: true, includedKm: 500 },
};

export const commandNames = Object.keys(commandSchemas).filter(isCommandName);

/** The default ids suit a call that is refused before it reads anything. */
export function getCommandSample<Name extends CommandName>(
  commandName: Name,
  { requestId, tripId, operatorId }: SceneIds = {
    requestId: 'request',
    tripId: 'trip',
    operatorId: 'operator',
  },
): CommandSample<Name> {
  const createSampler =
    (caller: CommandSample<Name>['caller']) =>
    <const Input>(state: SceneState, input: Input) => ({ caller, state, input });
  const asNewUser = createSampler('noProfile');
  const asRider = createSampler('owner');
  const asOperator = createSampler('winningOperator');
  const asAdmin = createSampler('admin');
  const person = { name: 'Meera Iyer', phone: '+919100000005' };
  const deviceId = 'second-phone';

  const samples: { [Key in CommandName]: CommandSample<Key> } = {
    getServerTime: asNewUser('quoted', {}),
    findNearestPlace: asNewUser('quoted', BENGALURU_CENTRE),
    createProfile: asNewUser('quoted', {
      ...person,
      role: 'operator',
      operator: buildOperatorDetails({ serviceRadiusKm: 40, lateRefundPercent: 75 }),
    }),
    registerPush: asRider('quoted', {}),
    deleteAccount: asRider('quoted', {}),

    createRequest: asRider(
      'quoted',
      buildRequestInput(SAMPLE_NOW, { note: 'Two suitcases', passenger: person }),
    ),
    rebookRequest: asRider('requestCancelled', {
      requestId: randomUUID(),
      previousRequestId: requestId,
    }),
    raiseOffer: asRider('quoted', { requestId, proposedPrice: 3000_00 }),
    cancelRequest: asRider('quoted', { requestId }),
    deleteRequest: asRider('requestCancelled', { requestId }),
    getOperatorReviews: asRider('quoted', { operatorId }),
    acceptQuote: asRider('quoted', { requestId, quoteId: operatorId, revision: 1, tripId }),
    payTrip: asRider('awaitingPayment', { tripId, cardToken: TEST_CARDS.approve.token }),
    cancelTripAsRider: asRider('awaitingPayment', {
      tripId,
      cause: 'changeOfPlans',
      expectedRefundAmount: 0,
    }),
    confirmVehicle: asRider('confirmed', { tripId }),
    replacePickupCode: asRider('confirmed', { tripId }),
    replaceShareLink: asRider('confirmed', { tripId }),
    rateTrip: asRider('completed', { tripId, stars: 4, comment: 'On time' }),
    reportProblem: asRider('confirmed', {
      tripId,
      reportId: randomUUID(),
      category: 'safety',
      description: 'The driver was speeding',
    }),

    updateOperatorProfile: asOperator(
      'quoted',
      buildOperatorDetails({ serviceRadiusKm: 60, lateRefundPercent: 75 }),
    ),
    listRequestPreviews: asOperator('quoted', {}),
    sendQuote: asOperator(
      'quoted',
      buildQuoteInput(requestId, { price: 2750_00, terms: ROUND_TRIP_TERMS }),
    ),
    withdrawQuote: asOperator('quoted', { requestId }),
    declineRequest: asOperator('quoted', { requestId, reason: 'noCar' }),
    changeVehicle: asOperator('confirmed', {
      tripId,
      carType: 'suv',
      carModel: 'Toyota Innova',
      plate: 'KA 02 CD 5678',
      driverName: 'Imran',
      driverPhone: '+919100000078',
    }),
    startPickup: asOperator('confirmed', { tripId, deviceId }),
    takeOverTracking: asOperator('enRoute', { tripId, deviceId }),
    markArrived: asOperator('enRoute', {
      tripId,
      position: { lat: KORAMANGALA.lat, lng: KORAMANGALA.lng },
    }),
    verifyPickupCode: asOperator('enRoute', { tripId, code: PICKUP_CODE }),
    reachDestination: asOperator('outbound', { tripId }),
    startReturn: asOperator('stay', { tripId, deviceId }),
    endTrip: asOperator('outbound', { tripId }),
    cancelTripAsOperator: asOperator('confirmed', {
      tripId,
      cause: 'operatorUnavailable',
      note: 'The car broke down',
    }),

    setOperatorStatus: asAdmin('quoted', { operatorId, status: 'suspended' }),
    closeTrip: asAdmin('confirmed', {
      tripId,
      outcome: 'cancelled',
      refundAmount: 500_00,
      note: 'Closed after a call',
    }),
    resolveReport: asAdmin('reported', {
      reportId: REPORT_ID,
      refundAmount: 500_00,
      response: 'We have refunded the extra charge',
    }),
  };
  return samples[commandName];
}
