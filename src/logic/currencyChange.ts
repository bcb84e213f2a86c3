import { calculateSalePricing, getEnteredPrice, type Entry } from './entries';
import { MAX_AMOUNT } from './limits';
import { createFailure, createSuccess, type Result } from './result';
import type { Currency, Decimals } from './settings';
import type { Snapshot } from './snapshot';

/** Returns null when the amount would lose cents or exceed MAX_AMOUNT. */
function rescaleAmount(amount: number, source: Decimals, target: Decimals): number | null {
  const rescaledAmount = (amount * 10 ** target) / 10 ** source;
  return Number.isInteger(rescaledAmount) && rescaledAmount <= MAX_AMOUNT ? rescaledAmount : null;
}

function rescaleEntry(entry: Entry, source: Decimals, target: Decimals): Entry | null {
  switch (entry.type) {
    case 'production':
      return entry;
    case 'sale': {
      const price = rescaleAmount(getEnteredPrice(entry), source, target);
      return price === null
        ? null
        : { ...entry, ...calculateSalePricing(entry.quantity, entry.priceMode, price) };
    }
    case 'expense': {
      const amount = rescaleAmount(entry.amount, source, target);
      return amount === null ? null : { ...entry, amount };
    }
  }
}

/** Returns `snapshot` in `currency`, with every amount rescaled to keep its value in major units. */
export function applyCurrency(
  snapshot: Snapshot,
  currency: Currency,
): Result<Snapshot, { blockingEntryCount: number }> {
  const entries = snapshot.entries
    .map((entry) => rescaleEntry(entry, snapshot.settings.decimals, currency.decimals))
    .filter((entry) => entry !== null);
  const blockingEntryCount = snapshot.entries.length - entries.length;
  if (blockingEntryCount > 0) {
    return createFailure({ blockingEntryCount });
  }
  return createSuccess({ ...snapshot, settings: { ...snapshot.settings, ...currency }, entries });
}
