import { type CommandName, type CommandOutput, parseCommandInput } from '@farelane/domain';

import { commandHandlers } from './commandHandlers';
import type { CommandContext } from './context';

export async function executeCommand<Name extends CommandName>(
  context: CommandContext,
  commandName: Name,
  input: unknown,
): Promise<CommandOutput<Name>> {
  return commandHandlers[commandName](context, parseCommandInput(commandName, input));
}
