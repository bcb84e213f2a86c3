import { expect, test } from '@playwright/test';

import { findLayoutProblems } from './support/findLayoutProblems';

const FAULTY_LAYOUTS = [
  ['"1,000,000" is clipped', '<div style="width:20px;overflow:hidden">1,000,000</div>'],
  [
    '"1,000,000" breaks across lines',
    '<div style="width:20px;overflow-wrap:anywhere">1,000,000</div>',
  ],
  ['"first" overlaps "second"', '<div style="position:absolute">first</div><div>second</div>'],
  ['"Go" is 40 by 44 points', '<div role="button" style="width:40px;height:44px">Go</div>'],
  ['a button has no label', '<div role="button" style="height:44px"></div>'],
  ['the page scrolls sideways', '<div style="width:900px;height:1px"></div>'],
];

for (const [expectedProblem, html] of FAULTY_LAYOUTS) {
  test(`the layout check reports that ${expectedProblem}`, async ({ page }) => {
    await page.setContent(`<div id="root">${html}</div>`);

    expect(await page.evaluate(findLayoutProblems, 44)).toEqual([expectedProblem]);
  });
}
