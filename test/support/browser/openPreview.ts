import type { Browser, BrowserContext, Page } from 'playwright-core';

import type { Actor } from '../actors/actors';
import { getPreviewUrl } from '../emulators/addresses';

export interface PreviewOptions {
  /** Starts signed in. */
  user?: Actor;
  /** Options of the preview's stand-ins, as in `location=blocked`. */
  query?: string;
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const AUTH_STORAGE_KEY = 'firebase:authUser:demo-api-key:[DEFAULT]';

/** The emulator keeps a closed tab's listeners, and runs their queries again after every write. */
function endListenersOnClose(context: BrowserContext): void {
  const channelUrls = new Set<string>();
  context.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    if (pathname.endsWith('/Listen/channel') && searchParams.has('SID')) {
      channelUrls.add(`${origin}${pathname}?VER=8&SID=${searchParams.get('SID')}&RID=0`);
    }
  });
  context.on('close', () => {
    void Promise.allSettled([...channelUrls].map((url) => fetch(`${url}&TYPE=terminate`)));
  });
}

/** Opens the browser preview as a phone of its own. */
export async function openPreview(
  browser: Browser,
  { user, query = '' }: PreviewOptions = {},
): Promise<Page> {
  const context = await browser.newContext({ viewport: PHONE_VIEWPORT, deviceScaleFactor: 2 });
  context.setDefaultTimeout(60_000);
  endListenersOnClose(context);
  const page = await context.newPage();
  if (user) {
    const storedUser = JSON.stringify(user.client.auth.currentUser?.toJSON());
    await page.addInitScript(([key, value]) => sessionStorage.setItem(key, value), [
      AUTH_STORAGE_KEY,
      storedUser,
    ] as const);
  }
  await page.goto(`${getPreviewUrl()}/?${query}`);
  return page;
}
