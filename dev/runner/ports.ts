import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { createServer, type AddressInfo, type Server } from 'node:net';

import firebaseConfig from '../../firebase.dev.json';
import { LOOPBACK_HOST } from './constants';
import { SetupError, type Lifecycle } from './lifecycle';

export const DEV_BACKEND_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  share: 5002,
  inbox: 8025,
};

export type BackendPorts = typeof DEV_BACKEND_PORTS;

export const DEV_APP_PORTS = { metro: 8081, preview: 8082 };

/** Listens on `port`, or on a free one if it is 0, and returns the port in use. */
export async function listenOnPort(server: Server, port: number, host: string): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

export function startHttpServer(
  lifecycle: Lifecycle,
  server: HttpServer,
  port: number,
  host: string,
): Promise<number> {
  lifecycle.onStop(() => server.close().closeAllConnections());
  return listenOnPort(server, port, host);
}

async function isPortFree(port: number, host: string): Promise<boolean> {
  const server = createServer();
  try {
    await listenOnPort(server, port, host);
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

// An emulator binds its port seconds after it was found free. Each process therefore takes ports
// from a block of its own, below the range from which the system hands them out.
const FIRST_PORT = 11_000;
const BLOCK_COUNT = 1000;
const PORTS_PER_BLOCK = 20;
let nextPort = FIRST_PORT + (process.pid % BLOCK_COUNT) * PORTS_PER_BLOCK;

/** Returns a distinct free port for each name. */
export async function findFreePorts<Name extends string>(
  names: readonly Name[],
): Promise<Record<Name, number>> {
  const ports = {} as Record<Name, number>;
  for (const name of names) {
    while (!(await isPortFree(nextPort, LOOPBACK_HOST))) nextPort += 1;
    ports[name] = nextPort;
    nextPort += 1;
  }
  return ports;
}

export async function assertPortsFree(ports: Record<string, number>, host: string): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port, host))) {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop the process that \`lsof -i :${port}\` lists, and try again.`,
      );
    }
  }
}
