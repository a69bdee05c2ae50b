import {
  assertNoFieldErrors,
  CommandError,
  getLegCount,
  getPointCells,
  getRequestExpiresAt,
  limits,
  region,
  toItinerary,
  toPublicPlace,
  type TripPlan,
  type TripRequest,
  validateTripPlan,
} from '@farelane/domain';

import { estimateRoute } from '../places/estimateRoute';
import type { UnitOfWork } from '../unitOfWork';

type RequestIdentity = Pick<TripRequest, 'id' | 'riderId' | 'previousRequestId'>;

async function assertBelowOpenRequestLimit(
  { collections, now }: UnitOfWork,
  riderId: string,
): Promise<void> {
  const { docs } = await collections.requests
    .where('riderId', '==', riderId)
    .where('status', '==', 'open')
    .get();
  const openCount = docs.filter((snapshot) => now < snapshot.data().expiresAt).length;
  if (openCount >= limits.maxOpenRequests) {
    throw new CommandError(
      'tooManyOpenRequests',
      `Rider ${riderId} has ${openCount} open requests, the limit is ${limits.maxOpenRequests}`,
    );
  }
}

/**
 * Validates `plan` and writes it as a public request and its rider-only details. The caller has read
 * the rider's user document in the same transaction.
 */
export async function postRequest(
  unit: UnitOfWork,
  identity: RequestIdentity,
  plan: TripPlan,
): Promise<TripRequest> {
  const { transaction, collections, now } = unit;
  assertNoFieldErrors(validateTripPlan(plan, now));
  const route = estimateRoute(plan.pickup, plan.dropoff);
  await assertBelowOpenRequestLimit(unit, identity.riderId);

  const itinerary = toItinerary({
    ...plan,
    pickup: toPublicPlace(plan.pickup),
    dropoff: toPublicPlace(plan.dropoff),
    distanceKm: route.distanceKm * getLegCount(plan.tripType),
  });
  const request: TripRequest = {
    ...identity,
    ...itinerary,
    proposedPrice: plan.proposedPrice,
    currency: region.currency,
    note: plan.note,
    status: 'open',
    pickupCells: getPointCells(itinerary.pickup),
    tripId: null,
    expiresAt: getRequestExpiresAt(now, plan.pickupAt),
    createdAt: now,
  };
  // This write changes nothing. It makes one rider's concurrent posts conflict, so that queries of
  // their requests stay true without a range lock, which could hold up other riders.
  transaction.update(collections.users.doc(request.riderId), { role: 'rider' });
  transaction.create(collections.requests.doc(request.id), request);
  transaction.create(collections.getRequestDetails(request.id), {
    riderId: request.riderId,
    pickup: plan.pickup,
    dropoff: plan.dropoff,
    passenger: plan.passenger,
  });
  return request;
}
