import { randomLcg } from 'd3-random';
import { sumBy } from '@/logic/arithmetic';
import { DEFAULT_CATEGORIES, getCategoryById } from '@/logic/categories';
import { getTrailingRange, listDates, toLocalNoon, type DateString } from '@/logic/dates';
import {
  calculateSalePricing,
  type Entry,
  type ExpenseDraft,
  type ProductionDraft,
  type SaleDraft,
} from '@/logic/entries';
import { INITIAL_SNAPSHOT, type Snapshot } from '@/logic/snapshot';

export interface SampleSize {
  dayCount: number;
  /** At least 6 per day. */
  entryCount: number;
}

interface SampleOptions extends SampleSize {
  lastDate: DateString;
  seed: number;
}

type RandomSource = () => number;

export const SAMPLE_SIZES = {
  demo: { dayCount: 90, entryCount: 2_200 },
  year: { dayCount: 365, entryCount: 10_000 },
  large: { dayCount: 3_650, entryCount: 100_000 },
} satisfies Record<string, SampleSize>;

const SALES = [
  { weight: 24, quantity: 1, priceMode: 'unit', price: 3_000, channel: 'Stall' },
  { weight: 9, quantity: 2, priceMode: 'unit', price: 3_000, channel: 'Stall' },
  { weight: 7, quantity: 4, priceMode: 'unit', price: 3_000, channel: null },
  { weight: 5, quantity: 3, priceMode: 'unit', price: 3_500, channel: 'Stall' },
  { weight: 20, quantity: 6, priceMode: 'total', price: 17_500, channel: 'Stall' },
  { weight: 19, quantity: 12, priceMode: 'total', price: 32_000, channel: 'Orders' },
  { weight: 6, quantity: 20, priceMode: 'unit', price: 2_500, channel: 'School canteen' },
  { weight: 3, quantity: 30, priceMode: 'unit', price: 2_500, channel: 'Café' },
] as const;

const EXPENSES = [
  { weight: 22, categoryId: 'raw-materials', description: 'Flour and eggs', typicalAmount: 90_000 },
  { weight: 14, categoryId: 'raw-materials', description: 'Cooking oil', typicalAmount: 55_000 },
  {
    weight: 18,
    categoryId: 'toppings',
    description: 'Chocolate and sprinkles',
    typicalAmount: 45_000,
  },
  { weight: 14, categoryId: 'packaging', description: 'Boxes', typicalAmount: 30_000 },
  { weight: 12, categoryId: 'gas', description: '3 kg cylinder', typicalAmount: 22_000 },
  { weight: 16, categoryId: 'transportation', description: 'Delivery', typicalAmount: 18_000 },
  { weight: 4, categoryId: 'other', description: null, typicalAmount: 15_000 },
] as const;

const VARIANTS = [
  { weight: 3, variant: 'Sugar' },
  { weight: 3, variant: 'Chocolate' },
  { weight: 2, variant: 'Cheese' },
];

const SALE_NOTES = [
  { weight: 47, note: null },
  { weight: 2, note: 'Paid by transfer' },
  { weight: 1, note: 'Extra sprinkles, pick-up at four' },
];

function pickWeighted<Option extends { weight: number }>(
  options: readonly Option[],
  random: RandomSource,
): Option {
  let remainingWeight = random() * sumBy(options, (option) => option.weight);
  for (const option of options) {
    remainingWeight -= option.weight;
    if (remainingWeight < 0) {
      return option;
    }
  }
  return options[0];
}

/** Random like a real id, so that index inserts and file sizes are realistic. */
function createUuid(random: RandomSource): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(random() * 16).toString(16),
  );
}

function createSale(date: DateString, random: RandomSource): SaleDraft {
  const { quantity, priceMode, price, channel } = pickWeighted(SALES, random);
  const { note } = pickWeighted(SALE_NOTES, random);
  return { type: 'sale', date, channel, note, ...calculateSalePricing(quantity, priceMode, price) };
}

function createExpense(date: DateString, random: RandomSource): ExpenseDraft {
  const { categoryId, description, typicalAmount } = pickWeighted(EXPENSES, random);
  const { isProductionCost } = getCategoryById(DEFAULT_CATEGORIES, categoryId);
  const amount = Math.round((typicalAmount * (0.8 + 0.4 * random())) / 500) * 500;
  return { type: 'expense', date, categoryId, isProductionCost, amount, description, note: null };
}

function createProduction(
  date: DateString,
  soldQuantity: number,
  random: RandomSource,
): ProductionDraft {
  const quantity = Math.ceil((soldQuantity * (1 + 0.25 * random())) / 5) * 5;
  return {
    type: 'production',
    date,
    quantity,
    variant: pickWeighted(VARIANTS, random).variant,
    note: null,
  };
}

function createDayEntries(date: DateString, entryCount: number, random: RandomSource): Entry[] {
  const batchCount = 2;
  const expenseCount = Math.round(entryCount / 6);
  const sales = Array.from({ length: entryCount - batchCount - expenseCount }, () =>
    createSale(date, random),
  );
  const soldPerBatch = sumBy(sales, (sale) => sale.quantity) / batchCount;
  const batches = Array.from({ length: batchCount }, () =>
    createProduction(date, soldPerBatch, random),
  );
  const expenses = Array.from({ length: expenseCount }, () => createExpense(date, random));

  // Times fall in the first hour of the day, so that an entry added in the preview sorts first.
  const midnight = toLocalNoon(date).setHours(0);
  return [...batches, ...sales, ...expenses].map((draft) => {
    const createdAt =
      midnight + (draft.type === 'production' ? 0 : Math.ceil(random() * 3_600_000));
    return { ...draft, id: createUuid(random), createdAt, updatedAt: createdAt };
  });
}

/** Returns exactly `entryCount` entries of a plausible donut stall; the same ones for the same options. */
export function createSampleSnapshot({
  dayCount,
  entryCount,
  lastDate,
  seed,
}: SampleOptions): Snapshot {
  const random = randomLcg(seed);
  const entries = listDates(getTrailingRange(lastDate, dayCount)).flatMap((date, dayIndex) => {
    const dayEntryCount =
      Math.floor((entryCount * (dayIndex + 1)) / dayCount) -
      Math.floor((entryCount * dayIndex) / dayCount);
    return createDayEntries(date, dayEntryCount, random);
  });
  return { ...INITIAL_SNAPSHOT, entries };
}
