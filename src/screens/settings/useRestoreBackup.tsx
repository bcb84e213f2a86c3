import { playHaptic } from '@/components/feedback/haptics';
import { showErrorToast, showSuccessToast } from '@/components/feedback/toast';
import { useDialogs } from '@/components/sheet/useDialogs';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { BackupError } from '@/logic/backup/backupError';
import { parseBackup, type Backup } from '@/logic/backup/parseBackup';
import { createExportedStatus, mayHaveChangedSince } from '@/logic/backup/status';
import { toDateString } from '@/logic/dates';
import { calculateEntryStatistics } from '@/logic/entries';
import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '@/logic/limits';
import { createFailure } from '@/logic/result';
import { useWriteData } from '@/state/DataProvider';
import { useServices } from '@/state/ServicesContext';
import { waitForNextFrame } from '@/state/useExclusiveTask';
import { useRepository } from '@/state/useRepository';

import { useErrorReporter } from '../common/useErrorReporter';
import { RestorePreview } from './RestorePreview';

/** The returned function picks a file, validates it, asks for confirmation and replaces all data. */
export function useRestoreBackup(): () => Promise<void> {
  const { files } = useServices();
  const { translate, formatDate } = useLocalizer();
  const { requestConfirmation, showAlert } = useDialogs();
  const repository = useRepository();
  const writeData = useWriteData();
  const reportRestoreError = useErrorReporter(translate('restore.failed'));

  function showRefusal({ cause, field, location }: BackupError): void {
    const rowText =
      location && translate(`restore.row.${location.table}`, { rowNumber: location.rowNumber });
    playHaptic('error');
    showAlert({
      icon: 'close-circle',
      tone: 'expense',
      title: translate('restore.refusedTitle'),
      message: `${translate(`backupError.${cause}`, { maxMegabytes: MAX_BACKUP_MEGABYTES })} ${translate('restore.unchanged')}`,
      detail: [rowText, field].filter(Boolean).join(': '),
    });
  }

  function confirmRestore({ exportedAt, snapshot }: Backup): Promise<boolean> {
    const phoneStatistics = repository.getEntryStatistics();
    const hasEntries = phoneStatistics.dateRange !== null;
    return requestConfirmation({
      icon: 'download',
      title: translate('restore.previewTitle'),
      message: translate('restore.previewMessage', { date: formatDate(toDateString(exportedAt)) }),
      confirmLabel: translate('restore.confirm'),
      isDestructive: hasEntries,
      content: (
        <RestorePreview
          fileStatistics={calculateEntryStatistics(snapshot.entries)}
          phoneStatistics={phoneStatistics}
          mayLoseChanges={
            hasEntries && mayHaveChangedSince(repository.getBackupStatus(), exportedAt)
          }
        />
      ),
    });
  }

  function replaceAllData({ exportedAt, snapshot }: Backup): void {
    if (writeData((target) => target.replaceAllData(snapshot, createExportedStatus(exportedAt)))) {
      showSuccessToast(translate('restore.done'));
    } else {
      showErrorToast(translate('restore.failed'));
    }
  }

  async function restoreBackup(): Promise<void> {
    const text = await files.pickTextFile(MAX_BACKUP_BYTES);
    if (!text) {
      return;
    }
    const backup = text.ok ? parseBackup(text.value) : createFailure({ cause: text.error });
    if (!backup.ok) {
      showRefusal(backup.error);
    } else if (await confirmRestore(backup.value)) {
      await waitForNextFrame();
      replaceAllData(backup.value);
    }
  }

  return () => restoreBackup().catch(reportRestoreError);
}
