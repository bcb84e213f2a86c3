import { createContext, useContext } from 'react';

import type { TextScale } from '@/logic/settings';

import { COLORS, TINTS, type ColorScheme, type Colors, type Tone } from './colors';
import { TEXT_SCALE_FACTORS } from './typography';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  tints: Record<Tone, string>;
  /** The app's own factor. The system font scale applies on top of it. */
  textScaleFactor: number;
}

export function createTheme(colorScheme: ColorScheme, textScale: TextScale): Theme {
  return {
    colorScheme,
    colors: COLORS[colorScheme],
    tints: TINTS[colorScheme],
    textScaleFactor: TEXT_SCALE_FACTORS[textScale],
  };
}

export const ThemeContext = createContext<Theme>(createTheme('light', 'md'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
