import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderApp } from '../support/renderApp';
import { advanceTime, getFigure, recordSale } from '../support/userActions';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

beforeEach(async () => {
  await renderApp();
  await recordSale('10', '3000');
});

it('closes an open sheet and stays on the form', async () => {
  await pressBackButton();

  expect(getFigure('Total')).toBe('Rp 30,000');
});

it('then asks before it discards the form', async () => {
  await pressBackButton();
  await pressBackButton();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
