import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createRider } from '../support/actors/actors';
import { createBooking } from '../support/actors/bookings';
import { listDocuments } from '../support/actors/database';
import { createBidder } from '../support/actors/quoting';
import { openOperatorTrip } from '../support/app/driverSteps';
import { dropNextReply } from '../support/app/dropNextReply';
import { renderApp } from '../support/app/renderApp';
import { openBooking, pressButton } from '../support/app/riderSteps';
import { waitUntilTextGone } from '../support/app/screenSteps';

const addAppStateListener = jest.mocked(AppState.addEventListener);

beforeEach(() => addAppStateListener.mockClear());

const changeAppState = (appState: AppStateStatus) =>
  act(async () => {
    AppState.currentState = appState;
    addAppStateListener.mock.calls.forEach(([, listener]) => listener(appState));
  });

async function openRiderHome() {
  const app = await renderApp({ user: await createRider() });
  await screen.findByText('No trips yet');
  return app;
}

test('after a lost reply to Accept and a restart, both sides see the one trip', async () => {
  const { rider, operator, requestId } = await createBooking('quoted');
  const { adapters } = await openBooking(rider);
  await pressButton(/^Accept ₹2,900 from/);
  await Promise.all([dropNextReply('acceptQuote'), pressButton('Accept and pay ₹2,900')]);

  await renderApp({ storedItems: adapters.storage.items });
  await pressButton('Awaiting payment');
  expect(await screen.findByText('Pay by card')).toBeOnTheScreen();
  await openOperatorTrip(operator);
  expect(await screen.findByText('Waiting for payment')).toBeOnTheScreen();
  expect(await listDocuments('trips', { requestId })).toHaveLength(1);
});

test('a quote that arrived while the app was in the background is there on return', async () => {
  const { rider, requestId } = await createBooking('requested');
  const app = await openBooking(rider);
  await screen.findByText('Waiting for quotes');
  await changeAppState('background');
  // The system closes a suspended app's sockets.
  app.setServerReachable(false);
  await createBidder(requestId, { companyName: 'Budget Cabs' });

  app.setServerReachable(true);
  await changeAppState('active');

  expect(await screen.findByRole('button', { name: /from Budget Cabs$/ })).toBeOnTheScreen();
});

test('unknown reachability shows no offline banner', async () => {
  const app = await openRiderHome();

  await app.reportNetwork({ isConnected: null, isInternetReachable: null });

  expect(screen.queryByText('You’re offline')).not.toBeOnTheScreen();
});

test('Retry ends a false offline report when the server answers', async () => {
  const app = await openRiderHome();
  await app.reportNetwork({ isConnected: false, isInternetReachable: false });

  await pressButton(/^You’re offline.*Retry$/);

  await waitUntilTextGone('You’re offline');
  expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});
