import { CommandError, type OperatorProfile, type Role, type User } from '@farelane/domain';

// A handler reads the caller's documents in its own transaction, with the others that it needs, and
// passes them here. A concurrent deletion or suspension then conflicts instead of slipping past.

export function assertActiveUser(user: User | undefined): asserts user is User {
  if (!user) throw new CommandError('profileRequired', 'The caller has no user document');
  if (user.deletedAt !== null)
    throw new CommandError('accountDeleted', `User ${user.id} is deleted`);
}

export function assertRole(user: User | undefined, role: Role): asserts user is User {
  assertActiveUser(user);
  if (user.role !== role) {
    throw new CommandError('forbidden', `User ${user.id} has role ${user.role}, expected ${role}`);
  }
}

export function assertApprovedOperator(
  profile: OperatorProfile | undefined,
): asserts profile is OperatorProfile {
  if (profile?.status !== 'approved') {
    throw new CommandError(
      'operatorNotApproved',
      `Operator status is ${profile?.status ?? 'missing'}, expected approved`,
    );
  }
}

export function assertFound<Model>(
  model: Model | undefined,
  description: string,
): asserts model is Model {
  if (model === undefined) throw new CommandError('notFound', `${description} does not exist`);
}

export function assertOwner(ownerId: string, callerId: string, description: string): void {
  if (ownerId !== callerId) {
    throw new CommandError('forbidden', `${description} does not belong to caller ${callerId}`);
  }
}
