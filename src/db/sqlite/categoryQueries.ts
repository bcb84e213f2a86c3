import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

import { getNameKey } from '@/logic/text';

import type { CategoryRepository } from '../repository';
import { expenseCategories, expenseEntries } from '../schema';
import { prepareUpsert, readRows } from './statements';

interface CategoryQueries extends CategoryRepository {
  deleteAllCategories(): void;
}

export function prepareCategoryQueries(database: ExpoSQLiteDatabase): CategoryQueries {
  const { nameKey, ...categoryColumns } = getTableColumns(expenseCategories);
  const selectAll = database
    .select(categoryColumns)
    .from(expenseCategories)
    .orderBy(expenseCategories.sortOrder, expenseCategories.id)
    .prepare();
  const selectFirstExpense = database
    .select({ categoryId: expenseEntries.categoryId })
    .from(expenseEntries)
    .where(eq(expenseEntries.categoryId, sql.placeholder('id')))
    .limit(1)
    .prepare();
  const upsert = prepareUpsert(database, expenseCategories);
  const deleteById = database
    .delete(expenseCategories)
    .where(eq(expenseCategories.id, sql.placeholder('id')))
    .prepare();
  const deleteAll = database.delete(expenseCategories).prepare();

  return {
    listCategories: () => readRows(selectAll),
    isCategoryInUse: (id) => readRows(selectFirstExpense, { id }).length > 0,
    saveCategory: (category) => upsert.run({ ...category, nameKey: getNameKey(category.name) }),
    deleteCategory: (id) => deleteById.run({ id }),
    deleteAllCategories: () => deleteAll.run(),
  };
}
