import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { layoutStyles } from './layoutStyles';

export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[layoutStyles.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}
    >
      {children}
    </View>
  );
}

interface ScreenScrollViewProps {
  /** Set when no tab bar or footer separates the content from the home indicator. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

export function ScreenScrollView({
  hasBottomInset = false,
  children,
}: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layoutStyles.scrollContent,
        hasBottomInset && { paddingBottom: SPACING.lg + insets.bottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}
