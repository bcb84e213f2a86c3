import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  footnote: { paddingHorizontal: SPACING.xs },
});
