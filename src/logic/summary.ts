import { calculateMarginPct, calculateSharePct, divideRounded, sumBy } from './arithmetic';
import { listDates, type DateRange, type DateString } from './dates';
import { calculateCostPerDonut } from './pricing';

/** Money is in minor units. */
interface Totals {
  produced: number;
  sold: number;
  turnover: number;
  expenses: number;
  productionCost: number;
}

export interface DailyTotals extends Totals {
  date: DateString;
}

export interface CategoryTotal {
  categoryId: string;
  amount: number;
}

/** A ratio is null when its denominator is 0. */
export interface PeriodSummary extends Totals {
  remaining: number;
  oversoldDayCount: number;
  result: number;
  marginPct: number | null;
  avgPrice: number | null;
  costPerDonut: number | null;
}

export function createEmptyDailyTotals(date: DateString): DailyTotals {
  return { date, produced: 0, sold: 0, turnover: 0, expenses: 0, productionCost: 0 };
}

/** Returns one element per date of `dateRange`, with zeros for dates missing from `days`. */
export function fillMissingDays(days: readonly DailyTotals[], dateRange: DateRange): DailyTotals[] {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  return listDates(dateRange).map((date) => daysByDate.get(date) ?? createEmptyDailyTotals(date));
}

export function calculateRemaining({ produced, sold }: Pick<Totals, 'produced' | 'sold'>): number {
  return Math.max(0, produced - sold);
}

/** Returns the whole percentage of the production that was sold, at most 100; null without production. */
export function calculateSellThroughPct({ produced, sold }: Totals): number | null {
  return produced === 0 ? null : calculateSharePct(Math.min(sold, produced), produced);
}

export function calculatePeriodSummary(days: readonly DailyTotals[]): PeriodSummary {
  const produced = sumBy(days, (day) => day.produced);
  const sold = sumBy(days, (day) => day.sold);
  const turnover = sumBy(days, (day) => day.turnover);
  const expenses = sumBy(days, (day) => day.expenses);
  const productionCost = sumBy(days, (day) => day.productionCost);
  const result = turnover - expenses;
  return {
    produced,
    sold,
    turnover,
    expenses,
    productionCost,
    result,
    remaining: calculateRemaining({ produced, sold }),
    oversoldDayCount: days.filter((day) => day.sold > day.produced).length,
    marginPct: calculateMarginPct(result, turnover),
    avgPrice: sold === 0 ? null : divideRounded(turnover, sold),
    costPerDonut: calculateCostPerDonut(productionCost, produced),
  };
}
