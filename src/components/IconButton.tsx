import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  size = 24,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={size} color={isDisabled ? 'textSecondary' : color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  disabled: { opacity: 0.35 },
});
