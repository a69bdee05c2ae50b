import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Browser } from 'playwright-core';

import { VARIANTS } from './scenario';

const COLUMN_COUNT = 5;
const STATES_PER_SHEET = 10;
const GAP = 16;

/** Writes `sheet-<variant>-<n>.png` beside a scenario's screenshots. */
export async function writeContactSheets(
  browser: Browser,
  directory: string,
  stateNames: string[],
): Promise<void> {
  const page = await browser.newPage();
  const htmlPath = path.join(directory, 'sheet.html');
  for (const { name, viewport } of VARIANTS) {
    await page.setViewportSize({ width: COLUMN_COUNT * (viewport.width + GAP) + GAP, height: 100 });
    for (let start = 0; start < stateNames.length; start += STATES_PER_SHEET) {
      const figures = stateNames
        .slice(start, start + STATES_PER_SHEET)
        .map(
          (state) =>
            `<div><img src="${state}.${name}.png" width="${viewport.width}"><br>${state}</div>`,
        );
      const style = `margin:${GAP}px;display:flex;flex-wrap:wrap;gap:${GAP}px;background:#c9ccd4;font:600 16px sans-serif`;
      await writeFile(htmlPath, `<!doctype html><body style="${style}">${figures.join('')}`);
      await page.goto(pathToFileURL(htmlPath).href);
      const sheetName = `sheet-${name}-${start / STATES_PER_SHEET + 1}.png`;
      await page.screenshot({ path: path.join(directory, sheetName), fullPage: true });
    }
  }
  await page.close();
}
