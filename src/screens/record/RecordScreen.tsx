import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getDayRange } from '@/logic/dates';
import { useSummary } from '@/state/queryHooks';
import { useToday } from '@/state/useToday';
import { MIN_BUTTON_HEIGHT } from '@/theme/metrics';

import { EntryTypeCard } from './EntryTypeCard';

export function RecordScreen(): ReactElement {
  const { translate, formatAmount } = useLocalizer();
  const summary = useSummary(getDayRange(useToday()));
  return (
    <Screen>
      <ScreenHeader title={translate('tab.record')} />
      <ScreenScrollView>
        <EntryTypeCard
          type="production"
          todayTotal={translate('figure.donuts', { count: summary.produced })}
        />
        <EntryTypeCard type="sale" todayTotal={formatAmount(summary.turnover)} />
        <EntryTypeCard type="expense" todayTotal={formatAmount(summary.expenses)} />
        <View style={styles.toastSpace} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toastSpace: { height: MIN_BUTTON_HEIGHT },
});
