// `npm run screenshots [scenario ...]`: drives the preview through each file in scenarios/.
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { runScript } from '../../dev/runner/lifecycle';
import { closeClients } from '../support/actors/clients';
import { findAccessibilityViolations } from '../support/browser/findAccessibilityViolations';
import { openPreview } from '../support/browser/openPreview';
import { launchChromium } from '../support/emulators/launchChromium';
import { startTestEnvironment } from '../support/emulators/startTestEnvironment';
import { writeContactSheets } from './contactSheets';
import { OUTPUT_DIRECTORY, type Scenario, takeScreenshot, VARIANTS } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** Returns the problems that it met: a failed step, page errors and axe violations. */
async function runScenario(browser: Browser, scenarioName: string): Promise<string[]> {
  const directory = path.join(OUTPUT_DIRECTORY, scenarioName);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  const { scenario }: { scenario: Scenario } = await import(
    path.join(SCENARIO_DIRECTORY, `${scenarioName}.ts`)
  );
  const stateNames: string[] = [];
  const problems: string[] = [];
  let latestPage: Page | undefined;

  try {
    await scenario({
      async openApp(options) {
        await latestPage?.context().close();
        latestPage = await openPreview(browser, options);
        latestPage.on('pageerror', (error) => problems.push(`page error: ${error.message}`));
        return latestPage;
      },
      async capture(page, stateName) {
        for (const variant of VARIANTS) {
          await takeScreenshot(
            page,
            variant,
            path.join(directory, `${stateName}.${variant.name}.png`),
          );
        }
        stateNames.push(stateName);
        problems.push(
          ...(await findAccessibilityViolations(page)).map(
            (violation) => `${stateName}: ${violation}`,
          ),
        );
      },
    });
  } catch (error) {
    problems.push(`stopped, see failure.png: ${error instanceof Error ? error.stack : error}`);
    await latestPage?.screenshot({ path: path.join(directory, 'failure.png') });
  }
  await latestPage?.context().close();
  await writeContactSheets(browser, directory, stateNames);
  console.log(`${scenarioName}: ${stateNames.length} states in ${directory}`);
  return problems;
}

runScript(async (lifecycle) => {
  // The variables of an environment that is already running save its start-up.
  if (!process.env.FARELANE_PREVIEW_URL) await startTestEnvironment(lifecycle, 'preview');
  const browser = await launchChromium();
  lifecycle.onStop(() => browser.close());
  lifecycle.onStop(closeClients);

  const requestedNames = process.argv.slice(2);
  const allNames = (await readdir(SCENARIO_DIRECTORY)).map((fileName) => path.parse(fileName).name);
  let problemCount = 0;
  for (const scenarioName of requestedNames.length > 0 ? requestedNames : allNames) {
    const problems = await runScenario(browser, scenarioName);
    problems.forEach((problem) => console.error(`  ${problem}`));
    problemCount += problems.length;
  }
  return problemCount === 0 ? 0 : 1;
});
