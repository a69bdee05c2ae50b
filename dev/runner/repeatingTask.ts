import { setTimeout as sleep } from 'node:timers/promises';

import type { Lifecycle } from './lifecycle';

/** Runs `runTask` until the lifecycle stops. A run starts only after the previous one has ended. */
export function startRepeatingTask(
  lifecycle: Lifecycle,
  name: string,
  intervalMs: number,
  runTask: (signal: AbortSignal) => Promise<void>,
): void {
  const controller = new AbortController();
  const { signal } = controller;
  lifecycle.onStop(() => controller.abort());

  async function runUntilAborted() {
    while (!signal.aborted) {
      await runTask(signal).catch((error: Error) => {
        if (!signal.aborted) console.error(`[${name}] ${error.message}`);
      });
      await sleep(intervalMs, undefined, { ref: false });
    }
  }
  void runUntilAborted();
}
