import { addDays, type DateString } from './dates';
import type { SaleDraft } from './entries';
import { calculateRemaining, fillMissingDays, type DailyTotals } from './summary';

/** The state of one date before a sale is saved. */
export interface DayStock {
  date: DateString;
  produced: number;
  sold: number;
  /** What the sale being edited already counts on this date. It is not part of `sold`. */
  editedQuantity: number;
  previousDayRemaining: number;
}

/** `days` covers `date` and the day before. */
export function calculateDayStock(
  days: readonly DailyTotals[],
  date: DateString,
  editedSale: SaleDraft | null,
): DayStock {
  const [previousDay, day] = fillMissingDays(days, { start: addDays(date, -1), end: date });
  const editedQuantity = editedSale?.date === date ? editedSale.quantity : 0;
  return {
    date,
    produced: day.produced,
    sold: day.sold - editedQuantity,
    editedQuantity,
    previousDayRemaining: calculateRemaining(previousDay),
  };
}

/** An edit that adds no donuts to the date is never an oversell. */
export function isOversell(stock: DayStock, quantity: number): boolean {
  return quantity > stock.editedQuantity && stock.sold + quantity > stock.produced;
}
