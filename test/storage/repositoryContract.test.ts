import { createExportedStatus, INITIAL_BACKUP_STATUS } from '@/logic/backup/status';
import { getDayRange } from '@/logic/dates';
import { ENTRY_TYPES } from '@/logic/entries';
import { INITIAL_SNAPSHOT } from '@/logic/snapshot';
import { foldSearchText } from '@/logic/text';

import {
  buildBoxSaleEntry,
  buildCategory,
  buildExpenseEntry,
  buildProductionEntry,
  buildSaleEntry,
  buildSnapshot,
  TEST_DATE,
} from '../support/builders';
import { FULL_DAY } from '../support/exampleDay';
import { openFakeRepository } from '../support/fakeRepository';
import { openTestRepository } from '../support/testDatabase';

const TEST_DATE_RANGE = getDayRange(TEST_DATE);

describe.each([
  ['SQLite', openTestRepository],
  ['in-memory', openFakeRepository],
])('%s repository', (_name, openRepository) => {
  let repository;

  beforeEach(async () => {
    repository = await openRepository();
  });

  afterEach(() => jest.restoreAllMocks());

  function addEntries(...entries) {
    entries.forEach((entry) => repository.addEntry(entry));
    return entries;
  }

  function listIds(query) {
    return repository.listEntries({ types: ENTRY_TYPES, ...query }).map((entry) => entry.id);
  }

  it('starts with the default settings and categories', () => {
    expect(repository.readSnapshot()).toEqual(INITIAL_SNAPSHOT);
  });

  describe.each([
    buildProductionEntry(),
    buildBoxSaleEntry({ channel: 'Café 🍩' }),
    buildExpenseEntry(),
  ])('$type entry', (entry) => {
    it('is read back as added', () => {
      repository.addEntry(entry);

      expect(repository.getEntry(entry.type, entry.id)).toEqual(entry);
    });

    it('is updated', () => {
      const updatedEntry = { ...entry, date: '2027-01-01', note: 'changed', updatedAt: 5 };
      repository.addEntry(entry);

      repository.updateEntry(updatedEntry);

      expect(repository.readSnapshot().entries).toEqual([updatedEntry]);
    });

    it('is deleted', () => {
      repository.addEntry(entry);

      repository.deleteEntry(entry.type, entry.id);

      expect(repository.getEntry(entry.type, entry.id)).toBeNull();
    });

    it('cannot be added twice', () => {
      repository.addEntry(entry);

      expect(() => repository.addEntry(entry)).toThrow('already exists');
    });

    it('cannot be updated before it is added', () => {
      expect(() => repository.updateEntry(entry)).toThrow('does not exist');
    });
  });

  describe('listEntries', () => {
    beforeEach(() => {
      addEntries(
        buildSaleEntry({ id: 'a', date: '2027-01-08', createdAt: 9 }),
        buildExpenseEntry({ id: 'b', createdAt: 1 }),
        buildProductionEntry({ id: 'c', createdAt: 1 }),
        buildSaleEntry({ id: 'B', createdAt: 2 }),
      );
    });

    it('orders by date, createdAt and id, newest first', () => {
      expect(listIds()).toEqual(['B', 'c', 'b', 'a']);
    });

    it('continues after a cursor that ties on createdAt', () => {
      expect(listIds({ cursor: { date: TEST_DATE, createdAt: 1, id: 'c' }, limit: 1 })).toEqual([
        'b',
      ]);
    });

    it('filters by type', () => {
      expect(listIds({ types: ['sale'] })).toEqual(['B', 'a']);
    });

    it('filters by date range', () => {
      expect(listIds({ dateRange: getDayRange('2027-01-08') })).toEqual(['a']);
    });

    it('finds expenses by category', () => {
      expect(listIds({ search: { foldedText: 'raw', categoryIds: ['raw-materials'] } })).toEqual([
        'b',
      ]);
    });
  });

  it.each([
    ['eclair', ['variant']],
    ['WARUNG', ['channel']],
    ['%', ['description']],
    ['_', []],
    ["ani's", ['note']],
    ['"', []],
  ])('searches for %j', (text, expectedIds) => {
    addEntries(
      buildProductionEntry({ id: 'variant', variant: 'ÉCLAIR' }),
      buildSaleEntry({ id: 'channel', channel: 'Warung' }),
      buildExpenseEntry({ id: 'description', description: '50% off' }),
      buildSaleEntry({ id: 'note', note: 'For Ani’s party' }),
    );

    expect(listIds({ search: { foldedText: foldSearchText(text), categoryIds: [] } })).toEqual(
      expectedIds,
    );
  });

  describe('totals', () => {
    beforeEach(() => {
      addEntries(
        ...FULL_DAY,
        buildSaleEntry({ date: '2027-01-10' }),
        buildExpenseEntry({ date: '2027-01-08' }),
      );
    });

    it('are summed by day', () => {
      expect(repository.getDailyTotals(TEST_DATE_RANGE)).toEqual([
        {
          date: TEST_DATE,
          produced: 120,
          sold: 80,
          turnover: 225_000,
          expenses: 120_000,
          productionCost: 100_000,
        },
      ]);
    });

    it('are summed by category, largest first', () => {
      addEntries(buildExpenseEntry({ categoryId: 'transportation', amount: 90_000 }));

      expect(repository.getCategoryTotals(TEST_DATE_RANGE)).toEqual([
        { categoryId: 'transportation', amount: 110_000 },
        { categoryId: 'raw-materials', amount: 100_000 },
      ]);
    });

    it('count identical sales', () => {
      addEntries(
        buildBoxSaleEntry(),
        buildBoxSaleEntry(),
        buildBoxSaleEntry({ channel: 'Orders' }),
      );

      expect(repository.getSaleGroups(TEST_DATE_RANGE)).toContainEqual(
        expect.objectContaining({ total: 32_000, channel: null, saleCount: 2 }),
      );
    });

    it('count entries by type over all dates', () => {
      expect(repository.getEntryStatistics()).toEqual({
        counts: { production: 1, sale: 3, expense: 3 },
        dateRange: { start: '2027-01-08', end: '2027-01-10' },
      });
    });
  });

  describe('categories', () => {
    it('refuses a name that differs only in case beyond ASCII', () => {
      repository.saveCategory(buildCategory({ name: 'Crème' }));

      expect(() => repository.saveCategory(buildCategory({ id: 'second', name: 'CRÈME' }))).toThrow(
        /unique/i,
      );
    });

    it('reports which are in use', () => {
      addEntries(buildExpenseEntry({ categoryId: 'gas' }));

      expect(['gas', 'other'].map(repository.isCategoryInUse)).toEqual([true, false]);
    });

    it('refuses to delete one that is in use', () => {
      addEntries(buildExpenseEntry({ categoryId: 'gas' }));

      expect(() => repository.deleteCategory('gas')).toThrow(/FOREIGN KEY|categoryId/);
    });

    it('leaves past expenses alone when a flag changes', () => {
      const entries = addEntries(buildExpenseEntry({ isProductionCost: true }));

      repository.saveCategory({ ...repository.listCategories()[0], isProductionCost: false });

      expect(repository.readSnapshot().entries).toEqual(entries);
    });
  });

  it('changes only the given settings', () => {
    repository.updateSettings({ theme: 'dark' });

    expect(repository.getSettings()).toEqual({ ...INITIAL_SNAPSHOT.settings, theme: 'dark' });
  });

  it('records the time of the first change after an export', () => {
    repository.setBackupStatus(createExportedStatus(50));

    jest.spyOn(Date, 'now').mockReturnValue(100);
    addEntries(buildSaleEntry());
    Date.now.mockReturnValue(200);
    addEntries(buildSaleEntry());

    expect(repository.getBackupStatus()).toEqual({
      lastExportedAt: 50,
      oldestUnexportedChangeAt: 100,
    });
  });

  it('keeps all data when replaceAllData fails midway', () => {
    addEntries(...FULL_DAY);
    const invalidSnapshot = buildSnapshot({
      settings: { decimals: 2 },
      entries: [buildSaleEntry(), buildExpenseEntry({ categoryId: 'missing' })],
    });

    expect(() => repository.replaceAllData(invalidSnapshot, INITIAL_BACKUP_STATUS)).toThrow();
    expect(repository.readSnapshot()).toEqual(buildSnapshot({ entries: FULL_DAY }));
  });
});
