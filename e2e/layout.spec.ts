import { expect } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { findLayoutProblems } from './support/findLayoutProblems';
import { defineScenarioTests, SCENARIOS } from './support/scenarios';

async function listConsoleProblems(page) {
  const messages = (await page.consoleMessages()).filter((message) =>
    ['error', 'warning'].includes(message.type()),
  );
  return [...messages.map((message) => message.text()), ...(await page.pageErrors()).map(String)];
}

defineScenarioTests(SCENARIOS, async (page, _profile, stateName) => {
  expect
    .soft(await page.evaluate(findLayoutProblems, MIN_TOUCH_SIZE), `layout of ${stateName}`)
    .toEqual([]);
  expect.soft(await listConsoleProblems(page), `console at ${stateName}`).toEqual([]);
});
