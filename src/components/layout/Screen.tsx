import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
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

interface KeyboardScrollViewProps extends ScreenScrollViewProps {
  /** Distance to keep between the focused input and the keyboard. */
  focusedInputMargin?: number;
}

function useScrollViewProps(hasBottomInset = false): ScrollViewProps {
  const insets = useSafeAreaInsets();
  return {
    // By default the first tap on a control would only close the keyboard.
    keyboardShouldPersistTaps: 'handled',
    style: layoutStyles.fill,
    contentContainerStyle: [
      styles.content,
      { paddingBottom: SPACING.lg + (hasBottomInset ? insets.bottom : 0) },
    ],
  };
}

export function ScreenScrollView({
  hasBottomInset,
  children,
}: ScreenScrollViewProps): ReactElement {
  const scrollViewProps = useScrollViewProps(hasBottomInset);
  return <ScrollView {...scrollViewProps}>{children}</ScrollView>;
}

/** Edge-to-edge Android does not resize the window for the keyboard, so the content must make room. */
export function KeyboardScrollView({
  hasBottomInset,
  focusedInputMargin,
  children,
}: KeyboardScrollViewProps): ReactElement {
  const scrollViewProps = useScrollViewProps(hasBottomInset);
  return (
    <KeyboardAwareScrollView bottomOffset={focusedInputMargin} {...scrollViewProps}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
