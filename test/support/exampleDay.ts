import { buildExpenseEntry, buildProductionEntry, buildSaleEntry } from './builders';

export const PRODUCTION = [buildProductionEntry({ quantity: 120 })];

/** Sold 80, revenue 225,000. */
export const PRODUCTION_AND_SALES = [
  ...PRODUCTION,
  buildSaleEntry({ quantity: 50, unitPrice: 3_000 }),
  buildSaleEntry({ quantity: 30, unitPrice: 2_500 }),
];

/** Expenses 120,000, of which 100,000 is production cost. */
export const FULL_DAY = [
  ...PRODUCTION_AND_SALES,
  buildExpenseEntry({ amount: 100_000 }),
  buildExpenseEntry({ amount: 20_000, categoryId: 'transportation', isProductionCost: false }),
];
