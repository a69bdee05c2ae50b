import path from 'node:path';

import { waitForExit } from './childProcess';
import { ROOT_DIRECTORY } from './constants';
import { getAppEnvironment, startExpo } from './expo';
import type { Lifecycle } from './lifecycle';
import { DEV_APP_PORTS, DEV_BACKEND_PORTS } from './ports';

/** Serves dev/phone and dev/preview. Each returned promise settles when its server exits. */
export function startMetroServers(
  lifecycle: Lifecycle,
  publicHost: string,
  isLan: boolean,
): Promise<void>[] {
  function startMetro(projectName: string, port: number, ownsTerminal: boolean) {
    const command = {
      projectDirectory: path.join(ROOT_DIRECTORY, 'dev', projectName),
      cliArguments: ['start', isLan ? '--lan' : '--localhost', '--port', String(port)],
      environment: {
        ...getAppEnvironment(publicHost, DEV_BACKEND_PORTS),
        REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      },
    };
    const printLine = (line: string) => {
      if (line.trim()) console.log(`[${projectName}] ${line}`);
    };
    const exitCode = startExpo(lifecycle, command, ownsTerminal ? undefined : printLine);
    return waitForExit(`Metro for dev/${projectName}`, exitCode);
  }

  return [
    // Expo prints the QR code for a phone only when it has the terminal.
    startMetro('phone', DEV_APP_PORTS.metro, isLan),
    startMetro('preview', DEV_APP_PORTS.preview, false),
  ];
}
