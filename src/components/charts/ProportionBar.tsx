import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sumBy } from '@/logic/arithmetic';
import { RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

interface Segment {
  value: number;
  color: string;
}

interface ProportionBarProps {
  segments: readonly Segment[];
  height?: number;
}

/** Decorative: the caller also states each value as text. Segments of 0 or less are omitted. */
export function ProportionBar({ segments, height = 14 }: ProportionBarProps): ReactElement {
  const { colors } = useTheme();
  const visibleSegments = segments.filter(({ value }) => Number.isSafeInteger(value) && value > 0);
  const total = sumBy(visibleSegments, (segment) => segment.value);
  return (
    <View
      aria-hidden
      style={[styles.bar, { height }, total === 0 && { backgroundColor: colors.fill }]}
    >
      {visibleSegments.map(({ value, color }, index) => (
        <View
          key={index}
          style={[styles.segment, { flexGrow: (100 * value) / total, backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: RADIUS.round },
  segment: { flexBasis: 0, minWidth: 3 },
});
