import type { OperatorProfile } from '@farelane/domain';
import type { Page } from 'playwright-core';

import { type Actor, createOperator } from '../support/actors/actors';
import { patchDocument } from '../support/actors/database';
import type { ScenarioTools } from './scenario';

export const ESTABLISHED_PROFILE = {
  ratingAvg: 4.8,
  ratingCount: 212,
  ratingCountByStars: { 1: 1, 2: 2, 3: 5, 4: 22, 5: 182 },
  completedTripCount: 340,
  cancelledTripCount: 4,
  lateRefundPercent: 80,
} satisfies Partial<OperatorProfile>;

export const LONG_COMPANY_NAME = 'Sri Chamundeshwari Luxury Tours and Outstation Travels India';

export async function createEstablishedOperator(
  companyName = 'Tamarind Trail Cabs',
): Promise<Actor> {
  const operator = await createOperator({ companyName });
  await patchDocument(`operatorProfiles/${operator.id}`, ESTABLISHED_PROFILE);
  return operator;
}

export const pressButton = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name, exact: true }).last().click();

/** Opens the rider's one active request or trip from Home. */
export async function openBooking(openApp: ScenarioTools['openApp'], rider: Actor): Promise<Page> {
  const page = await openApp({ user: rider });
  await pressButton(page, /From Koramangala.* To Mysore Palace/);
  return page;
}

/** Captures the state once `text` is visible and no toast covers the screen. */
export function createTextCapture(capture: ScenarioTools['capture']) {
  return async (page: Page, text: string | RegExp, stateName: string): Promise<void> => {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await page.getByRole('button', { name: 'Dismiss' }).waitFor({ state: 'hidden' });
    await capture(page, stateName);
  };
}

export async function closeSheet(page: Page): Promise<void> {
  await pressButton(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
