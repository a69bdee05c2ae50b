import type { Page } from 'playwright-core';

import { readTripSecrets } from '../support/actors/bookings';
import { pressButton } from './riderSteps';

/** From Operator Home. */
export async function openTripList(page: Page): Promise<void> {
  await page.getByRole('radio', { name: /^Trips/ }).click();
  await pressButton(page, 'See all trips');
}

/** From Operator Home, for an operator with one active trip. */
export async function openOnlyTrip(page: Page): Promise<void> {
  await page.getByRole('radio', { name: /^Trips/ }).click();
  await page.getByRole('button', { name: /From Koramangala/ }).click();
}

export async function submitPickupCode(page: Page, tripId: string, { isCorrect = true } = {}) {
  const { pickupCode } = await readTripSecrets(tripId);
  const wrongCode = pickupCode === '0000' ? '1111' : '0000';
  await page.getByLabel('Pickup code', { exact: true }).fill(isCorrect ? pickupCode : wrongCode);
  await pressButton(page, 'Start trip');
}
