import {
  canRateTrip,
  getCancellationTerms,
  getRefundableAmount,
  getTripStage,
  isAwaitingPickup,
  isTripActive,
  isTripTracked,
  type ProblemReport,
  toCoordinates,
  type Trip,
  type TripStage,
} from '@farelane/domain';

import { TEST_CARDS } from '../../fakes/testCards';
import { KORAMANGALA, MYSORE_PALACE } from '../builders/samples';
import { ADMIN_ID, type CommandModels, defineTripCommand, type StepContext } from './commandModel';

const matchStages =
  (...stages: TripStage[]) =>
  (trip: Trip): boolean =>
    stages.includes(getTripStage(trip));

const isCancellable = (trip: Trip): boolean => isTripActive(trip) && trip.status !== 'inProgress';
const isPaid = (trip: Trip): boolean => trip.paymentRef !== null;

const buildTripInput = ({ id }: Trip) => ({ tripId: id });
const buildTrackingInput = ({ id }: Trip, { pickItem }: StepContext) => ({
  tripId: id,
  deviceId: pickItem(['first-phone', 'second-phone', 'third-phone']),
});

const getReportKey = ({ tripId, category, status }: ProblemReport): string =>
  `${tripId}/${category}/${status}`;

function pickRefundAmount(trip: Trip | undefined, { pickItem }: StepContext): number {
  const refundableAmount = trip ? getRefundableAmount(trip) : 0;
  return pickItem([0, 100_00, 500_00, refundableAmount, refundableAmount + 1]);
}

export const tripModels = {
  payTrip: defineTripCommand<'payTrip'>(
    90,
    'rider',
    matchStages('awaitingPayment'),
    ({ id }, { pickItem }) => ({
      tripId: id,
      cardToken: pickItem([TEST_CARDS.approve, ...Object.values(TEST_CARDS)]).token,
    }),
  ),
  cancelTripAsRider: defineTripCommand<'cancelTripAsRider'>(
    10,
    'rider',
    isCancellable,
    (trip, { now, pickItem }) => {
      const cause =
        trip.arrivedAt === null
          ? 'changeOfPlans'
          : pickItem(['changeOfPlans', 'wrongVehicle'] as const);
      const expectedRefundAmount = getCancellationTerms(trip, cause, now)?.refundAmount ?? 0;
      return { tripId: trip.id, cause, expectedRefundAmount };
    },
  ),
  confirmVehicle: defineTripCommand<'confirmVehicle'>(6, 'rider', isAwaitingPickup, buildTripInput),
  replacePickupCode: defineTripCommand<'replacePickupCode'>(
    6,
    'rider',
    isAwaitingPickup,
    buildTripInput,
  ),
  replaceShareLink: defineTripCommand<'replaceShareLink'>(2, 'rider', isTripActive, buildTripInput),
  rateTrip: defineTripCommand<'rateTrip'>(
    60,
    'rider',
    (trip, { now }) => canRateTrip(trip, now),
    ({ id }, { pickItem }) => ({ tripId: id, stars: pickItem([1, 2, 3, 4, 5] as const) }),
  ),
  reportProblem: defineTripCommand<'reportProblem'>(
    4,
    'rider',
    isPaid,
    ({ id }, { newId, pickItem }) => ({
      tripId: id,
      reportId: newId,
      category: pickItem(['wrongVehicle', 'extraCharge'] as const),
      description: 'This is not what I booked',
    }),
  ),

  changeVehicle: defineTripCommand<'changeVehicle'>(6, 'operator', isAwaitingPickup, (trip) => ({
    ...trip.vehicle,
    tripId: trip.id,
    carModel: 'Maruti Dzire',
    plate: 'KA 02 CD 5678',
    driverName: 'Imran',
  })),
  startPickup: defineTripCommand<'startPickup'>(
    70,
    'operator',
    matchStages('scheduled'),
    buildTrackingInput,
  ),
  takeOverTracking: defineTripCommand<'takeOverTracking'>(
    12,
    'operator',
    isTripTracked,
    buildTrackingInput,
  ),
  markArrived: defineTripCommand<'markArrived'>(
    70,
    'operator',
    matchStages('driverOnTheWay'),
    ({ id }, { pickItem }) => ({
      tripId: id,
      position: toCoordinates(pickItem([KORAMANGALA, KORAMANGALA, MYSORE_PALACE])),
    }),
  ),
  verifyPickupCode: defineTripCommand<'verifyPickupCode'>(
    70,
    'operator',
    matchStages('driverOnTheWay', 'driverArrived'),
    async ({ id }, { backend, pickItem }) => {
      const secrets = await backend.collections.getTripSecrets(id).get();
      const correctCode = secrets.data()?.pickupCode ?? '0000';
      const wrongCode = correctCode === '0000' ? '0001' : '0000';
      return { tripId: id, code: pickItem([correctCode, correctCode, wrongCode]) };
    },
  ),
  reachDestination: defineTripCommand<'reachDestination'>(
    90,
    'operator',
    (trip) => trip.tripType === 'round' && getTripStage(trip) === 'outbound',
    buildTripInput,
  ),
  startReturn: defineTripCommand<'startReturn'>(
    90,
    'operator',
    matchStages('stay'),
    buildTrackingInput,
  ),
  endTrip: defineTripCommand<'endTrip'>(
    50,
    'operator',
    matchStages('outbound', 'stay', 'return'),
    buildTripInput,
  ),
  cancelTripAsOperator: defineTripCommand<'cancelTripAsOperator'>(
    5,
    'operator',
    isCancellable,
    async (trip, { backend, now }) => {
      const tripId = trip.id;
      if (getCancellationTerms(trip, 'riderAbsent', now) === null) {
        return { tripId, cause: 'operatorUnavailable', note: 'The car broke down' };
      }
      const ping = { ...toCoordinates(KORAMANGALA), tripId, deviceId: '', heading: null, at: now };
      await backend.collections.getPings(tripId).doc(String(now)).set(ping);
      return { tripId, cause: 'riderAbsent', note: 'Nobody came' };
    },
  ),

  closeTrip: defineTripCommand<'closeTrip'>(4, 'admin', isTripActive, (trip, context) => ({
    tripId: trip.id,
    outcome: context.pickItem(['cancelled', 'cancelled', 'completed'] as const),
    refundAmount: pickRefundAmount(trip, context),
    note: 'Closed after a call with both sides',
  })),
  resolveReport: {
    weight: 12,
    listCalls: (context) =>
      // The id of a report that the server filed is random, so it cannot give a repeatable order.
      context.reports
        .toSorted((first, second) => getReportKey(first).localeCompare(getReportKey(second)))
        .map(({ id, tripId, status }) => ({
          callerId: ADMIN_ID,
          isSuitable: status === 'open',
          buildInput: () => ({
            reportId: id,
            refundAmount: pickRefundAmount(
              context.trips.find((trip) => trip.id === tripId),
              context,
            ),
            response: 'We have looked into it',
          }),
        })),
  },
} satisfies Partial<CommandModels>;
