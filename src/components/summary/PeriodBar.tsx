import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/i18n/LocalizerContext';
import type { DateString } from '@/logic/dates';
import type { Period } from '@/logic/periods';
import { SPACING } from '@/theme/metrics';

import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { usePickDate } from '../date/usePickDate';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface PeriodBarProps {
  /** The date at which the date picker opens. */
  selectedDate: DateString;
  /** A null `nextPeriod` disables the next arrow. */
  periods: { period: Period; previousPeriod: Period; nextPeriod: Period | null };
  onSelectDate: (date: DateString) => void;
}

export function PeriodBar({
  selectedDate,
  periods: { period, previousPeriod, nextPeriod },
  onSelectDate,
}: PeriodBarProps): ReactElement {
  const { translate, formatPeriod } = useLocalizer();
  const pickDate = usePickDate();

  async function jumpToDate(): Promise<void> {
    const date = await pickDate(selectedDate);
    if (date) {
      onSelectDate(date);
    }
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={translate(`period.previous.${period.unit}`)}
        onPress={() => onSelectDate(previousPeriod.start)}
      />
      <AppPressable
        aria-label={formatPeriod(period)}
        accessibilityHint={translate('date.pick')}
        onPress={jumpToDate}
        style={styles.title}
      >
        <AppText variant="title" align="center">
          {formatPeriod(period)}
        </AppText>
        <Icon name="chevron-down" color="textSecondary" size={16} />
      </AppPressable>
      <IconButton
        icon="chevron-forward"
        label={translate(`period.next.${period.unit}`)}
        isDisabled={nextPeriod === null}
        onPress={() => nextPeriod && onSelectDate(nextPeriod.start)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 6 },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
});
