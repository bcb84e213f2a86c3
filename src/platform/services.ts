import type { DatePicker } from '@/components/date/DatePickerContext';
import type { Repository } from '@/db/repository';
import type { Result } from '@/logic/result';
import type { ThemeSetting } from '@/logic/settings';

export type ExportFormat = 'json' | 'csv' | 'db';

export interface TextFile {
  /** The file name without its extension. */
  baseName: string;
  format: Exclude<ExportFormat, 'db'>;
  text: string;
}

/** The share sheet does not report whether the user completed or cancelled it. */
export type ShareOutcome = { kind: 'sheetClosed' } | { kind: 'unavailable'; filePath: string };

export type PickedText = Result<string, 'tooLarge' | 'unreadable'>;

export interface DatabaseService {
  openRepository: () => Promise<Repository>;
  /** The database must be closed. */
  deleteDatabase: () => Promise<void>;
  /** Shares a byte-for-byte copy of the database file. */
  shareDatabaseFile: (baseName: string) => Promise<ShareOutcome>;
}

export interface FileService {
  shareFile: (file: TextFile) => Promise<ShareOutcome>;
  shareText: (text: string) => Promise<void>;
  /** Resolves with null when the user cancels. */
  pickTextFile: (maxByteCount: number) => Promise<PickedText | null>;
  deleteExportedFiles: () => void;
}

/** The platform features that an entry point provides to the app. */
export interface Services {
  database: DatabaseService;
  files: FileService;
  datePicker: DatePicker;
  /** Applies the theme to native dialogs and the keyboard. */
  setNativeTheme: (theme: ThemeSetting) => void;
}
