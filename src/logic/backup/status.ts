import { countDaysBetween, toDateString, type DateString } from '../dates';

const REMINDER_DAY_COUNT = 14;

/** Timestamps are in milliseconds since the Unix epoch. */
export interface BackupStatus {
  lastExportedAt: number | null;
  /** Time of the oldest change to an entry or category that no export contains. */
  oldestUnexportedChangeAt: number | null;
}

export const INITIAL_BACKUP_STATUS: BackupStatus = {
  lastExportedAt: null,
  oldestUnexportedChangeAt: null,
};

/** Returns the status of data that equals a backup exported at `exportedAt`. */
export function createExportedStatus(exportedAt: number): BackupStatus {
  return { lastExportedAt: exportedAt, oldestUnexportedChangeAt: null };
}

export function isBackupOverdue(
  { oldestUnexportedChangeAt }: BackupStatus,
  today: DateString,
): boolean {
  return (
    oldestUnexportedChangeAt !== null &&
    countDaysBetween(toDateString(oldestUnexportedChangeAt), today) > REMINDER_DAY_COUNT
  );
}

/** Returns whether the phone may hold changes that a backup exported at `exportedAt` lacks. */
export function mayHaveChangedSince(status: BackupStatus, exportedAt: number): boolean {
  return status.oldestUnexportedChangeAt !== null || (status.lastExportedAt ?? 0) > exportedAt;
}
