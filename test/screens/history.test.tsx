import { screen } from '@testing-library/react-native';

import { buildExpenseEntry, buildProductionEntry, buildSaleEntry } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { fillField, listHistoryRows, selectOption, tapButton } from '../support/userActions';

const ENTRIES = [
  buildProductionEntry({ date: '2026-12-30', variant: 'ÉCLAIR' }),
  buildSaleEntry({ date: '2027-01-08', channel: 'Stall' }),
  buildExpenseEntry({ date: '2027-01-09', categoryId: 'packaging' }),
];
const PRODUCTION_ROW = 'Production, ÉCLAIR, 120 donuts';
const SALE_ROW = 'Stall, 10 × Rp 3,000, +Rp 30,000';
const EXPENSE_ROW = 'Packaging, −Rp 100,000';

describe('with entries on three days', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ url: '/history', entries: ENTRIES });
  });

  it('groups them by date, newest first', () => {
    const [, ...dayHeadings] = screen
      .getAllByRole('heading')
      .map((heading) => heading.props.children.replace(/\s/g, ' '));

    expect(dayHeadings).toEqual(['Today, Sat 9 Jan', 'Yesterday, Fri 8 Jan', 'Wed 30 Dec 2026']);
  });

  it('filters by type', async () => {
    await selectOption('Sale');

    expect(listHistoryRows()).toEqual([SALE_ROW]);
  });

  it('filters by a picked date range', async () => {
    await tapButton('Filter by date');
    await app.pickDate('2027-01-08', () => tapButton('To'));
    await tapButton('Use these dates');

    expect(listHistoryRows()).toEqual([SALE_ROW]);
  });

  it('moves the start of a range along with an earlier end', async () => {
    await tapButton('Filter by date');
    await app.pickDate('2026-12-30', () => tapButton('To'));
    await tapButton('Use these dates');

    expect(listHistoryRows()).toEqual([PRODUCTION_ROW]);
  });

  it.each([
    ['eclair ', PRODUCTION_ROW],
    ['PACK', EXPENSE_ROW],
  ])('searches for "%s"', (text, expectedRow) => {
    fillField('Search notes and labels', text);

    expect(listHistoryRows()).toEqual([expectedRow]);
  });

  it('has a separate state for no matches', () => {
    fillField('Search notes and labels', '%');

    expect(screen.getByText('No matching records')).toBeOnTheScreen();
  });

  it('lists everything again after "Clear filters"', async () => {
    fillField('Search notes and labels', '%');

    await tapButton('Clear filters');

    expect(listHistoryRows()).toEqual([EXPENSE_ROW, SALE_ROW, PRODUCTION_ROW]);
  });
});

it('searches category names in the current language', async () => {
  await renderApp({ url: '/history', entries: ENTRIES, settings: { language: 'id' } });

  fillField('Cari catatan dan label', 'kemasan');

  expect(listHistoryRows()).toEqual(['Kemasan, −Rp 100.000']);
});
