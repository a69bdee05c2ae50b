// Deployed functions use the real clock, so a test moves a sign-in record's deadline instead.
import { hashIdentifier } from '../../../backend/src/services/auth/signInHashes';
import { getFunctionsSettings } from '../../../dev/runner/functionsSettings';
import { patchDocument } from './database';

const getIdentifierHash = (identifier: string): string =>
  hashIdentifier(getFunctionsSettings('').secrets.SIGN_IN_SECRET, identifier);

export const expireSignInCode = (identifier: string): Promise<void> =>
  patchDocument(`signInChallenges/${getIdentifierHash(identifier)}`, { expiresAt: 0 });

export const expireResendDelay = (identifier: string): Promise<void> =>
  patchDocument(`signInCounters/resend_${getIdentifierHash(identifier)}`, { windowEndsAt: 0 });
