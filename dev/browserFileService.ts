import { createFailure, createSuccess } from '@/logic/result';
import type { FileService, ShareOutcome } from '@/platform/services';

const objectUrls: string[] = [];

/** A download stands in for the share sheet. */
export function downloadFile(fileName: string, content: BlobPart): ShareOutcome {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  objectUrls.push(link.href);
  return { kind: 'sheetClosed' };
}

function pickFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.click();
  });
}

export const browserFileService: FileService = {
  shareFile: async ({ baseName, format, text }) => downloadFile(`${baseName}.${format}`, text),
  async shareText(text) {
    downloadFile('doughbook-report.txt', text);
  },
  async pickTextFile(maxByteCount) {
    const file = await pickFile();
    if (!file) {
      return null;
    }
    return file.size > maxByteCount ? createFailure('tooLarge') : createSuccess(await file.text());
  },
  deleteExportedFiles: () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
