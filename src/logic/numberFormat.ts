import type { Currency, Language } from './settings';

export interface MoneyFormat extends Currency {
  language: Language;
}

export const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  id: { group: '.', decimal: ',' },
};

const EXAMPLE_MAJOR_UNITS = 3_000;
const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

/** Formats the integer `scaledValue` as `scaledValue / 10 ** decimals`, with digit grouping. */
export function formatFixedPoint(
  scaledValue: number,
  decimals: number,
  language: Language,
): string {
  const { group, decimal } = SEPARATORS[language];
  const digits = String(Math.abs(scaledValue)).padStart(decimals + 1, '0');
  const integerLength = digits.length - decimals;
  const integerPart = digits.slice(0, integerLength).replace(/\B(?=(\d{3})+$)/g, group);
  const fractionPart = decimals > 0 ? decimal + digits.slice(integerLength) : '';
  return (scaledValue < 0 ? MINUS_SIGN : '') + integerPart + fractionPart;
}

/** `amount` is a safe integer in minor units. */
export function formatMoney(
  amount: number,
  { currencySymbol, decimals, language }: MoneyFormat,
): string {
  const sign = amount < 0 ? MINUS_SIGN : '';
  const space = /\p{L}$/u.test(currencySymbol) ? NO_BREAK_SPACE : '';
  return sign + currencySymbol + space + formatFixedPoint(Math.abs(amount), decimals, language);
}

/** Returns a typical donut price in `moneyFormat`, to illustrate that format. */
export function formatExampleAmount(moneyFormat: MoneyFormat): string {
  return formatMoney(EXAMPLE_MAJOR_UNITS * 10 ** moneyFormat.decimals, moneyFormat);
}
