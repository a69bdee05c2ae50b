import {
  CommandError,
  type EpochMs,
  getServiceCells,
  type OperatorDetails,
  type OperatorProfile,
} from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import type { CommandHandler } from '../context';
import { assertActiveUser } from '../guards';
import { runUnitOfWork } from '../unitOfWork';

function createPendingProfile(
  userId: string,
  details: OperatorDetails,
  now: EpochMs,
): OperatorProfile {
  return {
    ...details,
    userId,
    status: 'pending',
    serviceCells: getServiceCells(details),
    ratingAvg: 0,
    ratingCount: 0,
    ratingCountByStars: { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 },
    completedTripCount: 0,
    cancelledTripCount: 0,
    createdAt: now,
  };
}

export const createProfile: CommandHandler<'createProfile'> = (context, input) =>
  runUnitOfWork(context, async ({ transaction, collections, now }) => {
    const { callerId } = context;
    const { role, name, phone } = input;
    const userReference = collections.users.doc(callerId);
    const [user] = await readDocuments(transaction, userReference);
    if (user) {
      assertActiveUser(user);
      const isRepeatedCall = user.role === role && user.name === name && user.phone === phone;
      if (isRepeatedCall) return null;
      throw new CommandError('roleAlreadySet', `User ${callerId} already has role ${user.role}`);
    }

    transaction.create(userReference, {
      id: callerId,
      authSubject: callerId,
      role,
      name,
      phone,
      createdAt: now,
      deletedAt: null,
    });
    if (input.role === 'operator') {
      const profile = createPendingProfile(callerId, input.operator, now);
      transaction.create(collections.operatorProfiles.doc(callerId), profile);
    }
    return null;
  });
