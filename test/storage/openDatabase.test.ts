import { DatabaseReadError, NewerSchemaError } from '@/db/errors';
import { openSqliteRepository } from '@/db/sqlite/openSqliteRepository';

import { openSqlJsDatabase } from '../../dev/sqlJsDatabase';
import {
  buildExpenseEntry,
  buildProductionEntry,
  buildSaleEntry,
  buildSnapshot,
} from '../support/builders';
import { FULL_DAY } from '../support/exampleDay';
import { buildDatabaseFile, openTestDatabase, openTestRepository } from '../support/testDatabase';

it('rejects a database from a newer version', async () => {
  const bytes = await buildDatabaseFile(buildSnapshot(), {
    sqlText: 'update settings set schema_version = 2',
  });

  await expect(openTestDatabase(bytes)).rejects.toThrow(NewerSchemaError);
});

it('closes the connection after a failed open', async () => {
  const database = await openSqlJsDatabase(new Uint8Array(4096).fill(7));
  jest.spyOn(database, 'closeSync');

  await expect(openSqliteRepository(database.asExpoDatabase())).rejects.toThrow();
  expect(database.closeSync).toHaveBeenCalledTimes(1);
});

it('does not overwrite a database that has lost its settings row', async () => {
  const { repository } = await openTestDatabase(
    await buildDatabaseFile(buildSnapshot({ entries: FULL_DAY }), {
      sqlText: 'delete from settings',
    }),
  );

  expect(() => repository.getSettings()).toThrow(DatabaseReadError);
  expect(repository.getEntryStatistics().counts).toEqual({ production: 1, sale: 2, expense: 2 });
});

it.each([
  ['quantity_range', buildProductionEntry({ quantity: 0 })],
  ['date_format', buildProductionEntry({ date: '2027-02-30' })],
  ['note_length', buildProductionEntry({ note: 'a'.repeat(201) })],
  ['amount_range', buildExpenseEntry({ amount: 0.5 })],
  ['total_matches_price', buildSaleEntry({ total: 1 })],
])('enforces the constraint %s', async (constraintName, entry) => {
  const repository = await openTestRepository();

  expect(() => repository.addEntry(entry)).toThrow(constraintName);
});
