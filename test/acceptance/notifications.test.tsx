import { HOUR_MS } from '@farelane/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createOperator, createRider } from '../support/actors/actors';
import { createBooking } from '../support/actors/bookings';
import { listDocuments, readDocument } from '../support/actors/database';
import { writeNotification } from '../support/actors/notifications';
import { waitUntilTextGone } from '../support/app/screenSteps';
import { renderApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/riderSteps';
import { buildQuoteInput } from '../support/builders/inputs';

const openList = () => pressButton(/^Notifications/);
const findBell = (unreadCount) =>
  screen.findByRole('button', { name: `Notifications, ${unreadCount} unread` });

const findQuoteFrom = (companyName) =>
  screen.findByRole('button', { name: new RegExp(`^Accept .* from ${companyName}`) });

const waitUntilAllRead = (userId) =>
  waitFor(async () =>
    expect(await listDocuments('notifications', { userId, read: false })).toEqual([]),
  );

async function writeNotifications(userId, count) {
  const now = Date.now();
  await Promise.all(
    Array.from({ length: count }, (_, index) =>
      writeNotification(userId, { title: `Update ${index + 1}`, at: now - index * HOUR_MS }),
    ),
  );
}

describe('the list', () => {
  test('opening a quote notification shows the Quote Board and marks it read', async () => {
    const { rider } = await createBooking('quoted');
    await renderApp({ user: rider });
    await openList();

    await pressButton(/^New quote/);

    expect(await findQuoteFrom('Tamarind Trail Cabs')).toBeOnTheScreen();
    await waitUntilAllRead(rider.id);
  });

  test('an operator’s trip notification opens the operator’s trip screen', async () => {
    const { operator } = await createBooking('paid');
    await renderApp({ user: operator });
    await openList();

    await pressButton(/quote was accepted/);

    expect(await screen.findByRole('button', { name: 'Start pickup' })).toBeOnTheScreen();
  });

  test('Mark all as read also reaches notifications beyond the first page', async () => {
    const rider = await createRider();
    await writeNotifications(rider.id, 25);
    await renderApp({ user: rider });
    await openList();

    await pressButton('Mark all as read');

    await waitUntilAllRead(rider.id);
  });
});

describe('toasts', () => {
  test('a notification from before the app opened is counted without a toast', async () => {
    const { rider } = await createBooking('quoted');

    await renderApp({ user: rider });

    await findBell(1);
    await act(async () => {});
    expect(screen.queryByText('New quote')).toBeNull();
  });

  test('a new notification shows a toast that opens its subject', async () => {
    const { rider, requestId } = await createBooking('quoted');
    const otherOperator = await createOperator({ companyName: 'Kaveri Travels' });
    await renderApp({ user: rider });
    await findBell(1);

    await otherOperator.run('sendQuote', buildQuoteInput(requestId));
    await pressButton(/^New quote/);

    expect(await findQuoteFrom('Kaveri Travels')).toBeOnTheScreen();
  });

  test('a notification about the open screen is marked read without a toast', async () => {
    const { rider, requestId } = await createBooking('quoted');
    const otherOperator = await createOperator();
    await renderApp({ user: rider });
    await openList();
    await pressButton(/^New quote/);
    await findQuoteFrom('Tamarind Trail Cabs');

    await otherOperator.run('sendQuote', buildQuoteInput(requestId));

    await waitUntilAllRead(rider.id);
    expect(screen.queryByRole('button', { name: /^New quote/ })).toBeNull();
  });
});

describe('push', () => {
  test('the phone registers once permission is granted', async () => {
    const rider = await createRider();
    await renderApp({ user: rider, notificationPermission: 'undetermined' });
    await openList();

    await pressButton('Allow notifications');

    await waitFor(() => readDocument(`pushTokens/${rider.id}`));
    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });

  test('a tap opens the subject of its notification', async () => {
    const { operator, tripId } = await createBooking('paid');
    const { adapters } = await renderApp({ user: operator });
    await screen.findByRole('button', { name: /^Notifications/ });

    adapters.notifications.emitTap(tripId);

    expect(await screen.findByRole('button', { name: 'Start pickup' })).toBeOnTheScreen();
  });

  test('a tap on a new request, which has no notification, opens the request', async () => {
    const { operator, requestId } = await createBooking('requested');
    const { adapters } = await renderApp({ user: operator });
    await screen.findByRole('button', { name: /^Notifications/ });

    adapters.notifications.emitTap(requestId);

    expect(await screen.findByRole('button', { name: /^Send quote/ })).toBeOnTheScreen();
  });
});

describe('with permission denied', () => {
  test('the list still fills in, under a banner that opens the settings', async () => {
    const { rider } = await createBooking('quoted');
    const { adapters } = await renderApp({ user: rider, notificationPermission: 'blocked' });
    await openList();
    await screen.findByText('New quote');

    await pressButton('Open settings');

    expect(adapters.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a banner dismissed on Home stays on the list', async () => {
    const { rider } = await createBooking('requested');
    await renderApp({ user: rider, notificationPermission: 'blocked' });
    await pressButton('Dismiss: Notifications are off');
    await waitUntilTextGone('Notifications are off');

    await openList();

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });
});
