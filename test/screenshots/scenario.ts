import path from 'node:path';

import type { Page } from 'playwright-core';

import { ROOT_DIRECTORY } from '../../dev/runner/constants';
import { PHONE_VIEWPORT, type PreviewOptions } from '../support/browser/openPreview';
import { scaleFonts } from './scaleFonts';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'artifacts/screenshots');

export const VARIANTS = [
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, fontScale: 1 },
  { name: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 }, fontScale: 1 },
  { name: 'large-text', colorScheme: 'light', viewport: PHONE_VIEWPORT, fontScale: 2 },
  // Last, so that the scenario continues in it.
  { name: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT, fontScale: 1 },
] as const;
type Variant = (typeof VARIANTS)[number];

/** Longer than any transition or sheet animation. */
const ANIMATION_TIMEOUT_MS = 600;

export interface ScenarioTools {
  openApp: (options?: PreviewOptions) => Promise<Page>;
  /** Saves the page in every variant, and checks it with axe. */
  capture: (page: Page, stateName: string) => Promise<void>;
}

export type Scenario = (tools: ScenarioTools) => Promise<void>;

export async function takeScreenshot(
  page: Page,
  variant: Variant,
  filePath: string,
): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await scaleFonts(page, variant.fontScale);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path: filePath, caret: 'hide' });
}
