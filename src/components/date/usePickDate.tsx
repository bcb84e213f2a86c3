import { useContext, useState, type ComponentType, type ReactElement } from 'react';

import { useLocalizer } from '@/i18n/LocalizerContext';
import type { DateString } from '@/logic/dates';
import type { WeekStart } from '@/logic/settings';

import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { useShowSheet, type CloseSheet } from '../sheet/SheetProvider';
import { DatePickerContext, type CalendarProps } from './DatePickerContext';

interface CalendarSheetProps {
  Calendar: ComponentType<CalendarProps>;
  initialDate: DateString;
  weekStart: WeekStart;
  onClose: CloseSheet<DateString>;
}

/** Waits for Done, because the iOS calendar also reports a change when its month wheel turns. */
function CalendarSheet({
  Calendar,
  initialDate,
  weekStart,
  onClose,
}: CalendarSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const [date, setDate] = useState(initialDate);
  return (
    <>
      <AppText role="heading" variant="title" align="center">
        {translate('date.pick')}
      </AppText>
      <Calendar date={date} weekStart={weekStart} onChange={setDate} />
      <ButtonRow
        buttons={[
          { label: translate('action.cancel'), variant: 'neutral', onPress: () => onClose(null) },
          { label: translate('action.done'), onPress: () => onClose(date) },
        ]}
      />
    </>
  );
}

/** The returned function resolves with null when the user cancels. */
export function usePickDate(): (initialDate: DateString) => Promise<DateString | null> {
  const context = useContext(DatePickerContext);
  const showSheet = useShowSheet();
  if (!context) {
    throw new Error('usePickDate requires a DatePickerContext provider');
  }
  const { datePicker, weekStart } = context;

  return (initialDate) => {
    if (datePicker.kind === 'dialog') {
      return datePicker.openDialog(initialDate, weekStart);
    }
    return showSheet<DateString>((closeSheet) => (
      <CalendarSheet
        Calendar={datePicker.Calendar}
        initialDate={initialDate}
        weekStart={weekStart}
        onClose={closeSheet}
      />
    ));
  };
}
