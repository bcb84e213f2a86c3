import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { AppText } from './AppText';
import { useLayoutWidths } from './layout/AppFrame';

/** A long figure takes a smaller step of the type scale instead of breaking between its digits. */
export const HERO_VARIANTS: readonly TextVariant[] = [
  'hero',
  'heroCompact',
  'figure',
  'title',
  'labelStrong',
];

interface HeroFigureProps {
  value: string;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Defaults to the content width of a card. */
  maxWidth?: number;
  /** Largest first. */
  variants?: readonly TextVariant[];
}

export function HeroFigure({
  value,
  color,
  align,
  maxWidth,
  variants = HERO_VARIANTS,
}: HeroFigureProps): ReactElement {
  const { cardContentWidth } = useLayoutWidths();
  const { selectFittingVariant } = useTextMetrics();
  return (
    <AppText
      variant={selectFittingVariant(value, variants, maxWidth ?? cardContentWidth)}
      color={color}
      align={align}
    >
      {value}
    </AppText>
  );
}
