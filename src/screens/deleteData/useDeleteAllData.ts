import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { playHaptic } from '@/components/feedback/haptics';
import { showSuccessToast } from '@/components/feedback/toast';
import type { Repository } from '@/db/repository';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { INITIAL_BACKUP_STATUS } from '@/logic/backup/status';
import { INITIAL_SNAPSHOT } from '@/logic/snapshot';
import { useWriteData } from '@/state/DataProvider';
import { useServices } from '@/state/ServicesContext';

/** Stored as a key and translated during render, because deleting also resets the language. */
type OutcomeKey = 'deleteData.done' | 'form.deleteFailed' | 'deleteData.cleanupFailed';

interface DeleteAllData {
  errorMessage: string | undefined;
  deleteAllData: () => void;
}

export function useDeleteAllData(): DeleteAllData {
  const { translate } = useLocalizer();
  const { files } = useServices();
  const navigation = useNavigation();
  const writeData = useWriteData();
  const [outcomeKey, setOutcomeKey] = useState<OutcomeKey>();

  useEffect(() => {
    if (outcomeKey === 'deleteData.done') {
      showSuccessToast(translate(outcomeKey));
      // A reset remounts the tabs, which also clears their selected dates and filters.
      navigation.dispatch((state) =>
        CommonActions.reset({ ...state, index: 0, routes: [{ name: '(tabs)' }] }),
      );
    }
  }, [outcomeKey, translate, navigation]);

  function removeRemainingCopies(repository: Repository): void {
    repository.vacuumDatabase();
    files.deleteExportedFiles();
  }

  function reportFailure(key: OutcomeKey): void {
    playHaptic('error');
    setOutcomeKey(key);
  }

  function deleteAllData(): void {
    if (
      !writeData((repository) => repository.replaceAllData(INITIAL_SNAPSHOT, INITIAL_BACKUP_STATUS))
    ) {
      reportFailure('form.deleteFailed');
    } else if (!writeData(removeRemainingCopies)) {
      reportFailure('deleteData.cleanupFailed');
    } else {
      setOutcomeKey('deleteData.done');
    }
  }

  const hasFailed = outcomeKey !== undefined && outcomeKey !== 'deleteData.done';
  return { errorMessage: hasFailed ? translate(outcomeKey) : undefined, deleteAllData };
}
