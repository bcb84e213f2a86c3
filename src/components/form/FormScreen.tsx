import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { Button, type ButtonProps } from '../Button';
import { hideToast } from '../feedback/toast';
import { KeyboardScrollView, Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Notice } from '../Notice';

/** Space kept under the focused input, for its error message or its chips. */
const FOCUSED_INPUT_MARGIN = 64;

interface FormScreenProps {
  title: string;
  /** Stays above the keyboard. */
  submitButton: ButtonProps;
  errorMessage?: string;
  children: ReactNode;
}

export function FormScreen({
  title,
  submitButton,
  errorMessage,
  children,
}: FormScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  // A toast from an earlier save would read as if this form had been saved.
  useEffect(() => hideToast(), []);

  return (
    <Screen>
      <ScreenHeader title={title} hasBackButton />
      <KeyboardScrollView focusedInputMargin={footerHeight + FOCUSED_INPUT_MARGIN}>
        {children}
      </KeyboardScrollView>
      {/* The open keyboard covers the bottom inset, so the footer rises by that much less. */}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={{ paddingBottom: insets.bottom, backgroundColor: colors.background }}
      >
        <View
          style={styles.footer}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {errorMessage !== undefined && <Notice kind="error" message={errorMessage} />}
          <Button {...submitButton} />
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
