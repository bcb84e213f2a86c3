import { useState, type ReactElement, type ReactNode } from 'react';

import { DatabaseReadError, NewerSchemaError } from '@/db/errors';
import { DEFAULT_SETTINGS } from '@/logic/settings';
import { RecoveryScreen, type FailureKind } from '@/screens/recovery/RecoveryScreen';
import { DataProvider, useSettings } from '@/state/DataProvider';

import { ErrorBoundary } from './ErrorBoundary';
import { PresentationProvider } from './PresentationProvider';

function StoredSettingsPresentation({ children }: { children: ReactNode }): ReactElement {
  const settings = useSettings();
  return <PresentationProvider settings={settings}>{children}</PresentationProvider>;
}

/**
 * Renders `children` over the open database. A failure unmounts them, which closes the database,
 * and shows the recovery screen; a retry mounts them again.
 */
export function RecoveryBoundary({ children }: { children: ReactNode }): ReactElement {
  const [failureKind, setFailureKind] = useState<FailureKind | null>(null);

  if (failureKind) {
    return (
      <PresentationProvider settings={DEFAULT_SETTINGS}>
        <RecoveryScreen failureKind={failureKind} onRetry={() => setFailureKind(null)} />
      </PresentationProvider>
    );
  }
  return (
    <ErrorBoundary
      onError={(error) =>
        setFailureKind(error instanceof DatabaseReadError ? 'database' : 'render')
      }
    >
      <DataProvider
        onDatabaseError={(error) =>
          setFailureKind(error instanceof NewerSchemaError ? 'newerSchema' : 'database')
        }
      >
        <StoredSettingsPresentation>{children}</StoredSettingsPresentation>
      </DataProvider>
    </ErrorBoundary>
  );
}
