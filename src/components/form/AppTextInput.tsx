import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { getTextStyle, type TextVariant } from '@/theme/typography';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  variant: TextVariant;
  color?: ColorName;
}

export function AppTextInput({
  label,
  variant,
  color = 'text',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, textScaleFactor } = useTheme();
  // iOS shifts the text of a single-line input downwards when lineHeight is set.
  const { fontFamily, fontSize } = getTextStyle(variant, textScaleFactor);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      // iOS derives the caret from this colour. Android would paint it opaquely behind selected text.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      returnKeyType="done"
      style={[styles.input, { fontFamily, fontSize, color: colors[color] }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    padding: 0,
    textAlignVertical: 'center',
  },
});
