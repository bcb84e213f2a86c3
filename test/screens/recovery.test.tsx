import { screen } from '@testing-library/react-native';

import { buildSnapshot } from '../support/builders';
import { FULL_DAY } from '../support/exampleDay';
import { openFakeRepository } from '../support/fakeRepository';
import { renderApp } from '../support/renderApp';
import { buildDatabaseFile, corruptRootPage } from '../support/testDatabase';
import { openTab, tapButton } from '../support/userActions';

const RECOVERY_TITLE = 'Your records could not be opened';
const SNAPSHOT = buildSnapshot({ entries: FULL_DAY });

// React logs each error that an error boundary catches.
beforeEach(() => {
  console.error.mockImplementation();
});

describe.each([
  [
    'a damaged header',
    RECOVERY_TITLE,
    async () => (await buildDatabaseFile(SNAPSHOT)).fill(7, 0, 100),
  ],
  [
    'a damaged page',
    RECOVERY_TITLE,
    async () => corruptRootPage(await buildDatabaseFile(SNAPSHOT), 'sale_entries_by_date'),
  ],
  [
    'a failing migration',
    RECOVERY_TITLE,
    () => buildDatabaseFile(SNAPSHOT, { sqlText: 'delete from __drizzle_migrations' }),
  ],
  [
    'a newer schema',
    'Update Doughbook to continue',
    () => buildDatabaseFile(SNAPSHOT, { sqlText: 'update settings set schema_version = 2' }),
  ],
])('a database with %s', (_fault, expectedTitle, buildFile) => {
  it(`shows "${expectedTitle}"`, async () => {
    await renderApp({ databaseFile: await buildFile() });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('is exported byte for byte', async () => {
    const databaseFile = await buildFile();
    const { storage } = await renderApp({ databaseFile });

    await tapButton('Export raw backup');

    expect(Buffer.compare(storage.sharedBytes, databaseFile)).toBe(0);
  });

  it('offers Reset only if it is damaged', async () => {
    await renderApp({ databaseFile: await buildFile() });

    expect(screen.queryByText('Reset') !== null).toBe(expectedTitle === RECOVERY_TITLE);
  });
});

describe('a page that is first read after launch', () => {
  beforeEach(async () => {
    await renderApp({
      url: '/settings',
      databaseFile: await corruptRootPage(await buildDatabaseFile(SNAPSHOT), 'sale_entries'),
    });
  });

  it('reaches recovery from a screen', async () => {
    await openTab('History');

    expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  });

  it('reaches recovery from an export', async () => {
    await tapButton('Export backup');

    expect(screen.getByText(RECOVERY_TITLE)).toBeOnTheScreen();
  });
});

it('opens the app when "Try again" succeeds', async () => {
  const failures = { onOpen: true };
  await renderApp({ openRepository: () => openFakeRepository(failures) });
  failures.onOpen = false;

  await tapButton('Try again');

  expect(screen.getByText('No records today yet')).toBeOnTheScreen();
});

describe('Reset', () => {
  let database;

  beforeEach(async () => {
    ({ database } = (await renderApp({ databaseFile: new Uint8Array(4096).fill(7) })).services);
    await tapButton('Reset');
  });

  it('deletes nothing when it is cancelled', async () => {
    await tapButton('Cancel');

    expect(database.deleteDatabase).not.toHaveBeenCalled();
  });

  it('starts afresh after confirmation', async () => {
    await tapButton('Delete and reset');

    expect(screen.getByText('No records today yet')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    database.deleteDatabase.mockRejectedValue(new Error('file is locked'));

    await tapButton('Delete and reset');

    expect(screen.getByText('Could not reset, try again')).toBeOnTheScreen();
  });
});

it('shows the error screen after a render error', async () => {
  await renderApp({
    openRepository: async () => ({ ...(await openFakeRepository()), getDailyTotals: () => null }),
  });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
