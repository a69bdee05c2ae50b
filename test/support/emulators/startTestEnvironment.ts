import path from 'node:path';

import { getAdminEnvironment, getFunctionsUrl, startBackend } from '../../../dev/runner/backend';
import { LOOPBACK_HOST } from '../../../dev/runner/constants';
import { createRunDirectory, startEmulators } from '../../../dev/runner/emulators';
import { getAppEnvironment } from '../../../dev/runner/expo';
import type { Lifecycle } from '../../../dev/runner/lifecycle';
import { findFreePorts } from '../../../dev/runner/ports';
import { assertEmulatorPrerequisites, findChromium } from '../../../dev/runner/prerequisites';
import { startPreview } from './startPreview';

/**
 * Each level includes those before it. `database`: Firestore and Auth. `backend`: Functions, the
 * inbox and the share page. `preview`: an exported build of dev/preview.
 */
export type EnvironmentLevel = 'database' | 'backend' | 'preview';

/**
 * Starts an empty environment on free ports, and adds its addresses to `process.env`, where the
 * Firebase SDKs, `addresses.ts` and child processes read them.
 */
export async function startTestEnvironment(
  lifecycle: Lifecycle,
  level: EnvironmentLevel,
  functionsEntryPoint?: string,
): Promise<void> {
  assertEmulatorPrerequisites();
  if (level === 'preview') findChromium();

  const host = LOOPBACK_HOST;
  const runDirectory = await createRunDirectory(lifecycle);
  const ports = await findFreePorts(['auth', 'firestore', 'functions', 'share', 'inbox']);
  const options = { runDirectory, host, ports };
  Object.assign(process.env, getAdminEnvironment(ports));

  if (level === 'database') {
    await startEmulators(lifecycle, { ...options, emulatorNames: ['auth', 'firestore'] });
    return;
  }

  Object.assign(process.env, getAppEnvironment(host, ports), {
    FARELANE_FUNCTIONS_URL: getFunctionsUrl(ports),
    FARELANE_INBOX_URL: `http://${host}:${ports.inbox}`,
    FARELANE_SHARE_URL: `http://${host}:${ports.share}`,
  });
  const [previewUrl] = await Promise.all([
    level === 'preview' ? startPreview(lifecycle, path.join(runDirectory, 'preview')) : null,
    startBackend(lifecycle, {
      ...options,
      entryPoint: functionsEntryPoint,
      rebuildOnChange: false,
    }),
  ]);
  if (previewUrl) process.env.FARELANE_PREVIEW_URL = previewUrl;
}
