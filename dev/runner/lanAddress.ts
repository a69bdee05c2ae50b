import { networkInterfaces } from 'node:os';

import { SetupError } from './lifecycle';

/** Returns the address at which a phone on the local network reaches this computer. */
export function getLanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
  if (!address) {
    throw new SetupError("No local network was found. Join the phone's Wi-Fi, and try again.");
  }
  return address;
}
