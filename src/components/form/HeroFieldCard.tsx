import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Card } from '../Card';

interface HeroFieldCardProps {
  label: string;
  children: ReactNode;
}

/** The card at the top of a form, which centres the form's main input under its label. */
export function HeroFieldCard({ label, children }: HeroFieldCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary" align="center">
        {label}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs + 2 },
});
