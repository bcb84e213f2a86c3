import { SUPPORTED_DATE_RANGE } from '@/logic/dates';
import { ENTRY_TYPES } from '@/logic/entries';
import { getMonthRange } from '@/logic/periods';
import { readFrequentSales, readRecentEntries, readWeekdayAverage } from '@/state/queries';

import { createSampleSnapshot } from '../../dev/sampleData';
import { buildCategory, buildSaleEntry, TEST_DATE } from '../support/builders';
import { buildDatabaseFile, openTestDatabase, queryRows } from '../support/testDatabase';

const MONTH = getMonthRange(TEST_DATE);
const PAGE_QUERY = {
  types: ENTRY_TYPES,
  limit: 50,
  cursor: buildSaleEntry(),
  search: { foldedText: 'stall', categoryIds: ['gas'] },
};

/** Returns the steps of the query plan of every statement that `readData` executes. */
async function listPlanSteps(readData) {
  const { database, repository } = await openTestDatabase();
  const { mock } = jest.spyOn(database, 'executeStatement');
  readData(repository);
  return [...mock.calls].flatMap(([source, parameters]) =>
    queryRows(database, `explain query plan ${source}`, parameters).map((row) => row.detail),
  );
}

function buildEntryTablePatterns(getIndexUse) {
  return ENTRY_TYPES.map((type) =>
    expect.stringContaining(`SEARCH ${type}_entries USING ${getIndexUse(type)}`),
  );
}

describe('query plans', () => {
  it('sums days from a covering index, without sorting', async () => {
    expect(await listPlanSteps((repository) => repository.getDailyTotals(MONTH))).toEqual(
      buildEntryTablePatterns(
        (type) => `COVERING INDEX ${type}_entries_by_date (date>? AND date<?)`,
      ),
    );
  });

  it('seeks to the cursor of a page, without sorting', async () => {
    const steps = await listPlanSteps((repository) => repository.listEntries(PAGE_QUERY));

    expect(steps.filter((step) => /_entries|B-TREE/.test(step))).toEqual(
      buildEntryTablePatterns(
        (type) => `INDEX ${type}_entries_by_date (date>? AND (date,created_at,id)<(?,?,?))`,
      ),
    );
  });

  it.each([
    ['getCategoryTotals', MONTH, 'expense_entries_by_date (date>? AND date<?)'],
    ['getSaleGroups', MONTH, 'sale_entries_by_date (date>? AND date<?)'],
    ['isCategoryInUse', 'gas', 'expense_entries_by_category (category_id=?)'],
  ])('searches an index in %s', async (methodName, argument, expectedIndexUse) => {
    expect(await listPlanSteps((repository) => repository[methodName](argument))).toContainEqual(
      expect.stringContaining(expectedIndexUse),
    );
  });
});

it('prepares no further statement over 1,000 writes and reads', async () => {
  const { database, repository } = await openTestDatabase();
  jest.spyOn(database, 'prepareSync');

  for (let index = 0; index < 1000; index += 1) {
    const entry = buildSaleEntry();
    repository.addEntry(entry);
    repository.updateEntry({ ...entry, note: 'changed' });
    repository.saveCategory(buildCategory());
    repository.updateSettings({ theme: 'dark' });
    repository.listEntries(PAGE_QUERY);
    repository.getDailyTotals(SUPPORTED_DATE_RANGE);
    repository.getCategoryTotals(MONTH);
    repository.getSaleGroups(MONTH);
    repository.replaceAllData(repository.readSnapshot(), repository.getBackupStatus());
    repository.deleteEntry('sale', entry.id);
  }

  expect(database.prepareSync).not.toHaveBeenCalled();
});

it('reads fewer than 100 of 4,000 rows for suggestions', async () => {
  const snapshot = createSampleSnapshot({
    dayCount: 400,
    entryCount: 4_000,
    lastDate: TEST_DATE,
    seed: 1,
  });
  const { database, repository } = await openTestDatabase(await buildDatabaseFile(snapshot));
  const { mock } = jest.spyOn(database, 'executeStatement');

  readFrequentSales(repository, TEST_DATE);
  readRecentEntries(repository, 'sale');
  readWeekdayAverage(repository, TEST_DATE);

  expect(mock.results.flatMap(({ value }) => value.getAllSync()).length).toBeLessThan(100);
});
