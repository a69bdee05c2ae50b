import { execFileSync } from 'node:child_process';
import { mkdir, readdir, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import { buildFunctions } from '../../backend/scripts/buildFunctions';
import { ROOT_DIRECTORY } from '../../dev/runner/constants';
import { createTemporaryDirectory } from '../../dev/runner/emulators';
import { createLifecycle } from '../../dev/runner/lifecycle';
import { findDevelopmentSources } from './findDevelopmentSources';

const lifecycle = createLifecycle();

afterAll(() => lifecycle.stop());

async function buildOutsideWorkspace(entryPath) {
  const outputDirectory = await createTemporaryDirectory(lifecycle);
  const entryPoint = path.join(ROOT_DIRECTORY, entryPath);
  const metafile = await buildFunctions({ entryPoint, outputDirectory });
  return { outputDirectory, sourcePaths: Object.keys(metafile.inputs) };
}

/** Gives the bundle the packages that its package.json declares, as a deployment does. */
async function linkDeclaredDependencies(directory) {
  const { dependencies } = JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8'));
  await mkdir(path.join(directory, 'node_modules'));
  for (const name of Object.keys(dependencies)) {
    const packagePath = path.join('node_modules', name);
    await symlink(path.join(ROOT_DIRECTORY, packagePath), path.join(directory, packagePath));
  }
}

test('the production bundle holds nothing from dev/ or test/', async () => {
  const { sourcePaths } = await buildOutsideWorkspace('backend/src/index.ts');
  expect(findDevelopmentSources(sourcePaths)).toEqual([]);
});

test('the same check finds the payment fake in the development bundle', async () => {
  const { sourcePaths } = await buildOutsideWorkspace('dev/backend/index.ts');
  expect(findDevelopmentSources(sourcePaths)).toContain('test/fakes/fakePaymentGateway.ts');
});

test('the production bundle loads outside the workspace and exports every function', async () => {
  const { outputDirectory } = await buildOutsideWorkspace('backend/src/index.ts');
  await linkDeclaredDependencies(outputDirectory);

  const exportNames = execFileSync(
    process.execPath,
    ['--print', 'JSON.stringify(Object.keys(require("./")).sort())'],
    { cwd: outputDirectory, env: { METADATA_SERVER_DETECTION: 'none' }, encoding: 'utf8' },
  );

  expect(JSON.parse(exportNames)).toEqual([
    'processDeadlines',
    'requestCode',
    'routeDistance',
    'runCommand',
    'searchAddress',
    'serveSharePage',
    'verifyCode',
  ]);
});

test('the address data is copied beside the production bundle', async () => {
  const { outputDirectory } = await buildOutsideWorkspace('backend/src/index.ts');
  const dataFiles = await readdir(path.join(ROOT_DIRECTORY, 'backend/data/generated'));
  expect(await readdir(outputDirectory)).toEqual(expect.arrayContaining(dataFiles));
});
