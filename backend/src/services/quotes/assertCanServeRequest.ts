import {
  CommandError,
  DAY_MS,
  isInServiceArea,
  isReturnLegMatch,
  type OperatorProfile,
  type TripRequest,
} from '@farelane/domain';

import type { Collections } from '../../repositories/collections';

/** The longest drive in the region, and the day that a car may wait after it. */
const RETURN_LEG_LOOKBACK_MS = 5 * DAY_MS;
/** A trip that set off early can end before its own pickup time. */
const RETURN_LEG_LOOKAHEAD_MS = DAY_MS;
const MAX_TRIP_COUNT = 200;

async function hasReturnLeg(
  collections: Collections,
  profile: OperatorProfile,
  request: TripRequest,
): Promise<boolean> {
  const { docs } = await collections.trips
    .where('operatorId', '==', profile.userId)
    .where('pickupAt', '>=', request.pickupAt - RETURN_LEG_LOOKBACK_MS)
    .where('pickupAt', '<=', request.pickupAt + RETURN_LEG_LOOKAHEAD_MS)
    .orderBy('pickupAt', 'desc')
    .limit(MAX_TRIP_COUNT)
    .get();
  return docs.some((snapshot) => isReturnLegMatch(request, snapshot.data(), profile));
}

/** Uses the public pickup, as the feed does, so that a listed request can always be quoted. */
export async function assertCanServeRequest(
  collections: Collections,
  profile: OperatorProfile,
  request: TripRequest,
): Promise<void> {
  if (isInServiceArea(request.pickup, profile)) return;
  if (await hasReturnLeg(collections, profile, request)) return;
  throw new CommandError(
    'outsideServiceArea',
    `Pickup of request ${request.id} is beyond serviceRadiusKm ${profile.serviceRadiusKm}`,
  );
}
