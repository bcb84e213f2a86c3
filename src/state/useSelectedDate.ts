import { useState } from 'react';

import type { DateString } from '@/logic/dates';

import { useToday } from './useToday';

/** A date that starts as today. A selection lapses when the current date changes. */
export function useSelectedDate(): [date: DateString, selectDate: (date: DateString) => void] {
  const today = useToday();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  return [
    selection.selectedOn === today ? selection.date : today,
    (date) => setSelection({ date, selectedOn: today }),
  ];
}
