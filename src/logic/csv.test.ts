import { parse } from 'papaparse';

import { createTranslator } from '@/i18n/translator';

import {
  buildBoxSaleEntry,
  buildCategory,
  buildExpenseEntry,
  buildProductionEntry,
} from '../../test/support/builders';
import { DEFAULT_CATEGORIES } from './categories';
import { serializeCsv } from './csv';

function buildCsv(
  entries,
  { language = 'en', decimals = 0, categories = DEFAULT_CATEGORIES } = {},
) {
  return serializeCsv(entries, {
    language,
    decimals,
    categories,
    translateKey: createTranslator(language),
  });
}

function readFirstRow(text) {
  return parse(text, { header: true, delimiter: ',' }).data[0];
}

it('writes English with a BOM, commas and CRLF', () => {
  expect(
    buildCsv([
      buildProductionEntry({ variant: 'Sugar' }),
      buildBoxSaleEntry(),
      buildExpenseEntry(),
    ]),
  ).toBe(
    '\ufeffDate,Type,Label,Quantity,Pricing,Unit price,Revenue,Expense,Category,Production cost,Note\r\n' +
      '2027-01-09,Production,Sugar,120,,,,,,,\r\n' +
      '2027-01-09,Sale,,12,Total price,2667,32000,,,,\r\n' +
      '2027-01-09,Expense,,,,,,100000,Raw materials,Yes,\r\n',
  );
});

it.each([
  ['en', '2027-01-09,Expense,,,,,,1234.50,Raw materials,Yes,'],
  ['id', '2027-01-09;Pengeluaran;;;;;;1234,50;Bahan baku;Ya;'],
])('writes major units with the separators of %s', (language, expectedRow) => {
  expect(buildCsv([buildExpenseEntry({ amount: 123_450 })], { language, decimals: 2 })).toContain(
    expectedRow,
  );
});

it.each(['Café, "manis" 🍩', 'first\nsecond', '3 kg cylinder'])('keeps %j in one cell', (note) => {
  expect(readFirstRow(buildCsv([buildProductionEntry({ note })])).Note).toBe(note);
});

it.each(['=1+1', '+62 812', '-5 left', '@home', '=A1\nsecond line', '0812345', '1/2'])(
  'marks %j as text',
  (note) => {
    expect(readFirstRow(buildCsv([buildProductionEntry({ note })])).Note).toBe(`'${note}`);
  },
);

it('marks a category name that looks like a formula as text', () => {
  const text = buildCsv([buildExpenseEntry({ categoryId: 'rent' })], {
    categories: [buildCategory({ name: '=Rent' })],
  });

  expect(readFirstRow(text).Category).toBe("'=Rent");
});
