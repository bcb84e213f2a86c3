import { divideRounded } from './arithmetic';
import type { DateRange, DateString } from './dates';
import { compareStrings, foldSearchText } from './text';

export const ENTRY_TYPES = ['production', 'sale', 'expense'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const PRICE_MODES = ['unit', 'total'] as const;
export type PriceMode = (typeof PRICE_MODES)[number];

/** `priceMode` names the price that the seller entered; the other is derived. In minor units. */
export interface SalePricing {
  quantity: number;
  priceMode: PriceMode;
  unitPrice: number;
  total: number;
}

interface CommonFields {
  date: DateString;
  note: string | null;
}

export interface ProductionDraft extends CommonFields {
  type: 'production';
  quantity: number;
  variant: string | null;
}

export interface SaleDraft extends CommonFields, SalePricing {
  type: 'sale';
  channel: string | null;
}

export interface ExpenseDraft extends CommonFields {
  type: 'expense';
  categoryId: string;
  /** In minor units. */
  amount: number;
  isProductionCost: boolean;
  description: string | null;
}

/** Timestamps are in milliseconds since the Unix epoch. */
interface EntryMetadata {
  id: string;
  createdAt: number;
  updatedAt: number;
}

/** The fields of an entry that the seller provides. */
export type EntryDraft = ProductionDraft | SaleDraft | ExpenseDraft;

export type ProductionEntry = ProductionDraft & EntryMetadata;
export type SaleEntry = SaleDraft & EntryMetadata;
export type ExpenseEntry = ExpenseDraft & EntryMetadata;
export type Entry = ProductionEntry | SaleEntry | ExpenseEntry;
export type EntryOfType<Type extends EntryType> = Extract<Entry, { type: Type }>;

export type EntrySortKey = Pick<Entry, 'date' | 'createdAt' | 'id'>;

export interface EntryStatistics {
  counts: Record<EntryType, number>;
  /** From the earliest to the latest entry date; null when there are no entries. */
  dateRange: DateRange | null;
}

export function calculateSalePricing(
  quantity: number,
  priceMode: PriceMode,
  price: number,
): SalePricing {
  return priceMode === 'unit'
    ? { quantity, priceMode, unitPrice: price, total: quantity * price }
    : { quantity, priceMode, unitPrice: divideRounded(price, quantity), total: price };
}

export function getEnteredPrice(pricing: SalePricing): number {
  return pricing.priceMode === 'unit' ? pricing.unitPrice : pricing.total;
}

export function getEntryLabel(entry: EntryDraft): string | null {
  switch (entry.type) {
    case 'production':
      return entry.variant;
    case 'sale':
      return entry.channel;
    case 'expense':
      return entry.description;
  }
}

/** Folded text has no line break, so a search term cannot match across the label and the note. */
export function buildSearchText(entry: EntryDraft): string {
  return [getEntryLabel(entry), entry.note]
    .filter((text) => text !== null)
    .map(foldSearchText)
    .join('\n');
}

export function compareNewestFirst(first: EntrySortKey, second: EntrySortKey): number {
  return (
    compareStrings(second.date, first.date) ||
    second.createdAt - first.createdAt ||
    compareStrings(second.id, first.id)
  );
}

/** Returns the shortest range that contains all of `dates`, or null when `dates` is empty. */
export function getEnclosingRange(dates: readonly DateString[]): DateRange | null {
  const sortedDates = [...new Set(dates)].sort();
  return sortedDates.length === 0
    ? null
    : { start: sortedDates[0], end: sortedDates[sortedDates.length - 1] };
}

export function calculateEntryStatistics(entries: readonly Entry[]): EntryStatistics {
  const counts = { production: 0, sale: 0, expense: 0 };
  for (const entry of entries) {
    counts[entry.type] += 1;
  }
  return { counts, dateRange: getEnclosingRange(entries.map((entry) => entry.date)) };
}
