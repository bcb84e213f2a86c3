import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { SegmentedControl, type SegmentedControlProps } from '../SegmentedControl';

export function SegmentedField<Value extends string | number>(
  controlProps: SegmentedControlProps<Value>,
): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="rowTitle">{controlProps.label}</AppText>
      <SegmentedControl {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: 14 },
});
