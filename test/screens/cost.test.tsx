import { screen } from '@testing-library/react-native';

import { FULL_DAY, PRODUCTION } from '../support/exampleDay';
import { renderApp } from '../support/renderApp';
import {
  fillField,
  getField,
  getFigure,
  getOption,
  selectOption,
  tapButton,
} from '../support/userActions';

it.each([
  ['/', '30 days'],
  ['/reports', '4 Jan – 10 Jan'],
])('opens from %s on "%s"', async (url, expectedRange) => {
  await renderApp({ url, entries: FULL_DAY });

  await tapButton('Cost per donut');

  expect(getOption(expectedRange)).toBeChecked();
});

describe('with a full day recorded', () => {
  beforeEach(() => renderApp({ url: '/cost', entries: FULL_DAY }));

  it('shows profit and margin at the average price', () => {
    expect(screen.getByText('Rp 1,980 profit per donut')).toBeOnTheScreen();
    expect(screen.getByText('70.4% margin')).toBeOnTheScreen();
  });

  it('suggests a price for a typed margin', () => {
    fillField('Target margin', '60');

    expect(getFigure('Suggested price')).toBe('Rp 2,083');
  });

  it('steps the margin no higher than 95', async () => {
    fillField('Target margin', '93');

    await tapButton('Increase Target margin');

    expect(getField('Target margin')).toHaveDisplayValue('95%');
  });

  it('refuses a margin above 95', () => {
    fillField('Target margin', '100');

    expect(screen.getByRole('alert', { name: 'Enter a margin from 0 to 95' })).toBeOnTheScreen();
  });

  it('cautions on a short range', async () => {
    await selectOption('7 days');

    expect(screen.getByText(/One big purchase can swing a short range/)).toBeOnTheScreen();
  });

  it('asks for production in a custom range that has none', async () => {
    await selectOption('Choose dates');
    await selectOption('Last month');
    await tapButton('Use these dates');

    expect(screen.getByText('Record production first')).toBeOnTheScreen();
  });

  it('calculates from typed numbers in Manual mode', async () => {
    await selectOption('Manual');

    fillField('Production cost', '90.000');
    fillField('Produced', '100');

    expect(getFigure('Cost per donut')).toBe('Rp 900');
  });
});

describe('with production but no production cost', () => {
  beforeEach(() => renderApp({ url: '/cost', entries: PRODUCTION }));

  it('shows a cost of 0 with a hint', () => {
    expect(getFigure('Cost per donut')).toBe('Rp 0');
    expect(screen.getByText(/Record what you spent/)).toBeOnTheScreen();
  });

  it('suggests no price', () => {
    fillField('Target margin', '60');

    expect(screen.queryByText('Suggested price')).toBeNull();
  });
});
