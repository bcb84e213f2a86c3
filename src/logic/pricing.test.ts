import {
  calculateCostPerDonut,
  calculateDonutProfit,
  calculateSuggestedPrice,
  isShortCostRange,
} from './pricing';

it('rounds a cost of 10.02 for 12 donuts to 0.84', () => {
  expect(calculateCostPerDonut(1002, 12)).toBe(84);
});

it.each([
  [833, 60, 2083],
  [800, 80, 4000],
  [800, 0, 800],
  [100, 25, 134],
])('suggests for cost %d at %d percent the price %d', (cost, marginPct, expected) => {
  expect(calculateSuggestedPrice(cost, marginPct)).toBe(expected);
});

it('derives profit and margin from the average price', () => {
  expect(calculateDonutProfit(2813, 833)).toEqual({ profitPerDonut: 1980, marginPct: 70.4 });
});

it.each([
  ['2027-02-09', true],
  ['2027-02-28', false],
])('on %s, treats February as short: %s', (today, expected) => {
  expect(isShortCostRange({ start: '2027-02-01', end: '2027-02-28' }, today)).toBe(expected);
});
