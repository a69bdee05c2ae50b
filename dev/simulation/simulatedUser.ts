import type { CommandInput, CommandName, EpochMs, Trip, TripEventKind } from '@farelane/domain';

import { sendCommand } from '../../frontend/src/services/callables';
import {
  closeClient,
  createEmulatorClient,
  type EmulatorPorts,
  signInAs,
} from '../client/emulatorClient';
import type { Lifecycle } from '../runner/lifecycle';

/** Acts through the same callables and rules as a phone. */
export async function signInSimulatedUser(lifecycle: Lifecycle, ports: EmulatorPorts, id: string) {
  const client = createEmulatorClient(ports);
  lifecycle.onStop(() => closeClient(client));
  await signInAs(client, id);
  return {
    id,
    client,
    run: <Name extends CommandName>(commandName: Name, input: CommandInput<Name>) =>
      sendCommand(client, commandName, input),
  };
}

export type SimulatedUser = Awaited<ReturnType<typeof signInSimulatedUser>>;

/** Every step follows from stored times, so a restart resumes the simulation where it was. */
export const getSecondsSince = (time: EpochMs): number => (Date.now() - time) / 1000;

export function getSecondsSinceEvent(trip: Trip, kind: TripEventKind): number {
  return getSecondsSince(
    trip.timeline.findLast((event) => event.kind === kind)?.at ?? trip.createdAt,
  );
}
