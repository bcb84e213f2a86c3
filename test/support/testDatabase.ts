import { openSqliteRepository } from '@/db/sqlite/openSqliteRepository';
import { INITIAL_BACKUP_STATUS } from '@/logic/backup/status';

import { openSqlJsDatabase } from '../../dev/sqlJsDatabase';

/** Opens real SQLite in memory and applies the real migrations. */
export async function openTestDatabase(bytes?: Uint8Array) {
  const database = await openSqlJsDatabase(bytes);
  return { database, repository: await openSqliteRepository(database.asExpoDatabase()) };
}

export async function openTestRepository() {
  return (await openTestDatabase()).repository;
}

export function queryRows(database, sqlText, parameters = []) {
  return database.prepareSync(sqlText).executeSync(parameters).getAllSync();
}

/** Returns a database file that holds `snapshot`, after running `sqlText` on it. */
export async function buildDatabaseFile(
  snapshot,
  { backupStatus = INITIAL_BACKUP_STATUS, sqlText = '' } = {},
) {
  const { database, repository } = await openTestDatabase();
  repository.replaceAllData(snapshot, backupStatus);
  database.execSync(sqlText);
  return database.exportBytes();
}

/** Returns a copy of the file in which the root page of a table or index is overwritten. */
export async function corruptRootPage(bytes, objectName) {
  const database = await openSqlJsDatabase(bytes);
  const [{ rootpage: pageNumber }] = queryRows(
    database,
    'select rootpage from sqlite_master where name = ?',
    [objectName],
  );
  const [{ page_size: pageSize }] = queryRows(database, 'pragma page_size');
  return new Uint8Array(bytes).fill(0xff, (pageNumber - 1) * pageSize, pageNumber * pageSize);
}

/** Makes a bulk write fail after it has deleted the old rows and inserted some new ones. */
export const FAIL_ON_EXPENSE_INSERT_SQL =
  "create trigger fail_insert before insert on expense_entries begin select raise(abort, 'disk full'); end";
