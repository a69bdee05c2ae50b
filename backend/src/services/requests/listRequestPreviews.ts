import {
  CommandError,
  isInServiceArea,
  type RequestPreview,
  toItinerary,
  type TripRequest,
} from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertFound, assertRole } from '../guards';

const MAX_PREVIEW_COUNT = 50;

function toRequestPreview(request: TripRequest): RequestPreview {
  const { id, proposedPrice, currency, status, expiresAt, createdAt } = request;
  return { ...toItinerary(request), id, proposedPrice, currency, status, expiresAt, createdAt };
}

/** The feed of an operator who is not approved yet, and so cannot read the requests themselves. */
export const listRequestPreviews: CommandHandler<'listRequestPreviews'> = async ({
  firestore,
  collections,
  callerId,
  getNow,
}) => {
  const [user, profile] = await readDocuments(
    firestore,
    collections.users.doc(callerId),
    collections.operatorProfiles.doc(callerId),
  );
  assertRole(user, 'operator');
  assertFound(profile, `Operator profile ${callerId}`);
  if (profile.status === 'suspended') {
    throw new CommandError('operatorNotApproved', `Operator ${callerId} is suspended`);
  }

  const { docs } = await collections.requests
    .where('status', '==', 'open')
    .where('pickupCells', 'array-contains-any', profile.serviceCells)
    .where('expiresAt', '>', getNow())
    .orderBy('expiresAt')
    .limit(MAX_PREVIEW_COUNT)
    .get();
  const requests = docs
    .map((snapshot) => toRequestPreview(snapshot.data()))
    .filter((request) => isInServiceArea(request.pickup, profile));
  return { requests };
};
