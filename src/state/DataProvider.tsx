import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Repository } from '@/db/repository';
import type { Settings } from '@/logic/settings';

import { createDataStore, type DataState } from './dataStore';
import { useServices } from './ServicesContext';

const DataStoreContext = createContext<StoreApi<DataState> | null>(null);

interface DataProviderProps {
  /** Called when the database cannot be opened, or when a read outside of render fails. */
  onDatabaseError: (error: unknown) => void;
  children: ReactNode;
}

/** Keeps the database open while it is mounted. Renders nothing until the database is ready. */
export function DataProvider({
  onDatabaseError,
  children,
}: DataProviderProps): ReactElement | null {
  const { database } = useServices();
  const [store, setStore] = useState<StoreApi<DataState> | null>(null);
  const reportDatabaseError = useEffectEvent(onDatabaseError);

  useEffect(() => {
    let isMounted = true;
    let openRepository: Repository | undefined;
    database
      .openRepository()
      .then((repository) => {
        if (!isMounted) {
          repository.closeDatabase();
          return;
        }
        openRepository = repository;
        setStore(createDataStore(repository, (error) => reportDatabaseError(error)));
      })
      .catch((error: unknown) => reportDatabaseError(error));
    return () => {
      isMounted = false;
      openRepository?.closeDatabase();
    };
  }, [database]);

  return store && <DataStoreContext value={store}>{children}</DataStoreContext>;
}

export function useDataStore<Selection>(selectState: (state: DataState) => Selection): Selection {
  const store = useContext(DataStoreContext);
  if (!store) {
    throw new Error('useDataStore requires a DataProvider');
  }
  return useStore(store, selectState);
}

export function useSettings(): Settings {
  return useDataStore((state) => state.settings);
}

export function useWriteData(): DataState['writeData'] {
  return useDataStore((state) => state.writeData);
}
