import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { createInterface } from 'node:readline';

import { SetupError, type Lifecycle } from './lifecycle';

const SHUTDOWN_TIMEOUT_MS = 30_000;

interface ManagedProcess {
  child: ChildProcess;
  exitCode: Promise<number>;
}

/** Starts a process that `lifecycle` interrupts, and kills if it outlasts the shutdown timeout. */
export function startProcess(
  lifecycle: Lifecycle,
  command: string,
  commandArguments: string[],
  options: SpawnOptions,
): ManagedProcess {
  const child = spawn(command, commandArguments, options);
  const exitCode = new Promise<number>((resolve, reject) => {
    child.once('exit', (code) => resolve(code ?? 1));
    child.once('error', reject);
  });

  lifecycle.onStop(async () => {
    child.kill('SIGINT');
    const killTimer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
    await exitCode.finally(() => clearTimeout(killTimer));
  });
  return { child, exitCode };
}

export function forEachOutputLine(child: ChildProcess, handleLine: (line: string) => void): void {
  for (const input of [child.stdout, child.stderr]) {
    if (input) createInterface({ input }).on('line', handleLine);
  }
}

/** Resolves when a long-running process exits cleanly, and rejects when it fails. */
export async function waitForExit(processName: string, exitCode: Promise<number>): Promise<void> {
  const code = await exitCode;
  if (code !== 0) throw new SetupError(`${processName} exited with code ${code}.`);
}
