import { useLocalizer } from '@/i18n/LocalizerContext';
import { serializeBackup } from '@/logic/backup/serializeBackup';
import { createExportedStatus } from '@/logic/backup/status';
import { toDateString } from '@/logic/dates';
import { useWriteData } from '@/state/DataProvider';
import { useServices } from '@/state/ServicesContext';
import { useRepository } from '@/state/useRepository';

import { useErrorReporter } from './useErrorReporter';
import { useShareOutcome } from './useShareOutcome';

export function useExportBackup(): () => Promise<void> {
  const { files } = useServices();
  const { translate } = useLocalizer();
  const repository = useRepository();
  const writeData = useWriteData();
  const showShareOutcome = useShareOutcome();
  const reportExportError = useErrorReporter(translate('export.failed'));

  async function exportBackup(): Promise<void> {
    const exportedAt = Date.now();
    const text = serializeBackup(repository.readSnapshot(), exportedAt);
    const baseName = `doughbook-backup-${toDateString(exportedAt)}`;
    showShareOutcome(await files.shareFile({ baseName, format: 'json', text }));
    writeData((target) => target.setBackupStatus(createExportedStatus(exportedAt)));
  }

  return () => exportBackup().catch(reportExportError);
}
