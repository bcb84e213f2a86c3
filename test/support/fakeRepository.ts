import type { Repository } from '@/db/repository';
import { INITIAL_BACKUP_STATUS } from '@/logic/backup/status';
import { isDateInRange, SUPPORTED_DATE_RANGE } from '@/logic/dates';
import { buildSearchText, calculateEntryStatistics, compareNewestFirst } from '@/logic/entries';
import { INITIAL_SNAPSHOT } from '@/logic/snapshot';
import { compareStrings, getNameKey } from '@/logic/text';

function partitionEntries(entries, getKey) {
  return [...new Set(entries.map(getKey))]
    .sort()
    .map((key) => entries.filter((entry) => getKey(entry) === key));
}

function sumField(entries, type, field) {
  return entries.reduce((sum, entry) => sum + (entry.type === type ? entry[field] : 0), 0);
}

function checkConstraints({ categories, entries }) {
  if (new Set(categories.map(({ name }) => getNameKey(name))).size < categories.length) {
    throw new Error('category names must be unique');
  }
  const categoryIds = new Set(categories.map(({ id }) => id));
  if (entries.some((entry) => entry.type === 'expense' && !categoryIds.has(entry.categoryId))) {
    throw new Error('categoryId of an expense must match a category');
  }
}

/** An in-memory Repository. Set `failures.onOpen` or `failures.onWrite` at any time to make it throw. */
export async function openFakeRepository(
  failures = { onOpen: false, onWrite: false },
): Promise<Repository> {
  if (failures.onOpen) {
    throw new Error('open failed because failures.onOpen is set');
  }
  let state = { ...INITIAL_SNAPSHOT, backupStatus: INITIAL_BACKUP_STATUS };

  function commitState(changes) {
    if (failures.onWrite) {
      throw new Error('write failed because failures.onWrite is set');
    }
    checkConstraints({ ...state, ...changes });
    state = { ...state, ...changes };
  }

  function commitChange(changes) {
    const oldestUnexportedChangeAt = state.backupStatus.oldestUnexportedChangeAt ?? Date.now();
    commitState({ ...changes, backupStatus: { ...state.backupStatus, oldestUnexportedChangeAt } });
  }

  function getEntry(type, id) {
    return state.entries.find((entry) => entry.type === type && entry.id === id) ?? null;
  }

  function listOtherEntries(type, id) {
    return state.entries.filter((entry) => entry.type !== type || entry.id !== id);
  }

  function listEntries({ types, dateRange = SUPPORTED_DATE_RANGE, search, cursor, limit }) {
    return state.entries
      .filter((entry) => types.includes(entry.type) && isDateInRange(entry.date, dateRange))
      .filter(
        (entry) =>
          !search ||
          buildSearchText(entry).includes(search.foldedText) ||
          search.categoryIds.includes(entry.categoryId),
      )
      .filter((entry) => !cursor || compareNewestFirst(cursor, entry) < 0)
      .sort(compareNewestFirst)
      .slice(0, limit);
  }

  function listCategories() {
    return [...state.categories].sort(
      (first, second) => first.sortOrder - second.sortOrder || compareStrings(first.id, second.id),
    );
  }

  function listOtherCategories(id) {
    return state.categories.filter((category) => category.id !== id);
  }

  return {
    getEntry,
    listEntries,
    addEntry(entry) {
      if (getEntry(entry.type, entry.id)) {
        throw new Error(`entry with id "${entry.id}" already exists`);
      }
      commitChange({ entries: [...state.entries, entry] });
    },
    updateEntry(entry) {
      if (!getEntry(entry.type, entry.id)) {
        throw new Error(`entry with id "${entry.id}" does not exist`);
      }
      commitChange({ entries: [...listOtherEntries(entry.type, entry.id), entry] });
    },
    deleteEntry: (type, id) => commitChange({ entries: listOtherEntries(type, id) }),

    getDailyTotals: (dateRange) =>
      partitionEntries(
        state.entries.filter(({ date }) => isDateInRange(date, dateRange)),
        ({ date }) => date,
      ).map((entries) => ({
        date: entries[0].date,
        produced: sumField(entries, 'production', 'quantity'),
        sold: sumField(entries, 'sale', 'quantity'),
        turnover: sumField(entries, 'sale', 'total'),
        expenses: sumField(entries, 'expense', 'amount'),
        productionCost: sumField(
          entries.filter((entry) => entry.isProductionCost),
          'expense',
          'amount',
        ),
      })),
    getCategoryTotals: (dateRange) =>
      partitionEntries(
        listEntries({ types: ['expense'], dateRange }),
        ({ categoryId }) => categoryId,
      )
        .map((entries) => ({
          categoryId: entries[0].categoryId,
          amount: sumField(entries, 'expense', 'amount'),
        }))
        .sort((first, second) => second.amount - first.amount),
    getSaleGroups(dateRange) {
      const sales = listEntries({ types: ['sale'], dateRange }).map(
        ({ quantity, priceMode, unitPrice, total, channel }) => ({
          quantity,
          priceMode,
          unitPrice,
          total,
          channel,
        }),
      );
      return partitionEntries(sales, (sale) => JSON.stringify(sale)).map((group) => ({
        ...group[0],
        saleCount: group.length,
      }));
    },
    getEntryStatistics: () => calculateEntryStatistics(state.entries),

    listCategories,
    isCategoryInUse: (id) => state.entries.some((entry) => entry.categoryId === id),
    saveCategory: (category) =>
      commitChange({ categories: [...listOtherCategories(category.id), category] }),
    deleteCategory: (id) => commitChange({ categories: listOtherCategories(id) }),

    getSettings: () => state.settings,
    updateSettings: (changes) => commitState({ settings: { ...state.settings, ...changes } }),
    getBackupStatus: () => state.backupStatus,
    setBackupStatus: (backupStatus) => commitState({ backupStatus }),

    readSnapshot: () => ({
      settings: state.settings,
      categories: listCategories(),
      entries: [...state.entries].sort(compareNewestFirst).reverse(),
    }),
    replaceAllData: (snapshot, backupStatus) => commitState({ ...snapshot, backupStatus }),
    // There is no file to rewrite or close.
    vacuumDatabase: () => undefined,
    closeDatabase: () => undefined,
  };
}
