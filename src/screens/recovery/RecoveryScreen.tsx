import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { useDialogs } from '@/components/sheet/useDialogs';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { useServices } from '@/state/ServicesContext';
import { useExclusiveTask } from '@/state/useExclusiveTask';
import { useToday } from '@/state/useToday';

import { useShareOutcome } from '../common/useShareOutcome';

export type FailureKind = 'database' | 'newerSchema' | 'render';

interface RecoveryScreenProps {
  failureKind: FailureKind;
  onRetry: () => void;
}

/** Rendered while the database is closed and the router is unmounted, so it uses neither. */
export function RecoveryScreen({ failureKind, onRetry }: RecoveryScreenProps): ReactElement {
  const { translate } = useLocalizer();
  const { database } = useServices();
  const { requestConfirmation } = useDialogs();
  const today = useToday();
  const showShareOutcome = useShareOutcome();
  const { activeTask, runTask } = useExclusiveTask<'export' | 'reset'>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function exportRawBackup(): Promise<void> {
    setErrorMessage(undefined);
    return database
      .shareDatabaseFile(`doughbook-raw-${today}`)
      .then(showShareOutcome)
      .catch(() => setErrorMessage(translate('export.failed')));
  }

  function resetDatabase(): Promise<void> {
    return database
      .deleteDatabase()
      .then(onRetry)
      .catch(() => setErrorMessage(translate('recovery.resetFailed')));
  }

  async function confirmAndReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: translate('recovery.resetTitle'),
      message: translate('recovery.resetMessage'),
      confirmLabel: translate('recovery.resetConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runTask('reset', resetDatabase);
    }
  }

  const isRenderFailure = failureKind === 'render';
  return (
    <Screen>
      <ScreenScrollView hasBottomInset>
        <EmptyState
          kind="problem"
          title={translate(`recovery.${failureKind}.title`)}
          message={translate(`recovery.${failureKind}.message`)}
        />
        {errorMessage !== undefined && <Notice kind="error" message={errorMessage} />}
        <Button
          label={translate('recovery.exportRaw')}
          variant={isRenderFailure ? 'secondary' : 'primary'}
          isBusy={activeTask === 'export'}
          onPress={() => runTask('export', exportRawBackup)}
        />
        <Button
          label={translate('action.tryAgain')}
          variant={isRenderFailure ? 'primary' : 'secondary'}
          isDisabled={activeTask !== null}
          onPress={onRetry}
        />
        {failureKind === 'database' && (
          <Button
            label={translate('recovery.reset')}
            variant="destructive"
            isBusy={activeTask === 'reset'}
            onPress={confirmAndReset}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
