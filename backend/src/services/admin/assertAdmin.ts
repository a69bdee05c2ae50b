import { CommandError } from '@farelane/domain';

import type { CommandContext } from '../context';

/** Checks the Auth record too, because an ID token keeps a revoked claim for up to an hour. */
export async function assertAdmin({ auth, callerId, hasAdminClaim }: CommandContext) {
  if (hasAdminClaim) {
    const [user] = (await auth.getUsers([{ uid: callerId }])).users;
    if (user?.customClaims?.admin === true && !user.disabled) return;
  }
  throw new CommandError('forbidden', `Caller ${callerId} does not have the admin claim`);
}
