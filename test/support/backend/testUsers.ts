import type { CommandInput, CommandName, CommandOutput, OperatorStatus } from '@farelane/domain';

import type { ServiceContext } from '../../../backend/src/services/context';
import { executeCommand } from '../../../backend/src/services/executeCommand';
import { buildOperatorDetails } from '../builders/inputs';

export interface TestUser {
  id: string;
  run<Name extends CommandName>(
    commandName: Name,
    input: CommandInput<Name>,
  ): Promise<CommandOutput<Name>>;
}

interface RiderOptions {
  name?: string;
  phone?: string;
}

type OperatorOptions = RiderOptions &
  Partial<CommandInput<'updateOperatorProfile'>> & { status?: OperatorStatus };

/** Each user exists in the Auth emulator, and runs commands as `runCommand` would. */
export function createUserFactories(context: ServiceContext) {
  async function createUser(hasAdminClaim: boolean, userId?: string): Promise<TestUser> {
    const { uid } = await context.auth.createUser({ uid: userId });
    if (hasAdminClaim) await context.auth.setCustomUserClaims(uid, { admin: true });
    return {
      id: uid,
      run: (commandName, input) =>
        executeCommand({ ...context, callerId: uid, hasAdminClaim }, commandName, input),
    };
  }

  return {
    /** Signed in, without a profile. */
    createSignedInUser: (userId?: string) => createUser(false, userId),

    /** Has the admin claim and no profile. */
    createAdmin: () => createUser(true),

    async createRider({ name = 'Ananya Rao', phone = '+919100000001' }: RiderOptions = {}) {
      const user = await createUser(false);
      await user.run('createProfile', { role: 'rider', name, phone });
      return user;
    },

    async createOperator({
      name = 'Suresh Gowda',
      phone = '+919100000002',
      status = 'approved',
      ...details
    }: OperatorOptions = {}) {
      const user = await createUser(false);
      const operator = buildOperatorDetails(details);
      await user.run('createProfile', { role: 'operator', name, phone, operator });
      await context.collections.operatorProfiles.doc(user.id).update({ status });
      return user;
    },
  };
}
