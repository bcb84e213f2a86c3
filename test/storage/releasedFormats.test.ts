import { readFileSync } from 'node:fs';

import { parseBackup } from '@/logic/backup/parseBackup';
import { SUPPORTED_DATE_RANGE } from '@/logic/dates';
import { ENTRY_TYPES } from '@/logic/entries';

import { buildDatabaseFile, openTestDatabase } from '../support/testDatabase';

// The fixtures are frozen. A later format adds its own and must still pass these tests.
function readDatabaseFixture() {
  return readFileSync('test/fixtures/format-1.db');
}

function restoreBackupFixture() {
  return buildDatabaseFile(
    parseBackup(readFileSync('test/fixtures/format-1.json', 'utf8')).value.snapshot,
  );
}

describe.each([
  ['database', readDatabaseFixture],
  ['backup', restoreBackupFixture],
])('a format 1 %s', (_kind, getDatabaseFile) => {
  let repository;

  beforeEach(async () => {
    ({ repository } = await openTestDatabase(await getDatabaseFile()));
  });

  it('keeps its settings', () => {
    expect(repository.getSettings()).toMatchObject({
      theme: 'dark',
      textScale: 'lg',
      currencySymbol: 'RM',
      decimals: 2,
      weekStart: 'sun',
      language: 'id',
    });
  });

  it('keeps its categories', () => {
    expect(repository.listCategories()).toMatchObject([
      { name: 'Raw materials', isDefault: true, isProductionCost: true },
      { name: 'Toppings' },
      { name: 'Packaging' },
      { name: 'LPG', isDefault: false },
      { name: 'Transportation', isProductionCost: false },
      { name: 'Other' },
      { name: 'Rent', archived: true },
    ]);
  });

  it('keeps its entries', () => {
    expect(repository.readSnapshot().entries).toMatchObject([
      {
        id: 'production-1',
        quantity: 120,
        variant: 'Éclair',
        note: 'First line\nSecond line',
        createdAt: 1798675200000,
        updatedAt: 1798675260000,
      },
      {
        id: 'sale-1',
        quantity: 50,
        priceMode: 'unit',
        unitPrice: 250,
        total: 12_500,
        channel: 'Café, "manis" 🍩',
      },
      {
        id: 'expense-1',
        categoryId: 'gas',
        amount: 2_660,
        isProductionCost: true,
        description: '=cylinder',
      },
      {
        id: 'sale-2',
        quantity: 12,
        priceMode: 'total',
        unitPrice: 267,
        total: 3_200,
        channel: null,
      },
      {
        id: 'expense-2',
        categoryId: 'rent',
        amount: 1_999,
        isProductionCost: false,
        description: null,
      },
    ]);
  });

  it('gives the same totals', () => {
    expect(repository.getDailyTotals(SUPPORTED_DATE_RANGE)).toEqual([
      {
        date: '2026-12-31',
        produced: 120,
        sold: 50,
        turnover: 12_500,
        expenses: 2_660,
        productionCost: 2_660,
      },
      {
        date: '2027-01-01',
        produced: 0,
        sold: 12,
        turnover: 3_200,
        expenses: 1_999,
        productionCost: 0,
      },
    ]);
  });

  it('is searchable', () => {
    expect(
      repository.listEntries({
        types: ENTRY_TYPES,
        search: { foldedText: 'eclair', categoryIds: [] },
      }),
    ).toMatchObject([{ id: 'production-1' }]);
  });
});
