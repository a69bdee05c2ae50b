import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, context, type BuildOptions, type Metafile } from 'esbuild';

import backendPackage from '../package.json';

const BACKEND_DIRECTORY = path.resolve(__dirname, '..');

/**
 * Installed by the deployment; every other package is bundled. Only sign-in loads nodemailer, and
 * in the bundle each function would parse it at start.
 */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions', 'nodemailer'] as const;

interface FunctionsBuildOptions {
  entryPoint: string;
  outputDirectory: string;
}

function getEsbuildOptions({ entryPoint, outputDirectory }: FunctionsBuildOptions): BuildOptions {
  return {
    absWorkingDir: path.dirname(BACKEND_DIRECTORY),
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
    // The address data stays in files of its own, so a function that needs none parses none.
    loader: { '.generated.json': 'copy' },
    assetNames: '[name]',
    sourcemap: true,
    logLevel: 'warning',
  };
}

/** Bundles an entry into a directory that deploys by itself, without the npm workspace. */
export async function buildFunctions(options: FunctionsBuildOptions): Promise<Metafile> {
  const { metafile } = await build({ ...getEsbuildOptions(options), metafile: true });
  const manifest = {
    name: 'farelane-functions',
    private: true,
    main: 'index.js',
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, backendPackage.dependencies[name]]),
    ),
  };
  await writeFile(
    path.join(options.outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
  return metafile;
}

/** Rebuilds the bundle whenever a source file changes. Returns the function that stops it. */
export async function watchFunctions(options: FunctionsBuildOptions): Promise<() => Promise<void>> {
  const buildContext = await context(getEsbuildOptions(options));
  await buildContext.watch();
  return () => buildContext.dispose();
}
