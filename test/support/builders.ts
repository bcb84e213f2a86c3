import { INITIAL_SNAPSHOT } from '@/logic/snapshot';

/** A Saturday. */
export const TEST_DATE = '2027-01-09';

let entryCount = 0;

/** Each call yields a new id and a later createdAt. */
function buildCommonFields() {
  entryCount += 1;
  const createdAt = 1_790_000_000_000 + entryCount;
  return {
    id: `entry-${entryCount}`,
    date: TEST_DATE,
    note: null,
    createdAt,
    updatedAt: createdAt,
  };
}

export function buildProductionEntry(overrides = {}) {
  return { type: 'production', ...buildCommonFields(), quantity: 120, variant: null, ...overrides };
}

export function buildSaleEntry({ quantity = 10, unitPrice = 3_000, ...overrides } = {}) {
  return {
    type: 'sale',
    ...buildCommonFields(),
    quantity,
    priceMode: 'unit',
    unitPrice,
    total: quantity * unitPrice,
    channel: null,
    ...overrides,
  };
}

/** 12 donuts for a total of 32,000. */
export function buildBoxSaleEntry(overrides = {}) {
  return buildSaleEntry({
    quantity: 12,
    priceMode: 'total',
    unitPrice: 2_667,
    total: 32_000,
    ...overrides,
  });
}

export function buildExpenseEntry(overrides = {}) {
  return {
    type: 'expense',
    ...buildCommonFields(),
    categoryId: 'raw-materials',
    amount: 100_000,
    isProductionCost: true,
    description: null,
    ...overrides,
  };
}

export function buildCategory(overrides = {}) {
  return {
    id: 'rent',
    name: 'Rent',
    isProductionCost: false,
    isDefault: false,
    archived: false,
    sortOrder: 6,
    ...overrides,
  };
}

export function buildDailyTotals(overrides = {}) {
  return {
    date: TEST_DATE,
    produced: 0,
    sold: 0,
    turnover: 0,
    expenses: 0,
    productionCost: 0,
    ...overrides,
  };
}

export function buildSnapshot({
  settings = {},
  categories = INITIAL_SNAPSHOT.categories,
  entries = [],
} = {}) {
  return { settings: { ...INITIAL_SNAPSHOT.settings, ...settings }, categories, entries };
}
