import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import type { CalendarProps } from '@/components/date/DatePickerContext';
import { IconButton } from '@/components/IconButton';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { addDays, listDates } from '@/logic/dates';
import { getMonthRange, getPeriod } from '@/logic/periods';
import { RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

/** Stands in for the inline calendar of iOS. */
export function BrowserCalendar({
  date: selectedDate,
  weekStart,
  onChange,
}: CalendarProps): ReactElement {
  const { colors } = useTheme();
  const { translate, formatDatePattern } = useLocalizer();
  const [month, setMonth] = useState(getMonthRange(selectedDate));
  const firstWeek = getPeriod('week', month.start, weekStart);

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={translate('period.previous.month')}
          onPress={() => setMonth(getMonthRange(addDays(month.start, -1)))}
        />
        <AppText variant="bodyStrong">{formatDatePattern(month.start, 'MMMM YYYY')}</AppText>
        <IconButton
          icon="chevron-forward"
          label={translate('period.next.month')}
          onPress={() => setMonth(getMonthRange(addDays(month.end, 1)))}
        />
      </View>
      <View role="radiogroup" style={styles.grid}>
        {listDates(firstWeek).map((date) => (
          <AppText
            key={`weekday/${date}`}
            variant="axis"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {formatDatePattern(date, 'ddd')}
          </AppText>
        ))}
        {listDates({ start: firstWeek.start, end: month.end }).map((date) => (
          <View key={date} style={styles.cell}>
            {date >= month.start && (
              <AppPressable
                role="radio"
                aria-label={formatDatePattern(date, 'D MMMM YYYY')}
                aria-checked={date === selectedDate}
                onPress={() => onChange(date)}
                style={[styles.day, date === selectedDate && { backgroundColor: colors.accent }]}
              >
                <AppText
                  variant="rowTitle"
                  color={date === selectedDate ? 'onAccent' : 'text'}
                  align="center"
                >
                  {formatDatePattern(date, 'D')}
                </AppText>
              </AppPressable>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -12 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', alignItems: 'center' },
  day: { borderRadius: RADIUS.round },
});
