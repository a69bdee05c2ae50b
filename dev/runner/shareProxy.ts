import { createServer, request as sendRequest } from 'node:http';

import firebaseConfig from '../../firebase.json';
import type { Lifecycle } from './lifecycle';
import { startHttpServer } from './ports';

function findRewrite(pathname: string) {
  return firebaseConfig.hosting.rewrites.find(({ source }) =>
    source.endsWith('/**') ? pathname.startsWith(source.replace('**', '')) : pathname === source,
  );
}

/** Applies the Hosting rewrites of firebase.json: the function sees the whole request path. */
export function startShareProxy(
  lifecycle: Lifecycle,
  functionsUrl: string,
  port: number,
  host: string,
): Promise<number> {
  const server = createServer((request, response) => {
    // Parsing resolves dot segments, which could otherwise select another function.
    const { pathname, search } = new URL(`http://hosting${request.url}`);
    const rewrite = findRewrite(pathname);
    if (!rewrite) {
      response.writeHead(404).end('Not found');
      return;
    }

    const functionRequest = sendRequest(
      `${functionsUrl}/${rewrite.function.functionId}${pathname}${search}`,
      { method: request.method, headers: request.headers },
      (functionResponse) => {
        response.writeHead(functionResponse.statusCode ?? 502, functionResponse.headers);
        functionResponse.pipe(response);
      },
    );
    functionRequest.on('error', (error) => {
      if (!response.headersSent) response.writeHead(502);
      response.end(`The Functions emulator did not answer: ${error.message}`);
    });
    request.pipe(functionRequest);
  });
  return startHttpServer(lifecycle, server, port, host);
}
