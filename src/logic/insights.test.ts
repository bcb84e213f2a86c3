import { buildDailyTotals } from '../../test/support/builders';
import { isDateInRange } from './dates';
import { calculateInsights } from './insights';
import { getPeriod, getPreviousPeriod } from './periods';
import { calculatePeriodSummary } from './summary';

/** A Wednesday. */
const TODAY = '2027-01-13';

function listInsights(unit, date, totalsByDate, today = TODAY) {
  const period = getPeriod(unit, date, 'mon');
  const previousPeriod = getPreviousPeriod(period, 'mon');
  const allDays = Object.entries(totalsByDate).map(([day, totals]) =>
    buildDailyTotals({ date: day, ...totals }),
  );
  const days = allDays.filter((day) => isDateInRange(day.date, period));
  const previousDays = allDays.filter((day) => isDateInRange(day.date, previousPeriod));
  const categoryTotals = [{ categoryId: 'gas', amount: 100 }];
  return calculateInsights({
    today,
    period,
    previousPeriod,
    days,
    previousDays,
    categoryTotals,
    summary: calculatePeriodSummary(days),
  });
}

describe('unsold donuts', () => {
  it('warns below 80% sell-through', () => {
    expect(listInsights('day', TODAY, { [TODAY]: { produced: 120, sold: 80 } })).toEqual([
      { kind: 'unsold', severity: 'warn', unsoldPct: 33, includesToday: true },
    ]);
  });

  it('does not warn at exactly 80%', () => {
    expect(listInsights('day', TODAY, { [TODAY]: { produced: 100, sold: 80 } })).toEqual([]);
  });

  it('is final for a past period', () => {
    expect(listInsights('day', '2027-01-05', { '2027-01-05': { produced: 10 } })).toMatchObject([
      { includesToday: false },
    ]);
  });
});

describe('best sales day', () => {
  it('is the day with the highest turnover', () => {
    const insights = listInsights('week', TODAY, {
      '2027-01-11': { turnover: 5 },
      '2027-01-12': { turnover: 9 },
      [TODAY]: { turnover: 7 },
    });

    expect(insights).toMatchObject([{ kind: 'bestDay', date: '2027-01-12', turnover: 9 }]);
  });

  it('is omitted for a single day', () => {
    expect(listInsights('day', TODAY, { [TODAY]: { turnover: 5 } })).toEqual([]);
  });
});

describe('turnover comparison', () => {
  it('compares an unfinished week with the same elapsed days', () => {
    const insights = listInsights('week', TODAY, {
      '2027-01-06': { turnover: 100 },
      '2027-01-07': { turnover: 900 },
      [TODAY]: { turnover: 112 },
    });

    expect(insights.at(-1)).toMatchObject({ changePct: 12, basis: 'partialWeek' });
  });

  it("excludes tomorrow's sales from an unfinished week", () => {
    const insights = listInsights('week', TODAY, {
      '2027-01-06': { turnover: 100 },
      [TODAY]: { turnover: 100 },
      '2027-01-14': { turnover: 500 },
    });

    expect(insights.at(-1)).toMatchObject({ changePct: 0 });
  });

  it('compares a finished month with the whole of a longer previous month', () => {
    const insights = listInsights('month', '2026-11-01', {
      '2026-10-31': { turnover: 200 },
      '2026-11-02': { turnover: 150 },
    });

    expect(insights.at(-1)).toMatchObject({ changePct: -25, basis: 'month' });
  });

  it('gives amounts when the compared turnover is 0', () => {
    const insights = listInsights('week', TODAY, {
      '2027-01-10': { turnover: 900 },
      [TODAY]: { turnover: 50 },
    });

    expect(insights.at(-1)).toMatchObject({
      kind: 'turnoverAmounts',
      turnover: 50,
      previousTurnover: 0,
    });
  });

  it('gives amounts for today', () => {
    const insights = listInsights('day', TODAY, {
      '2027-01-12': { turnover: 90 },
      [TODAY]: { turnover: 50 },
    });

    expect(insights).toMatchObject([
      { kind: 'turnoverAmounts', turnover: 50, previousTurnover: 90 },
    ]);
  });
});

it('gives the share of the largest expense category', () => {
  expect(listInsights('day', TODAY, { [TODAY]: { turnover: 500, expenses: 120 } })).toMatchObject([
    { categoryId: 'gas', sharePct: 83 },
  ]);
});

it('lists warnings first', () => {
  const insights = listInsights('week', TODAY, {
    '2027-01-04': { turnover: 10 },
    [TODAY]: { produced: 9, sold: 1, turnover: 20, expenses: 100 },
  });

  expect(insights.map(({ kind }) => kind)).toEqual([
    'unsold',
    'loss',
    'bestDay',
    'largestExpense',
    'turnoverChange',
  ]);
});
