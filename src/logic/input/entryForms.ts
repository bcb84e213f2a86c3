import type { DateString } from '../dates';
import {
  calculateSalePricing,
  type ExpenseDraft,
  type PriceMode,
  type ProductionDraft,
  type SaleDraft,
  type SalePricing,
} from '../entries';
import type { MoneyFormat } from '../numberFormat';
import { createFailure, createSuccess, type Result } from '../result';
import { parseLabel, parseNote, validateEntryDate } from './fields';
import type { InputError, InputResult } from './inputError';
import { parseAmount, parseQuantity } from './numbers';

interface FormContext {
  today: DateString;
  moneyFormat: MoneyFormat;
}

type FieldErrors<Values> = Partial<Record<keyof Values, InputError>>;
type FormResult<Values, Draft> = Result<Draft, FieldErrors<Values>>;

export interface ProductionFormValues {
  date: DateString;
  quantity: string;
  variant: string;
  note: string;
}

export interface SaleFormValues {
  date: DateString;
  quantity: string;
  priceMode: PriceMode;
  price: string;
  channel: string;
  note: string;
}

export interface ExpenseFormValues {
  date: DateString;
  amount: string;
  categoryId: string;
  isProductionCost: boolean;
  description: string;
  note: string;
}

/** Returns the value of every field, or the error of every invalid field. */
function combineFieldResults<Fields>(results: {
  [Name in keyof Fields]: InputResult<Fields[Name]>;
}): FormResult<Fields, Fields> {
  const values: Partial<Fields> = {};
  const errors: FieldErrors<Fields> = {};
  for (const name in results) {
    const result = results[name];
    if (result.ok) {
      values[name] = result.value;
    } else {
      errors[name] = result.error;
    }
  }
  // With no errors the loop has assigned every field, which the type checker cannot infer.
  return Object.keys(errors).length === 0 ? createSuccess(values as Fields) : createFailure(errors);
}

export function parseProductionForm(
  values: ProductionFormValues,
  { today, moneyFormat }: FormContext,
): FormResult<ProductionFormValues, ProductionDraft> {
  const fields = combineFieldResults({
    date: validateEntryDate(values.date, today),
    quantity: parseQuantity(values.quantity, moneyFormat.language),
    variant: parseLabel(values.variant),
    note: parseNote(values.note),
  });
  return fields.ok ? createSuccess({ type: 'production', ...fields.value }) : fields;
}

export function parseSaleForm(
  values: SaleFormValues,
  { today, moneyFormat }: FormContext,
): FormResult<SaleFormValues, SaleDraft> {
  const fields = combineFieldResults({
    date: validateEntryDate(values.date, today),
    channel: parseLabel(values.channel),
    note: parseNote(values.note),
  });
  const pricing = parseSalePricing(values, moneyFormat);
  return fields.ok && pricing.ok
    ? createSuccess({ type: 'sale', ...fields.value, ...pricing.value })
    : createFailure({ ...fields.error, ...pricing.error });
}

/** Parses only the quantity and the price, so that the total is known while other fields are invalid. */
export function parseSalePricing(
  values: SaleFormValues,
  moneyFormat: MoneyFormat,
): FormResult<SaleFormValues, SalePricing> {
  const fields = combineFieldResults({
    quantity: parseQuantity(values.quantity, moneyFormat.language),
    price: parseAmount(values.price, moneyFormat),
  });
  return fields.ok
    ? createSuccess(
        calculateSalePricing(fields.value.quantity, values.priceMode, fields.value.price),
      )
    : fields;
}

export function parseExpenseForm(
  values: ExpenseFormValues,
  { today, moneyFormat }: FormContext,
): FormResult<ExpenseFormValues, ExpenseDraft> {
  const { categoryId, isProductionCost } = values;
  const fields = combineFieldResults({
    date: validateEntryDate(values.date, today),
    amount: parseAmount(values.amount, moneyFormat),
    description: parseLabel(values.description),
    note: parseNote(values.note),
  });
  return fields.ok
    ? createSuccess({ type: 'expense', categoryId, isProductionCost, ...fields.value })
    : fields;
}
