import fc from 'fast-check';

import { executeCommand } from '../../../backend/src/services/executeCommand';
import { openTestBackend, type TestBackend } from '../backend/openTestBackend';
import { buildOperatorDetails } from '../builders/inputs';
import { chooseStep, type Step } from './chooseStep';
import { ADMIN_ID } from './commandModel';
import { assertInvariants } from './invariants';
import { type DatabaseState, readDatabaseState } from './readDatabaseState';
import { settleBackend } from './settleBackend';

/** Long enough for several trips, and short enough to keep the database small. */
const SEQUENCE_LENGTH = 100;

export interface ModelTestReport {
  stepCount: number;
  /** How often each command or other step ended in each way: "succeeded" or a refusal's reason. */
  outcomeCounts: Record<string, Record<string, number>>;
  /** The settled state at the end of each sequence. */
  finalStates: DatabaseState[];
}

// Without a bias towards small numbers, which would distort the weights.
const createIndexArbitrary = (length: number) => fc.noBias(fc.nat(length - 1));

/** With fixed ids, because queries return documents in the order of their ids. */
async function createUsers({ context, collections }: TestBackend): Promise<void> {
  await context.auth.createUser({ uid: ADMIN_ID });
  await context.auth.setCustomUserClaims(ADMIN_ID, { admin: true });
  const createProfile = (callerId: string, roleFields: object) =>
    executeCommand({ ...context, callerId, hasAdminClaim: false }, 'createProfile', {
      name: 'Asha Rao',
      phone: '+919100000001',
      ...roleFields,
    });

  for (const riderId of ['rider-a', 'rider-b']) await createProfile(riderId, { role: 'rider' });
  for (const operatorId of ['operator-a', 'operator-b', 'operator-c']) {
    await createProfile(operatorId, { role: 'operator', operator: buildOperatorDetails() });
    await collections.operatorProfiles.doc(operatorId).update({ status: 'approved' });
  }
}

async function runSequence(generate: fc.GeneratorValue, report: ModelTestReport): Promise<void> {
  const pickItem = <Item>(items: readonly Item[]) =>
    items[generate(createIndexArbitrary, items.length)] as Item;
  const backend = openTestBackend();
  const trace: string[] = [];
  try {
    await createUsers(backend);
    let state = await readDatabaseState(backend);
    let step: Step | undefined;
    for (let stepIndex = 0; stepIndex < SEQUENCE_LENGTH; stepIndex += 1) {
      const newId = `step-${stepIndex}`;
      step = await chooseStep({ ...state, backend, now: backend.clock.now, newId, pickItem }, step);
      trace.push(`${stepIndex}. ${step.description}`);
      const outcome = await step.execute();
      trace.push(`   ${outcome}`);

      const previousState = state;
      state = await readDatabaseState(backend);
      assertInvariants(state, previousState);

      const counts = (report.outcomeCounts[step.name] ??= {});
      counts[outcome] = (counts[outcome] ?? 0) + 1;
      report.stepCount += 1;
    }
    report.finalStates.push(await settleBackend(backend));
  } catch (error) {
    throw new Error(`${String(error)}\nafter these steps:\n${trace.join('\n')}`, { cause: error });
  } finally {
    await backend.close();
  }
}

/**
 * Runs at least `stepCount` random steps against the Firestore and Auth emulators, in sequences that
 * each start on an empty database. Rejects, with the steps taken, when an invariant is violated or a
 * command fails without a named refusal. Needs no test runner.
 */
export async function runModelTest(stepCount: number, seed: number): Promise<ModelTestReport> {
  const report: ModelTestReport = { stepCount: 0, outcomeCounts: {}, finalStates: [] };
  await fc.assert(
    fc.asyncProperty(fc.gen(), (generate) => runSequence(generate, report)),
    // Shrinking would replay hundreds of sequences against the emulator.
    { seed, numRuns: Math.ceil(stepCount / SEQUENCE_LENGTH), endOnFailure: true },
  );
  return report;
}
