import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { AppText } from './AppText';
import { HeroFigure } from './HeroFigure';

interface LabelledFigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** The centred, dominant figure of a card. */
export function LabelledFigure({ label, value, color }: LabelledFigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <AppText variant="caption" color="textSecondary" align="center">
        {label}
      </AppText>
      <HeroFigure value={value} color={color} align="center" />
    </View>
  );
}
