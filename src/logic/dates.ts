import dayjs from 'dayjs';

/** A calendar date in the device's time zone, as YYYY-MM-DD. String order is date order. */
export type DateString = string;

/** Both ends are inclusive. */
export interface DateRange {
  start: DateString;
  end: DateString;
}

export const SUPPORTED_DATE_RANGE: DateRange = { start: '1900-01-01', end: '2999-12-31' };

export function toDateString(time: Date | number): DateString {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Noon exists on every date; some time zones skip midnight when daylight saving starts. */
export function toLocalNoon(date: DateString): Date {
  return dayjs(`${date}T12:00:00`).toDate();
}

export function isDateInRange(date: DateString, dateRange: DateRange): boolean {
  return date >= dateRange.start && date <= dateRange.end;
}

export function isValidDate(text: string): boolean {
  return isDateInRange(text, SUPPORTED_DATE_RANGE) && toDateString(toLocalNoon(text)) === text;
}

export function getEarlierDate(first: DateString, second: DateString): DateString {
  return first < second ? first : second;
}

export function addDays(date: DateString, dayCount: number): DateString {
  return toDateString(dayjs(toLocalNoon(date)).add(dayCount, 'day').toDate());
}

/** Returns the number of calendar days from `start` to `end`; 0 when they are the same date. */
export function countDaysBetween(start: DateString, end: DateString): number {
  return Math.round(dayjs(toLocalNoon(end)).diff(toLocalNoon(start), 'day', true));
}

export function countDaysInRange(dateRange: DateRange): number {
  return countDaysBetween(dateRange.start, dateRange.end) + 1;
}

export function listDates(dateRange: DateRange): DateString[] {
  return Array.from({ length: countDaysInRange(dateRange) }, (_, index) =>
    addDays(dateRange.start, index),
  );
}

export function getDayRange(date: DateString): DateRange {
  return { start: date, end: date };
}

/** Returns the `dayCount` days that end on `end`. */
export function getTrailingRange(end: DateString, dayCount: number): DateRange {
  return { start: addDays(end, 1 - dayCount), end };
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.start === second.start && first.end === second.end;
}

export function getMillisecondsUntilMidnight(timestamp: number): number {
  return dayjs(timestamp).endOf('day').valueOf() + 1 - timestamp;
}
