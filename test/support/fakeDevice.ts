import { create } from 'zustand';

const useDevice = create(() => ({ colorScheme: 'light', locales: [{ languageCode: 'en' }] }));

export function useDeviceColorScheme() {
  return useDevice((device) => device.colorScheme);
}

export function useDeviceLocales() {
  return useDevice((device) => device.locales);
}

export function setDeviceColorScheme(colorScheme) {
  useDevice.setState({ colorScheme });
}

export function setDeviceLanguage(languageCode) {
  useDevice.setState({ locales: [{ languageCode }] });
}

export function resetDevice() {
  useDevice.setState(useDevice.getInitialState());
}
