import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getDayRange, type DateString } from '@/logic/dates';
import { useSummary } from '@/state/queryHooks';
import { SPACING } from '@/theme/metrics';

/** The result covers the whole day, whatever the filter or the loaded pages include. */
export function DayHeader({ date }: { date: DateString }): ReactElement {
  const { formatAmount, formatRelativeDate, getResultLabel } = useLocalizer();
  const { result } = useSummary(getDayRange(date));
  return (
    <View style={[layoutStyles.wrappingRow, styles.header]}>
      <AppText role="heading" variant="captionStrong" color="textSecondary">
        {formatRelativeDate(date)}
      </AppText>
      <AppText variant="captionStrong" color={result < 0 ? 'expense' : 'profit'} isTabular>
        {`${getResultLabel(result)} ${formatAmount(result)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg + SPACING.xs, paddingTop: 14, paddingBottom: SPACING.sm },
});
