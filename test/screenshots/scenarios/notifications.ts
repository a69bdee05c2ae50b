import { DAY_MS } from '@farelane/domain';

import { createRider } from '../../support/actors/actors';
import { createBooking } from '../../support/actors/bookings';
import { writeNotification } from '../../support/actors/notifications';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const rider = await createRider();
  let page = await openApp({ user: rider, query: 'notifications=undetermined' });
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByText('No notifications yet').waitFor();
  await capture(page, 'empty-with-prompt');
  await page.getByRole('button', { name: 'Allow notifications' }).click();

  await writeNotification(rider.id, {
    kind: 'requestExpired',
    title: 'Request expired with no quotes',
    at: Date.now() - DAY_MS,
    read: true,
  });
  await createBooking('arrived', { rider });
  await page.getByRole('button', { name: 'Dismiss', exact: true }).waitFor({ state: 'hidden' });
  await capture(page, 'list');

  page = await openApp({ user: rider, query: 'notifications=blocked' });
  await page.getByRole('button', { name: /^Notifications, \d unread/ }).waitFor();
  await createBooking('quoted', { rider });
  await page.getByText('New quote').waitFor();
  await capture(page, 'toast');

  await page.getByRole('button', { name: /^Notifications,/ }).click();
  await page.getByText('Request expired with no quotes').waitFor();
  await capture(page, 'permission-denied');

  await page.context().setOffline(true);
  await page.getByText('You’re offline').last().waitFor();
  await capture(page, 'offline');
};
