import { serializeBackup } from '@/logic/backup/serializeBackup';

import {
  buildBoxSaleEntry,
  buildExpenseEntry,
  buildProductionEntry,
  buildSaleEntry,
  buildSnapshot,
} from './builders';

export const BACKUP_SNAPSHOT = buildSnapshot({
  settings: { weekStart: 'sun' },
  entries: [
    buildProductionEntry({ date: '2026-11-02' }),
    buildSaleEntry({ date: '2026-11-02' }),
    buildBoxSaleEntry({ date: '2026-11-03', channel: 'Café' }),
    buildExpenseEntry({ date: '2026-12-24' }),
  ],
});

export const BACKUP_TEXT = serializeBackup(
  BACKUP_SNAPSHOT,
  new Date('2027-01-06T12:00:00').getTime(),
);

/** Returns BACKUP_TEXT with the value at a dotted `path` replaced, or removed if `value` is undefined. */
export function editBackup(path, value) {
  const file = JSON.parse(BACKUP_TEXT);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], file);
  parent[keys.at(-1)] = value;
  return JSON.stringify(file);
}
