import { getTableColumns, sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { DatabaseReadError } from '../errors';

export interface ReadStatement<Row> {
  all(parameters: Record<string, unknown>): Row[];
}

export interface WriteStatement {
  run(parameters?: Record<string, unknown>): unknown;
}

/** Always reads to the end: a cursor that is left open makes a later COMMIT or VACUUM fail. */
export function readRows<Row>(statement: ReadStatement<Row>, parameters: object = {}): Row[] {
  try {
    return statement.all({ ...parameters });
  } catch (error) {
    throw new DatabaseReadError(`SQLite query failed: ${String(error)}`, { cause: error });
  }
}

/** Prepares an insert-or-update by id that takes one parameter per column of `table`. */
export function prepareUpsert(
  database: ExpoSQLiteDatabase,
  table: SQLiteTable & { id: SQLiteColumn },
): WriteStatement {
  const columns = Object.entries(getTableColumns(table));
  const placeholders = Object.fromEntries(columns.map(([key]) => [key, sql.placeholder(key)]));
  const updatedValues = Object.fromEntries(
    columns
      .filter(([key]) => key !== 'id')
      .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
  );
  return database
    .insert(table)
    .values(placeholders)
    .onConflictDoUpdate({ target: table.id, set: updatedValues })
    .prepare();
}
