import { BACKUP_SNAPSHOT, BACKUP_TEXT, editBackup } from '../../../test/support/backupFiles';
import { parseBackup } from './parseBackup';

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

it.each([
  ['a BOM', `\ufeff${BACKUP_TEXT}`],
  [
    'indentation and CRLF',
    JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t').replaceAll('\n', '\r\n'),
  ],
  ['another key order', JSON.stringify(JSON.parse(BACKUP_TEXT, reverseKeys))],
  ['no priceMode', editBackup('saleEntries.0.priceMode', undefined)],
  ['a blank label', editBackup('saleEntries.0.channel', ' ')],
  ['no language', editBackup('settings.language', undefined)],
  ['no null fields', JSON.stringify(JSON.parse(BACKUP_TEXT, (_key, value) => value ?? undefined))],
  ['schemaVersion among the settings', editBackup('settings.schemaVersion', 1)],
])('reads a file with %s', (_variation, text) => {
  expect(parseBackup(text).value.snapshot).toEqual(BACKUP_SNAPSHOT);
});

it.each([
  ['settings.textScale', 'huge', { cause: 'invalidValue', field: 'settings.textScale' }],
  ['saleEntries', undefined, { cause: 'invalidValue', field: 'saleEntries' }],
  ['expenseEntries.0.amount', 1.5, { cause: 'invalidValue', field: 'amount' }],
  ['expenseEntries.0.amount', '100', { cause: 'invalidValue', field: 'amount' }],
  ['saleEntries.0.channel', 'a'.repeat(41), { cause: 'invalidValue', field: 'channel' }],
  ['saleEntries.0.note', 'a'.repeat(201), { cause: 'invalidValue', field: 'note' }],
  ['saleEntries.0.date', '1899-12-31', { cause: 'invalidDate' }],
  ['saleEntries.1.total', 1_000_000_001, { cause: 'invalidValue', field: 'total' }],
  ['expenseEntries.0.Note', 'text', { cause: 'unknownField', field: 'Note' }],
  [
    'saleEntries.1.unitPrice',
    2_000,
    { cause: 'totalMismatch', location: { table: 'saleEntries', rowNumber: 2 } },
  ],
  [
    'categories.1.id',
    'gas',
    { cause: 'duplicateId', location: { table: 'categories', rowNumber: 4 } },
  ],
  ['categories.1.name', 'RAW MATERIALS', { cause: 'duplicateCategoryName' }],
  ['categories', [], { cause: 'noActiveCategory' }],
])('refuses %s = %j', (path, value, expectedError) => {
  expect(parseBackup(editBackup(path, value)).error).toMatchObject(expectedError);
});

it.each(['null', '[]', 'Date,Type\r\n', 'SQLite format 3'])(
  'refuses %j as not a backup',
  (text) => {
    expect(parseBackup(text).error.cause).toBe('otherApp');
  },
);

it('refuses text above 50 MB', () => {
  expect(parseBackup(BACKUP_TEXT.padEnd(50 * 1024 * 1024 + 1)).error.cause).toBe('tooLarge');
});
