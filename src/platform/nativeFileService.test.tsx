import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { File, fileContents } from '../../test/support/fakeExpoFileSystem';
import { nativeFileService } from './nativeFileService';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/fakeExpoFileSystem'));
jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(),
}));

const TEXT_FILE = { baseName: 'backup', format: 'json', text: '{}' };
const EXPORT_URI = 'file:///app%20data/cache/exports/backup.json';

beforeEach(() => fileContents.clear());

describe('shareFile', () => {
  it('writes the text to the cache and opens the share sheet for it', async () => {
    await nativeFileService.shareFile(TEXT_FILE);

    expect(fileContents.get(EXPORT_URI)).toBe('{}');
    expect(shareAsync).toHaveBeenCalledWith(EXPORT_URI, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('reports only that the sheet closed, which covers a cancellation', async () => {
    expect(await nativeFileService.shareFile(TEXT_FILE)).toEqual({ kind: 'sheetClosed' });
  });

  it('returns the path when sharing is unavailable', async () => {
    isAvailableAsync.mockResolvedValueOnce(false);

    expect(await nativeFileService.shareFile(TEXT_FILE)).toEqual({
      kind: 'unavailable',
      filePath: '/app data/cache/exports/backup.json',
    });
  });
});

it('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await nativeFileService.shareText('Sold: 80');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Sold: 80' });
});

describe('deleteExportedFiles', () => {
  it('removes earlier exports', async () => {
    await nativeFileService.shareFile(TEXT_FILE);

    nativeFileService.deleteExportedFiles();

    expect(fileContents.size).toBe(0);
  });

  it('succeeds when nothing was exported', () => {
    expect(nativeFileService.deleteExportedFiles).not.toThrow();
  });
});

describe('pickTextFile', () => {
  const DOCUMENT_URI = 'content://downloads/1';

  function preparePickedFile(uri) {
    fileContents.set(uri, 'text');
    File.pickFileAsync.mockResolvedValue({ canceled: false, result: new File(uri) });
  }

  it('returns the text of a file of any type', async () => {
    preparePickedFile(DOCUMENT_URI);

    expect((await nativeFileService.pickTextFile(4)).value).toBe('text');
    expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: '*/*' });
  });

  it('returns null when the picker is cancelled', async () => {
    File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

    expect(await nativeFileService.pickTextFile(4)).toBeNull();
  });

  it('refuses a file above maxByteCount', async () => {
    preparePickedFile(DOCUMENT_URI);

    expect((await nativeFileService.pickTextFile(3)).error).toBe('tooLarge');
  });

  it('reports a file that cannot be read', async () => {
    preparePickedFile(DOCUMENT_URI);
    fileContents.clear();

    expect((await nativeFileService.pickTextFile(4)).error).toBe('unreadable');
  });

  it.each([
    ["keeps the user's own file", DOCUMENT_URI, true],
    [
      'deletes the copy that iOS makes',
      'file:///container/tmp/app.doughbook-Inbox/backup.json',
      false,
    ],
  ])('%s', async (_behaviour, uri, isKept) => {
    preparePickedFile(uri);

    await nativeFileService.pickTextFile(4);

    expect(fileContents.has(uri)).toBe(isKept);
  });
});
