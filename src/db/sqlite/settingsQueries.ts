import { getTableColumns, isNull, sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

import type { BackupStatus } from '@/logic/backup/status';
import { SCHEMA_VERSION, type Settings } from '@/logic/settings';

import { DatabaseReadError } from '../errors';
import type { SettingsRepository } from '../repository';
import { settings, SETTINGS_ROW_ID } from '../schema';
import { prepareUpsert, readRows, type ReadStatement } from './statements';

interface SettingsQueries extends Pick<SettingsRepository, 'getSettings' | 'getBackupStatus'> {
  writeSettingsRow(values: Settings, backupStatus: BackupStatus): void;
  /** Sets oldestUnexportedChangeAt unless it is already set. */
  recordChange(changedAt: number): void;
}

function readSettingsRow<Row>(statement: ReadStatement<Row>): Row {
  const rows = readRows(statement);
  if (rows.length !== 1) {
    throw new DatabaseReadError(`settings must have 1 row, found ${rows.length}`);
  }
  return rows[0];
}

export function prepareSettingsQueries(database: ExpoSQLiteDatabase): SettingsQueries {
  const { id, schemaVersion, lastExportedAt, oldestUnexportedChangeAt, ...settingsColumns } =
    getTableColumns(settings);
  const selectSettings = database.select(settingsColumns).from(settings).prepare();
  const selectBackupStatus = database
    .select({ lastExportedAt, oldestUnexportedChangeAt })
    .from(settings)
    .prepare();
  const upsert = prepareUpsert(database, settings);
  const updateChangeTime = database
    .update(settings)
    .set({ oldestUnexportedChangeAt: sql`${sql.placeholder('changedAt')}` })
    .where(isNull(oldestUnexportedChangeAt))
    .prepare();

  return {
    getSettings: () => readSettingsRow(selectSettings),
    getBackupStatus: () => readSettingsRow(selectBackupStatus),
    writeSettingsRow: (values, backupStatus) =>
      upsert.run({
        id: SETTINGS_ROW_ID,
        schemaVersion: SCHEMA_VERSION,
        ...values,
        ...backupStatus,
      }),
    recordChange: (changedAt) => updateChangeTime.run({ changedAt }),
  };
}
