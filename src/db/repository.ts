import type { BackupStatus } from '@/logic/backup/status';
import type { ExpenseCategory } from '@/logic/categories';
import type { DateRange } from '@/logic/dates';
import type { Entry, EntryOfType, EntrySortKey, EntryStatistics, EntryType } from '@/logic/entries';
import type { SaleGroup } from '@/logic/saleGroups';
import type { Settings, SettingsChanges } from '@/logic/settings';
import type { Snapshot } from '@/logic/snapshot';
import type { CategoryTotal, DailyTotals } from '@/logic/summary';

/** Matches entries whose label or note contains `foldedText`, and expenses in `categoryIds`. */
export interface EntrySearch {
  foldedText: string;
  categoryIds: readonly string[];
}

export interface EntryQuery<Type extends EntryType = EntryType> {
  types: readonly Type[];
  dateRange?: DateRange;
  search?: EntrySearch;
  /** The last entry of the previous page of the same query. */
  cursor?: EntrySortKey;
  limit?: number;
}

export interface EntryRepository {
  getEntry<Type extends EntryType>(type: Type, id: string): EntryOfType<Type> | null;
  /** Newest first: by date, then createdAt, then id. */
  listEntries<Type extends EntryType>(query: EntryQuery<Type>): EntryOfType<Type>[];
  addEntry(entry: Entry): void;
  /** Throws when no entry has the type and id of `entry`. */
  updateEntry(entry: Entry): void;
  deleteEntry(type: EntryType, id: string): void;
}

export interface TotalsRepository {
  /** One element per date that has entries, in date order. */
  getDailyTotals(dateRange: DateRange): DailyTotals[];
  /** Largest amount first, then by categoryId. */
  getCategoryTotals(dateRange: DateRange): CategoryTotal[];
  /** In no defined order. */
  getSaleGroups(dateRange: DateRange): SaleGroup[];
  getEntryStatistics(): EntryStatistics;
}

export interface CategoryRepository {
  /** By sortOrder, then id. Includes archived categories. */
  listCategories(): ExpenseCategory[];
  isCategoryInUse(id: string): boolean;
  /** Inserts or updates by id. Throws when another category has the same name. */
  saveCategory(category: ExpenseCategory): void;
  /** Throws when the category is in use. */
  deleteCategory(id: string): void;
}

export interface SettingsRepository {
  getSettings(): Settings;
  updateSettings(changes: SettingsChanges): void;
  getBackupStatus(): BackupStatus;
  setBackupStatus(backupStatus: BackupStatus): void;
}

/** Every method is synchronous and every write is atomic. A failed read throws DatabaseReadError. */
export interface Repository
  extends EntryRepository, TotalsRepository, CategoryRepository, SettingsRepository {
  /** Entries are ordered oldest first. */
  readSnapshot(): Snapshot;
  replaceAllData(snapshot: Snapshot, backupStatus: BackupStatus): void;
  /** Rewrites the database file, which removes the bytes of deleted rows. */
  vacuumDatabase(): void;
  closeDatabase(): void;
}
