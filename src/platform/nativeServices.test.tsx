import { Appearance } from 'react-native';

import { nativeServices } from './nativeServices';

jest.mock('expo-sqlite', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the theme %s as the colour scheme %s', (theme, expectedScheme) => {
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  nativeServices.setNativeTheme(theme);

  expect(Appearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
