import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  sqliteTable,
  text,
  type CheckBuilder,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import { PRICE_MODES } from '@/logic/entries';
import { MAX_AMOUNT, MAX_LABEL_LENGTH, MAX_NOTE_LENGTH, MAX_QUANTITY } from '@/logic/limits';
import {
  LANGUAGE_SETTINGS,
  TEXT_SCALES,
  THEME_SETTINGS,
  WEEK_STARTS,
  type Decimals,
} from '@/logic/settings';

function toSqlLiteral(value: number): SQL {
  return sql.raw(String(value));
}

function checkIntegerRange(column: SQLiteColumn, minimum: number, maximum: number): CheckBuilder {
  return check(
    `${column.name}_range`,
    sql`typeof(${column}) = 'integer' and ${column} between ${toSqlLiteral(minimum)} and ${toSqlLiteral(maximum)}`,
  );
}

function checkTextLength(column: SQLiteColumn, maximum: number): CheckBuilder {
  return check(
    `${column.name}_length`,
    sql`length(${column}) between 1 and ${toSqlLiteral(maximum)}`,
  );
}

function checkCommonColumns(table: { date: SQLiteColumn; note: SQLiteColumn }): CheckBuilder[] {
  return [
    check('date_format', sql`${table.date} is date(${table.date}, '+0 days')`),
    checkTextLength(table.note, MAX_NOTE_LENGTH),
  ];
}

export const SETTINGS_ROW_ID = 1;

export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    schemaVersion: integer('schema_version').notNull(),
    theme: text('theme', { enum: THEME_SETTINGS }).notNull(),
    textScale: text('text_scale', { enum: TEXT_SCALES }).notNull(),
    currencySymbol: text('currency_symbol').notNull(),
    decimals: integer('decimals').$type<Decimals>().notNull(),
    weekStart: text('week_start', { enum: WEEK_STARTS }).notNull(),
    language: text('language', { enum: LANGUAGE_SETTINGS }).notNull(),
    lastExportedAt: integer('last_exported_at'),
    oldestUnexportedChangeAt: integer('oldest_unexported_change_at'),
  },
  (table) => [
    check('single_row', sql`${table.id} = ${toSqlLiteral(SETTINGS_ROW_ID)}`),
    check('decimals_value', sql`${table.decimals} in (0, 2)`),
  ],
);

export const expenseCategories = sqliteTable(
  'expense_categories',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    /** Derived from `name` in JavaScript, because NOCASE folds only ASCII. */
    nameKey: text('name_key').notNull().unique(),
    isProductionCost: integer('is_production_cost', { mode: 'boolean' }).notNull(),
    isDefault: integer('is_default', { mode: 'boolean' }).notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
    sortOrder: integer('sort_order').notNull(),
  },
  (table) => [checkTextLength(table.name, MAX_LABEL_LENGTH)],
);

const commonEntryColumns = {
  id: text('id').primaryKey(),
  date: text('date').notNull(),
  note: text('note'),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
  /** Derived from the label and `note` in JavaScript, because LIKE folds only ASCII. */
  searchText: text('search_text').notNull(),
};

// Each entry table has one index that starts with the paging key and also holds the columns that
// are summed, grouped or searched, so that totals and search filters read no table rows.

export const productionEntries = sqliteTable(
  'production_entries',
  {
    ...commonEntryColumns,
    quantity: integer('quantity').notNull(),
    variant: text('variant'),
  },
  (table) => [
    index('production_entries_by_date').on(
      table.date,
      table.createdAt,
      table.id,
      table.quantity,
      table.searchText,
    ),
    ...checkCommonColumns(table),
    checkIntegerRange(table.quantity, 1, MAX_QUANTITY),
    checkTextLength(table.variant, MAX_LABEL_LENGTH),
  ],
);

export const saleEntries = sqliteTable(
  'sale_entries',
  {
    ...commonEntryColumns,
    quantity: integer('quantity').notNull(),
    priceMode: text('price_mode', { enum: PRICE_MODES }).notNull(),
    unitPrice: integer('unit_price').notNull(),
    total: integer('total').notNull(),
    channel: text('channel'),
  },
  (table) => [
    index('sale_entries_by_date').on(
      table.date,
      table.createdAt,
      table.id,
      table.quantity,
      table.total,
      table.priceMode,
      table.unitPrice,
      table.channel,
      table.searchText,
    ),
    ...checkCommonColumns(table),
    checkIntegerRange(table.quantity, 1, MAX_QUANTITY),
    checkIntegerRange(table.unitPrice, 0, MAX_AMOUNT),
    checkIntegerRange(table.total, 0, MAX_AMOUNT * MAX_QUANTITY),
    checkTextLength(table.channel, MAX_LABEL_LENGTH),
    check('price_mode_value', sql`${table.priceMode} in ('unit', 'total')`),
    check(
      'total_matches_price',
      sql`${table.priceMode} = 'total' or ${table.total} = ${table.quantity} * ${table.unitPrice}`,
    ),
  ],
);

export const expenseEntries = sqliteTable(
  'expense_entries',
  {
    ...commonEntryColumns,
    categoryId: text('category_id')
      .notNull()
      .references(() => expenseCategories.id),
    amount: integer('amount').notNull(),
    isProductionCost: integer('is_production_cost', { mode: 'boolean' }).notNull(),
    description: text('description'),
  },
  (table) => [
    index('expense_entries_by_date').on(
      table.date,
      table.createdAt,
      table.id,
      table.amount,
      table.isProductionCost,
      table.categoryId,
      table.searchText,
    ),
    index('expense_entries_by_category').on(table.categoryId),
    ...checkCommonColumns(table),
    checkIntegerRange(table.amount, 0, MAX_AMOUNT),
    checkTextLength(table.description, MAX_LABEL_LENGTH),
  ],
);

export type EntryTable = typeof productionEntries | typeof saleEntries | typeof expenseEntries;
