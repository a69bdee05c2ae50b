import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertOwner, assertRole } from '../guards';
import { runUnitOfWork } from '../unitOfWork';
import { postRequest } from './postRequest';
import { pushToNearestOperators } from './pushToNearestOperators';

export const createRequest: CommandHandler<'createRequest'> = async (
  context,
  { requestId, ...plan },
) => {
  const { callerId } = context;
  const newRequest = await runUnitOfWork(context, async (unit) => {
    const [user, existingRequest] = await readDocuments(
      unit.transaction,
      unit.collections.users.doc(callerId),
      unit.collections.requests.doc(requestId),
    );
    assertRole(user, 'rider');
    if (existingRequest) {
      assertOwner(existingRequest.riderId, callerId, `Request ${requestId}`);
      return null;
    }
    return postRequest(unit, { id: requestId, riderId: callerId, previousRequestId: null }, plan);
  });

  if (newRequest) await pushToNearestOperators(context, newRequest);
  return { requestId };
};
