import 'dayjs/locale/id';

import dayjs from 'dayjs';

import { addDays, toLocalNoon, type DateRange, type DateString } from '@/logic/dates';
import type { Period } from '@/logic/periods';
import type { Language } from '@/logic/settings';

import type { Translate } from './translator';

/** Except for formatDatePattern, each result includes the year when it is not the current one. */
export interface DateFormatter {
  /** `pattern` consists of Day.js format tokens. */
  formatDatePattern: (date: DateString, pattern: string) => string;
  /** "Sat 9 Jan" */
  formatDate: (date: DateString) => string;
  /** "Today, Sat 9 Jan" */
  formatRelativeDate: (date: DateString) => string;
  /** "4 Jan – 10 Jan" */
  formatDateRange: (dateRange: DateRange) => string;
  formatPeriod: (period: Period) => string;
}

function isSameYear(first: DateString, second: DateString): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

export function createDateFormatter(
  language: Language,
  today: DateString,
  translate: Translate,
): DateFormatter {
  const relativeNames = new Map([
    [addDays(today, -1), translate('date.yesterday')],
    [today, translate('date.today')],
    [addDays(today, 1), translate('date.tomorrow')],
  ]);

  function formatDatePattern(date: DateString, pattern: string): string {
    return dayjs(toLocalNoon(date)).locale(language).format(pattern);
  }

  function formatDayAndMonth(date: DateString, referenceDate: DateString): string {
    // No-break spaces keep each date on one line when a label wraps.
    return formatDatePattern(
      date,
      isSameYear(date, referenceDate) ? 'D\u00a0MMM' : 'D\u00a0MMM\u00a0YYYY',
    );
  }

  function formatDate(date: DateString): string {
    return `${formatDatePattern(date, 'ddd')}\u00a0${formatDayAndMonth(date, today)}`;
  }

  function formatRelativeDate(date: DateString): string {
    const relativeName = relativeNames.get(date);
    return relativeName ? `${relativeName}, ${formatDate(date)}` : formatDate(date);
  }

  function formatDateRange({ start, end }: DateRange): string {
    return start === end
      ? formatDate(start)
      : `${formatDayAndMonth(start, end)} – ${formatDayAndMonth(end, today)}`;
  }

  function formatPeriod(period: Period): string {
    switch (period.unit) {
      case 'day':
        return formatRelativeDate(period.start);
      case 'week':
        return formatDateRange(period);
      case 'month':
        return formatDatePattern(period.start, 'MMMM YYYY');
    }
  }

  return { formatDatePattern, formatDate, formatRelativeDate, formatDateRange, formatPeriod };
}
