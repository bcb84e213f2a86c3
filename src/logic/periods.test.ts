import * as fc from 'fast-check';

import { createDateArbitrary, PROPERTY_OPTIONS } from '../../test/support/arbitraries';
import { addDays, listDates } from './dates';
import { getNextPeriod, getPeriod, getPreviousPeriod, PERIOD_UNITS } from './periods';

it.each([
  ['week', '2027-01-03', 'mon', '2026-12-28', '2027-01-03'],
  ['week', '2027-01-03', 'sun', '2027-01-03', '2027-01-09'],
  ['month', '2028-02-10', 'mon', '2028-02-01', '2028-02-29'],
  ['month', '2027-03-31', 'mon', '2027-03-01', '2027-03-31'],
])('finds the %s of %s with weekStart %s', (unit, date, weekStart, start, end) => {
  expect(getPeriod(unit, date, weekStart)).toEqual({ unit, start, end });
});

describe.each(['mon', 'sun'])('periods with weekStart %s', (weekStart) => {
  const periodArbitrary = fc
    .tuple(fc.constantFrom(...PERIOD_UNITS), createDateArbitrary('2000-01-01', 40_000))
    .map(([unit, date]) => getPeriod(unit, date, weekStart));

  function assertForAllPeriods(checkPeriod) {
    fc.assert(fc.property(periodArbitrary, checkPeriod), { ...PROPERTY_OPTIONS, numRuns: 500 });
  }

  it('leave no gap', () => {
    assertForAllPeriods((period) =>
      expect(getNextPeriod(period, weekStart).start).toBe(addDays(period.end, 1)),
    );
  });

  it('do not overlap', () => {
    assertForAllPeriods((period) =>
      listDates(period).forEach((date) =>
        expect(getPeriod(period.unit, date, weekStart)).toEqual(period),
      ),
    );
  });

  it('return to the same period after next and previous', () => {
    assertForAllPeriods((period) =>
      expect(getPreviousPeriod(getNextPeriod(period, weekStart), weekStart)).toEqual(period),
    );
  });
});
