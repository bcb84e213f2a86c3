import { calculateChannelTotals, selectFrequentSales } from './saleGroups';

function buildGroup(quantity, saleCount, channel = null) {
  return { quantity, priceMode: 'unit', unitPrice: 100, total: quantity * 100, channel, saleCount };
}

describe('selectFrequentSales', () => {
  it('returns the three most frequent sales in order of quantity', () => {
    const sales = selectFrequentSales([
      buildGroup(12, 9),
      buildGroup(2, 2),
      buildGroup(1, 3),
      buildGroup(6, 5),
    ]);

    expect(sales.map((sale) => sale.quantity)).toEqual([1, 6, 12]);
  });

  it('omits a sale made once', () => {
    expect(selectFrequentSales([buildGroup(6, 1)])).toEqual([]);
  });

  it('counts channels that differ in case together', () => {
    expect(selectFrequentSales([buildGroup(6, 1, 'stall'), buildGroup(6, 2, 'Stall')])).toEqual([
      buildGroup(6, 3, 'Stall'),
    ]);
  });
});

describe('calculateChannelTotals', () => {
  it('sums the turnover per channel, largest first', () => {
    const totals = calculateChannelTotals([
      buildGroup(1, 3, 'Stall'),
      buildGroup(2, 1, 'STALL'),
      buildGroup(9, 1),
    ]);

    expect(totals).toEqual([
      { channel: null, turnover: 900 },
      { channel: 'Stall', turnover: 500 },
    ]);
  });
});
