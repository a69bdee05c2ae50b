import { randomUUID } from 'node:crypto';

import {
  type CallableOutputs,
  CommandError,
  durations,
  getPhoneCountry,
  limits,
  type SignInIdentifier,
} from '@farelane/domain';
import * as logger from 'firebase-functions/logger';

import { getSignInChallenges } from '../../repositories/signInRecords';
import { generateDigits } from '../generateDigits';
import { createCodeMessage } from './createCodeMessage';
import { listSendingLimits, releaseCode, reserveCode } from './sendingLimits';
import type { SignInContext } from './signInContext';
import { hashCode, hashIdentifier } from './signInHashes';

function assertSupportedCountry(phone: string, smsCountries: string[]): void {
  const country = getPhoneCountry(phone);
  if (country === null || !smsCountries.includes(country)) {
    throw new CommandError('phoneCountryUnsupported', `Country ${country} is not in SMS_COUNTRIES`);
  }
}

/** Never reads the identifier's account, so known and unknown identifiers get the same answer. */
export async function requestCode(
  context: SignInContext,
  identifier: SignInIdentifier,
  origin: string,
): Promise<CallableOutputs['requestCode']> {
  const { firestore, settings, mail } = context;
  if (identifier.channel === 'phone') {
    assertSupportedCountry(identifier.value, settings.SMS_COUNTRIES);
  }
  const reservations = await reserveCode(context, listSendingLimits(settings, identifier, origin));

  const code = generateDigits(limits.signInCodeLength);
  try {
    await mail.send(createCodeMessage(identifier, code, settings.SMS_ADDRESS_TEMPLATE));
  } catch (error) {
    // The message of an SMTP error can quote the recipient.
    const errorCode = error instanceof Error && 'code' in error ? error.code : null;
    logger.error('Sign-in code delivery failed', { channel: identifier.channel, errorCode });
    await releaseCode(context, reservations);
    throw new CommandError('codeDeliveryFailed', 'The SMTP server did not accept the message');
  }

  // Stored only after delivery, so that a failed resend leaves the earlier code valid.
  const challengeId = randomUUID();
  const expiresAt = context.getNow() + durations.signInCodeValidity;
  await getSignInChallenges(firestore)
    .doc(hashIdentifier(settings.SIGN_IN_SECRET, identifier.value))
    .set({
      challengeId,
      codeHash: hashCode(settings.SIGN_IN_SECRET, challengeId, code),
      wrongCodeCount: 0,
      expiresAt,
      deleteAt: new Date(expiresAt),
    });
  return { challengeId };
}
