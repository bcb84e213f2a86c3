import { clampNumber } from '../arithmetic';
import { MAX_AMOUNT, MAX_QUANTITY, MAX_TARGET_MARGIN_PCT } from '../limits';
import { SEPARATORS, type MoneyFormat } from '../numberFormat';
import { createFailure, createSuccess } from '../result';
import type { Decimals, Language } from '../settings';
import type { InputError, InputResult } from './inputError';

const CURRENCY_PREFIX_PATTERN = /^(rp\.?|idr|[$€£¥₱₹])/;
/** The ",-" that marks a whole amount on Indonesian receipts. */
const WHOLE_AMOUNT_SUFFIX_PATTERN = /(\d)[.,] ?[-–]+$/;
/** One repeated separator. Inner groups may have two digits, as in the Indian "1,00,000". */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., ])(\d{2,3}\1)*\d{3}$/;
const LAST_SEPARATOR_PATTERN = /^(.*)([.,])(\d*)$/;

interface NumberParts {
  integerDigits: string;
  decimalSeparator: string;
  fractionDigits: string;
}

/** Returns null when the separators in `text` form neither digit groups nor a decimal point. */
function splitNumber(text: string, decimals: Decimals, language: Language): NumberParts | null {
  const separators = text.replace(/\d/g, '');
  const hasOnlyDecimalSeparator = decimals > 0 && separators === SEPARATORS[language].decimal;
  if (separators === '' || (GROUPED_INTEGER_PATTERN.test(text) && !hasOnlyDecimalSeparator)) {
    return { integerDigits: text.replace(/\D/g, ''), decimalSeparator: '', fractionDigits: '' };
  }

  const match = LAST_SEPARATOR_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, integerText, decimalSeparator, fractionDigits] = match;
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);
  if (!isIntegerValid || integerText.includes(decimalSeparator)) {
    return null;
  }
  return { integerDigits: integerText.replace(/\D/g, ''), decimalSeparator, fractionDigits };
}

function findFractionError(
  parts: NumberParts,
  decimals: Decimals,
  language: Language,
): InputError | null {
  const { integerDigits, decimalSeparator, fractionDigits } = parts;
  if (fractionDigits.length <= decimals) {
    return null;
  }
  if (decimals > 0) {
    return 'tooManyDecimals';
  }
  if (fractionDigits.length > 2) {
    return 'misplacedSeparator';
  }
  if (Number(fractionDigits) > 0) {
    return 'currencyHasNoDecimals';
  }
  // In English "3,00" is more likely "3,000" with a digit missing than 3.
  const isIncompleteGroup =
    decimalSeparator === SEPARATORS[language].group && integerDigits.length <= 3;
  return isIncompleteGroup ? 'misplacedSeparator' : null;
}

/** Parses a non-negative number and returns it multiplied by `10 ** decimals`. */
function parseFixedPoint(
  text: string,
  decimals: Decimals,
  language: Language,
): InputResult<number> {
  if (text === '') {
    return createFailure('amountRequired');
  }
  if (/^[-−–]/.test(text)) {
    return createFailure('amountNegative');
  }
  if (!/^[\d., ]+$/.test(text) || !/\d/.test(text)) {
    return createFailure('notANumber');
  }
  const parts = splitNumber(text, decimals, language);
  if (!parts) {
    return createFailure('misplacedSeparator');
  }
  const fractionError = findFractionError(parts, decimals, language);
  if (fractionError) {
    return createFailure(fractionError);
  }
  const fractionDigits = parts.fractionDigits.padEnd(decimals, '0').slice(0, decimals);
  return createSuccess(Number(parts.integerDigits + fractionDigits));
}

/** NFKC maps full-width digits and no-break spaces to ASCII. Pasted text may hold bidi marks. */
function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .toLowerCase()
    .trim();
}

function removeCurrencySymbol(text: string, symbol: string): string {
  // "Rp" is left to CURRENCY_PREFIX_PATTERN, which also removes the period of "Rp.".
  if (text.startsWith(symbol) && symbol !== 'rp') {
    return text.slice(symbol.length);
  }
  // A trailing letter may be a multiplier, as in "25k", so only a sign such as "€" is removed.
  if (text.endsWith(symbol) && !/[a-z]/.test(symbol)) {
    return text.slice(0, text.length - symbol.length);
  }
  return text.replace(CURRENCY_PREFIX_PATTERN, '');
}

/** Parses a typed or pasted amount of money and returns it in minor units. */
export function parseAmount(
  text: string,
  { currencySymbol, decimals, language }: MoneyFormat,
): InputResult<number> {
  const numberText = removeCurrencySymbol(
    normalizeNumberText(text),
    normalizeNumberText(currencySymbol),
  )
    .replace(WHOLE_AMOUNT_SUFFIX_PATTERN, '$1')
    .trim();
  const amount = parseFixedPoint(numberText, decimals, language);
  return amount.ok && amount.value > MAX_AMOUNT ? createFailure('amountTooLarge') : amount;
}

export interface IntegerRule {
  minimum: number;
  maximum: number;
  rangeError: InputError;
}

export const QUANTITY_RULE: IntegerRule = {
  minimum: 1,
  maximum: MAX_QUANTITY,
  rangeError: 'quantityOutOfRange',
};

export const TARGET_MARGIN_RULE: IntegerRule = {
  minimum: 0,
  maximum: MAX_TARGET_MARGIN_PCT,
  rangeError: 'marginOutOfRange',
};

function removePercentSign(text: string): string {
  return text.trim().replace(/%$/, '');
}

function parseInteger(text: string, rule: IntegerRule, language: Language): InputResult<number> {
  const integer = parseFixedPoint(normalizeNumberText(text), 0, language);
  if (integer.ok) {
    const isInRange = integer.value >= rule.minimum && integer.value <= rule.maximum;
    return isInRange ? integer : createFailure(rule.rangeError);
  }
  switch (integer.error) {
    case 'amountRequired':
    case 'amountNegative':
      return createFailure(rule.rangeError);
    case 'currencyHasNoDecimals':
      return createFailure('notAWholeNumber');
    default:
      return integer;
  }
}

/** Adds `delta` to the integer in `text`, within the limits of `rule`. Unreadable text counts as 0. */
export function stepInteger(
  text: string,
  delta: number,
  rule: IntegerRule,
  language: Language,
): number {
  const { value = 0 } = parseFixedPoint(normalizeNumberText(removePercentSign(text)), 0, language);
  return clampNumber(value + delta, rule.minimum, rule.maximum);
}

export function parseQuantity(text: string, language: Language): InputResult<number> {
  return parseInteger(text, QUANTITY_RULE, language);
}

/** The target margin is optional: blank text yields null. */
export function parseTargetMarginPct(text: string, language: Language): InputResult<number | null> {
  const numberText = removePercentSign(text);
  return numberText === ''
    ? createSuccess(null)
    : parseInteger(numberText, TARGET_MARGIN_RULE, language);
}
