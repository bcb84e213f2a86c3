import { defineScenarioTests, SCENARIOS } from './support/scenarios';
import { visitRenderError } from './support/settingsScenarios';

/** Limits the picture of an endless list. */
const MAX_EXTRA_HEIGHT = 2600;

/** Runs in the browser. Returns the height of the content that is scrolled out of view. */
function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('#root div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

defineScenarioTests(
  { ...SCENARIOS, 'render error': visitRenderError },
  async (page, profile, stateName) => {
    const pathPrefix = `screenshots/${profile.name}/${stateName}`;
    await page.screenshot({ path: `${pathPrefix}.png` });

    const hiddenHeight = await page.evaluate(measureHiddenHeight);
    if (hiddenHeight > 0) {
      const { viewport } = profile.browserOptions;
      await page.setViewportSize({
        ...viewport,
        height: viewport.height + Math.min(hiddenHeight, MAX_EXTRA_HEIGHT),
      });
      await page.waitForTimeout(300);
      await page.screenshot({ path: `${pathPrefix}.full.png` });
      await page.setViewportSize(viewport);
    }
  },
);
