import type { Page } from 'playwright-core';

export const pressButton = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name, exact: true }).first().click();

export const fillField = (page: Page, name: string, text: string): Promise<void> =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

/** From Rider Home to the Trip Form, with the current location as the pickup. */
export async function openTripForm(page: Page, query = 'Mysuru Palace'): Promise<void> {
  await page.getByText('Koramangala, Bengaluru').waitFor();
  await pressButton(page, 'Plan trip');
  await fillField(page, 'Drop-off', query);
  await pressButton(page, new RegExp(`^${query}, `));
}
