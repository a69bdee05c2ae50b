import {
  type CancellationRule,
  CommandError,
  getRebookingTimes,
  getRequestStatus,
  isTripActive,
  type Trip,
  type TripRequest,
} from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertFound, assertOwner, assertRole } from '../guards';
import { runUnitOfWork, type UnitOfWork } from '../unitOfWork';
import { filterApprovedOperators } from './filterApprovedOperators';
import { formatOffer } from './formatOffer';
import { postRequest } from './postRequest';
import { pushToNearestOperators } from './pushToNearestOperators';

/** The rules under which the operator cancelled or did not come. */
const OPERATOR_CANCELLATION_RULES: CancellationRule[] = [
  'operatorCancelled',
  'riderAbsent',
  'driverLate',
  'pickupTimeout',
];

async function readBookedTrip(unit: UnitOfWork, request: TripRequest): Promise<Trip | undefined> {
  if (request.status !== 'booked' || request.tripId === null) return undefined;
  return (await unit.transaction.get(unit.collections.trips.doc(request.tripId))).data();
}

/** An earlier repost of `previous` that is still open, or booked with an unfinished trip. */
async function findLiveRepost(
  unit: UnitOfWork,
  previous: TripRequest,
): Promise<TripRequest | undefined> {
  const { docs } = await unit.collections.requests
    .where('previousRequestId', '==', previous.id)
    .where('riderId', '==', previous.riderId)
    .where('status', 'in', ['open', 'booked'])
    .get();
  for (const repost of docs.map((snapshot) => snapshot.data())) {
    const trip = await readBookedTrip(unit, repost);
    if (trip ? isTripActive(trip) : getRequestStatus(repost, unit.now) === 'open') return repost;
  }
  return undefined;
}

function getCancellingOperatorIds(trip: Trip | undefined): string[] {
  return trip?.cancellation && OPERATOR_CANCELLATION_RULES.includes(trip.cancellation.rule)
    ? [trip.operatorId]
    : [];
}

async function listApprovedBidders(unit: UnitOfWork, requestId: string): Promise<string[]> {
  const { docs } = await unit.collections.getQuotes(requestId).get();
  const quotes = docs.filter((snapshot) => snapshot.data().status !== 'withdrawn');
  return filterApprovedOperators(
    unit,
    quotes.map(({ id }) => id),
  );
}

export const rebookRequest: CommandHandler<'rebookRequest'> = async (
  context,
  { requestId, previousRequestId },
) => {
  const { callerId } = context;
  const outcome = await runUnitOfWork(context, async (unit) => {
    const { transaction, collections, now, notifyUser } = unit;
    const [user, existingRequest, previous, details] = await readDocuments(
      transaction,
      collections.users.doc(callerId),
      collections.requests.doc(requestId),
      collections.requests.doc(previousRequestId),
      collections.getRequestDetails(previousRequestId),
    );
    assertRole(user, 'rider');
    if (existingRequest) {
      assertOwner(existingRequest.riderId, callerId, `Request ${requestId}`);
      return { request: existingRequest, isNew: false };
    }
    assertFound(previous, `Request ${previousRequestId}`);
    assertOwner(previous.riderId, callerId, `Request ${previousRequestId}`);
    assertFound(details, `Details of request ${previousRequestId}`);

    const [trip, liveRepost, bidderIds] = await Promise.all([
      readBookedTrip(unit, previous),
      findLiveRepost(unit, previous),
      listApprovedBidders(unit, previousRequestId),
    ]);
    const status = getRequestStatus(previous, now);
    if (status === 'open' || (status === 'booked' && trip?.status !== 'cancelled')) {
      throw new CommandError('requestStillActive', `Request ${previousRequestId} is ${status}`);
    }
    if (liveRepost) return { request: liveRepost, isNew: false };

    const request = await postRequest(
      unit,
      { id: requestId, riderId: callerId, previousRequestId },
      { ...previous, ...details, ...getRebookingTimes(previous, now) },
    );
    const cancellingOperatorIds = getCancellingOperatorIds(trip);
    for (const userId of bidderIds.filter((id) => !cancellingOperatorIds.includes(id))) {
      notifyUser({
        userId,
        kind: 'requestUpdate',
        refId: requestId,
        title: 'A trip you quoted for is open again',
        body: `${formatOffer(request)}.`,
      });
    }
    return { request, isNew: true, excludedIds: [...bidderIds, ...cancellingOperatorIds] };
  });

  if (outcome.isNew) await pushToNearestOperators(context, outcome.request, outcome.excludedIds);
  return { requestId: outcome.request.id };
};
