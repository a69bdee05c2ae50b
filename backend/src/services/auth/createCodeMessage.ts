import { durations, MINUTE_MS, type SignInIdentifier } from '@farelane/domain';

import type { MailMessage } from '../../gateways/mailGateway';

export function createCodeMessage(
  { channel, value }: SignInIdentifier,
  code: string,
  smsAddressTemplate: string,
): MailMessage {
  const validMinutes = durations.signInCodeValidity / MINUTE_MS;
  const text = `${code} is your Farelane sign-in code. It is valid for ${validMinutes} minutes. Never share it.`;
  const subject = 'Your Farelane sign-in code';
  return channel === 'phone'
    ? { to: smsAddressTemplate.replace('{phone}', value.replace('+', '')), subject, text }
    : { to: value, subject, text: `${text}\n\nIf you did not ask for it, ignore this email.` };
}
