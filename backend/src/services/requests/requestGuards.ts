import { CommandError, type EpochMs, getRequestStatus, type TripRequest } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import { assertFound, assertOwner, assertRole } from '../guards';
import type { UnitOfWork } from '../unitOfWork';

export function assertRequestOpen(request: TripRequest, now: EpochMs): void {
  const status = getRequestStatus(request, now);
  if (status !== 'open') {
    throw new CommandError('requestNotOpen', `Request ${request.id} is ${status}, expected open`);
  }
}

/** Refuses unless the caller is an active rider and the request is theirs. */
export async function readOwnRequest(
  { transaction, collections }: UnitOfWork,
  callerId: string,
  requestId: string,
): Promise<TripRequest> {
  const [user, request] = await readDocuments(
    transaction,
    collections.users.doc(callerId),
    collections.requests.doc(requestId),
  );
  assertRole(user, 'rider');
  assertFound(request, `Request ${requestId}`);
  assertOwner(request.riderId, callerId, `Request ${requestId}`);
  return request;
}
