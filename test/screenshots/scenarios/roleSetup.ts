import { createSignedInUser } from '../../support/actors/actors';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const page = await openApp({ user: await createSignedInUser() });
  await page.getByLabel('Full name').waitFor();
  await capture(page, 'rider');

  await page.getByRole('radio', { name: /^Operator/ }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByText('Enter your company name').waitFor();
  await capture(page, 'operator-invalid');

  await page.getByLabel('Full name').fill('Suresh Gowda');
  await page.getByLabel('Mobile number').fill('91000 00002');
  await page.getByLabel('Company name').fill('Tamarind Trail Cabs');
  await page.getByLabel('Licence number').fill('KA-TO-2024-0113');
  await page.getByRole('button', { name: /^Based in/ }).click();
  await page.getByLabel('Search for a place').fill('mysuru');
  await page
    .getByRole('button', { name: /^Mysuru,/ })
    .first()
    .click();
  await page.getByText('You see requests whose pickup').scrollIntoViewIfNeeded();
  await capture(page, 'operator-service-area');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await capture(page, 'sign-out');
};
