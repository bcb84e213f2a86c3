import { screen } from '@testing-library/react-native';

import { LineMarks } from '@/components/charts/LineMarks';

import { buildProductionEntry, buildSaleEntry } from '../support/builders';
import { FULL_DAY } from '../support/exampleDay';
import { renderApp } from '../support/renderApp';
import { getFigure, getFigures, selectOption, tapButton } from '../support/userActions';

function renderReports(entries) {
  return renderApp({ url: '/reports', entries });
}

it.each([
  ['Daily', 1],
  ['Monthly', 31],
])('charts %s with %d columns', async (unit, expectedCount) => {
  await renderReports(FULL_DAY);

  await selectOption(unit);

  expect(screen.getAllByRole('img', { name: /: Produced/ })).toHaveLength(expectedCount);
});

it("gives a screen reader each day's money", async () => {
  await renderReports(FULL_DAY);

  expect(
    screen.getByRole('img', { name: 'Sat 9 Jan: Revenue 225,000, Expenses 120,000' }),
  ).toBeOnTheScreen();
});

it('ends the lines at today', async () => {
  await renderReports(FULL_DAY);

  expect(screen.UNSAFE_getByType(LineMarks).props.series[0].values).toEqual([
    0, 0, 0, 0, 0, 225_000,
  ]);
});

it('jumps to the period of a picked date', async () => {
  const { pickDate } = await renderReports(FULL_DAY);

  await pickDate('2026-11-18', () => tapButton('4 Jan – 10 Jan'));

  expect(screen.getByText('16 Nov – 22 Nov 2026')).toBeOnTheScreen();
});

it('notes the days on which sales exceed production', async () => {
  await renderReports([
    buildProductionEntry({ date: '2027-01-04', quantity: 100 }),
    buildSaleEntry({ date: '2027-01-04', quantity: 60 }),
    buildProductionEntry({ date: '2027-01-05', quantity: 100 }),
    buildSaleEntry({ date: '2027-01-05', quantity: 140 }),
  ]);

  expect(screen.getByText('Sales exceed production on 1 day')).toBeOnTheScreen();
});

it('lists expenses by category with their shares', async () => {
  await renderReports(FULL_DAY);

  expect(getFigures('Raw materials', 'Transportation')).toEqual([
    'Rp 100,000, 83%',
    'Rp 20,000, 17%',
  ]);
});

it('says that an unfinished week is compared with the same days', async () => {
  await renderReports([
    ...FULL_DAY,
    buildSaleEntry({ date: '2027-01-02', quantity: 50, unitPrice: 4_000 }),
  ]);

  expect(screen.getByText('Turnover is up 13% on the same days last week')).toBeOnTheScreen();
});

describe('sales by channel', () => {
  it('are absent without labelled sales', async () => {
    await renderReports(FULL_DAY);

    expect(screen.queryByText('Sales by buyer or channel')).toBeNull();
  });

  it('include the unlabelled remainder', async () => {
    await renderReports([
      buildSaleEntry({ quantity: 3, channel: 'Stall' }),
      buildSaleEntry({ quantity: 1 }),
    ]);

    expect(getFigures('Stall', 'No label')).toEqual(['Rp 9,000, 75%', 'Rp 3,000, 25%']);
  });

  it('merge the smallest of many channels', async () => {
    await renderReports(
      Array.from({ length: 10 }, (_, index) =>
        buildSaleEntry({ quantity: 1, channel: `Buyer ${index}` }),
      ),
    );

    expect(getFigure('3 others')).toBe('Rp 9,000, 30%');
  });
});

it("shares the period's figures as text", async () => {
  const { services } = await renderReports(FULL_DAY);

  await tapButton('Share report');

  expect(services.files.shareText.mock.calls[0][0].replaceAll('\u00a0', ' ').split('\n')).toEqual([
    'Doughbook: 4 Jan 2027 – 10 Jan 2027',
    '',
    'Turnover: Rp 225,000',
    'Expenses: Rp 120,000',
    'Result: Rp 105,000',
    'Margin: 46.7%',
    '',
    'Produced: 120',
    'Sold: 80',
    'Estimated remaining: 40',
  ]);
});
