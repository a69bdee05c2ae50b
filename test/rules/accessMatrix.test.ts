import type { FirestoreError } from 'firebase/firestore';

import type { Operation } from './support/accessRow';
import { readRows } from './support/readRows';
import { type Caller, callers, setUpRulesEnvironment } from './support/rulesEnvironment';
import { writeRows } from './support/writeRows';

const { getFirestore, resetDocuments } = setUpRulesEnvironment();

const getOutcome = (run: Operation, caller: Caller) =>
  run(getFirestore(caller), caller).then(
    () => 'allowed',
    (error: FirestoreError) => error.code,
  );

async function getOutcomeByCaller(run: Operation) {
  const entries = [];
  for (const caller of callers) entries.push([caller, await getOutcome(run, caller)]);
  return Object.fromEntries(entries);
}

const getExpectedOutcomeByCaller = (allowedCallers: readonly Caller[]) =>
  Object.fromEntries(
    callers.map((caller) => [
      caller,
      allowedCallers.includes(caller) ? 'allowed' : 'permission-denied',
    ]),
  );

describe('reads', () => {
  test.each(readRows)('%s: allowed only for %j', async (_title, allowedCallers, run) => {
    expect(await getOutcomeByCaller(run)).toEqual(getExpectedOutcomeByCaller(allowedCallers));
  });
});

describe('writes', () => {
  afterEach(resetDocuments);

  test.each(writeRows)('%s: allowed only for %j', async (_title, allowedCallers, run) => {
    expect(await getOutcomeByCaller(run)).toEqual(getExpectedOutcomeByCaller(allowedCallers));
  });
});
