import { File } from 'expo-file-system';
import { Share } from 'react-native';

import { createFailure, createSuccess } from '@/logic/result';

import { deleteExportedFiles, exportFile } from './exportFiles';
import type { FileService, PickedText } from './services';

/** The directory in the app's sandbox into which iOS copies a picked file. */
const IOS_PICKER_COPY_PATTERN = /^file:.*\/tmp\/[^/]+-Inbox\//;

async function readText(file: File, maxByteCount: number): Promise<PickedText> {
  try {
    // Some document providers report a size of 0 or null, so the caller also checks the text.
    return file.size > maxByteCount ? createFailure('tooLarge') : createSuccess(await file.text());
  } catch {
    return createFailure('unreadable');
  }
}

export const nativeFileService: FileService = {
  shareFile: ({ baseName, format, text }) =>
    exportFile(baseName, format, (file) => file.write(text)),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async pickTextFile(maxByteCount) {
    // Android may label JSON as application/octet-stream, so the caller validates the content.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file) {
      return null;
    }
    const text = await readText(file, maxByteCount);
    // That copy would outlive "Delete all data". Any other URI is the user's own file.
    if (IOS_PICKER_COPY_PATTERN.test(file.uri)) {
      file.delete();
    }
    return text;
  },

  deleteExportedFiles,
};
