import { screen } from '@testing-library/react-native';

import { createFailure, createSuccess } from '@/logic/result';

import { BACKUP_SNAPSHOT, BACKUP_TEXT, editBackup } from '../support/backupFiles';
import { buildSnapshot } from '../support/builders';
import { FULL_DAY } from '../support/exampleDay';
import { renderApp } from '../support/renderApp';
import { FAIL_ON_EXPENSE_INSERT_SQL } from '../support/testDatabase';
import { doubleTapButton, getButton, getFigures, tapButton } from '../support/userActions';

const PHONE_SNAPSHOT = buildSnapshot({ entries: FULL_DAY });

let app;

beforeEach(async () => {
  app = await renderApp({ url: '/settings', ...PHONE_SNAPSHOT });
});

async function pickFile(pickedText) {
  app.services.files.pickTextFile.mockResolvedValue(pickedText);
  await tapButton('Restore from backup');
}

it("previews the file's counts and dates beside the phone's", async () => {
  await pickFile(createSuccess(BACKUP_TEXT));

  expect(getFigures('Expense', 'Last day')).toEqual([
    'In the file 1, On this phone 2',
    'In the file 24 Dec 2026, On this phone 9 Jan 2027',
  ]);
});

it('warns when the file is older than the last export', async () => {
  await tapButton('Export backup');

  await pickFile(createSuccess(BACKUP_TEXT));

  expect(screen.getByText(/not in this file will be lost/)).toBeOnTheScreen();
});

it('replaces everything after confirmation', async () => {
  await pickFile(createSuccess(BACKUP_TEXT));

  await tapButton('Replace my data');

  expect(app.readSnapshot()).toEqual(BACKUP_SNAPSHOT);
});

it('changes nothing when the preview is cancelled', async () => {
  await pickFile(createSuccess(BACKUP_TEXT));

  await tapButton('Cancel');

  expect(app.readSnapshot()).toEqual(PHONE_SNAPSHOT);
});

it('is ready again after the picker is cancelled', async () => {
  await pickFile(null);

  expect(getButton('Restore from backup')).not.toBeBusy();
});

it('opens one picker on a double tap', async () => {
  await doubleTapButton('Restore from backup');

  expect(app.services.files.pickTextFile).toHaveBeenCalledTimes(1);
});

it('changes nothing when a write fails midway', async () => {
  app.storage.database.execSync(FAIL_ON_EXPENSE_INSERT_SQL);
  await pickFile(createSuccess(BACKUP_TEXT));

  await tapButton('Replace my data');

  expect(screen.getByText('Could not restore. Your data is unchanged.')).toBeOnTheScreen();
  expect(app.readSnapshot()).toEqual(PHONE_SNAPSHOT);
});

it.each([
  ['The file is empty.', createSuccess('')],
  ['The file is incomplete or damaged.', createSuccess(BACKUP_TEXT.slice(0, -40))],
  ['The file is not a Doughbook backup.', createSuccess(editBackup('app', 'other'))],
  [
    'The file is from a newer Doughbook. Update the app first.',
    createSuccess(editBackup('schemaVersion', 2)),
  ],
  [
    'A value is missing or out of range.',
    createSuccess(editBackup('productionEntries.0.quantity', 0)),
  ],
  [
    'A date is impossible or not written as YYYY-MM-DD.',
    createSuccess(editBackup('saleEntries.0.date', '2026-02-30')),
  ],
  [
    'Two records have the same id.',
    createSuccess(editBackup('saleEntries.1.id', BACKUP_SNAPSHOT.entries[1].id)),
  ],
  [
    'An expense has a category that is not in the file.',
    createSuccess(editBackup('expenseEntries.0.categoryId', 'missing')),
  ],
  [
    'The total of a sale does not match its price.',
    createSuccess(editBackup('saleEntries.0.total', 1)),
  ],
  ['The file is larger than 50 MB.', createFailure('tooLarge')],
  [
    'The file could not be read. Save a copy to this phone and pick that.',
    createFailure('unreadable'),
  ],
])('refuses with "%s" and changes nothing', async (expectedCause, pickedText) => {
  await pickFile(pickedText);

  expect(screen.getByText(`${expectedCause} Your data is unchanged.`)).toBeOnTheScreen();
  expect(app.readSnapshot()).toEqual(PHONE_SNAPSHOT);
});

it('accepts a date more than one day ahead', async () => {
  await pickFile(createSuccess(editBackup('saleEntries.0.date', '2027-06-01')));

  await tapButton('Replace my data');

  expect(app.readEntries().at(-1).date).toBe('2027-06-01');
});
