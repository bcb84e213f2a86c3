import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { layoutStyles } from './layout/layoutStyles';
import { RowTitle } from './RowTitle';

interface ListRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  value?: string;
  isValueEmphasized?: boolean;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  value,
  isValueEmphasized = false,
  isDestructive = false,
  isBusy = false,
  onPress,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppPressable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={layoutStyles.iconRow}
    >
      <IconBadge icon={icon} tone={tone} />
      <View style={[layoutStyles.fill, layoutStyles.wrappingRow]}>
        <RowTitle title={title} subtitle={subtitle} color={isDestructive ? 'expense' : 'text'} />
        {value !== undefined && (
          <AppText
            variant={isValueEmphasized ? 'bodyStrong' : 'body'}
            color={isValueEmphasized ? 'text' : 'textSecondary'}
          >
            {value}
          </AppText>
        )}
      </View>
      <View style={styles.accessory}>
        {isBusy ? (
          <ActivityIndicator color={colors.accent} aria-hidden />
        ) : (
          <Icon name="chevron-forward" color="textSecondary" size={18} />
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  accessory: { marginHorizontal: -4 },
});
