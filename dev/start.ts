// `npm run dev`, `npm run dev:lan` and `npm run dev:backend`.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createServiceContext } from '../backend/src/functions/createServiceContext';
import { createSmtpGateway } from '../backend/src/gateways/mailGateway';
import { developmentGateways } from './backend/gateways';
import { findSignInCode, type InboxMessage } from './inbox/inboxPage';
import { getAdminEnvironment, getFunctionsUrl, startBackend } from './runner/backend';
import { waitForExit } from './runner/childProcess';
import { LOOPBACK_HOST, ROOT_DIRECTORY } from './runner/constants';
import { startDeadlineTimer } from './runner/deadlineTimer';
import { createRunDirectory } from './runner/emulators';
import { getLanAddress } from './runner/lanAddress';
import { runScript } from './runner/lifecycle';
import { startMetroServers } from './runner/metro';
import { assertPortsFree, DEV_APP_PORTS, DEV_BACKEND_PORTS as ports } from './runner/ports';
import { assertEmulatorPrerequisites } from './runner/prerequisites';
import { printSection, printTestCards, printTestLogins } from './runner/summary';
import { seedDatabase } from './seed/seedDatabase';
import { startSimulation } from './simulation/startSimulation';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev-data');

function parseFlags() {
  const flag = { type: 'boolean', default: false } as const;
  return parseArgs({ options: { lan: flag, 'backend-only': flag, 'no-simulation': flag } }).values;
}

function printSignInCode({ to, text }: InboxMessage): void {
  console.log(`[inbox] ${to}: ${findSignInCode(text) ?? text}`);
}

runScript(async (lifecycle) => {
  const flags = parseFlags();
  const hasApp = !flags['backend-only'];
  const host = flags.lan ? '0.0.0.0' : LOOPBACK_HOST;
  const publicHost = flags.lan ? getLanAddress() : LOOPBACK_HOST;
  const getUrl = (port: number) => `http://${publicHost}:${port}`;

  assertEmulatorPrerequisites();
  await assertPortsFree(hasApp ? { ...ports, ...DEV_APP_PORTS } : ports, host);
  Object.assign(process.env, getAdminEnvironment(ports));

  console.log('Starting the Firebase emulators...');
  if (hasApp) await mkdir(DATA_DIRECTORY, { recursive: true });
  const backend = await startBackend(lifecycle, {
    runDirectory: await createRunDirectory(lifecycle),
    host,
    ports,
    dataDirectory: hasApp ? DATA_DIRECTORY : undefined,
    rebuildOnChange: true,
    onMessage: printSignInCode,
  });
  lifecycle.onStop(() => console.log('\nStopping...'));
  const exits = [waitForExit('The Firebase CLI', backend.exitCode)];

  if (hasApp) {
    exits.push(...startMetroServers(lifecycle, publicHost, flags.lan));
    const context = createServiceContext(developmentGateways);
    await seedDatabase(context);
    if (!flags['no-simulation']) {
      const mail = createSmtpGateway(backend.smtpUrl, 'simulation@example.test');
      await startSimulation(lifecycle, { context, ports, mail });
    }
    printSection('App', [
      ['Browser preview', getUrl(DEV_APP_PORTS.preview)],
      ['Metro, for a phone', getUrl(DEV_APP_PORTS.metro)],
    ]);
    printTestLogins();
  }
  // Started after the seed, whose back-dated requests it would otherwise expire.
  startDeadlineTimer(lifecycle, getFunctionsUrl(ports));
  printTestCards();
  printSection('Backend', [
    ['Inbox', getUrl(ports.inbox)],
    ['Share page', `${getUrl(ports.share)}/share/{shareToken}`],
    ['Auth', getUrl(ports.auth)],
    ['Firestore', getUrl(ports.firestore)],
    ['Functions', getUrl(ports.functions)],
  ]);
  console.log('\nFarelane is running. Ctrl-C stops everything.\n');
  await Promise.race(exits);
});
