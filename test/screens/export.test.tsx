import { screen } from '@testing-library/react-native';

import { parseBackup } from '@/logic/backup/parseBackup';

import { buildProductionEntry, buildSnapshot } from '../support/builders';
import { FULL_DAY } from '../support/exampleDay';
import { renderApp } from '../support/renderApp';
import { doubleTapButton, getButton, selectOption, tapButton } from '../support/userActions';

const ENTRIES = [buildProductionEntry({ date: '2026-11-30' }), ...FULL_DAY];

let files;

beforeEach(async () => {
  ({ files } = (await renderApp({ url: '/settings', entries: ENTRIES })).services);
});

function getSharedFile() {
  return files.shareFile.mock.calls[0][0];
}

describe('Export backup', () => {
  it('shares all data', async () => {
    await tapButton('Export backup');

    expect(parseBackup(getSharedFile().text).value.snapshot).toEqual(
      buildSnapshot({ entries: ENTRIES }),
    );
  });

  it('shows when it last ran', async () => {
    await tapButton('Export backup');

    expect(screen.getByText('Last exported today')).toBeOnTheScreen();
  });

  it("shows the file's path when sharing is unavailable", async () => {
    files.shareFile.mockResolvedValue({ kind: 'unavailable', filePath: '/cache/backup.json' });

    await tapButton('Export backup');

    expect(screen.getByText('/cache/backup.json')).toBeOnTheScreen();
  });

  it('does not count a failed export', async () => {
    files.shareFile.mockRejectedValue(new Error('disk full'));

    await tapButton('Export backup');

    expect(screen.getByText('Could not export, try again')).toBeOnTheScreen();
    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });

  it('starts once on a double tap', async () => {
    await doubleTapButton('Export backup');

    expect(files.shareFile).toHaveBeenCalledTimes(1);
  });

  describe('while the share sheet is open', () => {
    beforeEach(async () => {
      files.shareFile.mockReturnValue(new Promise(() => {}));
      await tapButton('Export backup');
    });

    it('is busy', () => {
      expect(getButton('Export backup')).toBeBusy();
    });

    it('blocks a restore', async () => {
      await tapButton('Restore from backup');

      expect(files.pickTextFile).not.toHaveBeenCalled();
    });
  });
});

describe('Export for spreadsheet', () => {
  async function exportRange(presetName) {
    await tapButton('Export for spreadsheet');
    await selectOption(presetName);
    await tapButton('Export CSV file');
  }

  it.each([
    ['This month', 5],
    ['All records', 6],
  ])('writes the entries of "%s"', async (presetName, expectedRowCount) => {
    await exportRange(presetName);

    expect(getSharedFile().text.match(/^\d{4}-/gm)).toHaveLength(expectedRowCount);
  });

  it('shares no file for a range without entries', async () => {
    await exportRange('Last month');

    expect(screen.getByText('No records on these dates')).toBeOnTheScreen();
    expect(files.shareFile).not.toHaveBeenCalled();
  });
});
