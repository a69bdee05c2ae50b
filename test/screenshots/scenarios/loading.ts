import type { Page } from 'playwright-core';

import { createOperator, createRider } from '../../support/actors/actors';
import { createBooking } from '../../support/actors/bookings';
import { pressButton } from '../riderSteps';
import type { Scenario } from '../scenario';

/** Leaves every later query of `collectionId` unanswered. */
const stallQueries = (page: Page, collectionId: string) =>
  page.route(/Listen\/channel/, async (route) => {
    const body = decodeURIComponent(route.request().postData() ?? '');
    if (!body.includes(`"collectionId":"${collectionId}"`)) await route.continue();
  });

export const scenario: Scenario = async ({ openApp, capture }) => {
  async function captureSkeleton(page: Page, stateName: string) {
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
    await capture(page, stateName);
  }

  let page = await openApp({ user: await createRider() });
  await stallQueries(page, 'requests');
  await page.reload();
  await captureSkeleton(page, 'rider-home');

  page = await openApp({ user: (await createBooking('quoted')).rider });
  await page.getByText('Open · 1 quote').waitFor();
  await stallQueries(page, 'quotes');
  await pressButton(page, /From Koramangala/);
  await captureSkeleton(page, 'quote-board');

  page = await openApp({ user: await createOperator() });
  await stallQueries(page, 'requests');
  await page.reload();
  await captureSkeleton(page, 'feed');
};
