import { en } from './en';
import { id } from './id';
import { createLocalizer } from './localizer';

function buildLocalizer(overrides) {
  return createLocalizer(
    { currencySymbol: 'Rp', decimals: 0, language: 'en', ...overrides },
    '2027-01-09',
  );
}

function listPlaceholders(messages) {
  return Object.entries(messages).map(([key, message]) => [
    key,
    (message.other ?? message).match(/{{\w+}}/g)?.sort(),
  ]);
}

it('has the same placeholders in both languages', () => {
  expect(new Map(listPlaceholders(id))).toEqual(new Map(listPlaceholders(en)));
});

it.each([
  [{}, 225_000, 'Rp\u00a0225,000'],
  [{ language: 'id' }, 225_000, 'Rp\u00a0225.000'],
  [{}, -20_000, '−Rp\u00a020,000'],
  [{}, -0, 'Rp\u00a00'],
  [{ currencySymbol: '$', decimals: 2 }, 250, '$2.50'],
  [{ currencySymbol: 'zł', decimals: 2 }, 5, 'zł\u00a00.05'],
  [{}, Number.MAX_SAFE_INTEGER + 1, 'Too large'],
])('with %j, formats the amount %d as "%s"', (overrides, amount, expected) => {
  expect(buildLocalizer(overrides).formatAmount(amount)).toBe(expected);
});

it.each([
  ['en', 46.7, '46.7% margin'],
  ['id', 46.7, 'Margin 46,7%'],
  ['en', 0, '0.0% margin'],
  ['en', -6.3, '−6.3% margin'],
  ['en', null, 'Margin —'],
])('in %s, formats the margin %s as "%s"', (language, marginPct, expected) => {
  expect(buildLocalizer({ language }).formatMargin(marginPct)).toBe(expected);
});

it.each([
  ['en', 500, '500'],
  ['en', 1_500, '1.5k'],
  ['en', 2e9, '2B'],
  ['id', 1_500_000, '1,5jt'],
])('in %s, abbreviates %d as "%s"', (language, value, expected) => {
  expect(buildLocalizer({ language }).formatCompactInteger(value)).toBe(expected);
});

it.each([
  ['2027-01-04', '2027-01-10', '4 Jan – 10 Jan'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan'],
  ['2026-12-21', '2026-12-27', '21 Dec – 27 Dec 2026'],
  ['2026-12-31', '2026-12-31', 'Thu 31 Dec 2026'],
])('labels %s to %s as "%s"', (start, end, expected) => {
  expect(buildLocalizer().formatDateRange({ start, end }).replaceAll('\u00a0', ' ')).toBe(expected);
});

it.each([
  [1, '1 donut'],
  [1_200, '1,200 donuts'],
])('formats the count %d as "%s"', (count, expected) => {
  expect(buildLocalizer().translate('figure.donuts', { count })).toBe(expected);
});

it.each(['$& $1', '{{percent}}'])('inserts the user text "%s" literally', (category) => {
  expect(buildLocalizer().translate('insight.largestExpense', { category, percent: '5%' })).toBe(
    `Largest expense: ${category}, 5%`,
  );
});
