import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import firebaseConfig from '../../firebase.dev.json';
import { LOOPBACK_HOST, ROOT_DIRECTORY } from './constants';
import { findFreePorts, type BackendPorts } from './ports';

/** Writes firebase.dev.json into `runDirectory` with this run's host and ports. */
export async function writeEmulatorConfig(
  runDirectory: string,
  host: string,
  ports: BackendPorts,
): Promise<void> {
  const internalPorts = await findFreePorts(['hub', 'logging', 'eventarc', 'tasks', 'websocket']);
  const { websocket: websocketPort, ...servicePorts } = internalPorts;
  const internalServices = Object.entries(servicePorts).map(([name, port]) => [
    name,
    { host: LOOPBACK_HOST, port },
  ]);
  const config = {
    ...firebaseConfig,
    firestore: { rules: path.join(ROOT_DIRECTORY, firebaseConfig.firestore.rules) },
    emulators: {
      ...firebaseConfig.emulators,
      ...Object.fromEntries(internalServices),
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort },
      functions: { host, port: ports.functions },
    },
  };
  await writeFile(path.join(runDirectory, 'firebase.json'), JSON.stringify(config, null, 2));
}

export function getFunctionsDirectory(runDirectory: string): string {
  return path.join(runDirectory, firebaseConfig.functions.source);
}

/**
 * Returns an environment in which the Firebase CLI contacts no outside host and shares no state
 * with another run. Its own preferences directory keeps the developer's login from the emulators.
 */
export async function createCliEnvironment(temporaryDirectory: string): Promise<NodeJS.ProcessEnv> {
  const preferencesDirectory = path.join(temporaryDirectory, 'configstore');
  await mkdir(preferencesDirectory);
  // The CLI downloads its message of the day unless it has a recent one.
  const preferences = { motd: { fetched: Date.now() } };
  await writeFile(
    path.join(preferencesDirectory, 'firebase-tools.json'),
    JSON.stringify(preferences),
  );
  return {
    ...process.env,
    TMPDIR: temporaryDirectory,
    XDG_CONFIG_HOME: temporaryDirectory,
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
    // Discovery through a file needs no port; the default picks one between 8000 and 9000.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  };
}
