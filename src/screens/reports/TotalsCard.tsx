import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LegendRow } from '@/components/charts/LegendRow';
import { ProportionBar } from '@/components/charts/ProportionBar';
import { HeroFigure } from '@/components/HeroFigure';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { PeriodSummary } from '@/logic/summary';
import { CHART_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

const BAR_HEIGHT = 10;

export function TotalsCard({ summary }: { summary: PeriodSummary }): ReactElement {
  const { colors, tints } = useTheme();
  const { translate, formatAmount, formatMargin, getResultLabel } = useLocalizer();
  const { turnover, expenses, result, marginPct } = summary;
  const resultTone = result < 0 ? 'expense' : 'profit';

  return (
    <Card>
      <View>
        <View style={layoutStyles.wrappingRow}>
          <AppText aria-hidden variant="label" color="textSecondary">
            {getResultLabel(result)}
          </AppText>
          <View style={[styles.marginPill, { backgroundColor: tints[resultTone] }]}>
            <AppText variant="label" color={resultTone}>
              {formatMargin(marginPct)}
            </AppText>
          </View>
        </View>
        <View accessible aria-label={`${getResultLabel(result)}: ${formatAmount(result)}`}>
          <HeroFigure value={formatAmount(result)} color={resultTone} />
        </View>
      </View>
      {/* Two bars on one scale. A profit extends the expenses; a loss leaves the turnover short. */}
      <View style={styles.bars}>
        <ProportionBar
          segments={[
            { value: turnover, color: CHART_COLORS.revenue },
            { value: -result, color: colors.fill },
          ]}
          height={BAR_HEIGHT}
        />
        <ProportionBar
          segments={[
            { value: expenses, color: CHART_COLORS.expense },
            { value: result, color: CHART_COLORS.profit },
          ]}
          height={BAR_HEIGHT}
        />
      </View>
      <LegendRow
        dotColor={CHART_COLORS.revenue}
        label={translate('figure.turnover')}
        value={formatAmount(turnover)}
        valueColor="revenue"
      />
      <LegendRow
        dotColor={CHART_COLORS.expense}
        label={translate('figure.expenses')}
        value={formatAmount(expenses)}
        valueColor="expense"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { gap: SPACING.xs },
  marginPill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
