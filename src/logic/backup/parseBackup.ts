import type { z } from 'zod/v3';

import type { ExpenseCategory } from '../categories';
import { calculateSalePricing, getEnteredPrice, type Entry } from '../entries';
import { MAX_BACKUP_BYTES } from '../limits';
import { createFailure, createSuccess, type Result } from '../result';
import { SCHEMA_VERSION } from '../settings';
import type { Snapshot } from '../snapshot';
import { getNameKey } from '../text';
import {
  backupFileSchema,
  backupHeaderSchema,
  categorySchema,
  expenseEntrySchema,
  productionEntrySchema,
  saleEntrySchema,
  type BackupFile,
} from './schema';

export interface Backup {
  exportedAt: number;
  snapshot: Snapshot;
}

type BackupErrorCause =
  | 'unreadable'
  | 'tooLarge'
  | 'empty'
  | 'invalidJson'
  | 'otherApp'
  | 'newerVersion'
  | 'invalidValue'
  | 'unknownField'
  | 'invalidDate'
  | 'duplicateId'
  | 'duplicateCategoryName'
  | 'noActiveCategory'
  | 'unknownCategory'
  | 'totalMismatch';

interface RowLocation {
  table: 'categories' | 'productionEntries' | 'saleEntries' | 'expenseEntries';
  /** Starts at 1. */
  rowNumber: number;
}

export interface BackupError {
  cause: BackupErrorCause;
  field?: string;
  location?: RowLocation;
}

const ENTRY_TABLES = [
  { table: 'productionEntries', schema: productionEntrySchema },
  { table: 'saleEntries', schema: saleEntrySchema },
  { table: 'expenseEntries', schema: expenseEntrySchema },
] as const;

function toBackupError({ issues: [issue] }: z.ZodError): BackupError {
  if (issue.code === 'unrecognized_keys') {
    return { cause: 'unknownField', field: issue.keys[0] };
  }
  const field = issue.path.join('.');
  return { cause: field === 'date' ? 'invalidDate' : 'invalidValue', field };
}

function parseJson(text: string): Result<unknown, BackupError> {
  if (text.length > MAX_BACKUP_BYTES) {
    return createFailure({ cause: 'tooLarge' });
  }
  // trim() also removes a byte order mark, which JSON.parse rejects.
  const jsonText = text.trim();
  if (jsonText === '') {
    return createFailure({ cause: 'empty' });
  }
  try {
    return createSuccess<unknown>(JSON.parse(jsonText));
  } catch {
    return createFailure({ cause: jsonText.startsWith('{') ? 'invalidJson' : 'otherApp' });
  }
}

function parseFile(text: string): Result<BackupFile, BackupError> {
  const json = parseJson(text);
  if (!json.ok) {
    return json;
  }
  const header = backupHeaderSchema.safeParse(json.value);
  if (!header.success) {
    return createFailure({ cause: 'otherApp' });
  }
  const { schemaVersion } = header.data;
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
    return createFailure({ cause: 'newerVersion' });
  }
  const file = backupFileSchema.safeParse(json.value);
  return file.success ? createSuccess(file.data) : createFailure(toBackupError(file.error));
}

function parseCategories(file: BackupFile): Result<ExpenseCategory[], BackupError> {
  const categoriesById = new Map<string, ExpenseCategory>();
  const nameKeys = new Set<string>();
  for (const [index, row] of file.categories.entries()) {
    const location: RowLocation = { table: 'categories', rowNumber: index + 1 };
    const { data: category, error } = categorySchema.safeParse(row);
    if (error) {
      return createFailure({ ...toBackupError(error), location });
    }
    if (categoriesById.has(category.id)) {
      return createFailure({ cause: 'duplicateId', location });
    }
    if (nameKeys.has(getNameKey(category.name))) {
      return createFailure({ cause: 'duplicateCategoryName', location });
    }
    categoriesById.set(category.id, category);
    nameKeys.add(getNameKey(category.name));
  }
  const categories = [...categoriesById.values()];
  return categories.every((category) => category.archived)
    ? createFailure({ cause: 'noActiveCategory' })
    : createSuccess(categories);
}

function findInconsistency(
  entry: Entry,
  categoryIds: ReadonlySet<string>,
): BackupErrorCause | null {
  switch (entry.type) {
    case 'production':
      return null;
    case 'sale': {
      const expected = calculateSalePricing(
        entry.quantity,
        entry.priceMode,
        getEnteredPrice(entry),
      );
      return entry.total === expected.total && entry.unitPrice === expected.unitPrice
        ? null
        : 'totalMismatch';
    }
    case 'expense':
      return categoryIds.has(entry.categoryId) ? null : 'unknownCategory';
  }
}

function parseEntries(
  file: BackupFile,
  categories: readonly ExpenseCategory[],
): Result<Entry[], BackupError> {
  const categoryIds = new Set(categories.map((category) => category.id));
  const entriesById = new Map<string, Entry>();
  for (const { table, schema } of ENTRY_TABLES) {
    for (const [index, row] of file[table].entries()) {
      const location: RowLocation = { table, rowNumber: index + 1 };
      const { data: entry, error } = schema.safeParse(row);
      if (error) {
        return createFailure({ ...toBackupError(error), location });
      }
      const cause = entriesById.has(entry.id)
        ? 'duplicateId'
        : findInconsistency(entry, categoryIds);
      if (cause) {
        return createFailure({ cause, location });
      }
      entriesById.set(entry.id, entry);
    }
  }
  return createSuccess([...entriesById.values()]);
}

/** Validates the whole text of a backup file and returns its data or its first error. */
export function parseBackup(text: string): Result<Backup, BackupError> {
  const file = parseFile(text);
  if (!file.ok) {
    return file;
  }
  const categories = parseCategories(file.value);
  if (!categories.ok) {
    return categories;
  }
  const entries = parseEntries(file.value, categories.value);
  if (!entries.ok) {
    return entries;
  }
  const { exportedAt, settings } = file.value;
  return createSuccess({
    exportedAt,
    snapshot: { settings, categories: categories.value, entries: entries.value },
  });
}
