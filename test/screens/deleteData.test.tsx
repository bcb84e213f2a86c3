import { screen } from '@testing-library/react-native';

import { buildSaleEntry } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { fillField, getButton, openTab, tapButton } from '../support/userActions';

const ENTRIES = Array.from({ length: 200 }, () => buildSaleEntry({ note: 'Confidential' }));

let app;

beforeEach(async () => {
  app = await renderApp({ entries: ENTRIES });
  await tapButton('Previous day');
  await openTab('Settings');
  await tapButton('Delete all data');
});

async function confirmDeletion() {
  fillField('Type DELETE to confirm', 'delete ');
  await tapButton('Delete everything');
}

it('is disabled until the confirmation is typed', () => {
  fillField('Type DELETE to confirm', 'DELET');

  expect(getButton('Delete everything')).toBeDisabled();
});

it("returns to today's Home", async () => {
  await confirmDeletion();

  expect(screen.getByText('Today, Sat 9 Jan')).toBeOnTheScreen();
});

it('leaves no deleted text in the database file', async () => {
  await confirmDeletion();

  expect(Buffer.from(app.storage.database.exportBytes()).includes('onfidential')).toBe(false);
});

it('removes cached exports', async () => {
  await confirmDeletion();

  expect(app.services.files.deleteExportedFiles).toHaveBeenCalledTimes(1);
});

it('reports a failure and keeps the data', async () => {
  app.storage.database.execSync('PRAGMA query_only = ON');

  await confirmDeletion();

  expect(screen.getByText('Could not delete, try again')).toBeOnTheScreen();
  expect(app.readEntries()).toEqual(ENTRIES);
});
