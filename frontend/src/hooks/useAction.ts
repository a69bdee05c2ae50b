import type { CommandInput, CommandName, CommandOutput } from '@farelane/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { getFailureMessage } from '../constants/failureMessages';
import { sendCommand } from '../services/callables';
import { type Failure, toFailure } from '../services/failures';
import type { FirebaseClient } from '../services/firebase';
import { useBackend } from './useBackend';

export type ActionResult<Output> =
  { isOk: true; output: Output } | { isOk: false; failure: Failure };

export interface Action<Input, Output> {
  /** Never rejects. A call during another one shares that one's result, so a double tap sends once. */
  run: (input: Input) => Promise<ActionResult<Output>>;
  isPending: boolean;
  failure: Failure | null;
  /** `failure` in the user's words. */
  errorMessage: string | undefined;
  reset: () => void;
}

/** A user's write: a callable, or a direct write from `services/`. */
export function useAction<Input, Output>(
  performAction: (client: FirebaseClient, input: Input) => Promise<Output>,
): Action<Input, Output> {
  const { client } = useBackend();
  const mutation = useMutation({ mutationFn: (input: Input) => performAction(client, input) });
  const pendingResult = useRef<Promise<ActionResult<Output>> | null>(null);

  async function getResult(input: Input): Promise<ActionResult<Output>> {
    try {
      return { isOk: true, output: await mutation.mutateAsync(input) };
    } catch (error) {
      return { isOk: false, failure: toFailure(error) };
    } finally {
      pendingResult.current = null;
    }
  }

  const failure = mutation.isError ? toFailure(mutation.error) : null;
  return {
    run: (input) => (pendingResult.current ??= getResult(input)),
    isPending: mutation.isPending,
    failure,
    errorMessage: failure ? getFailureMessage(failure) : undefined,
    reset: mutation.reset,
  };
}

export function useCommand<Name extends CommandName>(
  commandName: Name,
): Action<CommandInput<Name>, CommandOutput<Name>> {
  return useAction((client, input) => sendCommand(client, commandName, input));
}
