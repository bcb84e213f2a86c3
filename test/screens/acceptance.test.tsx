import { screen } from '@testing-library/react-native';

import { INITIAL_SNAPSHOT } from '@/logic/snapshot';

import { buildExpenseEntry, buildProductionEntry, buildSaleEntry } from '../support/builders';
import { FULL_DAY, PRODUCTION, PRODUCTION_AND_SALES } from '../support/exampleDay';
import { renderApp } from '../support/renderApp';
import {
  fillField,
  getButton,
  getFigure,
  getFigures,
  listHistoryRows,
  openTab,
  recordExpense,
  recordProduction,
  recordSale,
  selectOption,
  tapButton,
} from '../support/userActions';

describe('first launch', () => {
  it("opens on Home with today's date and the empty state", async () => {
    await renderApp();

    expect(screen.getByText('Today, Sat 9 Jan')).toBeOnTheScreen();
    expect(screen.getByText('No records today yet')).toBeOnTheScreen();
  });

  it('has an empty History', async () => {
    await renderApp();

    await openTab('History');

    expect(screen.getByText('Nothing recorded yet')).toBeOnTheScreen();
  });

  it('has six default categories', async () => {
    await renderApp();

    await openTab('Settings');
    await tapButton('Expense categories');

    expect(screen.getAllByRole('button', { name: /, (Production|Other) cost$/ })).toHaveLength(6);
  });
});

describe('recording a day', () => {
  it('counts production as produced and remaining', async () => {
    await renderApp();

    await recordProduction('120');

    expect(getFigures('Produced', 'Estimated remaining')).toEqual(['120', '120']);
  });

  it('adds sales to sold and revenue', async () => {
    await renderApp({ entries: PRODUCTION });

    await recordSale('50', '3000');
    await recordSale('30', '2500');

    expect(getFigures('Sold', 'Revenue', 'Estimated remaining')).toEqual([
      '80',
      'Rp 225,000',
      '40',
    ]);
  });

  it('subtracts expenses from the result', async () => {
    await renderApp({ entries: PRODUCTION_AND_SALES });

    await recordExpense('100,000', 'Raw materials');
    await recordExpense('20,000', 'Transportation');

    expect(getFigures('Expenses', 'Result')).toEqual(['Rp 120,000', 'Rp 105,000']);
    expect(screen.getByText('46.7% margin')).toBeOnTheScreen();
  });

  it('keeps entries across a restart', async () => {
    const { restartApp } = await renderApp();
    await recordProduction('120');

    await restartApp();

    expect(getFigure('Produced')).toBe('120');
  });
});

describe('cost per donut from records', () => {
  it('excludes transportation', async () => {
    await renderApp({ entries: FULL_DAY });

    await tapButton('Cost per donut');
    await selectOption('Today');

    expect(getFigures('Production cost', 'Produced', 'Cost per donut')).toEqual([
      'Rp 100,000',
      '120',
      'Rp 833',
    ]);
  });
});

describe('oversell warning', () => {
  it('asks before it saves', async () => {
    const { readEntries } = await renderApp({ entries: PRODUCTION_AND_SALES });

    await recordSale('50', '3000');

    expect(
      screen.getByText('This makes 130 sold today, and you recorded 120 produced.'),
    ).toBeOnTheScreen();
    expect(readEntries()).toEqual(PRODUCTION_AND_SALES);
  });

  it('shows 0 remaining and the oversell note after confirmation', async () => {
    await renderApp({ entries: PRODUCTION_AND_SALES });

    await recordSale('50', '3000');
    await tapButton('Save anyway');

    expect(getFigure('Estimated remaining')).toBe('0');
    expect(screen.getByText('Sales exceed production on 1 day')).toBeOnTheScreen();
  });
});

describe('edit and delete', () => {
  beforeEach(async () => {
    await renderApp({ entries: PRODUCTION_AND_SALES });
    await openTab('History');
    await tapButton('30 × Rp 2,500');
    fillField('Quantity', '20');
    await tapButton('Save');
    await tapButton('50 × Rp 3,000');
    await tapButton('Delete');
    await tapButton('Delete');
  });

  it('updates History', () => {
    expect(listHistoryRows()).toEqual([
      'Sale, 20 × Rp 2,500, +Rp 50,000',
      'Production, 120 donuts',
    ]);
  });

  it('updates Home', async () => {
    await openTab('Home');

    expect(getFigures('Sold', 'Revenue')).toEqual(['20', 'Rp 50,000']);
  });
});

