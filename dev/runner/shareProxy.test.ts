import { createServer } from 'node:http';

import { createLifecycle } from './lifecycle';
import { startHttpServer } from './ports';
import { startShareProxy } from './shareProxy';

const HOST = '127.0.0.1';
const lifecycle = createLifecycle();
let shareUrl;

beforeAll(async () => {
  const functionsServer = createServer((request, response) =>
    response.writeHead(410).end(request.url),
  );
  const functionsPort = await startHttpServer(lifecycle, functionsServer, 0, HOST);
  const sharePort = await startShareProxy(lifecycle, `http://${HOST}:${functionsPort}`, 0, HOST);
  shareUrl = `http://${HOST}:${sharePort}`;
});

afterAll(() => lifecycle.stop());

test.each(['/share/abc?format=json', '/delete-account'])(
  'passes %s to serveSharePage',
  async (path) => {
    expect(await (await fetch(shareUrl + path)).text()).toBe(`/serveSharePage${path}`);
  },
);

test("returns the function's status", async () => {
  expect((await fetch(`${shareUrl}/share/abc`)).status).toBe(410);
});

test('answers 404 for a path without a rewrite', async () => {
  expect((await fetch(`${shareUrl}/runCommand`)).status).toBe(404);
});
