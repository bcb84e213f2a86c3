import dayjs from 'dayjs';

import {
  addDays,
  getDayRange,
  toDateString,
  toLocalNoon,
  type DateRange,
  type DateString,
} from './dates';
import type { WeekStart } from './settings';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period extends DateRange {
  unit: PeriodUnit;
}

/** Day indexes as returned by Date.getDay(). */
export const WEEK_START_DAY_INDEXES = { sun: 0, mon: 1 } as const;

/** Returns the day, week or calendar month that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: DateString, weekStart: WeekStart): Period {
  const day = dayjs(toLocalNoon(date));
  switch (unit) {
    case 'day':
      return { unit, ...getDayRange(date) };
    case 'week': {
      const daysSinceWeekStart = (day.day() - WEEK_START_DAY_INDEXES[weekStart] + 7) % 7;
      const start = addDays(date, -daysSinceWeekStart);
      return { unit, start, end: addDays(start, 6) };
    }
    case 'month':
      return {
        unit,
        start: toDateString(day.date(1).toDate()),
        end: toDateString(day.date(day.daysInMonth()).toDate()),
      };
  }
}

export function getPreviousPeriod(period: Period, weekStart: WeekStart): Period {
  return getPeriod(period.unit, addDays(period.start, -1), weekStart);
}

export function getNextPeriod(period: Period, weekStart: WeekStart): Period {
  return getPeriod(period.unit, addDays(period.end, 1), weekStart);
}
