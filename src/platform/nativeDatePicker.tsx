import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CalendarProps, DatePicker } from '@/components/date/DatePickerContext';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SUPPORTED_DATE_RANGE, toDateString, toLocalNoon, type DateString } from '@/logic/dates';
import { WEEK_START_DAY_INDEXES } from '@/logic/periods';
import type { WeekStart } from '@/logic/settings';
import { useTheme } from '@/theme/ThemeContext';

/** The component form of the Android picker reopens its dialog whenever a callback prop changes. */
function openAndroidDialog(date: DateString, weekStart: WeekStart): Promise<DateString | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(date),
      firstDayOfWeek: WEEK_START_DAY_INDEXES[weekStart],
      onValueChange: (_event, selectedTime) => resolve(toDateString(selectedTime)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function IosCalendar({ date, onChange }: CalendarProps): ReactElement {
  const { colorScheme, colors } = useTheme();
  const { language } = useLocalizer();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalNoon(date)}
      minimumDate={toLocalNoon(SUPPORTED_DATE_RANGE.start)}
      locale={language}
      themeVariant={colorScheme}
      accentColor={colors.accent}
      onValueChange={(_event, selectedTime) => onChange(toDateString(selectedTime))}
      style={styles.calendar}
    />
  );
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', openDialog: openAndroidDialog }
    : { kind: 'inline', Calendar: IosCalendar };

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
