/**
 * Returns `numerator * multiplier / denominator`, rounded half away from zero, for a positive
 * `denominator`. Returns NaN when an operand is not a safe integer.
 */
export function divideRounded(numerator: number, denominator: number, multiplier = 1): number {
  if (!Number.isSafeInteger(numerator) || !Number.isSafeInteger(denominator)) {
    return NaN;
  }
  if (denominator <= 0) {
    throw new RangeError(`denominator must be positive, received ${denominator}`);
  }
  const dividend = BigInt(Math.abs(numerator)) * BigInt(multiplier);
  const divisor = BigInt(denominator);
  const magnitude = (2n * dividend + divisor) / (2n * divisor);
  return Number(numerator < 0 ? -magnitude : magnitude);
}

/** Returns `part` as a whole percentage of `total`. */
export function calculateSharePct(part: number, total: number): number {
  return divideRounded(part, total, 100);
}

/** Returns `profit` as a percentage of `revenue` with one decimal, or null when `revenue` is 0. */
export function calculateMarginPct(profit: number, revenue: number): number | null {
  return revenue === 0 ? null : divideRounded(profit, revenue, 1000) / 10;
}

/**
 * Sums non-negative integers. A sum above Number.MAX_SAFE_INTEGER becomes Infinity, so that no
 * figure derived from it can pass for an exact value.
 */
export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  const sum = items.reduce((subtotal, item) => subtotal + getValue(item), 0);
  return Number.isSafeInteger(sum) ? sum : Infinity;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
