import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { layoutStyles } from './layout/layoutStyles';

interface ValueRowProps {
  label: string;
  value: string;
}

export function ValueRow({ label, value }: ValueRowProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[layoutStyles.wrappingRow, layoutStyles.listRow]}
    >
      <AppText>{label}</AppText>
      <AppText variant="bodyStrong" isTabular>
        {value}
      </AppText>
    </View>
  );
}
