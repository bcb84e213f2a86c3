import { showErrorToast } from '@/components/feedback/toast';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { SettingsChanges } from '@/logic/settings';
import { useWriteData } from '@/state/DataProvider';

export function useUpdateSettings(): (changes: SettingsChanges) => void {
  const { translate } = useLocalizer();
  const writeData = useWriteData();
  return (changes) => {
    if (!writeData((repository) => repository.updateSettings(changes))) {
      showErrorToast(translate('form.saveFailed'));
    }
  };
}
