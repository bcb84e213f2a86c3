import { File } from 'expo-file-system';
import { Share } from 'react-native';

import { deleteExportedFiles, exportFile } from './exportFiles';
import type { FileService } from './services';

export const nativeFileService: FileService = {
  shareFile: ({ baseName, format, text }) =>
    exportFile(baseName, format, (file) => file.write(text)),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async pickFile() {
    // Android may label JSON as application/octet-stream, so the caller validates the content.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file && { byteCount: file.size, readText: () => file.text() };
  },

  deleteExportedFiles,
};
