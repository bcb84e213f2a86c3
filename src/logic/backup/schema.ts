import { z } from 'zod/v3';

import { PRICE_MODES } from '../entries';
import { parseCategoryName, parseCurrencySymbol } from '../input/fields';
import type { InputResult } from '../input/inputError';
import { MAX_AMOUNT, MAX_QUANTITY } from '../limits';
import {
  LANGUAGE_SETTINGS,
  SCHEMA_VERSION,
  TEXT_SCALES,
  THEME_SETTINGS,
  WEEK_STARTS,
} from '../settings';

export const BACKUP_APP_ID = 'doughbook';

const MAX_TIMESTAMP = Date.UTC(2999, 11, 30);
const MAX_SORT_ORDER = 2 ** 31;

/** Applies the parser of a form field, so that a file is held to the same rules as typed text. */
function createTextSchema<Value>(
  parseText: (text: string) => InputResult<Value>,
): z.ZodEffects<z.ZodString, Value> {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (!result.ok) {
      context.addIssue({ code: 'custom', message: result.error });
      return z.NEVER;
    }
    return result.value;
  });
}

/** Printable ASCII sorts in the same order in JavaScript and SQLite, which paging relies on. */
const idSchema = z.string().regex(/^[ -~]{1,64}$/);
const timestampSchema = z.number().int().min(0).max(MAX_TIMESTAMP);
const quantitySchema = z.number().int().min(1).max(MAX_QUANTITY);
const amountSchema = z.number().int().min(0).max(MAX_AMOUNT);
const optionalTextSchema = z.string().nullable().default(null);

// Entry schemas use no refine() or transform(), which triple the memory of a large restore;
// parseEntryRow applies the remaining rules. They are strict, because ignoring a misspelled
// optional field would drop its text without notice.
const commonEntrySchema = z.strictObject({
  id: idSchema,
  date: z.string().date(),
  note: optionalTextSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const productionEntrySchema = commonEntrySchema.extend({
  type: z.literal('production').default('production'),
  quantity: quantitySchema,
  variant: optionalTextSchema,
});

export const saleEntrySchema = commonEntrySchema.extend({
  type: z.literal('sale').default('sale'),
  quantity: quantitySchema,
  priceMode: z.enum(PRICE_MODES).default('unit'),
  unitPrice: amountSchema,
  total: z.number().int().min(0),
  channel: optionalTextSchema,
});

export const expenseEntrySchema = commonEntrySchema.extend({
  type: z.literal('expense').default('expense'),
  categoryId: idSchema,
  amount: amountSchema,
  isProductionCost: z.boolean(),
  description: optionalTextSchema,
});

export const categorySchema = z.object({
  id: idSchema,
  name: createTextSchema(parseCategoryName),
  isProductionCost: z.boolean(),
  isDefault: z.boolean(),
  archived: z.boolean(),
  sortOrder: z.number().int().min(0).max(MAX_SORT_ORDER),
});

/** The fields that every format version shares. */
export const backupHeaderSchema = z.object({
  app: z.literal(BACKUP_APP_ID),
  schemaVersion: z.unknown(),
});

/** Rows are validated one at a time, so that validation stops at the first invalid row. */
const rowsSchema = z.custom<unknown[]>(Array.isArray);

export const backupFileSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema,
  settings: z.object({
    theme: z.enum(THEME_SETTINGS),
    textScale: z.enum(TEXT_SCALES),
    currencySymbol: createTextSchema(parseCurrencySymbol),
    decimals: z.union([z.literal(0), z.literal(2)]),
    weekStart: z.enum(WEEK_STARTS),
    language: z.enum(LANGUAGE_SETTINGS).default('system'),
  }),
  categories: rowsSchema,
  productionEntries: rowsSchema,
  saleEntries: rowsSchema,
  expenseEntries: rowsSchema,
});

export type BackupFile = z.infer<typeof backupFileSchema>;
