import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Repository } from '@/db/repository';

import { useDataStore } from './DataProvider';

/**
 * Returns the repository for reading. Its identity changes after a write, but only once the calling
 * screen is focused, so that a save does not repeat the queries of the hidden tabs.
 */
export function useRepository(): Repository {
  const latestRepository = useDataStore((state) => state.repository);
  const isFocused = useIsFocused();
  const [repositoryWhenFocused, setRepositoryWhenFocused] = useState(latestRepository);
  if (isFocused && repositoryWhenFocused !== latestRepository) {
    setRepositoryWhenFocused(latestRepository);
  }
  return isFocused ? latestRepository : repositoryWhenFocused;
}
