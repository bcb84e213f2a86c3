import { screen } from '@testing-library/react-native';

import { DEFAULT_CATEGORIES } from '@/logic/categories';

import { buildCategory, buildExpenseEntry } from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  fillField,
  getButton,
  getField,
  getFigure,
  getOption,
  selectOption,
  tapButton,
  toggleSwitch,
} from '../support/userActions';

const CATEGORIES_WITH_ARCHIVED = [
  ...DEFAULT_CATEGORIES,
  buildCategory({ archived: true, isProductionCost: false }),
];

it('prefills the production-cost toggle from the category', async () => {
  await renderApp({ url: '/expense' });

  await selectOption('Transportation');

  expect(screen.getByRole('switch')).not.toBeChecked();
});

it('saves a toggle that differs from the category', async () => {
  const { readEntries } = await renderApp({ url: '/expense' });
  fillField('Amount', '5000');
  await selectOption('Transportation');

  await toggleSwitch();
  await tapButton('Save');

  expect(readEntries()).toMatchObject([{ categoryId: 'transportation', isProductionCost: true }]);
});

it('does not offer an archived category', async () => {
  await renderApp({ url: '/expense', categories: CATEGORIES_WITH_ARCHIVED });

  expect(screen.queryByText('Rent')).toBeNull();
});

it('keeps the archived category and the own flag of an edited expense', async () => {
  const expense = buildExpenseEntry({ categoryId: 'rent', isProductionCost: true });
  const { readEntries } = await renderApp({
    url: `/expense?id=${expense.id}`,
    categories: CATEGORIES_WITH_ARCHIVED,
    entries: [expense],
  });

  fillField('Amount', '7000');
  await tapButton('Save');

  expect(readEntries()).toMatchObject([
    { amount: 7_000, categoryId: 'rent', isProductionCost: true },
  ]);
});

it('does not repeat an expense into its archived category', async () => {
  const expense = buildExpenseEntry({ categoryId: 'rent' });

  await renderApp({
    url: `/expense?copyOf=${expense.id}`,
    categories: CATEGORIES_WITH_ARCHIVED,
    entries: [expense],
  });

  expect(getOption('Raw materials')).toBeChecked();
});

describe('a receipt', () => {
  beforeEach(async () => {
    await renderApp({ url: '/expense' });
    await tapButton('Add up a receipt');
    fillField('Item 1', '45.000');
    fillField('Item 2', '12500');
  });

  it('shows a running sum', () => {
    fillField('Item 3', '500');

    expect(getFigure('Receipt total')).toBe('Rp 58,000');
  });

  it('fills the amount', async () => {
    await tapButton('Use total');

    expect(getField('Amount')).toHaveDisplayValue('Rp 57,500');
  });

  it('cannot be used with an invalid line', () => {
    fillField('Item 3', 'abc');

    expect(getButton('Use total')).toBeDisabled();
  });

  it('counts as changed input', async () => {
    await tapButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
