import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { TEXT_SCALE_FACTORS } from '@/theme/typography';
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

/** React Native maps the role "tab" to no VoiceOver trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Replaces the default tab bar, which has a fixed height and truncates large labels. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors, textScaleFactor } = useTheme();
  const { translate } = useLocalizer();
  const { estimateTextWidth } = useTextMetrics();
  const { screenWidth } = useLayoutWidths();
  const hasEqualWidths = TABS.every(
    ({ labelKey }) => estimateTextWidth(translate(labelKey), 'axis') <= screenWidth / TABS.length,
  );
  // Five labels fit a narrow phone up to Extra large. Beyond that, iOS magnifies a held tab.
  const maxSystemFontScale = TEXT_SCALE_FACTORS.xl / textScaleFactor;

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
            role={TAB_ROLE}
            aria-label={translate(labelKey)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={translate(labelKey)}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, hasEqualWidths && styles.equalWidthTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={24} />
            <AppText
              variant="axis"
              color={color}
              align="center"
              maxFontSizeMultiplier={maxSystemFontScale}
            >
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
