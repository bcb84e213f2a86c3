import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync, type SharingOptions } from 'expo-sharing';

import type { ExportFormat, ShareOutcome } from './services';

const FILE_TYPES: Record<ExportFormat, SharingOptions> = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  db: { mimeType: 'application/octet-stream', UTI: 'public.database' },
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/**
 * Has `writeFile` create a file in the cache and opens the share sheet for it. The file stays,
 * because the receiving app may read it after the sheet has closed.
 */
export async function exportFile(
  baseName: string,
  format: ExportFormat,
  writeFile: (file: File) => void | Promise<void>,
): Promise<ShareOutcome> {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, `${baseName}.${format}`);
  if (file.exists) {
    file.delete();
  }
  await writeFile(file);

  if (!(await isAvailableAsync())) {
    return { kind: 'unavailable', filePath: decodeURI(file.uri).replace('file://', '') };
  }
  await shareAsync(file.uri, FILE_TYPES[format]);
  return { kind: 'sheetClosed' };
}

export function deleteExportedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) {
    directory.delete();
  }
}
