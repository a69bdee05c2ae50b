import type { CommandInput, CommandName, EpochMs } from '@farelane/domain';

import type { ServiceContext } from '../../backend/src/services/context';
import { executeCommand } from '../../backend/src/services/executeCommand';
import { ADMIN } from './accounts';

/** Runs the real commands in this process, where the clock can be set back to write a history. */
export function createCommandRunner(context: ServiceContext, callerId: string, now: EpochMs) {
  const commandContext = {
    ...context,
    callerId,
    hasAdminClaim: callerId === ADMIN.id,
    getNow: () => now,
  };
  return <Name extends CommandName>(commandName: Name, input: CommandInput<Name>) =>
    executeCommand(commandContext, commandName, input);
}
