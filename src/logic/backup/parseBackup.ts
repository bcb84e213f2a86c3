import type { ExpenseCategory } from '../categories';
import { ENTRY_TYPES, type Entry } from '../entries';
import { MAX_BACKUP_BYTES } from '../limits';
import { createFailure, createSuccess, type Result } from '../result';
import { SCHEMA_VERSION } from '../settings';
import type { Snapshot } from '../snapshot';
import { getNameKey } from '../text';
import { toBackupError, type BackupError, type RowLocation } from './backupError';
import { parseEntryRow } from './parseEntryRow';
import { backupFileSchema, backupHeaderSchema, categorySchema, type BackupFile } from './schema';

export interface Backup {
  exportedAt: number;
  snapshot: Snapshot;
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

function parseEntries(
  file: BackupFile,
  categories: readonly ExpenseCategory[],
): Result<Entry[], BackupError> {
  const categoryIds = new Set(categories.map((category) => category.id));
  const entriesById = new Map<string, Entry>();
  for (const type of ENTRY_TYPES) {
    const table = `${type}Entries` as const;
    for (const [index, row] of file[table].entries()) {
      const location: RowLocation = { table, rowNumber: index + 1 };
      const entry = parseEntryRow(row, type, categoryIds);
      if (!entry.ok) {
        return createFailure({ ...entry.error, location });
      }
      if (entriesById.has(entry.value.id)) {
        return createFailure({ cause: 'duplicateId', location });
      }
      entriesById.set(entry.value.id, entry.value);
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
