import { DAY_MS, getDayKey, getStartOfWeek, HOUR_MS, SECOND_MS } from '@farelane/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { listDocuments, patchDocument, writeDocument } from '../support/actors/database';
import {
  AMAZE,
  createAreaOperator,
  saveFleet,
  writeOpenRequest,
  writeTrip,
} from '../support/actors/market';
import { openFromMenu, REQUEST_CARD_NAME } from '../support/app/marketSteps';
import { chooseOption, fillField } from '../support/app/screenSteps';
import { renderApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/riderSteps';

const HASSAN = { label: 'Hassan', lat: 13, lng: 76.1 };

/** From top to bottom. The list reuses its cells, so their order in the tree says nothing. */
function getListedDropoffs(): string[] {
  const getRowIndex = (element) => element.props.index ?? getRowIndex(element.parent);
  return screen
    .getAllByLabelText(/^To /)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((text) => text.props.children);
}

async function openFeedOfThree() {
  const operator = await createAreaOperator();
  await writeOpenRequest(operator);
  await writeOpenRequest(operator, { pickupAt: Date.now() + 5 * HOUR_MS });
  await writeOpenRequest(operator, {
    dropoff: HASSAN,
    carType: 'suv',
    proposedPrice: 4750_00,
    pickupAt: Date.now() + 3 * DAY_MS,
  });
  await renderApp({ user: operator });
  await screen.findByRole('radio', { name: 'Requests (3)' });
}

describe('the feed', () => {
  test('a new request replaces "No open requests" with its facts', async () => {
    const operator = await createAreaOperator();
    await renderApp({ user: operator });
    await screen.findByText('No open requests');

    await writeOpenRequest(operator);

    expect(await screen.findByText('₹18.67 per km')).toBeOnTheScreen();
    expect(screen.getByText('150 km · Sedan · 3 passengers')).toBeOnTheScreen();
    expect(screen.queryByText('No open requests')).toBeNull();
  });

  test('a request behind a full page of pickups outside the radius is found', async () => {
    const operator = await createAreaOperator();
    const { pickupCells } = await writeOpenRequest(operator, { pickupAt: Date.now() + DAY_MS });
    const pickup = { ...operator.base, label: 'Outside', lat: operator.base.lat + 0.46 };
    await Promise.all(
      Array.from({ length: 50 }, () => writeOpenRequest(operator, { pickup, pickupCells })),
    );

    await renderApp({ user: operator });

    await screen.findByRole('button', { name: REQUEST_CARD_NAME });
    expect(getListedDropoffs()).toEqual(['Mysore Palace']);
  });

  test('a request leaves at its expiry, before the server records it', async () => {
    const operator = await createAreaOperator();
    const { id } = await writeOpenRequest(operator);
    await renderApp({ user: operator });
    await screen.findByRole('button', { name: REQUEST_CARD_NAME });

    await patchDocument(`requests/${id}`, { expiresAt: Date.now() + SECOND_MS });

    expect(await screen.findByText('No open requests')).toBeOnTheScreen();
  });

  test('sorting by price per km puts the best paid request first', async () => {
    await openFeedOfThree();
    expect(getListedDropoffs()[2]).toBe('Hassan');

    await pressButton(/^Sort by/);
    await chooseOption('Best per km');

    await waitFor(() => expect(getListedDropoffs()[0]).toBe('Hassan'));
  });

  test.each([
    [/^Car type/, 'SUV'],
    [/^Pickup day/, 'Later'],
  ])('the filter %s with %s keeps only the matching request', async (filterName, optionName) => {
    await openFeedOfThree();

    await pressButton(filterName);
    await chooseOption(optionName);

    await waitFor(() => expect(getListedDropoffs()).toEqual(['Hassan']));
  });

  test('a request that fills the way home is listed from outside the service area', async () => {
    const operator = await createAreaOperator();
    const destination = { ...operator.base, label: 'Hassan', lat: operator.base.lat - 1.5 };
    await writeTrip(operator, { pickup: operator.base, dropoff: destination });
    const pickupAt = Date.now() + 10 * HOUR_MS;
    await writeOpenRequest(operator, { pickup: destination, dropoff: operator.base, pickupAt });

    await renderApp({ user: operator });

    expect(await screen.findByText('Fills your way home')).toBeOnTheScreen();
  });

  test('a running trip opens with one tap', async () => {
    const operator = await createAreaOperator();
    await writeTrip(operator, { status: 'inProgress' });
    await renderApp({ user: operator });

    await pressButton(/^Open running trip/);

    expect(await screen.findByRole('button', { name: 'Navigate' })).toBeOnTheScreen();
  });

  test('an unreachable server is not shown as an empty feed', async () => {
    const operator = await createAreaOperator();
    const { adapters } = await renderApp({ user: operator });
    await screen.findByText('No open requests');

    await renderApp({ storedItems: adapters.storage.items, isServerReachable: false });

    await screen.findByText('This will load as soon as you’re connected.');
    expect(screen.queryByText('No open requests')).toBeNull();
  });
});

describe('approval', () => {
  test('the waiting banner goes by itself on approval', async () => {
    const operator = await createAreaOperator({ status: 'pending' });
    await renderApp({ user: operator });
    await screen.findByText('Waiting for approval');

    await patchDocument(`operatorProfiles/${operator.id}`, { status: 'approved' });
    await writeOpenRequest(operator);

    await screen.findByRole('button', { name: REQUEST_CARD_NAME });
    expect(screen.queryByText('Waiting for approval')).toBeNull();
  });

  test('a suspended operator sees the reason in place of the feed', async () => {
    const operator = await createAreaOperator({ status: 'suspended' });
    await writeOpenRequest(operator);

    await renderApp({ user: operator });

    await screen.findByText('Account suspended');
    expect(screen.queryByRole('button', { name: REQUEST_CARD_NAME })).toBeNull();
  });
});

describe('the fleet', () => {
  const listPlates = async (operator) =>
    (await listDocuments(`users/${operator.id}/cars`)).map(({ plate }) => plate);

  async function openFleetWithOneCar() {
    const operator = await createAreaOperator();
    await saveFleet(operator, [AMAZE]);
    await openFromMenu(operator, 'Fleet');
    return operator;
  }

  test('another spelling of a saved plate is the same car', async () => {
    await openFleetWithOneCar();

    await pressButton('Add car');
    await fillField('Car model', 'Amaze');
    await fillField('Number plate', 'ka-01-ab-1234');
    await pressButton('Save car');

    expect(await screen.findByText('This car is already in your fleet')).toBeOnTheScreen();
  });

  test('editing a plate leaves one car', async () => {
    const operator = await openFleetWithOneCar();

    await pressButton(/^Honda Amaze/);
    await fillField('Number plate', '22bh1234aa');
    await pressButton('Save car');

    await waitFor(async () => expect(await listPlates(operator)).toEqual(['22 BH 1234 AA']));
  });

  test('removing the last car shows the empty state', async () => {
    await openFleetWithOneCar();

    await pressButton(/^Honda Amaze/);
    await pressButton('Remove car');
    await pressButton('Remove');

    expect(await screen.findByText('No cars yet')).toBeOnTheScreen();
  });

  test('an added driver is listed', async () => {
    await openFleetWithOneCar();

    await chooseOption('Drivers');
    await pressButton('Add driver');
    await fillField('Driver’s name', 'ಆಶಾ');
    await fillField('Driver’s mobile', '09100000055');
    await pressButton('Save driver');

    expect(await screen.findByRole('button', { name: 'ಆಶಾ' })).toHaveTextContent(
      /\+91 91000 00055/,
    );
  });
});

test('earnings of the previous week are its fares less refunds, with the trip behind them', async () => {
  const operator = await createAreaOperator();
  const endedAt = getStartOfWeek(Date.now()) - HOUR_MS;
  const dayKey = getDayKey(endedAt);
  await writeTrip(operator, { status: 'completed', endedAt, refundAmount: 500_00 });
  await writeDocument(`operatorProfiles/${operator.id}/earnings/${dayKey}`, {
    dayKey,
    fareTotal: 2900_00,
    refundTotal: 500_00,
    tripCount: 1,
  });
  await openFromMenu(operator, 'Earnings');
  await screen.findByText('No earnings');

  await pressButton('Previous week');

  expect(await screen.findByRole('img', { name: /^Sun .*: ₹2,400$/ })).toBeOnTheScreen();
  expect(await screen.findByText('After ₹500 refund')).toBeOnTheScreen();
});
