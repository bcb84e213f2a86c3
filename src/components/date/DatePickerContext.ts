import { createContext, type ComponentType } from 'react';

import type { DateString } from '@/logic/dates';
import type { WeekStart } from '@/logic/settings';

export interface CalendarProps {
  date: DateString;
  weekStart: WeekStart;
  onChange: (date: DateString) => void;
}

/** Android presents its own dialog; iOS provides a calendar view that the app places in a sheet. */
export type DatePicker =
  | {
      kind: 'dialog';
      openDialog: (date: DateString, weekStart: WeekStart) => Promise<DateString | null>;
    }
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps> };

export const DatePickerContext = createContext<{
  datePicker: DatePicker;
  weekStart: WeekStart;
} | null>(null);
