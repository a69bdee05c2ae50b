import { createRider } from '../../support/actors/actors';
import { HOME, storeSavedPlaces, WORK } from '../../support/actors/planning';
import { fillField, pressButton } from '../../support/browser/planTrip';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const rider = await createRider();
  await storeSavedPlaces(rider, [HOME, WORK]);
  let page = await openApp({ user: rider });
  await page.getByText('Koramangala, Bengaluru').waitFor();
  await page.getByRole('button', { name: 'Work' }).waitFor();
  await pressButton(page, 'Plan trip');
  await capture(page, 'start');

  await fillField(page, 'Drop-off', 'Mysuru');
  await page.getByRole('button', { name: /^Mysuru Palace/ }).waitFor();
  await capture(page, 'results');

  await fillField(page, 'Drop-off', 'Flat 4B, 12th Main, Indiranagar');
  await page.getByText('Choose the area of this address').waitFor();
  await capture(page, 'typed-address');

  await fillField(page, 'Drop-off', 'zzqqxx');
  await page.getByText('No places found').waitFor();
  await capture(page, 'no-results');

  await pressButton(page, 'Choose on map');
  await page.getByRole('button', { name: 'Confirm pin', disabled: false }).waitFor();
  await capture(page, 'pin');

  page = await openApp({ user: rider, query: 'location=blocked' });
  await pressButton(page, 'Plan trip');
  await fillField(page, 'Drop-off', 'Nandi Hills');
  await pressButton(page, /^Nandi Hills, /);
  await capture(page, 'location-denied-with-recent');

  await page.route('**/searchAddress', (route) => route.abort());
  await fillField(page, 'Pickup', 'Yelahanka');
  await page.getByText('Search didn’t work').waitFor();
  await capture(page, 'error');

  await page.context().setOffline(true);
  await fillField(page, 'Pickup', 'Hebbal');
  await page.getByText('Search needs a connection').waitFor();
  await capture(page, 'offline');
};
