import { useState } from 'react';

import type { EntryQuery, Repository } from '@/db/repository';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { searchCategoryIds } from '@/logic/categories';
import type { DateRange } from '@/logic/dates';
import { ENTRY_TYPES, type Entry, type EntryType } from '@/logic/entries';
import type { Language } from '@/logic/settings';
import { foldSearchText } from '@/logic/text';
import { HISTORY_PAGE_SIZE } from '@/state/queries';
import { useRepository } from '@/state/useRepository';

export interface HistoryFilter {
  /** Null selects all types. */
  type: EntryType | null;
  dateRange: DateRange | null;
  searchText: string;
}

export const EMPTY_FILTER: HistoryFilter = { type: null, dateRange: null, searchText: '' };

interface LoadedPages {
  repository: Repository;
  filter: HistoryFilter;
  query: EntryQuery;
  entries: Entry[];
  hasNextPage: boolean;
}

interface HistoryEntries {
  entries: Entry[];
  loadNextPage: () => void;
}

function readFirstPages(
  repository: Repository,
  filter: HistoryFilter,
  language: Language,
  limit: number,
): LoadedPages {
  const foldedText = foldSearchText(filter.searchText);
  const query: EntryQuery = {
    types: filter.type ? [filter.type] : ENTRY_TYPES,
    dateRange: filter.dateRange ?? undefined,
    search: {
      foldedText,
      categoryIds: searchCategoryIds(repository.listCategories(), foldedText, language),
    },
  };
  const entries = repository.listEntries({ ...query, limit });
  return { repository, filter, query, entries, hasNextPage: entries.length === limit };
}

function appendNextPage(pages: LoadedPages): LoadedPages {
  if (!pages.hasNextPage) {
    return pages;
  }
  const page = pages.repository.listEntries({
    ...pages.query,
    cursor: pages.entries.at(-1),
    limit: HISTORY_PAGE_SIZE,
  });
  return {
    ...pages,
    entries: [...pages.entries, ...page],
    hasNextPage: page.length === HISTORY_PAGE_SIZE,
  };
}

export function useHistoryEntries(filter: HistoryFilter): HistoryEntries {
  const repository = useRepository();
  const { language } = useLocalizer();
  const [pages, setPages] = useState(() =>
    readFirstPages(repository, filter, language, HISTORY_PAGE_SIZE),
  );

  if (pages.filter !== filter) {
    setPages(readFirstPages(repository, filter, language, HISTORY_PAGE_SIZE));
  } else if (pages.repository !== repository) {
    // After a write, as many rows are read as were loaded, which keeps the scroll position.
    setPages(
      readFirstPages(
        repository,
        filter,
        language,
        Math.max(HISTORY_PAGE_SIZE, pages.entries.length),
      ),
    );
  }

  // An error thrown by a state updater is rethrown during render and reaches the error boundary.
  return { entries: pages.entries, loadNextPage: () => setPages(appendNextPage) };
}
