/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { getMillisecondsUntilMidnight, isValidDate, listDates, toDateString } from './dates';
import { getPeriod } from './periods';

const HOUR_MS = 3_600_000;

describe.each([
  'Asia/Jakarta',
  'Pacific/Kiritimati',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Pacific/Pago_Pago',
])('in %s', (timeZone) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  it('lists each date of a year once, across daylight-saving changes', () => {
    const expectedDates = Array.from({ length: 365 }, (_, index) =>
      new Date(Date.UTC(2026, 0, 1 + index)).toISOString().slice(0, 10),
    );

    expect(listDates({ start: '2026-01-01', end: '2026-12-31' })).toEqual(expectedDates);
  });

  it('puts 1 March in March', () => {
    expect(getPeriod('month', '2026-03-01', 'mon')).toMatchObject({
      start: '2026-03-01',
      end: '2026-03-31',
    });
  });

  it.each([
    ['2026-03-08', '2026-03-02'],
    ['2026-09-06', '2026-08-31'],
    ['2026-10-25', '2026-10-19'],
  ])('starts the week of the clock change on %s on %s', (date, start) => {
    expect(getPeriod('week', date, 'mon')).toMatchObject({ start, end: date });
  });
});

it.each([
  ['Asia/Jakarta', '2027-03-31T21:00:00Z', '2027-04-01'],
  ['America/Los_Angeles', '2027-04-01T03:00:00Z', '2027-03-31'],
])('in %s, dates the instant %s as %s', (timeZone, instant, expectedDate) => {
  globalThis.setTimeZone(timeZone);

  expect(toDateString(new Date(instant))).toBe(expectedDate);
});

it('counts 23 hours until midnight on the day that daylight saving starts', () => {
  globalThis.setTimeZone('America/Los_Angeles');

  expect(getMillisecondsUntilMidnight(Date.parse('2026-03-08T00:00:00-08:00'))).toBe(23 * HOUR_MS);
});

it.each(['2027-02-29', '2027-13-01', '2027-1-9', '09/01/2027', '2027-01-09T00:00', ''])(
  'treats "%s" as an invalid date',
  (text) => {
    expect(isValidDate(text)).toBe(false);
  },
);
