import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label?: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  role?: 'radio' | 'button';
  isSelected: boolean;
  /** Shares the width of its row with the other chips, with less padding if necessary. */
  isStretched?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel,
  icon,
  role = 'radio',
  isSelected,
  isStretched = false,
  onPress,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const textColor = isSelected ? 'onAccent' : 'text';
  const selectionState =
    role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };
  return (
    <AppPressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.target, isStretched && styles.stretchedTarget]}
      {...selectionState}
    >
      <View
        style={[
          styles.chip,
          isStretched && styles.stretchedChip,
          { backgroundColor: isSelected ? colors.accent : colors.fill },
        ]}
      >
        {icon && <Icon name={icon} color={textColor} size={16} />}
        {label !== undefined && (
          <AppText variant="label" color={textColor}>
            {label}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

export function ChipGroup({ style, ...viewProps }: ViewProps): ReactElement {
  return <View role="radiogroup" style={[styles.group, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  stretchedTarget: { flexGrow: 1 },
  stretchedChip: { paddingHorizontal: 6 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
});
