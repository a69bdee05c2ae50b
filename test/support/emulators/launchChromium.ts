import { chromium, type Browser } from 'playwright-core';

import { findChromium } from '../../../dev/runner/prerequisites';

/** Launches the installed Chromium, which can then resolve no host but this computer. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  });
}
