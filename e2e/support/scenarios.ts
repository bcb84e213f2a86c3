import { test } from '@playwright/test';

import { DURATION_MS } from '@/theme/metrics';

import { createAppPage, DISPLAY_PROFILES } from './displayProfiles';
import { ENTRY_SCENARIOS } from './entryScenarios';
import { REPORT_SCENARIOS } from './reportScenarios';
import { SETTINGS_SCENARIOS } from './settingsScenarios';

const ANIMATION_WAIT_MS = DURATION_MS.value + 200;

export const SCENARIOS = { ...ENTRY_SCENARIOS, ...REPORT_SCENARIOS, ...SETTINGS_SCENARIOS };

/** Defines one test per scenario and display profile, which calls `inspectState` in every state. */
export function defineScenarioTests(scenarios, inspectState) {
  for (const profile of DISPLAY_PROFILES) {
    test.describe(profile.name, () => {
      test.use(profile.browserOptions);
      for (const [scenarioName, runScenario] of Object.entries(scenarios)) {
        test(scenarioName, async ({ page }) => {
          await runScenario(await createAppPage(page, profile), profile, async (stateName) => {
            await page.evaluate(() => document.activeElement.blur());
            await page.waitForTimeout(ANIMATION_WAIT_MS);
            await inspectState(page, profile, stateName);
          });
        });
      }
    });
  }
}
