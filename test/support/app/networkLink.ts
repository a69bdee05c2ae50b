import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '../../../dev/runner/constants';

/** A TCP relay to one emulator that a test can cut, as airplane mode would. */
export async function startNetworkLink(targetPort: number, isInitiallyConnected: boolean) {
  const sockets = new Set<Socket>();
  let isConnected = isInitiallyConnected;

  const server = createServer((client) => {
    if (!isConnected) return void client.destroy();
    const target = connect(targetPort, LOOPBACK_HOST);
    for (const [socket, peer] of [
      [client, target],
      [target, client],
    ] as const) {
      sockets.add(socket);
      socket.pipe(peer);
      socket.on('error', () => peer.destroy()).on('close', () => sockets.delete(socket));
    }
  });
  await new Promise<void>((resolve) => server.listen(0, LOOPBACK_HOST, resolve));

  function setConnected(value: boolean): void {
    isConnected = value;
    if (!value) sockets.forEach((socket) => socket.destroy());
  }

  return {
    port: (server.address() as AddressInfo).port,
    setConnected,
    close(): void {
      setConnected(false);
      server.close();
    },
  };
}
