import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { KeyboardScrollView } from '@/components/layout/Screen';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { DateString } from '@/logic/dates';
import type { Entry } from '@/logic/entries';
import { useCategories } from '@/state/queryHooks';
import { SPACING } from '@/theme/metrics';

import { DayHeader } from './DayHeader';
import { EntryRow } from './EntryRow';
import { useHistoryEntries, type HistoryFilter } from './useHistoryEntries';

type HistoryItem =
  | { kind: 'day'; date: DateString }
  | { kind: 'entry'; entry: Entry; isFirstOfDay: boolean; isLastOfDay: boolean };

interface HistoryListProps {
  filter: HistoryFilter;
  onClearFilter: () => void;
}

function buildItems(entries: readonly Entry[]): HistoryItem[] {
  return entries.flatMap((entry, index): HistoryItem[] => {
    const isFirstOfDay = entries[index - 1]?.date !== entry.date;
    const isLastOfDay = entries[index + 1]?.date !== entry.date;
    const entryItem: HistoryItem = { kind: 'entry', entry, isFirstOfDay, isLastOfDay };
    return isFirstOfDay ? [{ kind: 'day', date: entry.date }, entryItem] : [entryItem];
  });
}

function getItemKey(item: HistoryItem): string {
  return item.kind === 'day' ? `day/${item.date}` : `entry/${item.entry.id}`;
}

export function HistoryList({ filter, onClearFilter }: HistoryListProps): ReactElement {
  const { translate } = useLocalizer();
  const { entries, loadNextPage } = useHistoryEntries(filter);
  const categories = useCategories();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  if (entries.length === 0) {
    return (
      <KeyboardScrollView>
        <EmptyState
          kind="problem"
          title={translate('history.noMatches')}
          message={translate('history.noMatchesHint')}
        >
          <Button
            label={translate('history.clearFilters')}
            variant="secondary"
            onPress={onClearFilter}
          />
        </EmptyState>
      </KeyboardScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={buildItems(entries)}
      keyExtractor={getItemKey}
      getItemType={(item) => item.kind}
      renderItem={({ item }) =>
        item.kind === 'day' ? (
          <DayHeader date={item.date} />
        ) : (
          <EntryRow
            entry={item.entry}
            categories={categories}
            isFirstOfDay={item.isFirstOfDay}
            isLastOfDay={item.isLastOfDay}
          />
        )
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // By default FlashList holds the visible rows in place, which would hide a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
});
