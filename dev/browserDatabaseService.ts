import { del, get, set } from 'idb-keyval';
import type { Repository } from '@/db/repository';
import { openSqliteRepository } from '@/db/sqlite/openSqliteRepository';
import { createExportedStatus } from '@/logic/backup/status';
import { addDays, toDateString, toLocalNoon } from '@/logic/dates';
import type { DatabaseService } from '@/platform/services';

import { downloadFile } from './browserFileService';
import { createSampleSnapshot, SAMPLE_SIZES, type SampleSize } from './sampleData';
import { openSqlJsDatabase } from './sqlJsDatabase';

const STORAGE_KEY = 'doughbook.db';

interface PreviewOptions {
  /** "demo" or "large". Sample data stays in memory and leaves the stored database untouched. */
  sampleName: string | null;
  /** "open" fails to open the database until it is reset; "write" fails every write. */
  failureMode: string | null;
}

function writeSampleData(repository: Repository, size: SampleSize): void {
  const today = toDateString(Date.now());
  const exportedAt = toLocalNoon(addDays(today, -3)).getTime();
  repository.replaceAllData(
    createSampleSnapshot({ ...size, lastDate: today, seed: 1 }),
    createExportedStatus(exportedAt),
  );
}

/** Runs SQLite in memory and stores the database file in IndexedDB after each write. */
export function createBrowserDatabaseService({
  sampleName,
  failureMode,
}: PreviewOptions): DatabaseService {
  const sampleSize =
    sampleName === 'demo' || sampleName === 'large' ? SAMPLE_SIZES[sampleName] : null;
  let shouldOpenFail = failureMode === 'open';

  return {
    async openRepository() {
      if (shouldOpenFail) {
        throw new Error('Database open failed because the URL has fail=open');
      }
      const database = await openSqlJsDatabase(
        sampleSize ? undefined : await get<Uint8Array>(STORAGE_KEY),
      );
      const repository = await openSqliteRepository(database.asExpoDatabase());
      if (sampleSize) {
        writeSampleData(repository, sampleSize);
      }
      if (failureMode === 'write') {
        database.execSync('PRAGMA query_only = ON');
      } else if (!sampleSize) {
        database.onCommit = () => void set(STORAGE_KEY, database.exportBytes());
      }
      return repository;
    },

    async deleteDatabase() {
      shouldOpenFail = false;
      await del(STORAGE_KEY);
    },

    async shareDatabaseFile(baseName) {
      return downloadFile(
        `${baseName}.db`,
        (await get<Uint8Array<ArrayBuffer>>(STORAGE_KEY)) ?? '',
      );
    },
  };
}
