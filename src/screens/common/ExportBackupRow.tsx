import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { Translate } from '@/i18n/translator';
import { countDaysBetween, toDateString, type DateString } from '@/logic/dates';
import { useBackupStatus } from '@/state/queryHooks';
import { useToday } from '@/state/useToday';

interface ExportBackupRowProps {
  isBusy: boolean;
  onPress: () => void;
}

function formatLastExport(
  lastExportedAt: number | null,
  today: DateString,
  translate: Translate,
): string {
  if (lastExportedAt === null) {
    return translate('export.never');
  }
  const count = countDaysBetween(toDateString(lastExportedAt), today);
  return count > 0 ? translate('export.lastDaysAgo', { count }) : translate('export.lastToday');
}

export function ExportBackupRow({ isBusy, onPress }: ExportBackupRowProps): ReactElement {
  const { translate } = useLocalizer();
  const { lastExportedAt } = useBackupStatus();
  const today = useToday();
  return (
    <ListRow
      icon="share"
      tone="revenue"
      title={translate('export.backup')}
      subtitle={formatLastExport(lastExportedAt, today, translate)}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
