import { divideRounded, sumBy } from './arithmetic';
import { addDays, type DateString } from './dates';
import {
  getEnteredPrice,
  getEntryLabel,
  type Entry,
  type PriceMode,
  type ProductionEntry,
  type SaleEntry,
} from './entries';
import { getNameKey } from './text';

/** The number of latest entries of one type from which a form's suggestions are taken. */
export const RECENT_ENTRY_COUNT = 60;

const MAX_NUMBER_SUGGESTION_COUNT = 3;
const MAX_LABEL_SUGGESTION_COUNT = 4;
const WEEKDAY_LOOKBACK_WEEK_COUNT = 26;
const MAX_WEEKDAY_SAMPLE_COUNT = 4;
const MIN_WEEKDAY_SAMPLE_COUNT = 2;

export interface WeekdayAverage {
  dayCount: number;
  averageSold: number;
}

function takeDistinctNumbers(values: readonly number[]): number[] {
  return [...new Set(values)].slice(0, MAX_NUMBER_SUGGESTION_COUNT);
}

/** `entries` is ordered newest first. The result is in ascending order. */
export function listRecentQuantities(entries: readonly ProductionEntry[]): number[] {
  return takeDistinctNumbers(entries.map((entry) => entry.quantity)).sort(
    (first, second) => first - second,
  );
}

/** `sales` and the result are ordered newest first. */
export function listRecentPrices(sales: readonly SaleEntry[], priceMode: PriceMode): number[] {
  return takeDistinctNumbers(
    sales.filter((sale) => sale.priceMode === priceMode).map(getEnteredPrice),
  );
}

/** `entries` and the result are ordered newest first. */
export function listRecentLabels(entries: readonly Entry[]): string[] {
  const labels = [...new Set(entries.map(getEntryLabel))].filter((label) => label !== null);
  const nameKeys = labels.map(getNameKey);
  return labels
    .filter((_, index) => nameKeys.indexOf(nameKeys[index]) === index)
    .slice(0, MAX_LABEL_SUGGESTION_COUNT);
}

/** Averages the quantity sold on the latest dates before `date` that share its weekday and had sales. */
export function calculateWeekdayAverage(
  date: DateString,
  getSoldQuantity: (date: DateString) => number,
): WeekdayAverage | null {
  const samples: number[] = [];
  for (let weekCount = 1; weekCount <= WEEKDAY_LOOKBACK_WEEK_COUNT; weekCount += 1) {
    const sold = getSoldQuantity(addDays(date, -7 * weekCount));
    if (sold > 0) {
      samples.push(sold);
    }
    if (samples.length === MAX_WEEKDAY_SAMPLE_COUNT) {
      break;
    }
  }
  if (samples.length < MIN_WEEKDAY_SAMPLE_COUNT) {
    return null;
  }
  const totalSold = sumBy(samples, (sold) => sold);
  return { dayCount: samples.length, averageSold: divideRounded(totalSold, samples.length) };
}
