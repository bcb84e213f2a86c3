import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import type { TextStyle } from 'react-native';

import type { TextScale } from '@/logic/settings';

/** One family per weight: Android does not apply `fontWeight` to a font loaded at run time. */
export const FONT_ASSETS = {
  'PlusJakartaSans-500': PlusJakartaSans_500Medium,
  'PlusJakartaSans-600': PlusJakartaSans_600SemiBold,
  'PlusJakartaSans-700': PlusJakartaSans_700Bold,
  'PlusJakartaSans-800': PlusJakartaSans_800ExtraBold,
};

export const TEXT_VARIANTS = {
  hero: { fontSize: 36, lineHeight: 46, weight: 800 },
  heroCompact: { fontSize: 28, lineHeight: 36, weight: 800 },
  figure: { fontSize: 22, lineHeight: 29, weight: 800 },
  title: { fontSize: 17, lineHeight: 23, weight: 700 },
  bodyStrong: { fontSize: 16, lineHeight: 22, weight: 700 },
  rowTitle: { fontSize: 16, lineHeight: 22, weight: 600 },
  body: { fontSize: 16, lineHeight: 22, weight: 500 },
  labelStrong: { fontSize: 14, lineHeight: 19, weight: 700 },
  label: { fontSize: 14, lineHeight: 19, weight: 600 },
  bodySmall: { fontSize: 14, lineHeight: 20, weight: 500 },
  captionStrong: { fontSize: 13, lineHeight: 18, weight: 700 },
  caption: { fontSize: 13, lineHeight: 18, weight: 500 },
  axis: { fontSize: 11, lineHeight: 15, weight: 600 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TEXT_SCALE_FACTORS: Record<TextScale, number> = { sm: 0.9, md: 1, lg: 1.15, xl: 1.3 };

export function getTextStyle(variant: TextVariant, textScaleFactor: number): TextStyle {
  const { fontSize, lineHeight, weight } = TEXT_VARIANTS[variant];
  return {
    fontFamily: `PlusJakartaSans-${weight}`,
    fontSize: fontSize * textScaleFactor,
    lineHeight: Math.round(lineHeight * textScaleFactor),
  };
}
