import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TextButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function TextButton({ label, icon, onPress }: TextButtonProps): ReactElement {
  return (
    <AppPressable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color="accent" size={18} />
      <AppText variant="label" color="accent">
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm,
  },
});
