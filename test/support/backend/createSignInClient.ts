import { parseCallableInput } from '@farelane/domain';

import { requestCode } from '../../../backend/src/services/auth/requestCode';
import { verifyCode } from '../../../backend/src/services/auth/verifyCode';
import { parseSettings } from '../../../backend/src/settings';
import type { TestBackend } from './openTestBackend';

const REQUIRED_SETTINGS = {
  SMTP_URL: 'smtp://mail.example.test',
  SIGN_IN_SECRET: 'test-sign-in-secret-0123456789abcdef',
  MAIL_FROM: 'sign-in@example.test',
  SMS_ADDRESS_TEMPLATE: '{phone}@sms.example.test',
};

function getTokenUserId(customToken: string): string {
  const [, payload = ''] = customToken.split('.');
  return JSON.parse(Buffer.from(payload, 'base64url').toString()).uid;
}

export const getWrongCode = (code: string): string => (code === '000000' ? '000001' : '000000');

/** Calls the sign-in services as their callables do, with the mail fake in place of SMTP. */
export function createSignInClient(backend: TestBackend, overrides: Record<string, string> = {}) {
  const { mail } = backend;
  const settings = parseSettings({ ...process.env, ...REQUIRED_SETTINGS, ...overrides });
  const context = { ...backend.context, settings, mail };

  const client = {
    /** Returns the challenge with the code of the newest message. */
    async requestCode(typedIdentifier: string, origin = '203.0.113.7') {
      const { identifier } = parseCallableInput('requestCode', { identifier: typedIdentifier });
      const output = await requestCode(context, identifier, origin);
      return { ...output, code: mail.sentMessages.at(-1)?.text.match(/\d{6}/)?.[0] ?? '' };
    },

    verifyCode: async (input: { challengeId: string; code: string }) =>
      verifyCode(context, parseCallableInput('verifyCode', input)),

    /** Returns the user's id. */
    async signIn(typedIdentifier: string): Promise<string> {
      const { customToken } = await client.verifyCode(await client.requestCode(typedIdentifier));
      return getTokenUserId(customToken);
    },
  };
  return client;
}

export type SignInClient = ReturnType<typeof createSignInClient>;
