import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_BUTTON_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { useTheme, type Theme } from '@/theme/ThemeContext';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** `secondary` is for the screen background and `neutral` for a card or sheet. */
type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'destructive';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  variant: ButtonVariant | 'disabled',
  { colors, tints }: Theme,
): { backgroundColor: string; textColor: ColorName } {
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.accent, textColor: 'onAccent' };
    case 'secondary':
      return { backgroundColor: colors.surface, textColor: 'accent' };
    case 'neutral':
      return { backgroundColor: colors.fill, textColor: 'text' };
    case 'destructive':
      return { backgroundColor: tints.expense, textColor: 'expense' };
    case 'disabled':
      return { backgroundColor: colors.fill, textColor: 'textSecondary' };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { backgroundColor, textColor } = getButtonColors(isDisabled ? 'disabled' : variant, theme);
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator color={theme.colors[textColor]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={textColor} />}
      <AppText variant="bodyStrong" color={textColor} align="center">
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
