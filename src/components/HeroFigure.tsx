import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { AppText } from './AppText';
import { useLayoutWidths } from './layout/AppFrame';

/** A long figure takes a smaller step of the type scale instead of breaking between its digits. */
export const HERO_VARIANTS: readonly TextVariant[] = ['hero', 'heroCompact', 'figure', 'title'];

interface HeroFigureProps {
  value: string;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Defaults to the content width of a card. */
  maxWidth?: number;
}

export function HeroFigure({ value, color, align, maxWidth }: HeroFigureProps): ReactElement {
  const { cardContentWidth } = useLayoutWidths();
  const { selectFittingVariant } = useTextMetrics();
  return (
    <AppText
      variant={selectFittingVariant(value, HERO_VARIANTS, maxWidth ?? cardContentWidth)}
      color={color}
      align={align}
    >
      {value}
    </AppText>
  );
}
