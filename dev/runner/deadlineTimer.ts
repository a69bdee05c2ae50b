import type { Lifecycle } from './lifecycle';
import { startRepeatingTask } from './repeatingTask';

/** Shorter than production's minute, so that a deadline shows soon after it passes. */
const INTERVAL_MS = 15_000;

/** Stands in for Cloud Scheduler. */
export function startDeadlineTimer(lifecycle: Lifecycle, functionsUrl: string): void {
  startRepeatingTask(lifecycle, 'deadlines', INTERVAL_MS, async (signal) => {
    const response = await fetch(`${functionsUrl}/processDeadlines`, { method: 'POST', signal });
    if (!response.ok) throw new Error(`processDeadlines answered with status ${response.status}`);
  });
}
