import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { LocalizerContext } from '@/i18n/LocalizerContext';
import { createTheme, ThemeContext } from '@/theme/ThemeContext';

import { nativeDatePicker } from './nativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderCalendar(onChange) {
  render(
    <ThemeContext value={createTheme('dark', 'md')}>
      <LocalizerContext value={{ language: 'id' }}>
        <nativeDatePicker.Calendar date="2026-03-01" onChange={onChange} />
      </LocalizerContext>
    </ThemeContext>,
  );
  return DateTimePicker.mock.calls[0][0];
}

it("shows local noon in the app's theme and language", () => {
  expect(renderCalendar()).toMatchObject({
    value: new Date(2026, 2, 1, 12),
    themeVariant: 'dark',
    locale: 'id',
  });
});

it('reports the local date that was picked', () => {
  const onChange = jest.fn();

  renderCalendar(onChange).onValueChange({}, new Date(2026, 3, 1, 0, 1));

  expect(onChange).toHaveBeenCalledWith('2026-04-01');
});
