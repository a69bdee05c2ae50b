import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import { forEachOutputLine, startProcess } from './childProcess';
import { PROJECT_ID, ROOT_DIRECTORY } from './constants';
import { createCliEnvironment, writeEmulatorConfig } from './emulatorConfig';
import { SetupError, type Lifecycle } from './lifecycle';
import type { BackendPorts } from './ports';

const READY_PATTERN = /All emulators ready/;
const LOAD_FAILURE_PATTERN = /Failed to load function definition/;
/** The CLI's errors, the functions' warnings and errors, and stack frames. */
const PROBLEM_PATTERN = /^⬢|"severity":"(WARNING|ERROR)"|Error:|^>?\s+at /;

export interface EmulatorOptions {
  emulatorNames: ('auth' | 'firestore' | 'functions')[];
  runDirectory: string;
  host: string;
  ports: BackendPorts;
  /** Data is imported from here and exported on exit. Without it the emulators start empty. */
  dataDirectory?: string;
}

async function createDirectory(lifecycle: Lifecycle, parentDirectory: string): Promise<string> {
  await mkdir(parentDirectory, { recursive: true });
  const directory = await mkdtemp(path.join(parentDirectory, 'farelane-'));
  lifecycle.onStop(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
  return directory;
}

/** Creates a directory for one run's builds, inside the workspace so that they resolve packages. */
export function createRunDirectory(lifecycle: Lifecycle): Promise<string> {
  return createDirectory(lifecycle, path.join(ROOT_DIRECTORY, 'artifacts/runs'));
}

export function createTemporaryDirectory(lifecycle: Lifecycle): Promise<string> {
  return createDirectory(lifecycle, tmpdir());
}

/** Resolves once the emulators accept requests. `exitCode` settles when the Firebase CLI exits. */
export async function startEmulators(
  lifecycle: Lifecycle,
  { emulatorNames, runDirectory, host, ports, dataDirectory }: EmulatorOptions,
): Promise<{ exitCode: Promise<number> }> {
  await writeEmulatorConfig(runDirectory, host, ports);
  const env = await createCliEnvironment(await createTemporaryDirectory(lifecycle));
  const dataArguments = dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : [];
  const { child, exitCode } = startProcess(
    lifecycle,
    'firebase',
    ['emulators:start', '--project', PROJECT_ID, '--only', emulatorNames.join(), ...dataArguments],
    // Detached, so that Ctrl-C reaches the CLI once: a second signal makes it abandon Java.
    { cwd: runDirectory, env, detached: true, stdio: ['ignore', 'pipe', 'pipe'] },
  );

  await new Promise<void>((resolve, reject) => {
    const startupLog: string[] = [];
    let isReady = false;
    const rejectWithLog = () =>
      reject(new SetupError(`${startupLog.join('\n')}\nThe Firebase emulators did not start.`));

    forEachOutputLine(child, (rawLine) => {
      const line = stripVTControlCharacters(rawLine);
      if (isReady) {
        if (PROBLEM_PATTERN.test(line)) console.error(`[emulators] ${line}`);
        return;
      }
      startupLog.push(line);
      if (LOAD_FAILURE_PATTERN.test(line)) rejectWithLog();
      isReady = READY_PATTERN.test(line);
      if (isReady) resolve();
    });
    exitCode.then(rejectWithLog, reject);
  });
  return { exitCode };
}
