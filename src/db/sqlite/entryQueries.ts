import { and, desc, eq, getTableColumns, gte, sql, type SQL } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

import { SUPPORTED_DATE_RANGE } from '@/logic/dates';
import {
  buildSearchText,
  compareNewestFirst,
  ENTRY_TYPES,
  type Entry,
  type EntryOfType,
  type EntryType,
} from '@/logic/entries';

import type { EntryQuery, EntryRepository } from '../repository';
import { expenseEntries, productionEntries, saleEntries, type EntryTable } from '../schema';
import { prepareUpsert, readRows, type ReadStatement, type WriteStatement } from './statements';

/** SQLite treats a negative LIMIT as no limit. */
const NO_LIMIT = -1;

interface EntryStatements {
  selectById: ReadStatement<object>;
  selectPage: ReadStatement<object>;
  upsert: WriteStatement;
  deleteById: WriteStatement;
  deleteAll: WriteStatement;
}

interface EntryQueries extends Pick<EntryRepository, 'getEntry' | 'listEntries' | 'deleteEntry'> {
  upsertEntry(entry: Entry): void;
  deleteAllEntries(): void;
}

/** Unlike LIKE, instr() has no wildcard characters. It matches every row for an empty string. */
function buildSearchCondition(table: EntryTable): SQL {
  const textCondition = sql`instr(${table.searchText}, ${sql.placeholder('foldedText')}) > 0`;
  if (!('categoryId' in table)) {
    return textCondition;
  }
  const categoryIds = sql`select value from json_each(${sql.placeholder('categoryIds')})`;
  return sql`(${textCondition} or ${table.categoryId} in (${categoryIds}))`;
}

function prepareEntryStatements(database: ExpoSQLiteDatabase, table: EntryTable): EntryStatements {
  const { searchText, ...entryColumns } = getTableColumns(table);
  const hasId = eq(table.id, sql.placeholder('id'));
  const sortKey = sql`(${table.date}, ${table.createdAt}, ${table.id})`;
  const cursor = sql`(${sql.placeholder('date')}, ${sql.placeholder('createdAt')}, ${sql.placeholder('id')})`;
  return {
    selectById: database.select(entryColumns).from(table).where(hasId).prepare(),
    selectPage: database
      .select(entryColumns)
      .from(table)
      .where(
        // SQLite tests the conditions in this order, and a search rejects most rows.
        and(
          buildSearchCondition(table),
          gte(table.date, sql.placeholder('start')),
          sql`${sortKey} < ${cursor}`,
        ),
      )
      .orderBy(desc(table.date), desc(table.createdAt), desc(table.id))
      .limit(sql.placeholder('limit'))
      .prepare(),
    upsert: prepareUpsert(database, table),
    deleteById: database.delete(table).where(hasId).prepare(),
    deleteAll: database.delete(table).prepare(),
  };
}

function buildPageParameters({
  dateRange = SUPPORTED_DATE_RANGE,
  search,
  cursor,
  limit,
}: EntryQuery): object {
  // The first page starts at a key above every entry of the last date.
  const { date, createdAt, id } = cursor ?? {
    date: dateRange.end,
    createdAt: Number.MAX_SAFE_INTEGER,
    id: '',
  };
  return {
    date,
    createdAt,
    id,
    start: dateRange.start,
    foldedText: search?.foldedText ?? '',
    categoryIds: JSON.stringify(search?.categoryIds ?? []),
    limit: limit ?? NO_LIMIT,
  };
}

export function prepareEntryQueries(database: ExpoSQLiteDatabase): EntryQueries {
  const statements: Record<EntryType, EntryStatements> = {
    production: prepareEntryStatements(database, productionEntries),
    sale: prepareEntryStatements(database, saleEntries),
    expense: prepareEntryStatements(database, expenseEntries),
  };

  function readEntries<Type extends EntryType>(
    type: Type,
    statementName: 'selectById' | 'selectPage',
    parameters: object,
  ): EntryOfType<Type>[] {
    // The selected columns of a table are the fields of its entry type.
    return readRows(statements[type][statementName], parameters).map(
      (row) => ({ type, ...row }) as EntryOfType<Type>,
    );
  }

  return {
    getEntry: (type, id) => readEntries(type, 'selectById', { id })[0] ?? null,

    listEntries(query) {
      const parameters = buildPageParameters(query);
      return query.types
        .flatMap((type) => readEntries(type, 'selectPage', parameters))
        .sort(compareNewestFirst)
        .slice(0, query.limit);
    },

    upsertEntry(entry) {
      statements[entry.type].upsert.run({ searchText: buildSearchText(entry), ...entry });
    },

    deleteEntry(type, id) {
      statements[type].deleteById.run({ id });
    },

    deleteAllEntries() {
      ENTRY_TYPES.forEach((type) => statements[type].deleteAll.run());
    },
  };
}
