import { Platform, View } from 'react-native';

import { openSqliteRepository } from '@/db/sqlite/openSqliteRepository';

import { openSqlJsDatabase } from '../../dev/sqlJsDatabase';

const SHEET_CLOSED = { kind: 'sheetClosed' };

/** Keeps a database file in `storage.bytes`, and writes it back when the connection closes. */
function createFakeDatabaseService(storage) {
  return {
    async openRepository() {
      const database = await openSqlJsDatabase(storage.bytes);
      const closeConnection = database.closeSync.bind(database);
      database.closeSync = () => {
        storage.bytes = database.exportBytes();
        closeConnection();
      };
      storage.database = database;
      storage.repository = await openSqliteRepository(database.asExpoDatabase());
      return storage.repository;
    },
    deleteDatabase: jest.fn(async () => {
      storage.bytes = undefined;
    }),
    shareDatabaseFile: jest.fn(async () => {
      storage.sharedBytes = storage.bytes;
      return SHEET_CLOSED;
    }),
  };
}

function FakeCalendar({ onChange }) {
  return <View aria-label="Calendar" onChange={onChange} />;
}

export function createFakeServices(storage) {
  return {
    database: createFakeDatabaseService(storage),
    files: {
      shareFile: jest.fn(async () => SHEET_CLOSED),
      shareText: jest.fn(async () => undefined),
      pickTextFile: jest.fn(async () => null),
      deleteExportedFiles: jest.fn(),
    },
    datePicker:
      Platform.OS === 'android'
        ? { kind: 'dialog', openDialog: jest.fn(async () => null) }
        : { kind: 'inline', Calendar: FakeCalendar },
    setNativeTheme: jest.fn(),
  };
}
