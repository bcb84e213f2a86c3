import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampNumber } from '@/logic/arithmetic';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { AppText } from './AppText';
import { Donut } from './donut/Donut';

/** Height at font scale 1 of the bars and text that share the window with the illustration. */
const RESERVED_HEIGHT = 540;
const MIN_ILLUSTRATION_SIZE = 72;
const MAX_ILLUSTRATION_SIZE = 188;

interface EmptyStateProps {
  title: string;
  message: string;
  /** `problem` draws the donut mostly unglazed. */
  kind?: 'empty' | 'problem';
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  kind = 'empty',
  children,
}: EmptyStateProps): ReactElement {
  const { tints } = useTheme();
  const { fontScale } = useTextMetrics();
  const { height } = useWindowDimensions();
  const size = clampNumber(
    height - RESERVED_HEIGHT * fontScale,
    MIN_ILLUSTRATION_SIZE,
    MAX_ILLUSTRATION_SIZE,
  );
  const backgroundColor = kind === 'empty' ? tints.sold : tints.produced;
  return (
    <View style={styles.container}>
      <View style={[styles.illustration, { width: size, height: size, backgroundColor }]}>
        <Donut size={size * 0.74} glaze="strawberry" glazedFraction={kind === 'empty' ? 1 : 0.3} />
      </View>
      <AppText role="heading" variant="figure" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    marginBottom: SPACING.md,
  },
  message: { marginBottom: SPACING.md },
});
