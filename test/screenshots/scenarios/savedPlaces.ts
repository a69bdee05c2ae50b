import { limits } from '@farelane/domain';

import { createRider } from '../../support/actors/actors';
import { HOME, storeEndedTrip, storeSavedPlaces, WORK } from '../../support/actors/planning';
import { fillField, pressButton } from '../../support/browser/planTrip';
import type { Scenario } from '../scenario';

const OTHER_NAMES = ['ಅಜ್ಜಿಯ ಮನೆ', 'Sri Venkateshwara Institute of Technology and Research Campus'];

export const scenario: Scenario = async ({ openApp, capture }) => {
  const rider = await createRider();
  await storeEndedTrip(rider, Date.now());
  const page = await openApp({ user: rider });
  await pressButton(page, 'Save home and work');
  await capture(page, 'empty');

  await pressButton(page, 'Add a place');
  await pressButton(page, 'Save place');
  await capture(page, 'add-errors');

  await pressButton(page, /^Place, /);
  await capture(page, 'picker');
  await fillField(page, 'Search for a place', 'Hebbal');
  await pressButton(page, /^Hebbal, /);
  await fillField(page, 'Name', 'Gym');
  await pressButton(page, 'Save place');
  await page.getByRole('button', { name: 'Save place' }).waitFor({ state: 'detached' });

  const otherPlaces = Array.from({ length: limits.maxSavedPlaces - 2 }, (_, index) => ({
    ...WORK,
    id: String(index + 2),
    kind: 'other' as const,
    name: OTHER_NAMES[index] ?? `Branch ${index}`,
  }));
  await storeSavedPlaces(rider, [HOME, WORK, ...otherPlaces]);
  await page.getByText(/^You can save/).waitFor();
  await capture(page, 'full-long-names');

  await pressButton(page, 'Remove Home');
  await capture(page, 'remove');
};
