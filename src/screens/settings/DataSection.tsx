import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { useExclusiveTask } from '@/state/useExclusiveTask';

import { ExportBackupRow } from '../common/ExportBackupRow';
import { useExportBackup } from '../common/useExportBackup';
import { useExportSpreadsheet } from './useExportSpreadsheet';
import { useRestoreBackup } from './useRestoreBackup';

export function DataSection(): ReactElement {
  const { translate } = useLocalizer();
  const exportBackup = useExportBackup();
  const exportSpreadsheet = useExportSpreadsheet();
  const restoreBackup = useRestoreBackup();
  const { activeTask, runTask } = useExclusiveTask<'backup' | 'restore' | 'spreadsheet'>();
  return (
    <Section title={translate('settings.data')} footnote={translate('settings.dataHint')}>
      <CardList>
        <ExportBackupRow
          isBusy={activeTask === 'backup'}
          onPress={() => runTask('backup', exportBackup)}
        />
        <ListRow
          icon="download"
          tone="remaining"
          title={translate('restore.title')}
          isBusy={activeTask === 'restore'}
          onPress={() => runTask('restore', restoreBackup)}
        />
        <ListRow
          icon="grid"
          tone="profit"
          title={translate('export.spreadsheet')}
          isBusy={activeTask === 'spreadsheet'}
          onPress={() => runTask('spreadsheet', exportSpreadsheet)}
        />
      </CardList>
    </Section>
  );
}
