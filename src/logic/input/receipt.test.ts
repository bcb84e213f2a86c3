import { sumReceiptLines } from './receipt';

const MONEY_FORMAT = { currencySymbol: '$', decimals: 2, language: 'en' };

it('sums the filled lines exactly', () => {
  expect(sumReceiptLines(['0.10', '', '0.20'], MONEY_FORMAT)).toMatchObject({
    total: 30,
    isValid: true,
  });
});

it.each([
  ['no line is filled', ['', ' ']],
  ['a line is not an amount', ['5', 'abc']],
  ['the total is above the limit', ['10000000', '0.01']],
])('is invalid when %s', (_condition, lines) => {
  expect(sumReceiptLines(lines, MONEY_FORMAT).isValid).toBe(false);
});
