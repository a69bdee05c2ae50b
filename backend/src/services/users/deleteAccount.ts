import {
  activeTripStatuses,
  CommandError,
  roundCoordinates,
  type OperatorProfile,
} from '@farelane/domain';

import {
  type AccountDeletion,
  getAccountDeletions,
  getPushTokens,
} from '../../repositories/accountRecords';
import { getSignInIdentities } from '../../repositories/signInRecords';
import { readDocuments } from '../../repositories/typedReferences';
import type { CommandContext, CommandHandler } from '../context';
import { hasUnsettledPayment } from '../payments/hasUnsettledPayment';
import { runUnitOfWork, type UnitOfWork } from '../unitOfWork';
import { eraseAccountData } from './eraseAccountData';
import { selectUserDocuments } from './selectUserDocuments';

async function assertDeletable(unit: UnitOfWork, deletion: AccountDeletion): Promise<void> {
  const activeTripQuery = selectUserDocuments(unit.collections.trips, deletion)
    .where('status', 'in', activeTripStatuses)
    .limit(1);
  const { userId } = deletion;
  if (!(await unit.transaction.get(activeTripQuery)).empty) {
    throw new CommandError('deletionBlockedByTrip', `User ${userId} has an unfinished trip`);
  }
  if (await hasUnsettledPayment(unit, userId)) {
    throw new CommandError(
      'deletionBlockedByPayment',
      `User ${userId} has an unresolved charge or a due refund`,
    );
  }
}

const getErasedProfileFields = (profile: OperatorProfile): Partial<OperatorProfile> => ({
  status: 'suspended',
  companyName: '',
  licenceNo: '',
  serviceCentre: roundCoordinates(profile.serviceCentre),
  serviceCentreLabel: '',
  serviceCells: [],
});

/** Closes the account in one commit. Returns the erasure that is left to do, if any. */
function closeAccount(context: CommandContext): Promise<AccountDeletion | undefined> {
  const { firestore, callerId } = context;
  return runUnitOfWork(context, async (unit) => {
    const { transaction, collections, now } = unit;
    const userReference = collections.users.doc(callerId);
    const profileReference = collections.operatorProfiles.doc(callerId);
    const deletionReference = getAccountDeletions(firestore).doc(callerId);
    const [[user, profile, unfinishedDeletion], identities] = await Promise.all([
      readDocuments(transaction, userReference, profileReference, deletionReference),
      getSignInIdentities(firestore).where('userId', '==', callerId).get(),
    ]);
    if (user && user.deletedAt !== null) return unfinishedDeletion;

    // An account without a profile gets a user document too: its `deletedAt` is what stops a token
    // issued earlier from creating anything.
    const deletion: AccountDeletion = { userId: callerId, role: user?.role ?? 'rider' };
    await assertDeletable(unit, deletion);
    transaction.set(userReference, {
      id: callerId,
      authSubject: callerId,
      role: deletion.role,
      name: '',
      phone: '',
      createdAt: user?.createdAt ?? now,
      deletedAt: now,
    });
    if (profile) transaction.update(profileReference, getErasedProfileFields(profile));
    for (const identity of identities.docs) transaction.delete(identity.ref);
    transaction.delete(getPushTokens(firestore).doc(callerId));
    transaction.create(deletionReference, deletion);
    return deletion;
  });
}

export const deleteAccount: CommandHandler<'deleteAccount'> = async (context) => {
  const deletion = await closeAccount(context);
  if (deletion) await eraseAccountData(context, deletion);
  return null;
};
