import { sumBy } from '../arithmetic';
import { MAX_AMOUNT } from '../limits';
import type { MoneyFormat } from '../numberFormat';
import type { InputError } from './inputError';
import { parseAmount } from './numbers';

interface ReceiptSum {
  /** Sum of the valid lines, in minor units. */
  total: number;
  /** One element per line. */
  lineErrors: (InputError | undefined)[];
  totalError: InputError | undefined;
  /** True when at least one line is filled and `total` is a valid expense amount. */
  isValid: boolean;
}

/** Blank lines are ignored. */
export function sumReceiptLines(lines: readonly string[], moneyFormat: MoneyFormat): ReceiptSum {
  const results = lines.map((line) => (line.trim() === '' ? null : parseAmount(line, moneyFormat)));
  const amounts = results.filter((result) => result !== null);
  const total = sumBy(amounts, (amount) => amount.value ?? 0);
  const totalError = total > MAX_AMOUNT ? 'amountTooLarge' : undefined;
  return {
    total,
    lineErrors: results.map((result) => result?.error),
    totalError,
    isValid: amounts.length > 0 && amounts.every((amount) => amount.ok) && !totalError,
  };
}
