import { readRows } from './support/readRows';
import { rulesSource, setUpRulesEnvironment } from './support/rulesEnvironment';
import { writeRows } from './support/writeRows';

interface CoverageNode {
  sourcePosition: { line: number };
  values?: { value: { boolValue?: boolean } }[];
}

const { projectId, getFirestore, resetDocuments } = setUpRulesEnvironment();

async function runAllowedOperations() {
  for (const [, allowedCallers, run] of readRows) {
    for (const caller of allowedCallers) await run(getFirestore(caller), caller);
  }
  for (const [, [caller], run] of writeRows) {
    if (!caller) continue;
    await run(getFirestore(caller), caller);
    await resetDocuments();
  }
}

/** The lines on which a whole condition starts that was true at least once. */
async function getGrantingLines(): Promise<number[]> {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}:ruleCoverage`,
  );
  const { report }: { report: CoverageNode[] } = await response.json();
  return report
    .filter(({ values = [] }) => values.some(({ value }) => value.boolValue))
    .map(({ sourcePosition }) => sourcePosition.line);
}

test('every allow rule grants an operation of the access matrix', async () => {
  const allowRules = rulesSource
    .split('\n')
    .map((text, index) => ({ line: index + 1, text: text.trim() }))
    .filter(({ text }) => text.startsWith('allow '));

  await runAllowedOperations();

  const grantingLines = await getGrantingLines();
  expect(allowRules).not.toHaveLength(0);
  expect(allowRules.filter(({ line }) => !grantingLines.includes(line))).toEqual([]);
});
