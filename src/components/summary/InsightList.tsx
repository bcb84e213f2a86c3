import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInsight } from '@/i18n/formatInsight';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { ExpenseCategory } from '@/logic/categories';
import type { Insight, InsightSeverity } from '@/logic/insights';
import type { Tone } from '@/theme/colors';

import { AppText } from '../AppText';
import { CardList } from '../CardList';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { layoutStyles } from '../layout/layoutStyles';

const SEVERITY_TONES: Record<InsightSeverity, Tone> = {
  info: 'revenue',
  good: 'profit',
  warn: 'produced',
};

const INSIGHT_ICONS: Record<Insight['kind'], IconName> = {
  unsold: 'alert-circle',
  loss: 'warning',
  bestDay: 'trophy',
  largestExpense: 'pie-chart',
  turnoverChange: 'trending-up',
  turnoverAmounts: 'swap-horizontal',
};

interface InsightListProps {
  insights: readonly Insight[];
  categories: readonly ExpenseCategory[];
}

function getInsightIcon(insight: Insight): IconName {
  return insight.kind === 'turnoverChange' && insight.changePct < 0
    ? 'trending-down'
    : INSIGHT_ICONS[insight.kind];
}

export function InsightList({ insights, categories }: InsightListProps): ReactElement {
  const localizer = useLocalizer();
  return (
    <CardList role="list">
      {insights.map((insight) => (
        <View
          key={insight.kind}
          accessible
          role="listitem"
          style={[layoutStyles.iconRow, styles.row]}
        >
          <IconBadge
            icon={getInsightIcon(insight)}
            tone={SEVERITY_TONES[insight.severity]}
            size={32}
          />
          <AppText variant="bodySmall" style={layoutStyles.fill}>
            {formatInsight(insight, categories, localizer)}
          </AppText>
        </View>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: 8 },
});
