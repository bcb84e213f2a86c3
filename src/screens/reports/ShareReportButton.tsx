import type { ReactElement } from 'react';

import { showErrorToast } from '@/components/feedback/toast';
import { IconButton } from '@/components/IconButton';
import { formatReportText } from '@/i18n/formatReportText';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { Period } from '@/logic/periods';
import type { PeriodSummary } from '@/logic/summary';
import { useServices } from '@/state/ServicesContext';
import { useExclusiveTask } from '@/state/useExclusiveTask';

interface ShareReportButtonProps {
  period: Period;
  summary: PeriodSummary;
}

export function ShareReportButton({ period, summary }: ShareReportButtonProps): ReactElement {
  const localizer = useLocalizer();
  const { files } = useServices();
  const { runTask } = useExclusiveTask<'share'>();

  function shareReport(): Promise<void> {
    return files
      .shareText(formatReportText(period, summary, localizer))
      .catch(() => showErrorToast(localizer.translate('reports.shareFailed')));
  }

  return (
    <IconButton
      icon="share-outline"
      label={localizer.translate('reports.share')}
      onPress={() => runTask('share', shareReport)}
    />
  );
}
