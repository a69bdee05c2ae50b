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

/** Returns a distinct free port for each name. */
export async function findFreePorts<Name extends string>(
  names: readonly Name[],
): Promise<Record<Name, number>> {
  const ports = {} as Record<Name, number>;
  const servers: Server[] = [];
  for (const name of names) {
    const server = createServer();
    servers.push(server);
    ports[name] = await listenOnPort(server, 0, LOOPBACK_HOST);
  }
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

export async function assertPortsFree(ports: Record<string, number>, host: string): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer();
    await listenOnPort(server, port, host).catch(() => {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop the process that \`lsof -i :${port}\` lists, and try again.`,
      );
    });
    await once(server.close(), 'close');
  }
}
