import type { z } from 'zod/v3';

type BackupErrorCause =
  | 'unreadable'
  | 'tooLarge'
  | 'empty'
  | 'invalidJson'
  | 'otherApp'
  | 'newerVersion'
  | 'invalidValue'
  | 'unknownField'
  | 'invalidDate'
  | 'duplicateId'
  | 'duplicateCategoryName'
  | 'noActiveCategory'
  | 'unknownCategory'
  | 'totalMismatch';

export interface RowLocation {
  table: 'categories' | 'productionEntries' | 'saleEntries' | 'expenseEntries';
  /** Starts at 1. */
  rowNumber: number;
}

export interface BackupError {
  cause: BackupErrorCause;
  field?: string;
  location?: RowLocation;
}

export function toBackupError({ issues: [issue] }: z.ZodError): BackupError {
  if (issue.code === 'unrecognized_keys') {
    return { cause: 'unknownField', field: issue.keys[0] };
  }
  const field = issue.path.join('.');
  return { cause: field === 'date' ? 'invalidDate' : 'invalidValue', field };
}
