import type { Entry, EntryType } from '../entries';
import { SCHEMA_VERSION } from '../settings';
import type { Snapshot } from '../snapshot';
import { BACKUP_APP_ID } from './schema';

function buildRows(entries: readonly Entry[], entryType: EntryType): object[] {
  return entries.filter((entry) => entry.type === entryType).map(({ type, ...row }) => row);
}

export function serializeBackup(
  { settings, categories, entries }: Snapshot,
  exportedAt: number,
): string {
  return JSON.stringify({
    app: BACKUP_APP_ID,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    settings,
    categories,
    productionEntries: buildRows(entries, 'production'),
    saleEntries: buildRows(entries, 'sale'),
    expenseEntries: buildRows(entries, 'expense'),
  });
}
