import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { nativeDatePicker } from './nativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openDialog() {
  const result = nativeDatePicker.openDialog('2026-03-01', 'sun');
  return { result, options: DateTimePickerAndroid.open.mock.calls[0][0] };
}

it('opens at local noon, with the week start and no maximum', () => {
  const { options } = openDialog();

  expect(options).toMatchObject({ value: new Date(2026, 2, 1, 12), firstDayOfWeek: 0 });
  expect(options.maximumDate).toBeUndefined();
});

it('resolves with the local date that was picked', async () => {
  const { result, options } = openDialog();

  options.onValueChange({}, new Date(2026, 3, 30, 23, 59));

  expect(await result).toBe('2026-04-30');
});

it('resolves with null when it is dismissed', async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  expect(await result).toBeNull();
});
