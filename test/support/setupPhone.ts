import 'react-native-gesture-handler/jestSetup';

import { Dimensions } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  useLocales: jest.requireActual('./fakeDevice').useDeviceLocales,
}));
jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: jest.requireActual('./fakeDevice').useDeviceColorScheme,
}));

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });

let consoleMessages;

function recordConsoleMessage(...parts) {
  consoleMessages.push(parts.join(' '));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.requireActual('./fakeDevice').resetDevice();
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
