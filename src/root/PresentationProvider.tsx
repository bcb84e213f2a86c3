import { useLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DatePickerContext } from '@/components/date/DatePickerContext';
import { AppFrame } from '@/components/layout/AppFrame';
import { SheetProvider } from '@/components/sheet/SheetProvider';
import { createLocalizer, type Localizer } from '@/i18n/localizer';
import { LocalizerContext } from '@/i18n/LocalizerContext';
import { resolveLanguage, type Settings } from '@/logic/settings';
import { useServices } from '@/state/ServicesContext';
import { useToday } from '@/state/useToday';
import { createTheme, ThemeContext, type Theme } from '@/theme/ThemeContext';

interface PresentationProviderProps {
  settings: Settings;
  children: ReactNode;
}

function useThemeFromSettings({ theme, textScale }: Settings): Theme {
  const deviceColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? deviceColorScheme : theme;
  return useMemo(() => createTheme(colorScheme, textScale), [colorScheme, textScale]);
}

function useLocalizerFromSettings({
  currencySymbol,
  decimals,
  language: languageSetting,
}: Settings): Localizer {
  const [{ languageCode }] = useLocales();
  const today = useToday();
  return useMemo(
    () =>
      createLocalizer(
        { currencySymbol, decimals, language: resolveLanguage(languageSetting, languageCode) },
        today,
      ),
    [currencySymbol, decimals, languageSetting, languageCode, today],
  );
}

/** Provides what shared components need: theme, language, date picker, layout width and sheets. */
export function PresentationProvider({
  settings,
  children,
}: PresentationProviderProps): ReactElement {
  const { datePicker, setNativeTheme } = useServices();
  const theme = useThemeFromSettings(settings);
  const localizer = useLocalizerFromSettings(settings);

  useEffect(() => {
    setNativeTheme(settings.theme);
  }, [setNativeTheme, settings.theme]);

  // The window's background shows behind the keyboard and during screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme.colors.background]);

  // This component mounts once the fonts and either the settings or a failure are known.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  const systemBarStyle = theme.colorScheme === 'dark' ? 'light' : 'dark';
  return (
    <ThemeContext value={theme}>
      <LocalizerContext value={localizer}>
        <DatePickerContext value={{ datePicker, weekStart: settings.weekStart }}>
          <StatusBar style={systemBarStyle} />
          <NavigationBar style={systemBarStyle} />
          <AppFrame>
            <SheetProvider>{children}</SheetProvider>
          </AppFrame>
        </DatePickerContext>
      </LocalizerContext>
    </ThemeContext>
  );
}
