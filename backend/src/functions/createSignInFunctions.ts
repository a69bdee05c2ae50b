import type { CallableOptions } from 'firebase-functions/https';

import { createSmtpGateway } from '../gateways/mailGateway';
import { getOrigin } from '../services/auth/getOrigin';
import { requestCode } from '../services/auth/requestCode';
import type { SignInContext } from '../services/auth/signInContext';
import { verifyCode } from '../services/auth/verifyCode';
import type { ServiceContext } from '../services/context';
import { parseSettings, SECRET_NAMES } from '../settings';
import { createCallable } from './createCallable';

export function createSignInFunctions(options: CallableOptions, getContext: () => ServiceContext) {
  const signInOptions = { ...options, secrets: SECRET_NAMES };

  // Secrets are in the environment only while a function runs, not when the CLI loads the module.
  function createSignInContext(): SignInContext {
    const settings = parseSettings(process.env);
    const mail = createSmtpGateway(settings.SMTP_URL, settings.MAIL_FROM);
    return { ...getContext(), settings, mail };
  }

  return {
    requestCode: createCallable('requestCode', signInOptions, ({ identifier }, { rawRequest }) => {
      const origin = getOrigin(rawRequest.get('x-forwarded-for'), rawRequest.socket.remoteAddress);
      return requestCode(createSignInContext(), identifier, origin);
    }),

    verifyCode: createCallable('verifyCode', signInOptions, (input) =>
      verifyCode(createSignInContext(), input),
    ),
  };
}
