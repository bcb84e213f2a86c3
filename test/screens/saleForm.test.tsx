import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildBoxSaleEntry, buildProductionEntry, buildSaleEntry } from '../support/builders';
import { PRODUCTION, PRODUCTION_AND_SALES } from '../support/exampleDay';
import { renderApp } from '../support/renderApp';
import {
  fillField,
  getField,
  getFigure,
  recordSale,
  selectOption,
  tapButton,
} from '../support/userActions';

async function recordTotalPricedSale(quantity, total) {
  await tapButton('Add sale');
  fillField('Quantity', quantity);
  await selectOption('Total price');
  fillField('Price for all', total);
  await tapButton('Save');
}

describe('a new sale', () => {
  beforeEach(() => renderApp({ url: '/sale', entries: PRODUCTION_AND_SALES }));

  it('starts with the last unit price', () => {
    expect(getField('Unit price')).toHaveDisplayValue('Rp 2,500');
  });

  it('selects the whole price on focus', () => {
    TextInput.prototype.setSelection = jest.fn();

    fireEvent(getField('Unit price'), 'focus');

    expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(0, 8);
  });

  it('shows the total while typing', () => {
    fillField('Quantity', '4');

    expect(getFigure('Total')).toBe('Rp 10,000');
  });

  it('takes a recent price from a chip', async () => {
    await selectOption('3,000');

    expect(getField('Unit price')).toHaveDisplayValue('Rp 3,000');
  });

  it('converts the prefilled price when the price mode changes', async () => {
    fillField('Quantity', '12');

    await selectOption('Total price');

    expect(getField('Price for all')).toHaveDisplayValue('Rp 30,000');
  });

  it('keeps a typed price when the price mode changes', async () => {
    fillField('Quantity', '12');
    fillField('Unit price', '32000');

    await selectOption('Total price');

    expect(getFigure('Total')).toBe('Rp 32,000');
  });
});

it('prefills the last entered price, not that of an earlier order for tomorrow', async () => {
  const entries = [
    buildSaleEntry({ date: '2027-01-10', unitPrice: 2_000 }),
    buildSaleEntry({ unitPrice: 3_000 }),
  ];

  await renderApp({ url: '/sale', entries });

  expect(getField('Unit price')).toHaveDisplayValue('Rp 3,000');
});

describe('a total price', () => {
  it('adds exactly to the revenue', async () => {
    await renderApp({ entries: PRODUCTION });

    await recordTotalPricedSale('6', '17,500');
    await recordTotalPricedSale('12', '32,000');

    expect(getFigure('Revenue')).toBe('Rp 49,500');
  });

  it('is unchanged by switching to the unit price and back', async () => {
    await renderApp({ url: '/history', entries: [buildBoxSaleEntry()] });
    await tapButton('12 for Rp 32,000');

    await selectOption('Per donut');
    await selectOption('Total price');

    expect(getFigure('Total')).toBe('Rp 32,000');
  });

  it('is kept when the quantity is edited', async () => {
    const { readEntries } = await renderApp({
      url: '/history',
      entries: [...PRODUCTION, buildBoxSaleEntry()],
    });

    await tapButton('12 for Rp 32,000');
    fillField('Quantity', '13');
    await tapButton('Save');

    expect(readEntries()[1]).toMatchObject({ priceMode: 'total', total: 32_000, unitPrice: 2_462 });
  });
});

describe('the oversell check', () => {
  it('allows selling exactly what was produced', async () => {
    await renderApp({ entries: PRODUCTION });

    await recordSale('120', '3000');

    expect(getFigure('Sold')).toBe('120');
  });

  it('leaves out the old quantity of an edited sale', async () => {
    const sale = buildSaleEntry({ quantity: 100 });
    await renderApp({ url: `/sale?id=${sale.id}`, entries: [...PRODUCTION, sale] });

    fillField('Quantity', '110');
    await tapButton('Save');

    expect(getFigure('Sold')).toBe('110');
  });

  it('counts the whole of a sale that moves to another day', async () => {
    const sale = buildSaleEntry({ quantity: 100 });
    await renderApp({ url: `/sale?id=${sale.id}`, entries: [...PRODUCTION, sale] });

    await selectOption('Yesterday');
    await tapButton('Save');

    expect(
      screen.getByText('This makes 100 sold on Fri 8 Jan, and you recorded 0 produced.'),
    ).toBeOnTheScreen();
  });

  it('does not ask again when only the note of an oversold sale changes', async () => {
    const sale = buildSaleEntry();
    const { readEntries } = await renderApp({ url: `/sale?id=${sale.id}`, entries: [sale] });

    fillField('Note', 'Paid');
    await tapButton('Save');

    expect(readEntries()).toMatchObject([{ note: 'Paid' }]);
  });

  it('mentions what was left the day before', async () => {
    await renderApp({ entries: [buildProductionEntry({ date: '2027-01-08', quantity: 40 })] });

    await recordSale('10', '3000');

    expect(screen.getByText(/The day before ended with about 40 donuts left/)).toBeOnTheScreen();
  });

  it('keeps the form filled on Cancel', async () => {
    await renderApp();
    await recordSale('10', '3000');

    await tapButton('Cancel');

    expect(getFigure('Total')).toBe('Rp 30,000');
  });
});
