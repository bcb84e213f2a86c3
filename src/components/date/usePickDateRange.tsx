import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/i18n/LocalizerContext';
import type { Translate } from '@/i18n/translator';
import {
  addDays,
  getEarlierDate,
  getTrailingRange,
  isSameRange,
  type DateRange,
  type DateString,
} from '@/logic/dates';
import { getMonthRange } from '@/logic/periods';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip, ChipGroup } from '../Chip';
import { ListRow } from '../ListRow';
import { Separator } from '../Separator';
import { useShowSheet, type CloseSheet } from '../sheet/SheetProvider';
import { usePickDate } from './usePickDate';

interface DateRangePreset {
  label: string;
  dateRange: DateRange;
}

interface DateRangeOptions {
  title: string;
  confirmLabel: string;
  today: DateString;
  initialRange: DateRange;
  extraPreset?: DateRangePreset;
}

function listPresets(today: DateString, translate: Translate): DateRangePreset[] {
  const currentMonth = getMonthRange(today);
  return [
    { label: translate('date.lastDays', { dayCount: 7 }), dateRange: getTrailingRange(today, 7) },
    { label: translate('date.thisMonth'), dateRange: currentMonth },
    {
      label: translate('date.lastMonth'),
      dateRange: getMonthRange(addDays(currentMonth.start, -1)),
    },
  ];
}

function DateRangeSheet({
  title,
  confirmLabel,
  today,
  initialRange,
  extraPreset,
  onClose,
}: DateRangeOptions & { onClose: CloseSheet<DateRange> }): ReactElement {
  const { translate, formatDate } = useLocalizer();
  const pickDate = usePickDate();
  const [dateRange, setDateRange] = useState(initialRange);
  const { start, end } = dateRange;

  // Moving one end past the other moves both, so that the range is never reversed.
  async function pickStart(): Promise<void> {
    const date = await pickDate(start);
    if (date) {
      setDateRange({ start: date, end: date > end ? date : end });
    }
  }

  async function pickEnd(): Promise<void> {
    const date = await pickDate(end);
    if (date) {
      setDateRange({ start: getEarlierDate(date, start), end: date });
    }
  }

  return (
    <>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <ChipGroup>
        {listPresets(today, translate)
          .concat(extraPreset ?? [])
          .map((preset) => (
            <Chip
              key={preset.label}
              label={preset.label}
              isSelected={isSameRange(preset.dateRange, dateRange)}
              onPress={() => setDateRange(preset.dateRange)}
            />
          ))}
      </ChipGroup>
      <View>
        <ListRow
          icon="calendar-clear"
          tone="revenue"
          title={translate('date.from')}
          value={formatDate(start)}
          isValueEmphasized
          onPress={pickStart}
        />
        <Separator />
        <ListRow
          icon="calendar"
          tone="remaining"
          title={translate('date.to')}
          value={formatDate(end)}
          isValueEmphasized
          onPress={pickEnd}
        />
      </View>
      <Button label={confirmLabel} onPress={() => onClose(dateRange)} />
      <Button label={translate('action.cancel')} variant="neutral" onPress={() => onClose(null)} />
    </>
  );
}

/** The returned function resolves with null when the user cancels. */
export function usePickDateRange(): (options: DateRangeOptions) => Promise<DateRange | null> {
  const showSheet = useShowSheet();
  return (options) =>
    showSheet<DateRange>((closeSheet) => <DateRangeSheet {...options} onClose={closeSheet} />);
}
