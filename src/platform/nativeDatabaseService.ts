import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { openSqliteRepository } from '@/db/sqlite/openSqliteRepository';

import { exportFile } from './exportFiles';
import type { DatabaseService } from './services';

const DATABASE_NAME = 'doughbook.db';
const AUXILIARY_FILE_SUFFIXES = ['-journal', '-wal', '-shm'];

function getDatabaseFile(suffix = ''): File {
  // defaultDatabaseDirectory is a plain path, while File requires a URI.
  return new File(encodeURI(`file://${defaultDatabaseDirectory}`), DATABASE_NAME + suffix);
}

export const nativeDatabaseService: DatabaseService = {
  openRepository: async () => openSqliteRepository(await openDatabaseAsync(DATABASE_NAME)),

  async deleteDatabase() {
    // deleteDatabaseAsync rejects when the file is missing, and leaves the auxiliary files behind.
    if (getDatabaseFile().exists) {
      await deleteDatabaseAsync(DATABASE_NAME);
    }
    AUXILIARY_FILE_SUFFIXES.map(getDatabaseFile)
      .filter((file) => file.exists)
      .forEach((file) => file.delete());
  },

  // In the default journal mode, the main file holds every committed transaction.
  shareDatabaseFile: (baseName) =>
    exportFile(baseName, 'db', (file) => getDatabaseFile().copy(file)),
};
