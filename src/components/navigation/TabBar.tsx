import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useLayoutWidths } from '../layout/AppFrame';

const TABS = [
  { routeName: 'index', labelKey: 'tab.home', icon: 'home' },
  { routeName: 'record', labelKey: 'tab.record', icon: 'add-circle' },
  { routeName: 'reports', labelKey: 'tab.reports', icon: 'bar-chart' },
  { routeName: 'history', labelKey: 'tab.history', icon: 'receipt' },
  { routeName: 'settings', labelKey: 'tab.settings', icon: 'settings' },
] as const;

/** Replaces the default tab bar, which has a fixed height and truncates large labels. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const { translate } = useLocalizer();
  const { estimateTextWidth } = useTextMetrics();
  const { screenWidth } = useLayoutWidths();
  const hasEqualWidths = TABS.every(
    ({ labelKey }) => estimateTextWidth(translate(labelKey), 'axis') <= screenWidth / TABS.length,
  );

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.separator,
        },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <AppPressable
            key={routeName}
            role="tab"
            aria-label={translate(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, hasEqualWidths && styles.equalWidthTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={24} />
            <AppText variant="axis" color={color} align="center">
              {translate(labelKey)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 1,
    paddingVertical: SPACING.sm,
  },
  equalWidthTab: { flexBasis: 0 },
});
