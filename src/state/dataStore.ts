import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { DatabaseReadError } from '@/db/errors';
import type { Repository } from '@/db/repository';
import type { Settings } from '@/logic/settings';

export type WriteOperation = (repository: Repository) => void;

export interface DataState {
  /** A new object after every write, which invalidates each memoized read. */
  repository: Repository;
  /** A new object only when a setting has changed. */
  settings: Settings;
  /** Runs `operation` and refreshes the readers. Returns false when `operation` throws. */
  writeData: (operation: WriteOperation) => boolean;
  /** Opens the recovery screen if `error` is a failed read. For errors caught outside of render. */
  reportReadError: (error: unknown) => void;
}

export function createDataStore(
  repository: Repository,
  onReadError: (error: DatabaseReadError) => void,
): StoreApi<DataState> {
  function reportReadError(error: unknown): void {
    if (error instanceof DatabaseReadError) {
      onReadError(error);
    }
  }

  return createStore<DataState>((setState) => ({
    repository,
    settings: repository.getSettings(),
    reportReadError,
    writeData(operation) {
      try {
        operation(repository);
        const settings = repository.getSettings();
        setState((state) => ({
          repository: { ...repository },
          settings: shallow(settings, state.settings) ? state.settings : settings,
        }));
        return true;
      } catch (error) {
        reportReadError(error);
        return false;
      }
    },
  }));
}
