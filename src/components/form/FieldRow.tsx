import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { layoutStyles } from '../layout/layoutStyles';
import { FieldError } from './FieldError';

interface FieldRowProps {
  label: string;
  hint?: string;
  /** Placed beside the label. */
  control?: ReactNode;
  errorMessage?: string;
  /** Placed under the label and the error. */
  children?: ReactNode;
}

export function FieldRow({
  label,
  hint,
  control,
  errorMessage,
  children,
}: FieldRowProps): ReactElement {
  return (
    <View style={layoutStyles.listRow}>
      <View style={layoutStyles.wrappingRow}>
        <View style={[layoutStyles.shrink, styles.label]}>
          <AppText>{label}</AppText>
          {hint !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {hint}
            </AppText>
          )}
        </View>
        {control}
      </View>
      <FieldError message={errorMessage} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: 5 },
});
