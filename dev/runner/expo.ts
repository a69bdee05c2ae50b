import path from 'node:path';

import { forEachOutputLine, startProcess } from './childProcess';
import { ROOT_DIRECTORY } from './constants';
import { SetupError, type Lifecycle } from './lifecycle';
import type { BackendPorts } from './ports';

const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without it the development server downloads the DevTools app and announces itself over mDNS.
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface ExpoCommand {
  projectDirectory: string;
  cliArguments: string[];
  environment?: Record<string, string>;
}

/** The variables from which the entries in dev/phone and dev/preview read the emulators' address. */
export function getAppEnvironment(publicHost: string, ports: BackendPorts): Record<string, string> {
  return {
    EXPO_PUBLIC_EMULATOR_HOST: publicHost,
    EXPO_PUBLIC_AUTH_PORT: String(ports.auth),
    EXPO_PUBLIC_FIRESTORE_PORT: String(ports.firestore),
    EXPO_PUBLIC_FUNCTIONS_PORT: String(ports.functions),
    EXPO_PUBLIC_SHARE_PORT: String(ports.share),
  };
}

/** Starts Expo's CLI. Without `handleLine` it takes over the terminal. */
export function startExpo(
  lifecycle: Lifecycle,
  { projectDirectory, cliArguments, environment }: ExpoCommand,
  handleLine?: (line: string) => void,
): Promise<number> {
  const { child, exitCode } = startProcess(
    lifecycle,
    process.execPath,
    [EXPO_CLI_PATH, ...cliArguments],
    {
      cwd: projectDirectory,
      env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...environment },
      stdio: handleLine ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    },
  );
  if (handleLine) forEachOutputLine(child, handleLine);
  return exitCode;
}

/** Runs an Expo command to its end. Its output is shown only if it fails. */
export async function runExpo(lifecycle: Lifecycle, command: ExpoCommand): Promise<void> {
  const outputLines: string[] = [];
  const exitCode = await startExpo(lifecycle, command, (line) => outputLines.push(line));
  if (exitCode !== 0) {
    const commandLine = `expo ${command.cliArguments.join(' ')}`;
    throw new SetupError(`${outputLines.join('\n')}\n${commandLine} exited with code ${exitCode}.`);
  }
}
