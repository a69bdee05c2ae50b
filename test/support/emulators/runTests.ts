// `npm test`: starts what the selected test files need, runs Jest, and stops everything.
import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import { startProcess } from '../../../dev/runner/childProcess';
import { PROJECT_ID, ROOT_DIRECTORY } from '../../../dev/runner/constants';
import { type Lifecycle, runScript } from '../../../dev/runner/lifecycle';
import { assertIndexesDeclared } from './indexUsage';
import { startTestEnvironment, type EnvironmentLevel } from './startTestEnvironment';

const JEST_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/jest/bin/jest.js');

/** Together, every project of jest.config.js. */
const PROJECT_GROUPS = [
  ['acceptance-ios'],
  ['acceptance-android'],
  ['integration', 'rules'],
  ['browser', 'callables', 'component', 'unit'],
];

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

async function runJest(lifecycle: Lifecycle, jestArguments: string[]): Promise<number> {
  const level = getRequiredLevel(listTestFiles(jestArguments));
  if (level) {
    console.error(`Starting the test environment (${level})...`);
    await startTestEnvironment(lifecycle, level);
  }
  const cliArguments = [JEST_CLI_PATH, ...jestArguments];
  // The emulator runs every open listener's query after each write, so apps that share it slow
  // each other down by more than a second worker gains.
  const hasWorkerCount = jestArguments.some((argument) => argument.startsWith('--maxWorkers'));
  if (level && !hasWorkerCount) cliArguments.push('--maxWorkers=1');

  const exitCode = await startProcess(lifecycle, process.execPath, cliArguments, {
    stdio: 'inherit',
  }).exitCode;
  if (level) await assertIndexesDeclared(PROJECT_ID);
  return exitCode;
}

/** Runs every project, in groups that each have emulators of their own. */
async function runAllGroups(): Promise<number> {
  const commands = PROJECT_GROUPS.map((projects) => ({
    name: projects[0],
    command: `npm test --silent -- --selectProjects ${projects.join(' ')}`,
  }));
  const { result } = concurrently(commands, { maxProcesses: availableParallelism() });
  return result.then(
    () => 0,
    () => 1,
  );
}

runScript((lifecycle) => {
  const jestArguments = process.argv.slice(2);
  return jestArguments.length > 0 ? runJest(lifecycle, jestArguments) : runAllGroups();
});
