import { buildBoxSaleEntry, buildSaleEntry } from '../../test/support/builders';
import { calculateWeekdayAverage, listRecentLabels, listRecentPrices } from './suggestions';

it('does not suggest the derived unit price of a total-priced sale', () => {
  expect(
    listRecentPrices([buildBoxSaleEntry(), buildSaleEntry({ unitPrice: 3_000 })], 'unit'),
  ).toEqual([3_000]);
});

it('suggests each label once, in its latest spelling', () => {
  const sales = ['stall', null, 'Orders', 'Stall'].map((channel) => buildSaleEntry({ channel }));

  expect(listRecentLabels(sales)).toEqual(['stall', 'Orders']);
});

describe('calculateWeekdayAverage', () => {
  it('averages the last four same weekdays that had sales', () => {
    const soldByDate = {
      '2027-01-09': 999,
      '2027-01-08': 999,
      '2027-01-02': 150,
      '2026-12-19': 130,
      '2026-12-12': 140,
      '2026-12-05': 121,
      '2026-11-28': 999,
    };

    expect(calculateWeekdayAverage('2027-01-09', (date) => soldByDate[date] ?? 0)).toEqual({
      dayCount: 4,
      averageSold: 135,
    });
  });

  it('returns null for a single such day', () => {
    expect(
      calculateWeekdayAverage('2027-01-09', (date) => (date === '2027-01-02' ? 150 : 0)),
    ).toBeNull();
  });
});
