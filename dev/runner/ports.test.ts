import { createServer } from 'node:http';

import { createLifecycle } from './lifecycle';
import { assertPortsFree, startHttpServer } from './ports';

const HOST = '127.0.0.1';
const lifecycle = createLifecycle();

afterAll(() => lifecycle.stop());

test('a busy port is reported with its number and service', async () => {
  const port = await startHttpServer(lifecycle, createServer(), 0, HOST);
  await expect(assertPortsFree({ inbox: port }, HOST)).rejects.toThrow(
    `Port ${port} (inbox) is in use`,
  );
});
