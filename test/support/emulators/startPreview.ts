import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { LOOPBACK_HOST, ROOT_DIRECTORY } from '../../../dev/runner/constants';
import { createTemporaryDirectory } from '../../../dev/runner/emulators';
import { runExpo } from '../../../dev/runner/expo';
import type { Lifecycle } from '../../../dev/runner/lifecycle';
import { startHttpServer } from '../../../dev/runner/ports';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.png': 'image/png',
};

function createStaticServer(directory: string) {
  return createServer(async (request, response) => {
    const { pathname } = new URL(`http://preview${request.url}`);
    // A path without an extension is a route of the single-page app.
    const filePath = path.join(directory, path.extname(pathname) ? pathname : 'index.html');
    const content = await readFile(filePath).catch(() => null);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(content ? 200 : 404, { 'Content-Type': contentType }).end(content);
  });
}

/** Exports dev/preview with the addresses in `process.env`, serves it, and returns its URL. */
export async function startPreview(lifecycle: Lifecycle, outputDirectory: string): Promise<string> {
  await runExpo(lifecycle, {
    projectDirectory: path.join(ROOT_DIRECTORY, 'dev/preview'),
    cliArguments: ['export', '--platform', 'web', '--output-dir', outputDirectory],
    // An export inlines the ports, and Metro's cache in TMPDIR would keep an earlier run's.
    environment: { TMPDIR: await createTemporaryDirectory(lifecycle) },
  });
  const server = createStaticServer(outputDirectory);
  return `http://${LOOPBACK_HOST}:${await startHttpServer(lifecycle, server, 0, LOOPBACK_HOST)}`;
}
