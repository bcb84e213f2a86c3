import { useWindowDimensions } from 'react-native';

import { useTheme } from './ThemeContext';
import { TEXT_VARIANTS, type TextVariant } from './typography';

/** Advance widths of Plus Jakarta Sans in em, rounded to a few classes of characters. */
const CHARACTER_WIDTH_CLASSES = [
  { characters: ' \u00a0', width: 0.18 },
  { characters: 'ijlI', width: 0.27 },
  { characters: '1.,frtJ', width: 0.41 },
  { characters: 'ahknsuvxyzLT', width: 0.58 },
  { characters: '2356789ceE', width: 0.62 },
  { characters: 'mwMOW%', width: 0.96 },
];
const DEFAULT_CHARACTER_WIDTH = 0.7;

interface TextMetrics {
  /** The app's text scale multiplied by the system font scale. */
  fontScale: number;
  /** Estimates the width of one line, so that a layout is chosen before the first paint. */
  estimateTextWidth: (text: string, variant: TextVariant) => number;
  /** Returns the first of `variants` in which `text` fits `maxWidth`, or else the last. */
  selectFittingVariant: (
    text: string,
    variants: readonly TextVariant[],
    maxWidth: number,
  ) => TextVariant;
}

function getCharacterWidth(character: string): number {
  const widthClass = CHARACTER_WIDTH_CLASSES.find(({ characters }) =>
    characters.includes(character),
  );
  return widthClass?.width ?? DEFAULT_CHARACTER_WIDTH;
}

export function useTextMetrics(): TextMetrics {
  const { textScaleFactor } = useTheme();
  const fontScale = textScaleFactor * useWindowDimensions().fontScale;

  function estimateTextWidth(text: string, variant: TextVariant): number {
    const widthInEm = Array.from(text).reduce(
      (sum, character) => sum + getCharacterWidth(character),
      0,
    );
    return Math.ceil(widthInEm * TEXT_VARIANTS[variant].fontSize * fontScale);
  }

  function selectFittingVariant(
    text: string,
    variants: readonly TextVariant[],
    maxWidth: number,
  ): TextVariant {
    return (
      variants.find((variant) => estimateTextWidth(text, variant) <= maxWidth) ??
      variants[variants.length - 1]
    );
  }

  return { fontScale, estimateTextWidth, selectFittingVariant };
}
