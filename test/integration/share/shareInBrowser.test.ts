import { durations, MINUTE_MS } from '@farelane/domain';
import axe from 'axe-core';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { SAMPLE_NOW } from '../../support/builders/samples';
import { launchChromium } from '../../support/emulators/launchChromium';
import { createShareScenario, MADDUR, MANDYA } from './createShareScenario';

const REFRESH_INTERVAL_MS = 4000;

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(() => browser.close());

/** Opens a running trip near Maddur. The page's timers run only when the test advances them. */
async function openRunningTrip(options: BrowserContextOptions = {}) {
  const scenario = await createShareScenario({ status: 'inProgress', startedAt: SAMPLE_NOW });
  await scenario.addPing(MADDUR);
  const page = await browser.newPage({ viewport: { width: 320, height: 568 }, ...options });
  await page.clock.install({ time: SAMPLE_NOW });
  await page.clock.pauseAt(SAMPLE_NOW + MINUTE_MS);
  await page.goto(scenario.shareUrl);

  async function moveToMandya() {
    scenario.clock.advance(durations.pingInterval);
    await scenario.addPing(MANDYA);
  }
  return { ...scenario, page, moveToMandya };
}

async function expectTextAfterRefresh(page: Page, text: string) {
  await page.clock.runFor(REFRESH_INTERVAL_MS);
  await expect(page.getByText(text).waitFor()).resolves.toBeUndefined();
}

test('shows the position without JavaScript', async () => {
  const { shareUrl, addPing } = await createShareScenario({ status: 'inProgress' });
  await addPing(MADDUR);
  const page = await browser.newPage({ javaScriptEnabled: false });

  await page.goto(shareUrl);

  expect(await page.getByText('Near Maddur').isVisible()).toBe(true);
});

test('shows a new position after one refresh interval', async () => {
  const { page, moveToMandya } = await openRunningTrip();

  await moveToMandya();

  await expectTextAfterRefresh(page, 'Near Mandya');
});

test('keeps the focus across a refresh', async () => {
  const { page, moveToMandya } = await openRunningTrip();
  await page.getByRole('link', { name: 'Open in Maps' }).focus();

  await moveToMandya();
  await expectTextAfterRefresh(page, 'Near Mandya');

  expect(await page.evaluate('document.activeElement.id')).toBe('maps-link');
});

test('does not refresh while hidden', async () => {
  const { page } = await openRunningTrip();
  await page.evaluate(`
    Object.defineProperty(document, 'hidden', { value: true });
    window.fetchCount = 0;
    window.fetch = () => { window.fetchCount += 1; };
  `);

  await page.clock.runFor(MINUTE_MS);

  expect(await page.evaluate('fetchCount')).toBe(0);
});

test('stops showing the trip once the rider replaces the link', async () => {
  const { page, collections, shareToken } = await openRunningTrip();

  await collections.shareLinks.doc(shareToken).delete();

  await expectTextAfterRefresh(page, 'This link doesn’t work');
});

test('stops claiming to be live when the visitor is offline', async () => {
  const { page } = await openRunningTrip();

  await page.context().setOffline(true);

  await expectTextAfterRefresh(page, 'This may be out of date');
  expect(await page.getByText('Live', { exact: true }).isVisible()).toBe(false);
});

test('applies its stylesheet under the content security policy', async () => {
  const { page } = await openRunningTrip({ colorScheme: 'dark' });

  expect(await page.evaluate('getComputedStyle(document.body).backgroundColor')).toBe(
    'rgb(0, 0, 0)',
  );
});

test.each(['light', 'dark'] as const)('passes axe in the %s theme', async (colorScheme) => {
  const { page } = await openRunningTrip({ colorScheme });
  await page.clock.resume();
  await page.evaluate(axe.source);

  expect(await page.evaluate('axe.run().then(({ violations }) => violations)')).toEqual([]);
});
