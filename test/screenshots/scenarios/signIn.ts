import { randomInt } from 'node:crypto';

import { limits } from '@farelane/domain';

import { readSignInCode } from '../../support/actors/inbox';
import type { Scenario } from '../scenario';

export const scenario: Scenario = async ({ openApp, capture }) => {
  const page = await openApp();
  const identifierField = page.getByLabel('Phone number or email');
  const continueButton = page.getByRole('button', { name: 'Continue' });
  await identifierField.waitFor();
  await capture(page, 'welcome');

  await identifierField.fill('91000');
  await continueButton.click();
  await page.getByText('Enter a valid mobile number or email address').waitFor();
  await capture(page, 'welcome-invalid');

  const phone = `91000${randomInt(10_000, 100_000)}`;
  await identifierField.fill(phone);
  await page.context().setOffline(true);
  await continueButton.click({ force: true });
  await page.getByText('You’re offline').waitFor();
  await capture(page, 'welcome-offline');
  await page.context().setOffline(false);

  await continueButton.click();
  const codeField = page.getByLabel('Sign-in code');
  await codeField.fill('048');
  await capture(page, 'code');

  const wrongCode = (await readSignInCode(phone)) === '000000' ? '111111' : '000000';
  for (let triesLeft = limits.maxSignInTries - 1; triesLeft > 0; triesLeft -= 1) {
    await codeField.fill(wrongCode);
    await page.getByText(new RegExp(`${triesLeft} tr(y|ies) left`)).waitFor();
  }
  await capture(page, 'code-wrong');

  await codeField.fill(wrongCode);
  await page.getByText('Too many wrong tries').waitFor();
  await page.getByRole('button', { name: 'Send a new code' }).waitFor();
  await capture(page, 'code-exhausted');

  await page.getByRole('button', { name: 'Change number' }).click();
  await identifierField.fill(`ananya.rao.from.koramangala.bengaluru.${phone}@example.test`);
  await continueButton.click();
  await codeField.waitFor();
  await capture(page, 'code-long-email');
};
