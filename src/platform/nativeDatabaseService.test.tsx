import { shareAsync } from 'expo-sharing';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { INITIAL_SNAPSHOT } from '@/logic/snapshot';

import { openSqlJsDatabase } from '../../dev/sqlJsDatabase';
import { File, fileContents } from '../../test/support/fakeExpoFileSystem';
import { nativeDatabaseService } from './nativeDatabaseService';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/fakeExpoFileSystem'));
jest.mock('expo-sharing', () => ({ isAvailableAsync: async () => true, shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/app data/SQLite',
  openDatabaseAsync: jest.fn(),
  deleteDatabaseAsync: jest.fn(),
}));

const DATABASE_URI = 'file:///app%20data/SQLite/doughbook.db';

beforeEach(() => {
  fileContents.clear();
  deleteDatabaseAsync.mockImplementation(async () => new File(DATABASE_URI).delete());
});

it('opens and migrates doughbook.db', async () => {
  openDatabaseAsync.mockImplementation(() => openSqlJsDatabase());

  const repository = await nativeDatabaseService.openRepository();

  expect(openDatabaseAsync).toHaveBeenCalledWith('doughbook.db');
  expect(repository.readSnapshot()).toEqual(INITIAL_SNAPSHOT);
});

describe('deleteDatabase', () => {
  it('also removes the auxiliary files', async () => {
    ['', '-journal', '-wal', '-shm'].forEach((suffix) =>
      fileContents.set(DATABASE_URI + suffix, 'bytes'),
    );

    await nativeDatabaseService.deleteDatabase();

    expect(fileContents.size).toBe(0);
  });

  it('succeeds when the file is missing', async () => {
    await expect(nativeDatabaseService.deleteDatabase()).resolves.toBeUndefined();
  });
});

it('shares the current bytes of the database on each export', async () => {
  const sharedContents = [];
  shareAsync.mockImplementation(async (uri) => sharedContents.push(fileContents.get(uri)));
  const versions = [Uint8Array.of(0, 255), Uint8Array.of(1, 254)];

  for (const bytes of versions) {
    fileContents.set(DATABASE_URI, bytes);
    await nativeDatabaseService.shareDatabaseFile('raw');
  }

  expect(sharedContents).toEqual(versions);
});
