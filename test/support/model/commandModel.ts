import type { CommandInput, CommandName, EpochMs, Role, Trip } from '@farelane/domain';

import type { TestBackend } from '../backend/openTestBackend';
import type { DatabaseState } from './readDatabaseState';

export const ADMIN_ID = 'admin';

/** What a model may use to choose a call. */
export interface StepContext extends DatabaseState {
  backend: TestBackend;
  now: EpochMs;
  /** The id of whatever this step creates. It is the same in each run of a seed. */
  newId: string;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** One way to call a command in the current state. */
export interface CandidateCall<Name extends CommandName> {
  callerId: string;
  /** Whether the state suits the call. Unsuitable calls are made too, but less often. */
  isSuitable: boolean;
  buildInput(): CommandInput<Name> | Promise<CommandInput<Name>>;
}

export interface CommandModel<Name extends CommandName> {
  /** Relative to the other commands that have a suitable call. */
  weight: number;
  listCalls(context: StepContext): CandidateCall<Name>[];
}

export type CommandModels = { [Name in CommandName]: CommandModel<Name> };

/** A command that a user calls for themselves. Without a `role`, any user does. */
export function defineUserCommand<Name extends CommandName>(
  weight: number,
  role: Role | null,
  buildInput: (context: StepContext) => CommandInput<Name>,
): CommandModel<Name> {
  return {
    weight,
    listCalls: (context) =>
      context.users.map((user) => ({
        callerId: user.id,
        isSuitable: user.deletedAt === null && user.role === (role ?? user.role),
        buildInput: () => buildInput(context),
      })),
  };
}

export function defineTripCommand<Name extends CommandName>(
  weight: number,
  caller: Role | 'admin',
  isSuitable: (trip: Trip, context: StepContext) => boolean,
  buildInput: (
    trip: Trip,
    context: StepContext,
  ) => CommandInput<Name> | Promise<CommandInput<Name>>,
): CommandModel<Name> {
  return {
    weight,
    listCalls: (context) =>
      context.trips.map((trip) => ({
        callerId: { rider: trip.riderId, operator: trip.operatorId, admin: ADMIN_ID }[caller],
        isSuitable: isSuitable(trip, context),
        buildInput: () => buildInput(trip, context),
      })),
  };
}
