import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useLayoutWidths } from '@/components/layout/AppFrame';
import { useScreenNavigation } from '@/components/navigation/useScreenNavigation';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { DateString } from '@/logic/dates';
import { ENTRY_TYPES, type EntryType } from '@/logic/entries';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { useTextMetrics } from '@/theme/useTextMetrics';

const ICON_SIZE = 18;
const BUTTON_PADDING = 6;

const BUTTON_COLORS: Record<EntryType, { background: ColorName; text: ColorName }> = {
  production: { background: 'productionButton', text: 'onProduction' },
  sale: { background: 'accent', text: 'onAccent' },
  expense: { background: 'expenseButton', text: 'onExpense' },
};

/** As the labels grow, they take a smaller text style and the plus sign moves above them. */
export function QuickAddBar({ date }: { date: DateString }): ReactElement {
  const { colors } = useTheme();
  const { translate } = useLocalizer();
  const { openScreen } = useScreenNavigation();
  const { estimateTextWidth, selectFittingVariant } = useTextMetrics();
  const { screenContentWidth } = useLayoutWidths();

  const buttonCount = ENTRY_TYPES.length;
  const allLabels = ENTRY_TYPES.map((type) => translate(`entryType.${type}`)).join('');
  const contentWidth =
    screenContentWidth - (buttonCount - 1) * SPACING.sm - buttonCount * 2 * BUTTON_PADDING;
  const widthBesideIcons = contentWidth - buttonCount * (ICON_SIZE + SPACING.sm);
  const isStacked = estimateTextWidth(allLabels, 'captionStrong') > widthBesideIcons;
  const variant = selectFittingVariant(
    allLabels,
    isStacked
      ? ['labelStrong', 'captionStrong', 'axis']
      : ['bodyStrong', 'labelStrong', 'captionStrong'],
    isStacked ? contentWidth : widthBesideIcons,
  );

  return (
    <View style={styles.bar}>
      {ENTRY_TYPES.map((type) => (
        <AppPressable
          key={type}
          aria-label={translate(`${type}.add`)}
          onPress={() => openScreen({ pathname: `/${type}`, params: { date } })}
          style={[
            styles.button,
            !isStacked && styles.inlineButton,
            { backgroundColor: colors[BUTTON_COLORS[type].background] },
          ]}
        >
          <Icon name="add" color={BUTTON_COLORS[type].text} size={ICON_SIZE} />
          <AppText variant={variant} color={BUTTON_COLORS[type].text}>
            {translate(`entryType.${type}`)}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  button: {
    flexGrow: 1,
    minHeight: 50,
    alignItems: 'center',
    padding: BUTTON_PADDING,
    borderRadius: RADIUS.gradientCard,
  },
  inlineButton: { flexDirection: 'row', gap: 2, borderRadius: RADIUS.round },
});
