import { useDialogs } from '@/components/sheet/useDialogs';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { ShareOutcome } from '@/platform/services';

/**
 * The returned function shows the file's path when sharing was unavailable. It never reports
 * success, because a cancelled share sheet cannot be told from a completed one.
 */
export function useShareOutcome(): (outcome: ShareOutcome) => void {
  const { translate } = useLocalizer();
  const { showAlert } = useDialogs();
  return (outcome) => {
    if (outcome.kind === 'unavailable') {
      showAlert({
        icon: 'folder-open',
        tone: 'revenue',
        title: translate('export.sharingUnavailable'),
        message: translate('export.filePath'),
        detail: outcome.filePath,
      });
    }
  };
}
