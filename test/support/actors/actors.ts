import { randomUUID } from 'node:crypto';

import type { CommandInput, CommandName, CommandOutput, OperatorStatus } from '@farelane/domain';

import { signInAs } from '../../../dev/client/emulatorClient';
import { PROJECT_ID } from '../../../dev/runner/constants';
import { sendCommand } from '../../../frontend/src/services/callables';
import type { FirebaseClient } from '../../../frontend/src/services/firebase';
import { buildOperatorDetails } from '../builders/inputs';
import { openClient } from './clients';
import { listDocuments, patchDocument } from './database';

/** A user who acts through the real callables and rules, without a screen. */
export interface Actor {
  id: string;
  client: FirebaseClient;
  run: <Name extends CommandName>(
    commandName: Name,
    input: CommandInput<Name>,
  ) => Promise<CommandOutput<Name>>;
}

const riderIds: string[] = [];

/** Has no profile yet. */
export async function createSignedInUser(): Promise<Actor> {
  const id = randomUUID();
  const client = openClient();
  await signInAs(client, id);
  return { id, client, run: (commandName, input) => sendCommand(client, commandName, input) };
}

export async function createRider({
  name = 'Ananya Rao',
  phone = '+919100000001',
} = {}): Promise<Actor> {
  const rider = await createSignedInUser();
  await rider.run('createProfile', { role: 'rider', name, phone });
  riderIds.push(rider.id);
  return rider;
}

/** Tests share one database, where leftover requests would fill every later operator's feed. */
export async function cancelLeftoverRequests(): Promise<void> {
  for (const riderId of riderIds.splice(0)) {
    const requests = await listDocuments('requests', { riderId, status: 'open' });
    await Promise.all(
      requests.map(({ id }) => patchDocument(`requests/${id}`, { status: 'cancelled' })),
    );
  }
}

type OperatorOptions = Partial<CommandInput<'updateOperatorProfile'>> & { status?: OperatorStatus };

export async function createOperator({
  status = 'approved',
  ...details
}: OperatorOptions = {}): Promise<Actor> {
  const operator = await createSignedInUser();
  await operator.run('createProfile', {
    role: 'operator',
    name: 'Suresh Gowda',
    phone: '+919100000002',
    operator: buildOperatorDetails(details),
  });
  if (status !== 'pending') await patchDocument(`operatorProfiles/${operator.id}`, { status });
  return operator;
}

export async function createAdmin(): Promise<Actor> {
  const admin = await createSignedInUser();
  const authUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`;
  await fetch(`${authUrl}/v1/projects/${PROJECT_ID}/accounts:update`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ localId: admin.id, customAttributes: JSON.stringify({ admin: true }) }),
  });
  // A claim reaches only tokens that are issued after it.
  await signInAs(admin.client, admin.id);
  return admin;
}
