import { buildCategory } from '../../test/support/builders';
import {
  applyCategoryDraft,
  DEFAULT_CATEGORIES,
  findCategoryByName,
  getCategoryName,
} from './categories';

const [RAW_MATERIALS] = DEFAULT_CATEGORIES;

it.each([
  ['Crème', ' CRÈME '],
  ['Crème', 'Cre\u0300me'],
  ['Straße', 'STRASSE'],
  ['Stall rent', 'stall  rent'],
])('treats "%s" and "%s" as the same name', (name, typedName) => {
  expect(findCategoryByName([buildCategory({ name })], typedName)).toMatchObject({ name });
});

it('reserves the name of a default category in every language', () => {
  expect(findCategoryByName(DEFAULT_CATEGORIES, 'bahan baku')).toBe(RAW_MATERIALS);
});

it('keeps translating a default category after only its flag changes', () => {
  const category = applyCategoryDraft(
    RAW_MATERIALS,
    { name: 'Bahan baku', isProductionCost: false },
    'id',
  );

  expect(getCategoryName(category, 'en')).toBe('Raw materials');
});

it.each(['Tepung', 'Raw materials'])(
  'stops translating a default category renamed to "%s"',
  (name) => {
    const category = applyCategoryDraft(RAW_MATERIALS, { name, isProductionCost: true }, 'id');

    expect(getCategoryName(category, 'id')).toBe(name);
  },
);
