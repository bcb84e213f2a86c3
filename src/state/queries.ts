import type { Repository } from '@/db/repository';
import { getDayRange, getTrailingRange, type DateRange, type DateString } from '@/logic/dates';
import { ENTRY_TYPES, type EntryOfType, type EntryType, type SaleDraft } from '@/logic/entries';
import { calculateInsights, type Insight } from '@/logic/insights';
import { getNextPeriod, getPreviousPeriod, type Period } from '@/logic/periods';
import { FREQUENT_SALE_DAY_COUNT, selectFrequentSales, type SaleGroup } from '@/logic/saleGroups';
import type { WeekStart } from '@/logic/settings';
import { calculateDayStock, type DayStock } from '@/logic/stock';
import {
  calculateWeekdayAverage,
  RECENT_ENTRY_COUNT,
  type WeekdayAverage,
} from '@/logic/suggestions';
import {
  calculatePeriodSummary,
  type CategoryTotal,
  type DailyTotals,
  type PeriodSummary,
} from '@/logic/summary';

export const HISTORY_PAGE_SIZE = 50;

export interface PeriodReport {
  period: Period;
  previousPeriod: Period;
  /** Null when the next period has not begun and has no entries. */
  nextPeriod: Period | null;
  /** The days that have entries. */
  days: DailyTotals[];
  summary: PeriodSummary;
  categoryTotals: CategoryTotal[];
  insights: Insight[];
}

export function readSummary(repository: Repository, dateRange: DateRange): PeriodSummary {
  return calculatePeriodSummary(repository.getDailyTotals(dateRange));
}

export function readPeriodReport(
  repository: Repository,
  period: Period,
  weekStart: WeekStart,
  today: DateString,
): PeriodReport {
  const previousPeriod = getPreviousPeriod(period, weekStart);
  const nextPeriod = getNextPeriod(period, weekStart);
  const isNextPeriodAvailable =
    nextPeriod.start <= today || repository.getDailyTotals(nextPeriod).length > 0;
  const days = repository.getDailyTotals(period);
  const previousDays = repository.getDailyTotals(previousPeriod);
  const categoryTotals = repository.getCategoryTotals(period);
  const summary = calculatePeriodSummary(days);
  return {
    period,
    previousPeriod,
    nextPeriod: isNextPeriodAvailable ? nextPeriod : null,
    days,
    summary,
    categoryTotals,
    insights: calculateInsights({
      today,
      period,
      summary,
      days,
      categoryTotals,
      previousPeriod,
      previousDays,
    }),
  };
}

export function hasAnyEntry(repository: Repository): boolean {
  return repository.listEntries({ types: ENTRY_TYPES, limit: 1 }).length > 0;
}

export function readDayStock(
  repository: Repository,
  date: DateString,
  editedSale: SaleDraft | null,
): DayStock {
  return calculateDayStock(repository.getDailyTotals(getTrailingRange(date, 2)), date, editedSale);
}

export function readFrequentSales(repository: Repository, today: DateString): SaleGroup[] {
  return selectFrequentSales(
    repository.getSaleGroups(getTrailingRange(today, FREQUENT_SALE_DAY_COUNT)),
  );
}

/** The most recently created entry comes first, even if another one is dated tomorrow. */
export function readRecentEntries<Type extends EntryType>(
  repository: Repository,
  type: Type,
): EntryOfType<Type>[] {
  return repository
    .listEntries({ types: [type], limit: RECENT_ENTRY_COUNT })
    .sort((first, second) => second.createdAt - first.createdAt);
}

export function readWeekdayAverage(
  repository: Repository,
  date: DateString,
): WeekdayAverage | null {
  return calculateWeekdayAverage(
    date,
    (sampleDate) => readSummary(repository, getDayRange(sampleDate)).sold,
  );
}
