import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { FUNCTIONS_REGION } from '@farelane/domain';

import { buildFunctions, watchFunctions } from '../../backend/scripts/buildFunctions';
import type { InboxMessage } from '../inbox/inboxPage';
import { startInbox } from '../inbox/startInbox';
import { LOOPBACK_HOST, PROJECT_ID, ROOT_DIRECTORY } from './constants';
import { getFunctionsDirectory } from './emulatorConfig';
import { startEmulators, type EmulatorOptions } from './emulators';
import { getFunctionsSettings } from './functionsSettings';
import type { Lifecycle } from './lifecycle';
import type { BackendPorts } from './ports';
import { startShareProxy } from './shareProxy';

const DEVELOPMENT_ENTRY_POINT = path.join(ROOT_DIRECTORY, 'dev/backend/index.ts');

interface BackendOptions extends Omit<EmulatorOptions, 'emulatorNames'> {
  /** A Functions entry to use in place of the development one. */
  entryPoint?: string;
  rebuildOnChange: boolean;
  onMessage?: (message: InboxMessage) => void;
}

export function getFunctionsUrl(ports: BackendPorts): string {
  return `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

/** The variables that point firebase-admin and the rules test library at the emulators. */
export function getAdminEnvironment(ports: BackendPorts): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

async function writeDotenvFile(filePath: string, variables: Record<string, string>) {
  const lines = Object.entries(variables).map(([name, value]) => `${name}="${value}"\n`);
  await writeFile(filePath, lines.join(''));
}

/** Starts the three emulators with the development entry, the inbox and the share page. */
export async function startBackend(
  lifecycle: Lifecycle,
  {
    entryPoint = DEVELOPMENT_ENTRY_POINT,
    rebuildOnChange,
    onMessage,
    ...emulatorOptions
  }: BackendOptions,
): Promise<{ exitCode: Promise<number>; smtpUrl: string }> {
  const { runDirectory, host, ports } = emulatorOptions;
  const { smtpUrl } = await startInbox(lifecycle, ports.inbox, host, onMessage);
  await startShareProxy(lifecycle, getFunctionsUrl(ports), ports.share, host);

  const outputDirectory = getFunctionsDirectory(runDirectory);
  const buildOptions = { entryPoint, outputDirectory };
  await buildFunctions(buildOptions);
  if (rebuildOnChange) lifecycle.onStop(await watchFunctions(buildOptions));

  const { parameters, secrets } = getFunctionsSettings(smtpUrl);
  await writeDotenvFile(path.join(outputDirectory, '.env.local'), parameters);
  await writeDotenvFile(path.join(outputDirectory, '.secret.local'), secrets);

  const { exitCode } = await startEmulators(lifecycle, {
    ...emulatorOptions,
    emulatorNames: ['auth', 'firestore', 'functions'],
  });
  return { exitCode, smtpUrl };
}
