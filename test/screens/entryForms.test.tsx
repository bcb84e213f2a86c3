import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { buildProductionEntry, buildSaleEntry } from '../support/builders';
import { PRODUCTION } from '../support/exampleDay';
import { openFakeRepository } from '../support/fakeRepository';
import { renderApp } from '../support/renderApp';
import {
  advanceTime,
  doubleTapButton,
  fillField,
  getButton,
  getField,
  recordProduction,
  selectOption,
  tapButton,
} from '../support/userActions';

describe('a new form', () => {
  it.each(['production', 'sale', 'expense'])(
    'for %s has Save disabled and no error',
    async (type) => {
      await renderApp({ url: `/${type}` });

      expect(getButton('Save')).toBeDisabled();
      expect(screen.queryByRole('alert')).toBeNull();
    },
  );

  it.each([
    ['production', 'Quantity'],
    ['sale', 'Quantity'],
    ['expense', 'Amount'],
  ])('for %s focuses %s', async (type, label) => {
    await renderApp({ url: `/${type}` });

    expect(getField(label)).toHaveProp('autoFocus', true);
  });

  it('saves every field', async () => {
    const { readEntries } = await renderApp({ url: '/production' });

    fillField('Quantity', '1,200');
    await selectOption('Yesterday');
    fillField('Variant', ' Sugar ');
    fillField('Note', 'New oil');
    await tapButton('Save');

    expect(readEntries()).toMatchObject([
      { quantity: 1200, date: '2027-01-08', variant: 'Sugar', note: 'New oil' },
    ]);
  });

  it('returns to the previous screen with a toast', async () => {
    await renderApp({ url: '/record' });

    await recordProduction('120');

    expect(screen.getByText('Today: 120 donuts')).toBeOnTheScreen();
    expect(screen.getByText('Production saved')).toBeOnTheScreen();
  });

  it('writes one entry on a double tap', async () => {
    const { readEntries } = await renderApp({ url: '/production' });
    fillField('Quantity', '120');

    await doubleTapButton('Save');

    expect(readEntries()).toHaveLength(1);
  });

  it('opens once on a double tap', async () => {
    await renderApp();

    await doubleTapButton('Add sale');
    await tapButton('Back');

    expect(screen.getByText('No records today yet')).toBeOnTheScreen();
  });

  it('formats an amount on blur', async () => {
    await renderApp({ url: '/expense' });
    fillField('Amount', '25.000,-');

    fireEvent(getField('Amount'), 'blur');

    expect(getField('Amount')).toHaveDisplayValue('Rp 25,000');
  });
});

describe('announcements', () => {
  it('include a field error', async () => {
    await renderApp({ url: '/expense' });

    fillField('Amount', '2.5');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'This currency has no decimals',
    );
  });

  it('include a toast', async () => {
    await renderApp();

    await recordProduction('120');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Production saved');
  });
});

describe('a failed save', () => {
  const failures = {};

  beforeEach(async () => {
    failures.onWrite = true;
    await renderApp({ openRepository: () => openFakeRepository(failures) });
    await recordProduction('120');
  });

  it('keeps the form filled and shows the error', () => {
    expect(screen.getByRole('alert', { name: 'Could not save, try again' })).toBeOnTheScreen();
    expect(getField('Quantity')).toHaveDisplayValue('120');
  });

  it('plays the error haptic', () => {
    expect(notificationAsync.mock.calls).toEqual([['error']]);
  });

  it('can be retried', async () => {
    failures.onWrite = false;

    await tapButton('Save');

    expect(screen.getByLabelText('Produced: 120')).toBeOnTheScreen();
  });
});

describe('leaving a changed form', () => {
  beforeEach(async () => {
    await renderApp({ url: '/production' });
    fillField('Quantity', '120');
  });

  it('asks on system back', async () => {
    act(() => router.back());
    await advanceTime();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the input on "Keep editing"', async () => {
    await tapButton('Back');
    await tapButton('Keep editing');

    expect(getField('Quantity')).toHaveDisplayValue('120');
  });

  it('saves nothing on "Discard"', async () => {
    await tapButton('Back');
    await tapButton('Discard');

    expect(screen.getByText('No records today yet')).toBeOnTheScreen();
  });
});

describe('an existing entry', () => {
  const entry = buildProductionEntry({ date: '2027-01-02', quantity: 60, variant: 'Sugar' });
  const options = { entries: [entry], url: `/production?id=${entry.id}` };

  it('keeps createdAt and gets a new updatedAt when edited', async () => {
    const { readEntries } = await renderApp(options);
    const savedAt = Date.now();

    fillField('Quantity', '61');
    await tapButton('Save');

    expect(readEntries()).toEqual([{ ...entry, quantity: 61, updatedAt: savedAt }]);
  });

  it('remains when its deletion is cancelled', async () => {
    const { readEntries } = await renderApp(options);

    await tapButton('Delete');
    await tapButton('Cancel');

    expect(readEntries()).toEqual([entry]);
  });

  it('is not repeated until Save', async () => {
    const { readEntries } = await renderApp(options);

    await tapButton('Repeat today');

    expect(screen.getByText('New production')).toBeOnTheScreen();
    expect(readEntries()).toEqual([entry]);
  });

  it("is repeated with today's date", async () => {
    const { readEntries } = await renderApp(options);

    await tapButton('Repeat today');
    await tapButton('Save');

    expect(readEntries()).toMatchObject([
      entry,
      { date: '2027-01-09', quantity: 60, variant: 'Sugar' },
    ]);
  });
});

describe('Undo', () => {
  it('removes only the new entry', async () => {
    const { readEntries } = await renderApp({ entries: PRODUCTION });
    await recordProduction('60');

    await tapButton('Undo');

    expect(readEntries()).toEqual(PRODUCTION);
  });

  it('is not offered on the next form', async () => {
    await renderApp();
    await recordProduction('60');

    await tapButton('Add sale');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('disappears with the toast after 4 seconds', async () => {
    await renderApp();
    await recordProduction('60');

    await advanceTime(4000);

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

it('says how many donuts sold on recent same weekdays', async () => {
  await renderApp({
    url: '/production',
    entries: [
      buildSaleEntry({ date: '2027-01-02', quantity: 140 }),
      buildSaleEntry({ date: '2026-12-19', quantity: 130 }),
    ],
  });

  expect(screen.getByText('On the last 2 Saturdays you sold about 135 donuts.')).toBeOnTheScreen();
});
