import { setTimeout as sleep } from 'node:timers/promises';

import type { Lifecycle } from './lifecycle';

/** Shorter than production's minute, so that a deadline shows soon after it passes. */
const INTERVAL_MS = 15_000;

async function requestRun(functionsUrl: string, signal: AbortSignal): Promise<void> {
  const response = await fetch(`${functionsUrl}/processDeadlines`, { method: 'POST', signal });
  if (!response.ok) throw new Error(`processDeadlines answered with status ${response.status}`);
}

/** Stands in for Cloud Scheduler. A run starts only after the previous one has ended. */
export function startDeadlineTimer(lifecycle: Lifecycle, functionsUrl: string): void {
  const controller = new AbortController();
  const { signal } = controller;
  lifecycle.onStop(() => controller.abort());

  async function runUntilAborted() {
    while (!signal.aborted) {
      await requestRun(functionsUrl, signal).catch((error: Error) => {
        if (!signal.aborted) console.error(`[deadlines] ${error.message}`);
      });
      await sleep(INTERVAL_MS, undefined, { ref: false });
    }
  }
  void runUntilAborted();
}
