import { calculateSharePct, sumBy } from './arithmetic';
import { addDays, countDaysBetween, isDateInRange, type DateString } from './dates';
import type { Period } from './periods';
import type { CategoryTotal, DailyTotals, PeriodSummary } from './summary';

const LOW_SELL_THROUGH_PCT = 80;

/** The time span that a period's turnover is compared with. */
export type ComparisonBasis =
  'yesterday' | 'day' | 'week' | 'month' | 'partialWeek' | 'partialMonth';

export type InsightSeverity = 'info' | 'good' | 'warn';

export type Insight = { severity: InsightSeverity } & (
  | { kind: 'unsold'; unsoldPct: number; includesToday: boolean }
  | { kind: 'loss' }
  | { kind: 'bestDay'; date: DateString; turnover: number }
  | { kind: 'largestExpense'; categoryId: string; sharePct: number }
  | { kind: 'turnoverChange'; changePct: number; basis: ComparisonBasis }
  | { kind: 'turnoverAmounts'; turnover: number; previousTurnover: number; basis: ComparisonBasis }
);

interface InsightInput {
  today: DateString;
  period: Period;
  summary: PeriodSummary;
  /** The days of `period` that have entries, in date order. */
  days: readonly DailyTotals[];
  /** Largest amount first. */
  categoryTotals: readonly CategoryTotal[];
  previousPeriod: Period;
  previousDays: readonly DailyTotals[];
}

const UNFINISHED_PERIOD_BASES = {
  day: 'yesterday',
  week: 'partialWeek',
  month: 'partialMonth',
} as const;

function findUnsoldInsight({ summary, period, today }: InsightInput): Insight | null {
  const { produced, sold, remaining } = summary;
  if (sold * 100 >= produced * LOW_SELL_THROUGH_PCT) {
    return null;
  }
  return {
    kind: 'unsold',
    severity: 'warn',
    unsoldPct: calculateSharePct(remaining, produced),
    includesToday: isDateInRange(today, period),
  };
}

function findLossInsight({ summary }: InsightInput): Insight | null {
  return summary.result < 0 ? { kind: 'loss', severity: 'warn' } : null;
}

function findBestDayInsight({ period, days, summary }: InsightInput): Insight | null {
  if (period.unit === 'day' || summary.turnover === 0) {
    return null;
  }
  const { date, turnover } = days.reduce((best, day) =>
    day.turnover > best.turnover ? day : best,
  );
  return { kind: 'bestDay', severity: 'good', date, turnover };
}

function findLargestExpenseInsight({ categoryTotals, summary }: InsightInput): Insight | null {
  if (summary.expenses === 0) {
    return null;
  }
  const [{ categoryId, amount }] = categoryTotals;
  const sharePct = calculateSharePct(amount, summary.expenses);
  return { kind: 'largestExpense', severity: 'info', categoryId, sharePct };
}

function sumTurnoverUntil(days: readonly DailyTotals[], end: DateString): number {
  return sumBy(days, (day) => (day.date <= end ? day.turnover : 0));
}

function findTurnoverInsight({
  today,
  period,
  days,
  previousPeriod,
  previousDays,
}: InsightInput): Insight | null {
  if (previousDays.length === 0 || period.start > today) {
    return null;
  }
  const isUnfinished = isDateInRange(today, period);
  const basis = isUnfinished ? UNFINISHED_PERIOD_BASES[period.unit] : period.unit;
  const previousEnd = isUnfinished
    ? addDays(previousPeriod.start, countDaysBetween(period.start, today))
    : previousPeriod.end;
  const turnover = sumTurnoverUntil(days, today);
  const previousTurnover = sumTurnoverUntil(previousDays, previousEnd);

  if (previousTurnover === 0 || basis === 'yesterday') {
    return { kind: 'turnoverAmounts', severity: 'info', turnover, previousTurnover, basis };
  }
  const changePct = calculateSharePct(turnover - previousTurnover, previousTurnover);
  if (!Number.isSafeInteger(changePct)) {
    return null;
  }
  return { kind: 'turnoverChange', severity: changePct > 0 ? 'good' : 'info', changePct, basis };
}

/** Returns at most five insights, warnings first. */
export function calculateInsights(input: InsightInput): Insight[] {
  return [
    findUnsoldInsight(input),
    findLossInsight(input),
    findBestDayInsight(input),
    findLargestExpenseInsight(input),
    findTurnoverInsight(input),
  ].filter((insight) => insight !== null);
}
