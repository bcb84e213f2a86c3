import {
  buildBoxSaleEntry,
  buildExpenseEntry,
  buildSaleEntry,
  buildSnapshot,
} from '../../test/support/builders';
import { applyCurrency } from './currencyChange';

function changeDecimals(entries, source, target) {
  return applyCurrency(buildSnapshot({ entries, settings: { decimals: source } }), {
    currencySymbol: 'Rp',
    decimals: target,
  });
}

it('multiplies amounts by 100 from 0 to 2 decimals', () => {
  const { value } = changeDecimals(
    [buildSaleEntry({ quantity: 2, unitPrice: 3_000 }), buildExpenseEntry({ amount: 7 })],
    0,
    2,
  );

  expect(value.entries).toMatchObject([{ unitPrice: 300_000, total: 600_000 }, { amount: 700 }]);
});

it('derives the unit price of a total-priced sale again', () => {
  expect(changeDecimals([buildBoxSaleEntry()], 0, 2).value.entries).toMatchObject([
    { total: 3_200_000, unitPrice: 266_667 },
  ]);
});

it('is not blocked by cents in a derived unit price', () => {
  const { value } = changeDecimals(
    [buildBoxSaleEntry({ total: 3_200_000, unitPrice: 266_667 })],
    2,
    0,
  );

  expect(value.entries).toMatchObject([{ total: 32_000, unitPrice: 2_667 }]);
});

it('counts the entries that would lose cents', () => {
  const entries = [
    buildSaleEntry({ quantity: 2, unitPrice: 250 }),
    buildExpenseEntry({ amount: 101 }),
    buildExpenseEntry({ amount: 100 }),
  ];

  expect(changeDecimals(entries, 2, 0).error).toEqual({ blockingEntryCount: 2 });
});

it('counts the entries that would pass the limit', () => {
  const entries = [
    buildExpenseEntry({ amount: 10_000_000 }),
    buildExpenseEntry({ amount: 10_000_001 }),
  ];

  expect(changeDecimals(entries, 0, 2).error).toEqual({ blockingEntryCount: 1 });
});
