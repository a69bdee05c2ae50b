import type { CommandName, CommandOutput, EpochMs, ParsedCommandInput } from '@farelane/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Gateways } from '../gateways/gateways';
import type { Collections } from '../repositories/collections';

/** Every effect that a service may use. Tests hand in their own clock and gateways. */
export interface ServiceContext {
  firestore: Firestore;
  collections: Collections;
  auth: Auth;
  gateways: Gateways;
  getNow: () => EpochMs;
}

export interface CommandContext extends ServiceContext {
  callerId: string;
  /** As the caller's ID token states it, which can lag a revocation by an hour. */
  hasAdminClaim: boolean;
}

export type CommandHandler<Name extends CommandName> = (
  context: CommandContext,
  input: ParsedCommandInput<Name>,
) => Promise<CommandOutput<Name>>;
