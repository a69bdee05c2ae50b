import { createOperator } from '../../support/actors/actors';
import { createBooking } from '../../support/actors/bookings';
import { patchDocument } from '../../support/actors/database';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const operator = await createOperator({ status: 'pending' });
  const profilePath = `operatorProfiles/${operator.id}`;
  const page = await openApp({ user: operator });
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).click();

  await pressButton('Menu');
  await pressButton('Profile');
  await capture(page, 'pending');

  await patchDocument(profilePath, {
    status: 'approved',
    ratingAvg: 4.8,
    ratingCount: 126,
    completedTripCount: 212,
    cancelledTripCount: 3,
  });
  await page.getByText('126 ratings').last().waitFor();
  await capture(page, 'approved');

  await pressButton(/^Business profile/);
  await capture(page, 'business');
  await page.getByText('Booked trips keep their terms').scrollIntoViewIfNeeded();
  await capture(page, 'business-refund-policy');

  await page.getByLabel('Licence number').fill('KA-TO-2027-0001');
  await pressButton('Save');
  await capture(page, 'business-warning');
  await pressButton('Keep editing');
  await pressButton('Back');

  await createBooking('paid', { operator });
  await pressButton('Delete account');
  await page.getByText('You have an unfinished trip').waitFor();
  await page.getByRole('button', { name: 'Dismiss', exact: true }).waitFor({ state: 'hidden' });
  await capture(page, 'delete-blocked');
  await pressButton('Back');

  await patchDocument(`users/${operator.id}`, { name: 'ಸುರೇಶ್ ಗೌಡ' });
  await patchDocument(profilePath, {
    status: 'suspended',
    companyName: 'Sri Lakshmi Venkateshwara Tours and Travels Private Limited',
  });
  await page.getByText('A trip that is running can finish').waitFor();
  await capture(page, 'suspended-long-names');
};
