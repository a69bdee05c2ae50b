import type { Browser, Page } from 'playwright-core';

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

/** In Chromium, a read of `matches` just after a change suppresses that list's change event. */
const MATCH_MEDIA_SCRIPT = `{
  const createList = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(createList(query), 'matches', { get: () => createList(query).matches });
}`;

/** Opens the browser preview as a phone of its own. */
export async function openPreview(
  browser: Browser,
  { user, query = '' }: PreviewOptions = {},
): Promise<Page> {
  const context = await browser.newContext({ viewport: PHONE_VIEWPORT, deviceScaleFactor: 2 });
  context.setDefaultTimeout(60_000);
  const page = await context.newPage();
  await page.addInitScript(MATCH_MEDIA_SCRIPT);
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
