import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';

import { ENTRY_TYPES } from '@/logic/entries';

import type { Repository } from '../repository';
import { prepareCategoryQueries } from './categoryQueries';
import { prepareEntryQueries } from './entryQueries';
import { prepareSettingsQueries } from './settingsQueries';
import { prepareTotalsQueries } from './totalsQueries';

/**
 * `client` is a migrated database. drizzle's Expo driver never finalizes a statement, so every
 * query is prepared once here, and transactions go through `client` instead of drizzle, which
 * would prepare a BEGIN and a COMMIT on each call.
 */
export function createSqliteRepository(client: SQLiteDatabase): Repository {
  const database = drizzle(client);
  const entryQueries = prepareEntryQueries(database);
  const categoryQueries = prepareCategoryQueries(database);
  const { getEntry, listEntries } = entryQueries;
  const { listCategories, isCategoryInUse } = categoryQueries;
  const { getSettings, getBackupStatus, writeSettingsRow, recordChange } =
    prepareSettingsQueries(database);

  /** Runs `operation` in a transaction and records that the data differs from the last export. */
  function commitChange(operation: () => void): void {
    client.withTransactionSync(() => {
      operation();
      recordChange(Date.now());
    });
  }

  return {
    ...prepareTotalsQueries(database),

    getEntry,
    listEntries,
    addEntry(entry) {
      if (getEntry(entry.type, entry.id)) {
        throw new Error(`${entry.type} entry with id "${entry.id}" already exists`);
      }
      commitChange(() => entryQueries.upsertEntry(entry));
    },
    updateEntry(entry) {
      if (!getEntry(entry.type, entry.id)) {
        throw new Error(`${entry.type} entry with id "${entry.id}" does not exist`);
      }
      commitChange(() => entryQueries.upsertEntry(entry));
    },
    deleteEntry: (type, id) => commitChange(() => entryQueries.deleteEntry(type, id)),

    listCategories,
    isCategoryInUse,
    saveCategory: (category) => commitChange(() => categoryQueries.saveCategory(category)),
    deleteCategory: (id) => commitChange(() => categoryQueries.deleteCategory(id)),

    getSettings,
    getBackupStatus,
    updateSettings: (changes) =>
      writeSettingsRow({ ...getSettings(), ...changes }, getBackupStatus()),
    setBackupStatus: (backupStatus) => writeSettingsRow(getSettings(), backupStatus),

    readSnapshot: () => ({
      settings: getSettings(),
      categories: listCategories(),
      entries: listEntries({ types: ENTRY_TYPES }).reverse(),
    }),
    replaceAllData({ settings, categories, entries }, backupStatus) {
      client.withTransactionSync(() => {
        entryQueries.deleteAllEntries();
        categoryQueries.deleteAllCategories();
        writeSettingsRow(settings, backupStatus);
        categories.forEach(categoryQueries.saveCategory);
        entries.forEach(entryQueries.upsertEntry);
      });
    },
    vacuumDatabase: () => client.execSync('VACUUM'),
    closeDatabase: () => client.closeSync(),
  };
}
