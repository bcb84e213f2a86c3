import * as fc from 'fast-check';

import { DEFAULT_CATEGORIES } from '@/logic/categories';
import { addDays } from '@/logic/dates';
import { calculateSalePricing, PRICE_MODES } from '@/logic/entries';
import { parseLabel, parseNote } from '@/logic/input/fields';
import { MAX_AMOUNT, MAX_QUANTITY } from '@/logic/limits';
import { LANGUAGE_SETTINGS, TEXT_SCALES, THEME_SETTINGS, WEEK_STARTS } from '@/logic/settings';

import { buildCategory } from './builders';

/** Set TEST_SEED to explore other cases. */
export const PROPERTY_OPTIONS = { seed: Number(process.env.TEST_SEED ?? 20270109) };

export const CATEGORY_IDS = [...DEFAULT_CATEGORIES.map(({ id }) => id), 'rent'];

export function createDateArbitrary(firstDate, dayCount) {
  return fc.nat(dayCount - 1).map((offset) => addDays(firstDate, offset));
}

const textArbitrary = fc.oneof(
  fc.constantFrom('Stall', 'ÉCLAIR', '50%_off', "'; drop table --", 'Café, "manis" 🍩', 'a\nb'),
  fc.string({ unit: 'binary', maxLength: 40 }),
);
const labelArbitrary = textArbitrary.map((text) => parseLabel(text).value);
const quantityArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 12 }),
  fc.integer({ min: 1, max: MAX_QUANTITY }),
);

/** Mostly round and small, so that a change of decimals often succeeds. */
const amountArbitrary = fc.oneof(
  { weight: 12, arbitrary: fc.nat(9).map((value) => value * 10_000) },
  { weight: 1, arbitrary: fc.nat(MAX_AMOUNT) },
);

const commonFields = {
  id: fc.uuid(),
  date: createDateArbitrary('2026-12-27', 14),
  note: textArbitrary.map((text) => parseNote(text).value),
  // Few values, so that entries tie on createdAt.
  createdAt: fc.nat(3),
  updatedAt: fc.nat(),
};

export const entryArbitrary = fc.oneof(
  fc.record({
    ...commonFields,
    type: fc.constant('production'),
    quantity: quantityArbitrary,
    variant: labelArbitrary,
  }),
  fc
    .record({
      ...commonFields,
      type: fc.constant('sale'),
      quantity: quantityArbitrary,
      priceMode: fc.constantFrom(...PRICE_MODES),
      price: amountArbitrary,
      channel: labelArbitrary,
    })
    .map(({ price, ...sale }) => ({
      ...sale,
      ...calculateSalePricing(sale.quantity, sale.priceMode, price),
    })),
  fc.record({
    ...commonFields,
    type: fc.constant('expense'),
    categoryId: fc.constantFrom(...CATEGORY_IDS),
    amount: amountArbitrary,
    isProductionCost: fc.boolean(),
    description: labelArbitrary,
  }),
);

const entriesArbitrary = fc.uniqueArray(entryArbitrary, {
  selector: (entry) => entry.id,
  maxLength: 30,
  size: 'max',
});

export const currencyFields = {
  currencySymbol: fc.constantFrom('Rp', 'Rp.', '$', '€', 'RM', 'S/.', 'K', '₨', 'zł', 'د.إ'),
  decimals: fc.constantFrom(0, 2),
};

export const snapshotArbitrary = fc.record({
  settings: fc.record({
    ...currencyFields,
    theme: fc.constantFrom(...THEME_SETTINGS),
    textScale: fc.constantFrom(...TEXT_SCALES),
    weekStart: fc.constantFrom(...WEEK_STARTS),
    language: fc.constantFrom(...LANGUAGE_SETTINGS),
  }),
  categories: fc
    .record({
      name: labelArbitrary.filter(Boolean),
      archived: fc.boolean(),
      isProductionCost: fc.boolean(),
    })
    .map((overrides) => [...DEFAULT_CATEGORIES, buildCategory(overrides)]),
  entries: entriesArbitrary,
});
