import { useDeferredValue, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { usePickDateRange } from '@/components/date/usePickDateRange';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useScreenNavigation } from '@/components/navigation/useScreenNavigation';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getMonthRange } from '@/logic/periods';
import { useHasAnyEntry } from '@/state/queryHooks';
import { useToday } from '@/state/useToday';

import { HistoryFilterBar } from './HistoryFilterBar';
import { HistoryList } from './HistoryList';
import { EMPTY_FILTER } from './useHistoryEntries';

function EmptyHistory(): ReactElement {
  const { translate } = useLocalizer();
  const { openScreen } = useScreenNavigation();
  return (
    <>
      <ScreenHeader title={translate('tab.history')} />
      <ScreenScrollView>
        <EmptyState title={translate('history.empty')} message={translate('history.emptyHint')}>
          <Button
            icon="add"
            label={translate('history.startRecording')}
            onPress={() => openScreen('/record')}
          />
        </EmptyState>
      </ScreenScrollView>
    </>
  );
}

function FilterableHistory(): ReactElement {
  const { translate } = useLocalizer();
  const today = useToday();
  const pickDateRange = usePickDateRange();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // The search field shows each keystroke before the list repeats its query.
  const listFilter = useDeferredValue(filter);

  async function pickDateFilter(): Promise<void> {
    const dateRange = await pickDateRange({
      title: translate('history.filterByDate'),
      confirmLabel: translate('date.applyRange'),
      today,
      initialRange: filter.dateRange ?? getMonthRange(today),
    });
    if (dateRange) {
      setFilter((current) => ({ ...current, dateRange }));
    }
  }

  return (
    <>
      <ScreenHeader
        title={translate('tab.history')}
        action={
          <IconButton
            icon={filter.dateRange ? 'calendar' : 'calendar-outline'}
            label={translate('history.filterByDate')}
            onPress={pickDateFilter}
          />
        }
      />
      <HistoryFilterBar filter={filter} onChange={setFilter} />
      <HistoryList filter={listFilter} onClearFilter={() => setFilter(EMPTY_FILTER)} />
    </>
  );
}

export function HistoryScreen(): ReactElement {
  const hasAnyEntry = useHasAnyEntry();
  return <Screen>{hasAnyEntry ? <FilterableHistory /> : <EmptyHistory />}</Screen>;
}
