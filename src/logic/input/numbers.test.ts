import * as fc from 'fast-check';

import { currencyFields, PROPERTY_OPTIONS } from '../../../test/support/arbitraries';
import { MAX_AMOUNT } from '../limits';
import { formatMoney } from '../numberFormat';
import {
  parseAmount,
  parseQuantity,
  parseTargetMarginPct,
  QUANTITY_RULE,
  stepInteger,
} from './numbers';

describe.each(['en', 'id'])('parseAmount in language %s', (language) => {
  const rupiah = { currencySymbol: 'Rp', decimals: 0, language };
  const dollar = { currencySymbol: '$', decimals: 2, language };

  it.each([
    '25000',
    '25.000',
    '25,000',
    '25 000',
    'Rp 25.000,-',
    '25.000,00',
    'rp.25.000',
    ' 25\u00a0000 ',
    '２５０００',
    '25000.00',
  ])('reads "%s" as 25000 with 0 decimals', (text) => {
    expect(parseAmount(text, rupiah).value).toBe(25_000);
  });

  it.each([
    ['2,50', 250],
    ['2.5', 250],
    ['$2.50', 250],
    ['19.99', 1999],
    ['0.29', 29],
    ['80.60', 8060],
    ['.5', 50],
    ['7.', 700],
    ['1,234.50', 123_450],
    ['1.234,50', 123_450],
  ])('reads "%s" as %d with 2 decimals', (text, expected) => {
    expect(parseAmount(text, dollar).value).toBe(expected);
  });

  it.each(['2.5', '2,50'])('refuses "%s" with 0 decimals', (text) => {
    expect(parseAmount(text, rupiah).error).toBe('currencyHasNoDecimals');
  });

  describe.each([rupiah, dollar])('with $decimals decimals', (moneyFormat) => {
    it.each([
      ['', 'amountRequired'],
      ['  ', 'amountRequired'],
      ['1e3', 'notANumber'],
      ['abc', 'notANumber'],
      ['25k', 'notANumber'],
      ['.', 'notANumber'],
      ['-5', 'amountNegative'],
      ['1,2,3', 'misplacedSeparator'],
      ['25 00', 'misplacedSeparator'],
      ['1000000001', 'amountTooLarge'],
    ])('refuses "%s" as %s', (text, expectedError) => {
      expect(parseAmount(text, moneyFormat).error).toBe(expectedError);
    });

    it('accepts 0', () => {
      expect(parseAmount('0', moneyFormat).value).toBe(0);
    });
  });
});

describe('parseAmount with one separator', () => {
  it.each([
    ['en', '1,234'],
    ['id', '1.234'],
  ])('reads the %s group separator in "%s" as thousands', (language, text) => {
    expect(parseAmount(text, { currencySymbol: '$', decimals: 2, language }).value).toBe(123_400);
  });

  it.each([
    ['en', '1.234'],
    ['id', '1,234'],
  ])('refuses three digits after the %s decimal separator', (language, text) => {
    expect(parseAmount(text, { currencySymbol: '$', decimals: 2, language }).error).toBe(
      'tooManyDecimals',
    );
  });

  it.each(['3,00', '3,0000', '1000,000', '0,500'])(
    'refuses the incomplete grouping "%s"',
    (text) => {
      expect(parseAmount(text, { currencySymbol: 'Rp', decimals: 0, language: 'en' }).error).toBe(
        'misplacedSeparator',
      );
    },
  );
});

describe('parseAmount properties', () => {
  const moneyFormatArbitrary = fc.record({
    ...currencyFields,
    language: fc.constantFrom('en', 'id'),
  });
  const options = { ...PROPERTY_OPTIONS, numRuns: 5000 };

  it('is the inverse of formatMoney', () => {
    fc.assert(
      fc.property(fc.nat(MAX_AMOUNT), moneyFormatArbitrary, (amount, moneyFormat) => {
        expect(parseAmount(formatMoney(amount, moneyFormat), moneyFormat).value).toBe(amount);
      }),
      options,
    );
  });

  it('returns an error or an amount within the limit for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'0159., -$Rp') }),
    );
    fc.assert(
      fc.property(textArbitrary, moneyFormatArbitrary, (text, moneyFormat) => {
        const { value = 0 } = parseAmount(text, moneyFormat);
        expect(Number.isInteger(value) && value >= 0 && value <= MAX_AMOUNT).toBe(true);
      }),
      options,
    );
  });
});

describe('parseQuantity', () => {
  it.each([
    ['1', 1],
    ['1.200', 1200],
    ['100,000', 100_000],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseQuantity(text, 'en').value).toBe(expected);
  });

  it.each([
    ['', 'quantityOutOfRange'],
    ['0', 'quantityOutOfRange'],
    ['-5', 'quantityOutOfRange'],
    ['100001', 'quantityOutOfRange'],
    ['2.5', 'notAWholeNumber'],
    ['Rp 5', 'notANumber'],
  ])('refuses "%s" as %s', (text, expectedError) => {
    expect(parseQuantity(text, 'en').error).toBe(expectedError);
  });
});

describe('parseTargetMarginPct', () => {
  it.each([
    ['', null],
    ['0', 0],
    ['60%', 60],
    ['95', 95],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseTargetMarginPct(text, 'en').value).toBe(expected);
  });

  it('refuses 96', () => {
    expect(parseTargetMarginPct('96', 'en').error).toBe('marginOutOfRange');
  });
});

describe('stepInteger', () => {
  it.each([
    ['', 1, 1],
    ['1', -1, 1],
    ['1,200', 1, 1201],
    ['999999', -1, 100_000],
  ])('steps "%s" by %d to %d', (text, delta, expected) => {
    expect(stepInteger(text, delta, QUANTITY_RULE, 'en')).toBe(expected);
  });
});
