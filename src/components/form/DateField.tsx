import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/i18n/LocalizerContext';
import { addDays, type DateString } from '@/logic/dates';

import { Chip, ChipGroup } from '../Chip';
import { usePickDate } from '../date/usePickDate';
import { layoutStyles } from '../layout/layoutStyles';
import { FieldError } from './FieldError';
import type { FieldProps } from './useForm';

interface DateFieldProps extends FieldProps<DateString> {
  today: DateString;
}

export function DateField({ value, onChange, errorMessage, today }: DateFieldProps): ReactElement {
  const { translate, formatDate } = useLocalizer();
  const pickDate = usePickDate();
  const yesterday = addDays(today, -1);
  const isOtherDate = value !== today && value !== yesterday;

  async function pickOtherDate(): Promise<void> {
    const date = await pickDate(value);
    if (date) {
      onChange(date);
    }
  }

  return (
    <View style={layoutStyles.listRow}>
      <ChipGroup aria-label={translate('date.label')}>
        <Chip
          label={translate('date.today')}
          isSelected={value === today}
          onPress={() => onChange(today)}
        />
        <Chip
          label={translate('date.yesterday')}
          isSelected={value === yesterday}
          onPress={() => onChange(yesterday)}
        />
        <Chip
          icon="calendar-outline"
          label={isOtherDate ? formatDate(value) : translate('date.pick')}
          isSelected={isOtherDate}
          onPress={pickOtherDate}
        />
      </ChipGroup>
      <FieldError message={errorMessage} />
    </View>
  );
}
