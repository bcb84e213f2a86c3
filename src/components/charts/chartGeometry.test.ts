import { createValueAxis } from './chartGeometry';

it.each([
  ['a typical series', [88, 146], 1, [0, 50, 100, 150]],
  ['zeros', [0, 0], 1, [0, 1, 2, 3]],
  ['an outlier', [4, 99_000], 1, [0, 50_000, 100_000]],
  ['a few cents', [29], 100, [0, 100, 200, 300]],
])('chooses round ticks for %s', (_description, values, minTickStep, expectedTicks) => {
  expect(createValueAxis([{ values }], minTickStep).ticks).toEqual(expectedTicks);
});
