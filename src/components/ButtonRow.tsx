import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Button, type ButtonProps } from './Button';

/** Places `buttons` side by side, or on separate lines when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: readonly ButtonProps[] }): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
