import type {
  CallableInput,
  CallableName,
  CallableOutputs,
  CommandInput,
  CommandName,
  CommandOutput,
} from '@farelane/domain';
import { httpsCallable } from 'firebase/functions';

import type { FirebaseClient } from './firebase';

/** Longer than the server waits for a payment gateway, so that its answer arrives first. */
const DEFAULT_TIMEOUT_MS = 45_000;

export async function callFunction<Name extends CallableName>(
  { functions }: FirebaseClient,
  name: Name,
  input: CallableInput<Name>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<CallableOutputs[Name]> {
  const call = httpsCallable<CallableInput<Name>, CallableOutputs[Name]>(functions, name, {
    timeout: timeoutMs,
  });
  return (await call(input)).data;
}

export async function sendCommand<Name extends CommandName>(
  client: FirebaseClient,
  commandName: Name,
  input: CommandInput<Name>,
  timeoutMs?: number,
): Promise<CommandOutput<Name>> {
  return (await callFunction(
    client,
    'runCommand',
    { commandName, input },
    timeoutMs,
  )) as CommandOutput<Name>;
}
