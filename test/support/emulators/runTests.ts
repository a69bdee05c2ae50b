// `npm test`: starts what the selected test files need, runs Jest, and stops everything.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { startProcess } from '../../../dev/runner/childProcess';
import { PROJECT_ID, ROOT_DIRECTORY } from '../../../dev/runner/constants';
import { runScript } from '../../../dev/runner/lifecycle';
import { assertIndexesDeclared } from './indexUsage';
import { startTestEnvironment, type EnvironmentLevel } from './startTestEnvironment';

const JEST_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/jest/bin/jest.js');

/** The directories under test/ that need an environment, highest level first. */
const REQUIREMENTS: { level: EnvironmentLevel; directories: string[] }[] = [
  { level: 'preview', directories: ['browser'] },
  { level: 'backend', directories: ['acceptance', 'callables'] },
  { level: 'database', directories: ['integration', 'rules'] },
];

function listTestFiles(jestArguments: string[]): string[] {
  const filterArguments = jestArguments.filter(
    (argument) => !/^--(watch|json|outputFile=)/.test(argument),
  );
  const listArguments = [JEST_CLI_PATH, ...filterArguments, '--listTests'];
  return spawnSync(process.execPath, listArguments, { encoding: 'utf8' }).stdout.split('\n');
}

function getRequiredLevel(testFiles: string[]): EnvironmentLevel | undefined {
  const hasTestsIn = (directory: string) =>
    testFiles.some((file) => file.startsWith(path.join(ROOT_DIRECTORY, 'test', directory, '/')));
  return REQUIREMENTS.find(({ directories }) => directories.some(hasTestsIn))?.level;
}

runScript(async (lifecycle) => {
  const jestArguments = process.argv.slice(2);
  const level = getRequiredLevel(listTestFiles(jestArguments));
  if (level) {
    console.error(`Starting the test environment (${level})...`);
    await startTestEnvironment(lifecycle, level);
  }
  const exitCode = await startProcess(
    lifecycle,
    process.execPath,
    [JEST_CLI_PATH, ...jestArguments],
    {
      stdio: 'inherit',
    },
  ).exitCode;
  if (level) await assertIndexesDeclared(PROJECT_ID);
  return exitCode;
});
