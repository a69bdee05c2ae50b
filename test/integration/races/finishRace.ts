import { CommandError } from '@farelane/domain';

import type { TestBackend } from '../../support/backend/openTestBackend';
import { assertInvariants } from '../../support/model/invariants';
import { readDatabaseState } from '../../support/model/readDatabaseState';

/**
 * Waits for calls that are already running, and checks the invariants. Returns "succeeded" or the
 * reason of the refusal for each call.
 */
export async function finishRace(
  backend: TestBackend,
  calls: Promise<unknown>[],
): Promise<string[]> {
  const results = await Promise.allSettled(calls);
  assertInvariants(await readDatabaseState(backend));
  return results.map((result) => {
    if (result.status === 'fulfilled') return 'succeeded';
    if (result.reason instanceof CommandError) return result.reason.reason;
    throw result.reason;
  });
}
