import { between, count, desc, max, min, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

import type { DateString } from '@/logic/dates';
import { getEnclosingRange } from '@/logic/entries';
import { createEmptyDailyTotals, type DailyTotals } from '@/logic/summary';
import { compareStrings } from '@/logic/text';

import type { TotalsRepository } from '../repository';
import { expenseEntries, productionEntries, saleEntries, type EntryTable } from '../schema';
import { readRows, type ReadStatement } from './statements';

interface TableStatistics {
  entryCount: number;
  firstDate: DateString | null;
  lastDate: DateString | null;
}

/** total() is exact up to Number.MAX_SAFE_INTEGER and, unlike sum(), does not fail on overflow. */
function buildSum(expression: SQLWrapper): SQL<number> {
  return sql<number>`total(${expression})`;
}

function buildRangeCondition(table: EntryTable): SQL {
  return between(table.date, sql.placeholder('start'), sql.placeholder('end'));
}

function prepareDailySums(
  database: ExpoSQLiteDatabase,
  table: EntryTable,
  sums: Partial<Record<Exclude<keyof DailyTotals, 'date'>, SQL<number>>>,
): ReadStatement<Partial<DailyTotals> & { date: DateString }> {
  return database
    .select({ date: table.date, ...sums })
    .from(table)
    .where(buildRangeCondition(table))
    .groupBy(table.date)
    .prepare();
}

function prepareStatistics(
  database: ExpoSQLiteDatabase,
  table: EntryTable,
): ReadStatement<TableStatistics> {
  return database
    .select({ entryCount: count(), firstDate: min(table.date), lastDate: max(table.date) })
    .from(table)
    .prepare();
}

export function prepareTotalsQueries(database: ExpoSQLiteDatabase): TotalsRepository {
  const { amount, categoryId, isProductionCost } = expenseEntries;
  const { quantity, priceMode, unitPrice, total, channel } = saleEntries;

  const dailySumStatements = [
    prepareDailySums(database, productionEntries, {
      produced: buildSum(productionEntries.quantity),
    }),
    prepareDailySums(database, saleEntries, {
      sold: buildSum(quantity),
      turnover: buildSum(total),
    }),
    prepareDailySums(database, expenseEntries, {
      expenses: buildSum(amount),
      productionCost: buildSum(sql`case when ${isProductionCost} then ${amount} end`),
    }),
  ];
  const selectCategoryTotals = database
    .select({ categoryId, amount: buildSum(amount) })
    .from(expenseEntries)
    .where(buildRangeCondition(expenseEntries))
    .groupBy(categoryId)
    .orderBy(desc(buildSum(amount)), categoryId)
    .prepare();
  const selectSaleGroups = database
    .select({ quantity, priceMode, unitPrice, total, channel, saleCount: count() })
    .from(saleEntries)
    .where(buildRangeCondition(saleEntries))
    .groupBy(quantity, priceMode, unitPrice, total, channel)
    .prepare();
  const statisticsStatements = [productionEntries, saleEntries, expenseEntries].map((table) =>
    prepareStatistics(database, table),
  );

  return {
    getDailyTotals(dateRange) {
      const daysByDate = new Map<DateString, DailyTotals>();
      for (const sums of dailySumStatements.flatMap((statement) =>
        readRows(statement, dateRange),
      )) {
        const day = daysByDate.get(sums.date) ?? createEmptyDailyTotals(sums.date);
        daysByDate.set(sums.date, { ...day, ...sums });
      }
      return [...daysByDate.values()].sort((first, second) =>
        compareStrings(first.date, second.date),
      );
    },

    getCategoryTotals: (dateRange) => readRows(selectCategoryTotals, dateRange),

    getSaleGroups: (dateRange) => readRows(selectSaleGroups, dateRange),

    getEntryStatistics() {
      const tables = statisticsStatements.flatMap((statement) => readRows(statement));
      const [production, sale, expense] = tables.map((table) => table.entryCount);
      const dates = tables.flatMap((table) => [table.firstDate, table.lastDate]);
      return {
        counts: { production, sale, expense },
        dateRange: getEnclosingRange(dates.filter((date) => date !== null)),
      };
    },
  };
}
