import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/runner/constants';
import { createRunDirectory, createTemporaryDirectory } from '../../dev/runner/emulators';
import { runExpo } from '../../dev/runner/expo';
import { createLifecycle } from '../../dev/runner/lifecycle';
import { findDevelopmentSources } from './findDevelopmentSources';

const lifecycle = createLifecycle();
let outputDirectory;

beforeAll(async () => {
  outputDirectory = await createRunDirectory(lifecycle);
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  await runExpo(lifecycle, {
    projectDirectory: path.join(ROOT_DIRECTORY, 'frontend'),
    cliArguments: [
      'export',
      '--platform=ios',
      '--platform=android',
      '--source-maps',
      `--output-dir=${outputDirectory}`,
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    // A cache of its own: a later release build must not reuse modules with these settings inlined.
    environment: { NODE_ENV: 'production', TMPDIR: await createTemporaryDirectory(lifecycle) },
  });
});

afterAll(() => lifecycle.stop());

async function readSourcePaths(platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(path.join(bundleDirectory, sourceMapName), 'utf8'));
  return sources.map((source) => source.replace(/^\//, ''));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('lists the app by its path in the repository', async () => {
    expect(await readSourcePaths(platform)).toContain('frontend/src/App.tsx');
  });

  test('holds nothing from dev/ or test/', async () => {
    expect(findDevelopmentSources(await readSourcePaths(platform))).toEqual([]);
  });

  test('holds no server or browser code', async () => {
    const pattern = /^backend\/|node_modules\/(firebase-admin|react-native-web)\//;
    expect((await readSourcePaths(platform)).filter((source) => pattern.test(source))).toEqual([]);
  });
});