describe('weekly report', () => {
  beforeEach(async () => {
    const entries = ['2027-01-04', '2027-01-06', '2027-01-09'].flatMap((date, index) => [
      buildProductionEntry({ date, quantity: 100 + index }),
      buildSaleEntry({ date, quantity: 90 + index, unitPrice: 1_000 }),
      buildExpenseEntry({ date, amount: 10_000 }),
    ]);
    await renderApp({ entries });
    await openTab('Reports');
    await selectOption('Weekly');
  });

  it('totals the days', () => {
    expect(
      getFigures('Produced', 'Sold', 'Estimated remaining', 'Turnover', 'Expenses', 'Result'),
    ).toEqual(['303', '273', '30', 'Rp 273,000', 'Rp 30,000', 'Rp 243,000']);
  });

  it('charts seven days', () => {
    expect(screen.getAllByLabelText(/: Produced \d+, Sold \d+$/)).toHaveLength(7);
  });

  it('shows the empty state for the previous week', async () => {
    await tapButton('Previous week');

    expect(screen.getByText('No data for this period')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('records and reports without using a network API', async () => {
    const networkApi = jest.fn();
    Object.assign(globalThis, {
      fetch: networkApi,
      XMLHttpRequest: networkApi,
      WebSocket: networkApi,
    });
    await renderApp();

    await recordProduction('120');
    await recordSale('50', '3000');
    await recordExpense('100000', 'Gas');
    await openTab('Reports');

    expect(getFigure('Result')).toBe('Rp 50,000');
    expect(networkApi).not.toHaveBeenCalled();
  });
});

describe('appearance', () => {
  it('applies Dark and Extra large to a screen that is already open', async () => {
    await renderApp({ entries: FULL_DAY });

    await openTab('Settings');
    await selectOption('Dark');
    await selectOption('Extra large');
    await openTab('Home');

    expect(screen.getByText('Rp 225,000')).toHaveStyle({ color: '#FBF5F7', fontSize: 28.6 });
  });

  it('shows every digit of a large figure, with no line limit', async () => {
    await renderApp({
      settings: { textScale: 'xl' },
      entries: [buildExpenseEntry({ amount: 1_000_000_000 })],
    });

    expect(screen.getByText('−Rp 1,000,000,000')).not.toHaveProp('numberOfLines');
  });
});

describe('validation', () => {
  it.each(['production', 'sale'])('refuses quantity 0 on the %s form', async (type) => {
    const entry = FULL_DAY.find((candidate) => candidate.type === type);
    await renderApp({ entries: FULL_DAY, url: `/${type}?copyOf=${entry.id}` });

    fillField('Quantity', '0');

    expect(
      screen.getByRole('alert', { name: 'Enter a quantity from 1 to 100,000' }),
    ).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it.each(['production', 'sale', 'expense'])(
    'refuses a date two days ahead on the %s form',
    async (type) => {
      const entry = FULL_DAY.find((candidate) => candidate.type === type);
      const { pickDate } = await renderApp({
        entries: FULL_DAY,
        url: `/${type}?copyOf=${entry.id}`,
      });

      await pickDate('2027-01-11', () => selectOption('Pick a date'));

      expect(
        screen.getByRole('alert', { name: 'The date cannot be later than tomorrow' }),
      ).toBeOnTheScreen();
      expect(getButton('Save')).toBeDisabled();
    },
  );
});

describe('delete all data', () => {
  it('returns to the first-launch state', async () => {
    const { readSnapshot } = await renderApp({
      entries: FULL_DAY,
      settings: { theme: 'dark', currencySymbol: '$' },
    });

    await openTab('Settings');
    await tapButton('Delete all data');
    fillField('Type DELETE to confirm', 'DELETE');
    await tapButton('Delete everything');

    expect(screen.getByText('No records today yet')).toBeOnTheScreen();
    expect(readSnapshot()).toEqual(INITIAL_SNAPSHOT);
  });
});
