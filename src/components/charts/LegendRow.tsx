import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { layoutStyles } from '../layout/layoutStyles';
import { LegendDot } from './LegendDot';

interface LegendRowProps {
  dotColor: string;
  label: string;
  share?: string;
  value: string;
  valueColor?: ColorName;
}

/** Names one segment of a ProportionBar. */
export function LegendRow({
  dotColor,
  label,
  share,
  value,
  valueColor,
}: LegendRowProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${[value, share].filter(Boolean).join(', ')}`}
      style={[layoutStyles.wrappingRow, styles.row]}
    >
      <View style={[layoutStyles.shrink, styles.label]}>
        <LegendDot color={dotColor} />
        <AppText>{label}</AppText>
        {share !== undefined && (
          <AppText variant="caption" color="textSecondary" style={styles.share}>
            {share}
          </AppText>
        )}
      </View>
      <AppText variant="bodyStrong" color={valueColor} isTabular style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { marginLeft: 'auto' },
  share: { flexShrink: 0 },
});
