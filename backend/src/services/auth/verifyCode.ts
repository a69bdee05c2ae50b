import { randomUUID, timingSafeEqual } from 'node:crypto';

import {
  type CallableOutputs,
  CommandError,
  limits,
  type ParsedCallableInput,
} from '@farelane/domain';

import {
  getSignInChallenges,
  getSignInCounters,
  getSignInIdentities,
} from '../../repositories/signInRecords';
import { readDocuments } from '../../repositories/typedReferences';
import { runUnitOfWork } from '../unitOfWork';
import { getResendCounterId } from './sendingLimits';
import type { SignInContext } from './signInContext';
import { hashCode } from './signInHashes';

const createExpiredError = (): CommandError =>
  new CommandError('signInCodeExpired', 'The challenge is unknown, used, replaced or expired');

function createWrongCodeError(wrongCodeCount: number): CommandError {
  const triesLeft = limits.maxSignInTries - wrongCodeCount;
  return new CommandError(
    triesLeft > 0 ? 'signInCodeIncorrect' : 'signInTriesExhausted',
    `The challenge has had ${wrongCodeCount} wrong codes of ${limits.maxSignInTries}`,
    { triesLeft },
  );
}

export async function verifyCode(
  context: SignInContext,
  { challengeId, code }: ParsedCallableInput<'verifyCode'>,
): Promise<CallableOutputs['verifyCode']> {
  const { firestore, auth, settings } = context;
  const matches = await getSignInChallenges(firestore)
    .where('challengeId', '==', challengeId)
    .get();
  const challengeReference = matches.docs[0]?.ref;
  if (!challengeReference) throw createExpiredError();
  const identifierHash = challengeReference.id;
  const identityReference = getSignInIdentities(firestore).doc(identifierHash);
  const codeHash = hashCode(settings.SIGN_IN_SECRET, challengeId, code);

  const outcome = await runUnitOfWork(context, async ({ transaction, now }) => {
    const [challenge, identity] = await readDocuments(
      transaction,
      challengeReference,
      identityReference,
    );
    if (challenge?.challengeId !== challengeId || now >= challenge.expiresAt) {
      throw createExpiredError();
    }
    if (challenge.wrongCodeCount >= limits.maxSignInTries) {
      throw createWrongCodeError(challenge.wrongCodeCount);
    }
    if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(challenge.codeHash))) {
      const wrongCodeCount = challenge.wrongCodeCount + 1;
      transaction.update(challengeReference, { wrongCodeCount });
      // Returned, not thrown: a throw would roll the count back.
      return createWrongCodeError(wrongCodeCount);
    }

    const userId = identity?.userId ?? randomUUID();
    if (!identity) transaction.create(identityReference, { userId });
    transaction.delete(challengeReference);
    transaction.delete(getSignInCounters(firestore).doc(getResendCounterId(identifierHash)));
    // Signed before the commit, so that a signing failure does not use the code up.
    return { customToken: await auth.createCustomToken(userId) };
  });
  if (outcome instanceof CommandError) throw outcome;
  return outcome;
}
