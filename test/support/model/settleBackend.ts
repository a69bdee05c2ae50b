import assert from 'node:assert/strict';

import { type EpochMs, HOUR_MS } from '@farelane/domain';

import { processDeadlines } from '../../../backend/src/services/deadlines/processDeadlines';
import type { TestBackend } from '../backend/openTestBackend';
import { assertInvariants } from './invariants';
import { type DatabaseState, readDatabaseState } from './readDatabaseState';

const MAX_RUN_COUNT = 20;

const listAttemptTimes = ({ payments }: DatabaseState): EpochMs[] =>
  payments.flatMap(({ nextAttemptAt }) => nextAttemptAt ?? []);

function assertNothingOverdue({ requests, trips }: DatabaseState, now: EpochMs): void {
  const overdueIds = [
    ...requests.filter(({ status, expiresAt }) => status === 'open' && expiresAt <= now),
    ...trips.filter(({ nextDeadlineAt }) => nextDeadlineAt !== null && nextDeadlineAt <= now),
  ].map(({ id }) => id);
  assert.ok(overdueIds.length === 0, `processDeadlines left overdue documents ${overdueIds}`);
}

/**
 * Runs `processDeadlines` at the next scheduled attempt, and then hourly, until no charge is
 * unresolved and no refund is due. The invariants then mean that the gateway holds exactly the
 * fares less the refunds.
 */
export async function settleBackend(backend: TestBackend): Promise<DatabaseState> {
  const { clock } = backend;
  let previousState = await readDatabaseState(backend);
  for (let runIndex = 0; runIndex < MAX_RUN_COUNT; runIndex += 1) {
    const delayMs = runIndex === 0 ? 0 : HOUR_MS;
    clock.set(Math.max(clock.now + delayMs, ...listAttemptTimes(previousState)));
    await processDeadlines(backend.context);

    const state = await readDatabaseState(backend);
    assertInvariants(state, previousState);
    assertNothingOverdue(state, clock.now);
    if (listAttemptTimes(state).length === 0) return state;
    previousState = state;
  }
  throw new Error(`Payments are still unsettled after ${MAX_RUN_COUNT} runs of processDeadlines`);
}
