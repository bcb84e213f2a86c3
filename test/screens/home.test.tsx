import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AppState } from 'react-native';

import {
  buildBoxSaleEntry,
  buildExpenseEntry,
  buildProductionEntry,
  buildSaleEntry,
} from '../support/builders';
import { FULL_DAY, PRODUCTION } from '../support/exampleDay';
import { renderApp } from '../support/renderApp';
import {
  advanceTime,
  fillField,
  getButton,
  getFigure,
  getLabel,
  getOption,
  selectOption,
  tapButton,
} from '../support/userActions';

describe('the date bar', () => {
  it('opens a form on the selected day', async () => {
    const { pickDate } = await renderApp();

    await pickDate('2026-12-30', () => tapButton('Today, Sat 9 Jan'));
    await tapButton('Add sale');

    expect(getOption('Wed 30 Dec 2026')).toBeChecked();
  });

  it('does not move to an empty tomorrow', async () => {
    await renderApp();

    expect(getButton('Next day')).toBeDisabled();
  });

  it('moves to a tomorrow that has entries', async () => {
    await renderApp({ entries: [buildProductionEntry({ date: '2027-01-10', quantity: 7 })] });

    await tapButton('Next day');

    expect(getFigure('Produced')).toBe('7');
  });

  it('follows the date at midnight', async () => {
    await renderApp({ now: '2026-12-31T23:59:00' });

    await advanceTime(60_000);

    expect(screen.getByText('Today, Fri 1 Jan')).toBeOnTheScreen();
  });
});

describe('an app left open on 31 December and resumed at 04:00', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ now: '2026-12-31T20:00:00' });
    jest.setSystemTime(new Date('2027-01-01T04:00:00'));
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  });

  it('shows 1 January', () => {
    expect(screen.getByText('Today, Fri 1 Jan')).toBeOnTheScreen();
  });

  it('records on 1 January', async () => {
    await tapButton('Add production');
    fillField('Quantity', '5');
    await tapButton('Save');

    expect(app.readEntries()).toMatchObject([{ date: '2027-01-01' }]);
  });
});

it('shows at most three insights, warnings first', async () => {
  await renderApp({
    entries: [
      ...FULL_DAY,
      buildExpenseEntry({ amount: 380_000 }),
      buildSaleEntry({ date: '2027-01-08' }),
    ],
  });

  const insights = screen.getAllByRole('listitem');

  expect(insights).toHaveLength(3);
  expect(insights[0]).toHaveTextContent(/About 33% of donuts went unsold so far$/);
  expect(insights[1]).toHaveTextContent(/Expenses exceed turnover this period$/);
});

describe('with usual sales', () => {
  const date = '2027-01-08';
  const USUAL_SALES = [
    buildBoxSaleEntry({ date, channel: 'Orders' }),
    buildBoxSaleEntry({ date, channel: 'Orders' }),
    ...[1, 2, 3].map(() => buildSaleEntry({ date, quantity: 1, unitPrice: 3_000 })),
  ];
  const BOX_TILE = 'Sell again: 12 donuts, Rp 32,000, Orders';
  const entries = [...USUAL_SALES, ...PRODUCTION];

  function listTiles() {
    return screen.queryAllByRole('button', { name: /^Sell again/ }).map(getLabel);
  }

  it('records a usual sale in 1 tap', async () => {
    const { readEntries } = await renderApp({ entries });

    await tapButton(BOX_TILE);

    expect(readEntries().at(-1)).toMatchObject({
      date: '2027-01-09',
      quantity: 12,
      priceMode: 'total',
      total: 32_000,
      channel: 'Orders',
    });
  });

  it('records a usual batch in 3 taps', async () => {
    await renderApp({ entries });

    await tapButton('Add production');
    await selectOption('120');
    await tapButton('Save');

    expect(getFigure('Produced')).toBe('240');
  });

  it('records a new quantity at the last price in 2 taps and its digits', async () => {
    await renderApp({ entries });

    await tapButton('Add sale');
    fillField('Quantity', '17');
    await tapButton('Save');

    expect(getFigure('Revenue')).toBe('Rp 51,000');
  });

  it('confirms a tap with a haptic and a toast', async () => {
    await renderApp({ entries });

    await tapButton(BOX_TILE);

    expect(notificationAsync.mock.calls).toEqual([['success']]);
    expect(screen.getByText('Sale saved')).toBeOnTheScreen();
  });

  it('keeps the tiles in order when one becomes the most frequent', async () => {
    await renderApp({ entries });

    await tapButton(BOX_TILE);
    await tapButton(BOX_TILE);

    expect(listTiles()).toEqual(['Sell again: 1 donut, Rp 3,000', BOX_TILE]);
  });

  it('asks before a tap oversells', async () => {
    const { readEntries } = await renderApp({ entries: USUAL_SALES });

    await tapButton(BOX_TILE);

    expect(screen.getByText('More sold than produced')).toBeOnTheScreen();
    expect(readEntries()).toEqual(USUAL_SALES);
  });

  it('offers no tiles on an earlier day', async () => {
    await renderApp({ entries });

    await tapButton('Previous day');

    expect(listTiles()).toEqual([]);
  });

  it('offers no tiles for sales older than 30 days', async () => {
    await renderApp({ entries, now: '2027-02-07T10:00:00' });

    expect(listTiles()).toEqual([]);
  });
});

describe('the backup reminder', () => {
  function renderWithChangeOn(date) {
    const oldestUnexportedChangeAt = new Date(`${date}T09:00:00`).getTime();
    return renderApp({
      entries: PRODUCTION,
      backupStatus: { lastExportedAt: null, oldestUnexportedChangeAt },
    });
  }

  it('is absent while the oldest unexported change is 14 days old', async () => {
    await renderWithChangeOn('2026-12-26');

    expect(screen.queryByText(/not backed up/)).toBeNull();
  });

  it('appears when the oldest unexported change is 15 days old', async () => {
    await renderWithChangeOn('2026-12-25');

    expect(screen.getByText(/not backed up/)).toBeOnTheScreen();
  });

  it('disappears after its export', async () => {
    await renderWithChangeOn('2026-12-25');

    await tapButton(/not backed up/);

    expect(screen.queryByText(/not backed up/)).toBeNull();
  });
});
