import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { ENTRY_TYPES } from '@/logic/entries';
import { SPACING } from '@/theme/metrics';

import { SearchField } from './SearchField';
import type { HistoryFilter } from './useHistoryEntries';

interface HistoryFilterBarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilterBar({ filter, onChange }: HistoryFilterBarProps): ReactElement {
  const { translate, formatDateRange } = useLocalizer();
  return (
    <View style={styles.bar}>
      <SearchField
        value={filter.searchText}
        onChange={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipGroup aria-label={translate('history.type')}>
        {[null, ...ENTRY_TYPES].map((type) => (
          <Chip
            key={type ?? 'all'}
            label={translate(type ? `entryType.${type}` : 'history.allTypes')}
            isSelected={type === filter.type}
            isStretched
            onPress={() => onChange({ ...filter, type })}
          />
        ))}
      </ChipGroup>
      {filter.dateRange && (
        <View style={styles.dateFilter}>
          <Chip
            role="button"
            icon="close"
            label={formatDateRange(filter.dateRange)}
            accessibilityLabel={translate('history.clearDateFilter', {
              dates: formatDateRange(filter.dateRange),
            })}
            isSelected
            onPress={() => onChange({ ...filter, dateRange: null })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dateFilter: { alignItems: 'flex-start', marginTop: -SPACING.sm },
  bar: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
