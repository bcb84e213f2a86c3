import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type Theme as NavigationTheme,
} from 'expo-router';
import type { ReactElement } from 'react';

import { ToastHost } from '@/components/feedback/ToastHost';
import { useTheme, type Theme } from '@/theme/ThemeContext';

/** Keeps the tabs under a screen that is opened by URL, so that Back always has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

function createNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.separator,
    },
  };
}

export default function RootLayout(): ReactElement {
  const theme = useTheme();
  return (
    <ThemeProvider value={createNavigationTheme(theme)}>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </ThemeProvider>
  );
}
