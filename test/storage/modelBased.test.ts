import * as fc from 'fast-check';

import { parseBackup } from '@/logic/backup/parseBackup';
import { serializeBackup } from '@/logic/backup/serializeBackup';
import { INITIAL_BACKUP_STATUS } from '@/logic/backup/status';
import { applyCurrency } from '@/logic/currencyChange';
import { ENTRY_TYPES } from '@/logic/entries';

import {
  CATEGORY_IDS,
  currencyFields,
  entryArbitrary,
  PROPERTY_OPTIONS,
} from '../support/arbitraries';
import { buildCategory } from '../support/builders';
import { openFakeRepository } from '../support/fakeRepository';
import { openTestRepository } from '../support/testDatabase';

const DATE_RANGE = { start: '2026-12-29', end: '2027-01-07' };

/** The first category is never changed, so that one always remains active. */
const categoryIdArbitrary = fc.constantFrom(...CATEGORY_IDS.slice(1));

function selectEntry(repository, type, index) {
  const entries = repository.listEntries({ types: [type] });
  return entries[index % entries.length] ?? { id: 'missing' };
}

const COMMANDS = {
  addEntry: {
    weight: 8,
    input: entryArbitrary,
    runCommand: ({ repository }, entry) => repository.addEntry(entry),
  },
  updateEntry: {
    weight: 3,
    input: fc.tuple(entryArbitrary, fc.nat()),
    runCommand: ({ repository }, [entry, index]) =>
      repository.updateEntry({ ...entry, id: selectEntry(repository, entry.type, index).id }),
  },
  deleteEntry: {
    weight: 2,
    input: fc.tuple(fc.constantFrom(...ENTRY_TYPES), fc.nat()),
    runCommand: ({ repository }, [type, index]) =>
      repository.deleteEntry(type, selectEntry(repository, type, index).id),
  },
  saveCategory: {
    weight: 2,
    input: fc.record({
      id: categoryIdArbitrary,
      name: fc.constantFrom('Gas', 'Crème', 'CRÈME', 'Rent'),
      archived: fc.boolean(),
      isProductionCost: fc.boolean(),
    }),
    runCommand: ({ repository }, overrides) => repository.saveCategory(buildCategory(overrides)),
  },
  deleteCategory: {
    weight: 1,
    input: categoryIdArbitrary,
    runCommand: ({ repository }, id) => repository.deleteCategory(id),
  },
  changeCurrency: {
    weight: 2,
    input: fc.record(currencyFields),
    runCommand({ repository }, currency) {
      const snapshot = applyCurrency(repository.readSnapshot(), currency);
      if (snapshot.ok) {
        repository.replaceAllData(snapshot.value, INITIAL_BACKUP_STATUS);
      }
    },
  },
  exportBackup: {
    weight: 1,
    input: fc.constant(null),
    runCommand(system) {
      system.backup = parseBackup(serializeBackup(system.repository.readSnapshot(), 1));
    },
  },
  restoreBackup: {
    weight: 1,
    input: fc.constant(null),
    runCommand: ({ repository, backup }) =>
      backup && repository.replaceAllData(backup.value.snapshot, INITIAL_BACKUP_STATUS),
  },
};

const stepArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight, input }]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), input),
  })),
);

function runStep(system, [name, input]) {
  try {
    COMMANDS[name].runCommand(system, input);
    return 'accepted';
  } catch {
    return 'rejected';
  }
}

function readPages(repository, query, cursor) {
  const page = repository.listEntries({ types: ENTRY_TYPES, limit: 4, cursor, ...query });
  return page.length === 0 ? [] : [page, ...readPages(repository, query, page.at(-1))];
}

function readObservableState({ repository }) {
  return {
    snapshot: repository.readSnapshot(),
    statistics: repository.getEntryStatistics(),
    dailyTotals: repository.getDailyTotals(DATE_RANGE),
    categoryTotals: repository.getCategoryTotals(DATE_RANGE),
    saleGroups: new Set(repository.getSaleGroups(DATE_RANGE)),
    pages: readPages(repository, { dateRange: DATE_RANGE }),
    searchPages: readPages(repository, { search: { foldedText: 'l', categoryIds: ['gas'] } }),
  };
}

it('keeps SQLite and the in-memory repository equal under random use', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
      const actual = { repository: await openTestRepository() };
      const model = { repository: await openFakeRepository() };

      for (const step of steps) {
        expect(runStep(actual, step)).toBe(runStep(model, step));
        expect(actual.backup?.error).toBeUndefined();
        expect(readObservableState(actual)).toEqual(readObservableState(model));
      }
      actual.repository.closeDatabase();
    }),
    PROPERTY_OPTIONS,
  );
});
