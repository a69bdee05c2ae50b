import {
  carTypeLabels,
  getDistanceKm,
  isInServiceArea,
  type OperatorProfile,
  type TripRequest,
} from '@farelane/domain';
import * as logger from 'firebase-functions/logger';

import type { Collections } from '../../repositories/collections';
import type { ServiceContext } from '../context';
import { sendPush } from '../notifications/sendPush';
import { formatOffer } from './formatOffer';

const MAX_RECIPIENT_COUNT = 50;
const MAX_CANDIDATES_PER_SIDE = 100;
const LATITUDE_FIELD = 'serviceCentre.lat';

/**
 * Nearest first. Firestore cannot order by distance, so the candidates are the operators closest in
 * latitude, north and south of the pickup. The order is exact until one side reaches its limit.
 */
async function listNearestOperators(
  collections: Collections,
  { pickup, pickupCells }: TripRequest,
): Promise<OperatorProfile[]> {
  const candidates = collections.operatorProfiles
    .where('status', '==', 'approved')
    .where('serviceCells', 'array-contains-any', pickupCells)
    .limit(MAX_CANDIDATES_PER_SIDE);
  const sides = await Promise.all([
    candidates.where(LATITUDE_FIELD, '>=', pickup.lat).orderBy(LATITUDE_FIELD, 'asc').get(),
    candidates.where(LATITUDE_FIELD, '<', pickup.lat).orderBy(LATITUDE_FIELD, 'desc').get(),
  ]);
  return sides
    .flatMap(({ docs }) => docs.map((snapshot) => snapshot.data()))
    .filter((profile) => isInServiceArea(pickup, profile))
    .sort(
      (first, second) =>
        getDistanceKm(pickup, first.serviceCentre) - getDistanceKm(pickup, second.serviceCentre),
    );
}

/** Writes no notification, since the feed lists the request. Never rejects, like `sendPush`. */
export async function pushToNearestOperators(
  context: ServiceContext,
  request: TripRequest,
  excludedOperatorIds: string[] = [],
): Promise<void> {
  if (!context.gateways.push) return;
  const operators = await listNearestOperators(context.collections, request).catch((error) => {
    logger.error('Operator lookup failed', { requestId: request.id, cause: String(error) });
    return [];
  });
  const messages = operators
    .filter(({ userId }) => !excludedOperatorIds.includes(userId))
    .slice(0, MAX_RECIPIENT_COUNT)
    .map(({ userId }) => ({
      userId,
      refId: request.id,
      title: `New request: ${carTypeLabels[request.carType]}`,
      body: `${formatOffer(request)}.`,
    }));
  await sendPush(context, messages);
}
