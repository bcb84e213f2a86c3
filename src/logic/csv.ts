import { unparse } from 'papaparse';

import { getCategoryById, getCategoryName, type ExpenseCategory } from './categories';
import { getEntryLabel, type Entry, type EntryType, type PriceMode } from './entries';
import { formatFixedPoint, SEPARATORS } from './numberFormat';
import type { Decimals, Language } from './settings';

const CSV_COLUMNS = [
  'date',
  'type',
  'label',
  'quantity',
  'priceMode',
  'unitPrice',
  'revenue',
  'expense',
  'category',
  'isProductionCost',
  'note',
] as const;

type CsvColumn = (typeof CSV_COLUMNS)[number];
type CsvRow = Partial<Record<CsvColumn, string>>;
type CsvTextKey =
  `csv.${CsvColumn | 'yes' | 'no'}` | `entryType.${EntryType}` | `priceMode.${PriceMode}`;

interface CsvOptions {
  categories: readonly ExpenseCategory[];
  decimals: Decimals;
  language: Language;
  translateKey: (key: CsvTextKey) => string;
}

const BYTE_ORDER_MARK = '\ufeff';
const DELIMITERS: Record<Language, string> = { en: ',', id: ';' };
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const NUMBER_OR_DATE_PATTERN = /^\d[\d\s.,/:%e+-]*$/i;

/** A leading apostrophe stops a spreadsheet from reading text as a formula, number or date. */
function escapeUserText(text: string | null): string {
  if (text === null) {
    return '';
  }
  return FORMULA_PATTERN.test(text) || NUMBER_OR_DATE_PATTERN.test(text) ? `'${text}` : text;
}

function formatUngroupedAmount(amount: number, { decimals, language }: CsvOptions): string {
  return formatFixedPoint(amount, decimals, language).replaceAll(SEPARATORS[language].group, '');
}

function buildTypeSpecificCells(entry: Entry, options: CsvOptions): CsvRow {
  const { categories, language, translateKey } = options;
  switch (entry.type) {
    case 'production':
      return { quantity: String(entry.quantity) };
    case 'sale':
      return {
        quantity: String(entry.quantity),
        priceMode: translateKey(`priceMode.${entry.priceMode}`),
        unitPrice: formatUngroupedAmount(entry.unitPrice, options),
        revenue: formatUngroupedAmount(entry.total, options),
      };
    case 'expense':
      return {
        expense: formatUngroupedAmount(entry.amount, options),
        category: escapeUserText(
          getCategoryName(getCategoryById(categories, entry.categoryId), language),
        ),
        isProductionCost: translateKey(entry.isProductionCost ? 'csv.yes' : 'csv.no'),
      };
  }
}

function buildCells(entry: Entry, options: CsvOptions): string[] {
  const row: CsvRow = {
    date: entry.date,
    type: options.translateKey(`entryType.${entry.type}`),
    label: escapeUserText(getEntryLabel(entry)),
    note: escapeUserText(entry.note),
    ...buildTypeSpecificCells(entry, options),
  };
  return CSV_COLUMNS.map((column) => row[column] ?? '');
}

export function serializeCsv(entries: readonly Entry[], options: CsvOptions): string {
  const format = { delimiter: DELIMITERS[options.language] };
  const header = unparse(
    [CSV_COLUMNS.map((column) => options.translateKey(`csv.${column}`))],
    format,
  );
  // One row at a time, so that the cells of all rows are not in memory together.
  const lines = entries.map((entry) => unparse([buildCells(entry, options)], format));
  return BYTE_ORDER_MARK + [header, ...lines, ''].join('\r\n');
}
