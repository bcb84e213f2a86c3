import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { ENTRY_TYPE_ICONS, getCategoryIcon } from '@/components/entryIcons';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { useScreenNavigation } from '@/components/navigation/useScreenNavigation';
import { RowTitle } from '@/components/RowTitle';
import { Separator } from '@/components/Separator';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getCategoryById, getCategoryName, type ExpenseCategory } from '@/logic/categories';
import type { Entry } from '@/logic/entries';
import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

interface EntryRowProps {
  entry: Entry;
  categories: readonly ExpenseCategory[];
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

interface RowContent {
  icon: IconName;
  iconTone: Tone;
  title: string;
  subtitle: string | null;
  value: string;
  valueTone: Tone;
}

function buildRowContent(
  entry: Entry,
  categories: readonly ExpenseCategory[],
  localizer: Localizer,
): RowContent {
  const { translate, formatAmount, formatSalePricing, language } = localizer;
  switch (entry.type) {
    case 'production':
      return {
        icon: ENTRY_TYPE_ICONS.production,
        iconTone: 'produced',
        title: translate('entryType.production'),
        subtitle: entry.variant,
        value: translate('figure.donuts', { count: entry.quantity }),
        valueTone: 'produced',
      };
    case 'sale':
      return {
        icon: ENTRY_TYPE_ICONS.sale,
        iconTone: 'sold',
        title: entry.channel ?? translate('entryType.sale'),
        subtitle: formatSalePricing(entry),
        value: `+${formatAmount(entry.total)}`,
        valueTone: 'revenue',
      };
    case 'expense':
      return {
        icon: getCategoryIcon(entry.categoryId),
        iconTone: 'expense',
        title: getCategoryName(getCategoryById(categories, entry.categoryId), language),
        subtitle: entry.description,
        value: formatAmount(-entry.amount),
        valueTone: 'expense',
      };
  }
}

export function EntryRow({
  entry,
  categories,
  isFirstOfDay,
  isLastOfDay,
}: EntryRowProps): ReactElement {
  const { colors } = useTheme();
  const localizer = useLocalizer();
  const { openScreen } = useScreenNavigation();
  const { icon, iconTone, title, subtitle, value, valueTone } = buildRowContent(
    entry,
    categories,
    localizer,
  );

  return (
    <View
      style={[
        styles.row,
        isFirstOfDay && styles.firstRow,
        isLastOfDay && styles.lastRow,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirstOfDay && <Separator />}
      <AppPressable
        aria-label={[title, subtitle, value, entry.note].filter(Boolean).join(', ')}
        accessibilityHint={localizer.translate(`${entry.type}.editTitle`)}
        onPress={() => openScreen({ pathname: `/${entry.type}`, params: { id: entry.id } })}
        style={layoutStyles.iconRow}
      >
        <IconBadge icon={icon} tone={iconTone} />
        <View style={layoutStyles.fill}>
          <View style={layoutStyles.wrappingRow}>
            <RowTitle title={title} subtitle={subtitle} />
            <AppText variant="bodyStrong" color={valueTone} isTabular style={styles.value}>
              {value}
            </AppText>
          </View>
          {entry.note !== null && (
            <AppText
              variant="caption"
              color="textSecondary"
              style={[styles.note, { borderColor: colors.separator }]}
            >
              {entry.note}
            </AppText>
          )}
        </View>
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Rows overlap by a point, which hides the seam between cells at fractional offsets.
  row: {
    marginHorizontal: SPACING.lg,
    marginBottom: -1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: 1,
  },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, paddingTop: 2 },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    paddingBottom: 2,
  },
  value: { marginLeft: 'auto' },
  note: { marginTop: SPACING.xs, paddingLeft: SPACING.sm, borderLeftWidth: 2 },
});
