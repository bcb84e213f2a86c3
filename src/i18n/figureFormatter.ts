import { getEnteredPrice, type SalePricing } from '@/logic/entries';
import { formatFixedPoint, formatMoney, type MoneyFormat } from '@/logic/numberFormat';

import type { Translate } from './translator';

export const NO_VALUE = '—';

const COMPACT_UNITS = [
  { size: 1e12, key: 'figure.trillions' },
  { size: 1e9, key: 'figure.billions' },
  { size: 1e6, key: 'figure.millions' },
  { size: 1e3, key: 'figure.thousands' },
] as const;

/** Amounts are in minor units. A value that is not exactly representable reads "Too large". */
export interface FigureFormatter {
  formatInteger: (value: number) => string;
  formatAmount: (amount: number) => string;
  formatAmountWithoutSymbol: (amount: number) => string;
  /** For round axis values: "1.5k". */
  formatCompactInteger: (value: number) => string;
  formatPercent: (percent: number, decimals?: number) => string;
  /** "46.7% margin" */
  formatMargin: (marginPct: number | null) => string;
  /** "50 × Rp 3,000" or "12 for Rp 32,000" */
  formatSalePricing: (pricing: SalePricing) => string;
  /** Indonesian has different words for a positive and a negative result. */
  getResultLabel: (result: number) => string;
}

export function createFigureFormatter(
  moneyFormat: MoneyFormat,
  translate: Translate,
): FigureFormatter {
  const { language } = moneyFormat;
  const tooLargeText = translate('figure.tooLarge');

  function formatScaledValue(scaledValue: number, decimals: number, suffix = ''): string {
    return Number.isSafeInteger(scaledValue)
      ? formatFixedPoint(scaledValue, decimals, language) + suffix
      : tooLargeText;
  }

  function formatAmount(amount: number): string {
    return Number.isSafeInteger(amount) ? formatMoney(amount, moneyFormat) : tooLargeText;
  }

  function formatPercent(percent: number, decimals = 0): string {
    return formatScaledValue(Math.round(percent * 10 ** decimals), decimals, '%');
  }

  function formatCompactInteger(value: number): string {
    const unit = COMPACT_UNITS.find(({ size }) => value >= size);
    if (!unit) {
      return formatScaledValue(value, 0);
    }
    const decimals = value % unit.size === 0 ? 0 : 1;
    const scaledValue = Math.round((value / unit.size) * 10 ** decimals);
    return translate(unit.key, { value: formatScaledValue(scaledValue, decimals) });
  }

  return {
    formatAmount,
    formatPercent,
    formatCompactInteger,
    formatInteger: (value) => formatScaledValue(value, 0),
    formatAmountWithoutSymbol: (amount) => formatScaledValue(amount, moneyFormat.decimals),
    formatMargin: (marginPct) =>
      marginPct === null
        ? translate('figure.noMargin')
        : translate('figure.marginValue', { percent: formatPercent(marginPct, 1) }),
    formatSalePricing: (pricing) =>
      translate(`sale.pricing.${pricing.priceMode}`, {
        quantity: pricing.quantity,
        price: formatAmount(getEnteredPrice(pricing)),
      }),
    getResultLabel: (result) => translate(result < 0 ? 'figure.negativeResult' : 'figure.result'),
  };
}
