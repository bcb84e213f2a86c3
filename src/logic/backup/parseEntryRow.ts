import { isDateInRange, SUPPORTED_DATE_RANGE } from '../dates';
import {
  calculateSalePricing,
  getEnteredPrice,
  getEntryLabel,
  type Entry,
  type EntryType,
  type SaleEntry,
} from '../entries';
import { parseLabel, parseNote } from '../input/fields';
import { MAX_AMOUNT } from '../limits';
import { createFailure, createSuccess, type Result } from '../result';
import { toBackupError, type BackupError } from './backupError';
import { expenseEntrySchema, productionEntrySchema, saleEntrySchema } from './schema';

const ROW_FORMATS = {
  production: { schema: productionEntrySchema, labelField: 'variant' },
  sale: { schema: saleEntrySchema, labelField: 'channel' },
  expense: { schema: expenseEntrySchema, labelField: 'description' },
};

function findPricingError(sale: SaleEntry): BackupError | null {
  if (getEnteredPrice(sale) > MAX_AMOUNT) {
    return { cause: 'invalidValue', field: 'total' };
  }
  const { total, unitPrice } = calculateSalePricing(
    sale.quantity,
    sale.priceMode,
    getEnteredPrice(sale),
  );
  return sale.total === total && sale.unitPrice === unitPrice ? null : { cause: 'totalMismatch' };
}

function findRuleViolation(entry: Entry, categoryIds: ReadonlySet<string>): BackupError | null {
  if (!isDateInRange(entry.date, SUPPORTED_DATE_RANGE)) {
    return { cause: 'invalidDate', field: 'date' };
  }
  if (entry.type === 'expense' && !categoryIds.has(entry.categoryId)) {
    return { cause: 'unknownCategory' };
  }
  return entry.type === 'sale' ? findPricingError(entry) : null;
}

/** Validates one entry of a backup file. Its label and note are trimmed, and null when blank. */
export function parseEntryRow(
  row: unknown,
  type: EntryType,
  categoryIds: ReadonlySet<string>,
): Result<Entry, BackupError> {
  const { schema, labelField } = ROW_FORMATS[type];
  const { data: entry, error } = schema.safeParse(row);
  if (error) {
    return createFailure(toBackupError(error));
  }
  const violation = findRuleViolation(entry, categoryIds);
  if (violation) {
    return createFailure(violation);
  }
  const label = parseLabel(getEntryLabel(entry) ?? '');
  const note = parseNote(entry.note ?? '');
  if (!label.ok || !note.ok) {
    return createFailure({ cause: 'invalidValue', field: label.ok ? 'note' : labelField });
  }
  return createSuccess(Object.assign(entry, { [labelField]: label.value, note: note.value }));
}
