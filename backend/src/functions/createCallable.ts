import {
  type CallableName,
  type CallableOutputs,
  CommandError,
  type ParsedCallableInput,
  parseCallableInput,
} from '@farelane/domain';
import { type CallableOptions, type CallableRequest, onCall } from 'firebase-functions/https';

import { toHttpsError } from './mapErrors';

type CallableHandler<Name extends CallableName> = (
  input: ParsedCallableInput<Name>,
  request: CallableRequest,
) => Promise<CallableOutputs[Name]> | CallableOutputs[Name];

/** A callable that validates its input against the domain's schema and maps its errors. */
export function createCallable<Name extends CallableName>(
  name: Name,
  options: CallableOptions,
  handleCall: CallableHandler<Name>,
) {
  return onCall(options, async (request) => {
    try {
      return await handleCall(parseCallableInput(name, request.data), request);
    } catch (error) {
      throw toHttpsError(error, name);
    }
  });
}

export function requireSignIn(request: CallableRequest): NonNullable<CallableRequest['auth']> {
  if (!request.auth) throw new CommandError('signedOut', 'The request has no valid ID token');
  return request.auth;
}
