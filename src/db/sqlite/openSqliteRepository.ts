import { getTableName, sql } from 'drizzle-orm';
import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';

import { INITIAL_BACKUP_STATUS } from '@/logic/backup/status';
import { SCHEMA_VERSION } from '@/logic/settings';
import { INITIAL_SNAPSHOT } from '@/logic/snapshot';

import migrations from '../../../drizzle/migrations';
import { NewerSchemaError } from '../errors';
import type { Repository } from '../repository';
import { settings } from '../schema';
import { createSqliteRepository } from './createSqliteRepository';

/** Holds the indexes of 100,000 entries. With the default 2 MB, every search reads them again. */
const PAGE_CACHE_KIB = 16_384;

/** Returns null when the database has no settings row. */
function readSchemaVersion(database: ExpoSQLiteDatabase): number | null {
  const tables = database.all(
    sql`select name from sqlite_master where name = ${getTableName(settings)}`,
  );
  if (tables.length === 0) {
    return null;
  }
  const rows = database.select({ schemaVersion: settings.schemaVersion }).from(settings).all();
  return rows.length === 0 ? null : rows[0].schemaVersion;
}

/** Migrates the database and writes the initial data on first launch. Closes `client` on failure. */
export async function openSqliteRepository(client: SQLiteDatabase): Promise<Repository> {
  try {
    const database = drizzle(client);
    // The migrator itself accepts a database from a newer release.
    const schemaVersion = readSchemaVersion(database);
    if (schemaVersion !== null && schemaVersion > SCHEMA_VERSION) {
      throw new NewerSchemaError(schemaVersion);
    }
    await migrate(database, migrations);
    client.execSync('PRAGMA foreign_keys = ON');
    client.execSync(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);

    const repository = createSqliteRepository(client);
    // A database that has categories but no settings row is damaged and must not be overwritten.
    if (schemaVersion === null && repository.listCategories().length === 0) {
      repository.replaceAllData(INITIAL_SNAPSHOT, INITIAL_BACKUP_STATUS);
    }
    return repository;
  } catch (error) {
    // expo-sqlite counts references: an unclosed attempt would be reused by the next open.
    client.closeSync();
    throw error;
  }
}
