import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';
import { getTextStyle, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives all digits one width, for columns of figures. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, textScaleFactor } = useTheme();
  const textStyle: TextStyle = {
    ...getTextStyle(variant, textScaleFactor),
    color: colors[color],
    textAlign: align,
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    flexShrink: 1,
    maxWidth: '100%',
  };
  return <Text style={[textStyle, style]} {...textProps} />;
}
