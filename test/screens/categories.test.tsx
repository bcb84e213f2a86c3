import { screen } from '@testing-library/react-native';

import { DEFAULT_CATEGORIES } from '@/logic/categories';

import { buildCategory, buildExpenseEntry } from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  fillField,
  getButton,
  listHistoryRows,
  openTab,
  tapButton,
  toggleSwitch,
} from '../support/userActions';

const ARCHIVED_CATEGORY = buildCategory({ archived: true });
const GAS_EXPENSES = [buildExpenseEntry({ categoryId: 'gas' })];

it('adds a category', async () => {
  await renderApp({ url: '/categories' });

  await tapButton('Add category');
  fillField('Name', ' Cooking oil ');
  await toggleSwitch();
  await tapButton('Save');

  expect(getButton('Cooking oil, Production cost')).toBeOnTheScreen();
});

it('shows a new name on past expenses', async () => {
  await renderApp({ url: '/category?id=gas', entries: GAS_EXPENSES });

  fillField('Name', 'LPG');
  await tapButton('Save');
  await openTab('History');

  expect(listHistoryRows()).toEqual(['LPG, −Rp 100,000']);
});

it('refuses the name of an archived category', async () => {
  await renderApp({ url: '/category', categories: [...DEFAULT_CATEGORIES, ARCHIVED_CATEGORY] });

  fillField('Name', 'RENT');

  expect(screen.getByText('This name is taken by the archived category “Rent”')).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

it('archives a category and keeps its expenses', async () => {
  const { readSnapshot } = await renderApp({ url: '/category?id=gas', entries: GAS_EXPENSES });

  await tapButton('Archive');

  expect(readSnapshot()).toMatchObject({
    categories: { 3: { id: 'gas', archived: true } },
    entries: GAS_EXPENSES,
  });
});

it('restores an archived category', async () => {
  const { readSnapshot } = await renderApp({
    url: '/category?id=rent',
    categories: [...DEFAULT_CATEGORIES, ARCHIVED_CATEGORY],
  });

  await tapButton('Restore');

  expect(readSnapshot().categories.at(-1)).toEqual({ ...ARCHIVED_CATEGORY, archived: false });
});

it('deletes an unused category after confirmation', async () => {
  const { readSnapshot } = await renderApp({ url: '/category?id=other' });

  await tapButton('Delete');
  await tapButton('Delete');

  expect(readSnapshot().categories).toEqual(DEFAULT_CATEGORIES.slice(0, 5));
});

it('does not delete a category in use', async () => {
  await renderApp({ url: '/category?id=gas', entries: GAS_EXPENSES });

  expect(getButton('Delete')).toBeDisabled();
});

it('neither archives nor deletes the last active category', async () => {
  await renderApp({
    url: '/category?id=raw-materials',
    categories: [DEFAULT_CATEGORIES[0], ARCHIVED_CATEGORY],
  });

  expect(screen.getByText(/This is your only active category/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Archive|Delete)$/ })).toBeNull();
});
