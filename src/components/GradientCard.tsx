import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { GRADIENTS, type GradientName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

export const GRADIENT_CARD_PADDING = 18;

interface GradientCardProps {
  gradient: GradientName;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function GradientCard({ gradient, children, style }: GradientCardProps): ReactElement {
  return (
    <LinearGradient
      colors={GRADIENTS[gradient].stops}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: GRADIENT_CARD_PADDING,
    borderRadius: RADIUS.gradientCard,
  },
});
