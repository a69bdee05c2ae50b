import {
  closeClient,
  createEmulatorClient,
  type EmulatorPorts,
} from '../../../dev/client/emulatorClient';
import type { FirebaseClient } from '../../../frontend/src/services/firebase';
import { getFunctionsUrl } from '../emulators/addresses';

const openClients = new Set<FirebaseClient>();

export function getEmulatorPorts(): EmulatorPorts {
  const getPort = (address = '') => Number(address.split(':').at(-1));
  return {
    auth: getPort(process.env.FIREBASE_AUTH_EMULATOR_HOST),
    firestore: getPort(process.env.FIRESTORE_EMULATOR_HOST),
    functions: Number(new URL(getFunctionsUrl()).port),
  };
}

/** A client of the running test environment, open until `closeClients`. */
export function openClient(options?: Parameters<typeof createEmulatorClient>[1]): FirebaseClient {
  const client = createEmulatorClient(getEmulatorPorts(), options);
  openClients.add(client);
  return client;
}

export async function closeClients(): Promise<void> {
  const clients = [...openClients];
  openClients.clear();
  await Promise.all(clients.map(closeClient));
}
