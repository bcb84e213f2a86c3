import { act, screen } from '@testing-library/react-native';

import { buildExpenseEntry, buildSnapshot } from '../support/builders';
import { FULL_DAY } from '../support/exampleDay';
import { setDeviceColorScheme, setDeviceLanguage } from '../support/fakeDevice';
import { openFakeRepository } from '../support/fakeRepository';
import { renderApp } from '../support/renderApp';
import { buildDatabaseFile, FAIL_ON_EXPENSE_INSERT_SQL } from '../support/testDatabase';
import { fillField, getFigure, openTab, selectOption, tapButton } from '../support/userActions';

describe('theme', () => {
  it('follows the device live on System', async () => {
    await renderApp();

    act(() => setDeviceColorScheme('dark'));

    expect(screen.getByText('No records today yet')).toHaveStyle({ color: '#FBF5F7' });
  });

  it('is applied to native dialogs', async () => {
    const { services } = await renderApp({ url: '/settings' });

    await selectOption('Dark');

    expect(services.setNativeTheme).toHaveBeenLastCalledWith('dark');
  });
});

it('applies the week start to an open report', async () => {
  await renderApp({ url: '/reports' });

  await openTab('Settings');
  await selectOption('Sunday');
  await openTab('Reports');

  expect(screen.getByText('3 Jan – 9 Jan')).toBeOnTheScreen();
});

it('reports a setting that could not be saved', async () => {
  await renderApp({
    url: '/settings',
    openRepository: () => openFakeRepository({ onWrite: true }),
  });

  await selectOption('Dark');

  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
});

describe('language', () => {
  it.each([
    ['id', 'Hari ini, Sab 9 Jan'],
    ['in', 'Hari ini, Sab 9 Jan'],
    ['ja', 'Today, Sat 9 Jan'],
  ])('follows the device language %s', async (languageCode, expectedTitle) => {
    setDeviceLanguage(languageCode);

    await renderApp();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('changes text and numbers on a screen that is already open', async () => {
    await renderApp({ entries: FULL_DAY });

    await openTab('Settings');
    await tapButton('Language');
    await selectOption('Bahasa Indonesia');
    await tapButton('Kembali');
    await openTab('Beranda');

    expect(getFigure('Untung')).toBe('Rp 105.000');
  });

  it('calls a negative result "Rugi" in Indonesian', async () => {
    await renderApp({
      settings: { language: 'id' },
      entries: [buildExpenseEntry({ amount: 5_000 })],
    });

    expect(getFigure('Rugi')).toBe('−Rp 5.000');
  });
});

describe('currency', () => {
  it('is changed from the first-launch Home', async () => {
    await renderApp();

    await tapButton('Change');
    fillField('Symbol', 'KSh');
    await tapButton('Save');

    expect(screen.getByText('Currency: KSh')).toBeOnTheScreen();
  });

  it('shows a live example', async () => {
    await renderApp({ url: '/currency' });

    await selectOption('$');
    await selectOption('Two');

    expect(getFigure('Example')).toBe('$3,000.00');
  });

  it('keeps the value of amounts when the decimals change', async () => {
    await renderApp({ url: '/currency', entries: FULL_DAY });

    await selectOption('Two');
    await tapButton('Save');

    expect(getFigure('Revenue')).toBe('Rp 225,000.00');
  });

  it('says how many entries prevent a change of decimals', async () => {
    const data = { settings: { decimals: 2 }, entries: [buildExpenseEntry({ amount: 1_999 })] };
    const { readSnapshot } = await renderApp({ url: '/currency', ...data });

    await selectOption('None');
    await tapButton('Save');

    expect(
      screen.getByText('Nothing was changed: 1 record has cents that would be lost.'),
    ).toBeOnTheScreen();
    expect(readSnapshot()).toEqual(buildSnapshot(data));
  });

  it('changes nothing when a write fails in the middle of a change of decimals', async () => {
    const snapshot = buildSnapshot({ entries: FULL_DAY });
    const databaseFile = await buildDatabaseFile(snapshot, { sqlText: FAIL_ON_EXPENSE_INSERT_SQL });
    const { readSnapshot } = await renderApp({ url: '/currency', databaseFile });

    await selectOption('Two');
    await tapButton('Save');

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(readSnapshot()).toEqual(snapshot);
  });
});
