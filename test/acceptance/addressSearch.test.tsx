import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type Actor, createRider } from '../support/actors/actors';
import { choosePlace } from '../support/app/planTrip';
import { renderApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/riderSteps';
import { fillField } from '../support/app/screenSteps';

const KORAMANGALA = { lat: 12.9352, lng: 77.6245 };
const INDIRANAGAR = { lat: 12.9719, lng: 77.6412 };
let rider: Actor;

beforeAll(async () => {
  rider = await createRider();
});
afterEach(() => jest.restoreAllMocks());

async function renderSearch() {
  const app = await renderApp({ user: rider, position: KORAMANGALA });
  await pressButton('Plan trip');
  await screen.findByDisplayValue('Koramangala, Bengaluru');
  return app;
}

async function renderSearchWithoutLocation() {
  await renderApp({ user: rider, locationPermission: 'blocked' });
  await pressButton('Plan trip');
}

const findRouteBar = (route: string) =>
  screen.findByRole('button', { name: new RegExp(`^Edit places, ${route}`) });

test('with location denied, both places are typed', async () => {
  await renderSearchWithoutLocation();
  await choosePlace('Drop-off', 'Mysuru Palace');
  await choosePlace('Pickup', 'Indiranagar');

  expect(await findRouteBar('Indiranagar to Mysuru Palace')).toBeVisible();
});

test('a pickup at a locality invites a pin and can still be sent', async () => {
  await renderSearchWithoutLocation();
  await choosePlace('Drop-off', 'Mysuru Palace');
  await choosePlace('Pickup', 'Indiranagar');

  expect(await screen.findByText('Where in Indiranagar? Set a pickup pin')).toBeVisible();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send request' })).toBeEnabled());
});

test('a pin takes the name of its locality and keeps the typed building', async () => {
  await renderSearchWithoutLocation();
  await choosePlace('Drop-off', 'Mysuru Palace');
  await pressButton('Choose on map');
  fireEvent(await screen.findByLabelText('Map. Move it to place the pin.'), 'moveEnd', INDIRANAGAR);
  await screen.findByText('Indiranagar');
  await fillField('Building and street (optional)', 'Lotus Apartments');
  await pressButton('Confirm pin');

  await findRouteBar('Indiranagar to Mysuru Palace');
  expect(screen.getByLabelText('Pickup address (optional)')).toHaveDisplayValue('Lotus Apartments');
});

test('a full address offers its locality and becomes the door address', async () => {
  const address = 'Flat 4B, 12th Main, Indiranagar, Bengaluru';
  await renderSearch();
  await fillField('Drop-off', address);
  await pressButton(/^Indiranagar, Locality · Bengaluru/);

  await findRouteBar('Koramangala to Indiranagar');
  expect(screen.getByLabelText('Drop-off address (optional)')).toHaveDisplayValue(address);
});

test('swap makes the current location the drop-off', async () => {
  await renderSearch();
  await pressButton('Swap pickup and drop-off');
  await choosePlace('Pickup', 'Mysuru Palace');

  expect(await findRouteBar('Mysuru Palace to Koramangala')).toBeVisible();
});

test('the same place at both ends is refused', async () => {
  await renderSearchWithoutLocation();
  await choosePlace('Drop-off', 'Mysuru Palace');
  await choosePlace('Pickup', 'Mysuru Palace');

  expect(await screen.findByText('Pickup and drop-off must be at least 500 m apart')).toBeVisible();
});

test('a chosen place is offered as recent after a restart', async () => {
  const { adapters } = await renderSearch();
  await choosePlace('Drop-off', 'Mysuru Palace');
  await findRouteBar('Koramangala to Mysuru Palace');

  await renderApp({ storedItems: adapters.storage.items });
  await pressButton('Plan trip');

  expect(await screen.findByRole('button', { name: /^Mysuru Palace, Landmark/ })).toBeVisible();
});

test('a stale reply does not replace a newer one', async () => {
  await renderSearch();
  const realFetch = globalThis.fetch;
  let releaseStaleReply: (() => void) | undefined;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await realFetch(url, options);
    if (String(options?.body).includes('Chennai')) {
      await new Promise<void>((resolve) => (releaseStaleReply = resolve));
    }
    return response;
  });
  await fillField('Drop-off', 'Chennai');
  await waitFor(() => expect(releaseStaleReply).toBeDefined());
  await fillField('Drop-off', 'Mysuru Palace');
  await screen.findByRole('button', { name: /^Mysuru Palace, Landmark/ });

  await act(async () => releaseStaleReply?.());

  expect(screen.getByRole('button', { name: /^Mysuru Palace, Landmark/ })).toBeVisible();
  expect(screen.queryAllByRole('button', { name: /^Chennai/ })).toEqual([]);
});

test('a query without matches says what to try', async () => {
  await renderSearch();
  await fillField('Drop-off', 'zzqqxx');

  expect(await screen.findByText('No places found')).toBeVisible();
});

test('a query over 200 characters names the limit', async () => {
  await renderSearch();
  await fillField('Drop-off', 'a'.repeat(201));

  expect(await screen.findByText('Use at most 200 characters')).toBeVisible();
});

test('a search made offline runs when the connection returns', async () => {
  const app = await renderSearch();
  await app.setAirplaneMode(true);
  await fillField('Drop-off', 'Mysuru Palace');
  await screen.findByText('Search needs a connection');

  await app.setAirplaneMode(false);

  expect(await screen.findByRole('button', { name: /^Mysuru Palace, Landmark/ })).toBeVisible();
});
