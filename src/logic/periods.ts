import dayjs from 'dayjs';

import { addDays, getDayRange, toLocalNoon, type DateRange, type DateString } from './dates';
import type { WeekStart } from './settings';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period extends DateRange {
  unit: PeriodUnit;
}

/** Day indexes as returned by Date.getDay(). */
export const WEEK_START_DAY_INDEXES = { sun: 0, mon: 1 } as const;

function getWeekRange(date: DateString, weekStart: WeekStart): DateRange {
  const daysSinceWeekStart =
    (toLocalNoon(date).getDay() - WEEK_START_DAY_INDEXES[weekStart] + 7) % 7;
  const start = addDays(date, -daysSinceWeekStart);
  return { start, end: addDays(start, 6) };
}

export function getMonthRange(date: DateString): DateRange {
  const day = dayjs(toLocalNoon(date));
  const start = addDays(date, 1 - day.date());
  return { start, end: addDays(start, day.daysInMonth() - 1) };
}

/** Returns the day, week or calendar month that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: DateString, weekStart: WeekStart): Period {
  switch (unit) {
    case 'day':
      return { unit, ...getDayRange(date) };
    case 'week':
      return { unit, ...getWeekRange(date, weekStart) };
    case 'month':
      return { unit, ...getMonthRange(date) };
  }
}

export function getPreviousPeriod(period: Period, weekStart: WeekStart): Period {
  return getPeriod(period.unit, addDays(period.start, -1), weekStart);
}

export function getNextPeriod(period: Period, weekStart: WeekStart): Period {
  return getPeriod(period.unit, addDays(period.end, 1), weekStart);
}
