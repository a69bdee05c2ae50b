import { createRider } from '../../support/actors/actors';
import { fillField, openTripForm, pressButton } from '../../support/browser/planTrip';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const page = await openApp({ user: await createRider() });
  await openTripForm(page);
  await page.getByText(/^Fare guide/).waitFor();
  await capture(page, 'one-way');

  await page.getByRole('radio', { name: 'Round trip' }).click();
  await pressButton(page, /^Edit places/);
  await fillField(page, 'Pickup', 'Indiranagar');
  await pressButton(page, /^Indiranagar, /);
  await page.getByText(/^Fare guide/).waitFor();
  await capture(page, 'round-trip-from-locality');

  await pressButton(page, /^Return date/);
  await capture(page, 'date-picker');
  await pressButton(page, 'Done');

  await page.getByRole('switch', { name: 'Book for someone else' }).click();
  await page.getByRole('radio', { name: 'One-way' }).click();
  await pressButton(page, 'Send request');
  await page.getByText('Enter their name').waitFor();
  await capture(page, 'passenger-errors');

  await fillField(page, 'Your offer', '0');
  await pressButton(page, 'Send request');
  await capture(page, 'price-error');

  await fillField(page, 'Your offer', '2,800');
  await pressButton(page, /^Edit places/);
  await fillField(page, 'Drop-off', 'Port Blair');
  await pressButton(page, /^Port Blair, /);
  await page.getByText('This route can’t be booked').waitFor();
  await capture(page, 'no-road');

  await pressButton(page, /^Edit places/);
  await fillField(page, 'Drop-off', 'Mysuru Palace');
  await pressButton(page, /^Mysuru Palace, /);
  await page.getByText(/^Fare guide/).waitFor();
  await page.route('**/runCommand', async (route) => {
    if (!route.request().postData()?.includes('createRequest')) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('switch', { name: 'Book for someone else' }).click();
  await pressButton(page, 'Send request');
  await page.getByText('Your request was sent').waitFor();
  await capture(page, 'lost-reply');

  await page.context().setOffline(true);
  await page.getByText(/^Your draft is kept/).waitFor();
  await capture(page, 'offline');
};
