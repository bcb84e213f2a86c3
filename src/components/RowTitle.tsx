import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { AppText } from './AppText';
import { layoutStyles } from './layout/layoutStyles';

interface RowTitleProps {
  title: string;
  subtitle?: string | null;
  color?: ColorName;
}

export function RowTitle({ title, subtitle, color }: RowTitleProps): ReactElement {
  return (
    <View style={layoutStyles.shrink}>
      <AppText variant="rowTitle" color={color}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
