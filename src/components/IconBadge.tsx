import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';

import { Icon, type IconName } from './Icon';

const ICON_BADGE_SIZE = 36;

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconBadge({ icon, tone, size = ICON_BADGE_SIZE }: IconBadgeProps): ReactElement {
  const { tints } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: tints[tone] },
      ]}
    >
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
