import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../runner/constants';
import type { Lifecycle } from '../runner/lifecycle';
import { listenOnPort, startHttpServer } from '../runner/ports';
import { renderInboxPage, type InboxMessage } from './inboxPage';

function createSmtpServer(receiveMessage: (message: InboxMessage) => void): SMTPServer {
  return new SMTPServer({
    // smtp-server's default certificate has expired, and this server listens on loopback only.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo) receiveMessage({ to: address, text });
        callback();
      }, callback);
    },
  });
}

/** Receives mail over SMTP. Serves it as a page at `/`, and as JSON, newest first, at `/messages`. */
export async function startInbox(
  lifecycle: Lifecycle,
  httpPort: number,
  host: string,
  onMessage?: (message: InboxMessage) => void,
): Promise<{ smtpUrl: string; httpPort: number }> {
  const messages: InboxMessage[] = [];

  const smtpServer = createSmtpServer((message) => {
    messages.unshift(message);
    onMessage?.(message);
  });
  smtpServer.on('error', (error) => console.error(`[inbox] ${error.message}`));
  lifecycle.onStop(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  const smtpPort = await listenOnPort(smtpServer.server, 0, LOOPBACK_HOST);

  const httpServer = createServer((request, response) => {
    if (request.url === '/messages') {
      response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(messages));
    } else if (request.url === '/') {
      response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' });
      response.end(renderInboxPage(messages));
    } else {
      response.writeHead(404).end('Not found');
    }
  });

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
    httpPort: await startHttpServer(lifecycle, httpServer, httpPort, host),
  };
}
