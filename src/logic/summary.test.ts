import { buildDailyTotals } from '../../test/support/builders';
import { calculatePeriodSummary } from './summary';

it('offsets an oversold day against the leftovers of another day', () => {
  const summary = calculatePeriodSummary([
    buildDailyTotals({ produced: 100, sold: 60 }),
    buildDailyTotals({ produced: 100, sold: 140 }),
  ]);

  expect(summary).toMatchObject({ remaining: 0, oversoldDayCount: 1 });
});

it('reports a negative remainder as 0', () => {
  expect(calculatePeriodSummary([buildDailyTotals({ sold: 5 })]).remaining).toBe(0);
});

it('rounds the average price', () => {
  expect(calculatePeriodSummary([buildDailyTotals({ sold: 80, turnover: 225_000 })]).avgPrice).toBe(
    2813,
  );
});

it('has no ratios for an empty period', () => {
  expect(calculatePeriodSummary([])).toMatchObject({
    marginPct: null,
    avgPrice: null,
    costPerDonut: null,
  });
});

it('derives no exact-looking result from an inexact turnover', () => {
  const summary = calculatePeriodSummary([
    buildDailyTotals({ turnover: Number.MAX_SAFE_INTEGER }),
    buildDailyTotals({ turnover: 2, expenses: 100 }),
  ]);

  expect(Number.isSafeInteger(summary.result)).toBe(false);
});
