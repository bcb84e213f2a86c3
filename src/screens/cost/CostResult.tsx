import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProportionBar } from '@/components/charts/ProportionBar';
import { Donut } from '@/components/donut/Donut';
import { LabelledFigure } from '@/components/LabelledFigure';
import { useScreenNavigation } from '@/components/navigation/useScreenNavigation';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { NO_VALUE } from '@/i18n/figureFormatter';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getEarlierDate, type DateRange, type DateString } from '@/logic/dates';
import { calculateDonutProfit } from '@/logic/pricing';
import { useToday } from '@/state/useToday';
import { CHART_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

export const COST_MODES = ['records', 'manual'] as const;
export type CostMode = (typeof COST_MODES)[number];

interface CostResultProps {
  mode: CostMode;
  costPerDonut: number | null;
  avgPrice: number | null;
  dateRange: DateRange;
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {text}
    </AppText>
  );
}

function NoProduction({ lastDate }: { lastDate: DateString }): ReactElement {
  const { translate } = useLocalizer();
  const { openScreen } = useScreenNavigation();
  const date = getEarlierDate(lastDate, useToday());
  return (
    <View style={styles.noProduction}>
      <Donut size={72} glaze="strawberry" glazedFraction={0.3} />
      <AppText role="heading" variant="title" align="center">
        {translate('cost.noProduction')}
      </AppText>
      <Caption text={translate('cost.noProductionHint')} />
      <TextButton
        icon="add"
        label={translate('production.add')}
        onPress={() => openScreen({ pathname: '/production', params: { date } })}
      />
    </View>
  );
}

function DonutProfit({
  avgPrice,
  costPerDonut,
}: {
  avgPrice: number;
  costPerDonut: number;
}): ReactElement {
  const { translate, formatAmount, formatMargin } = useLocalizer();
  const { profitPerDonut, marginPct } = calculateDonutProfit(avgPrice, costPerDonut);
  const isLoss = profitPerDonut < 0;
  return (
    <>
      <ProportionBar
        segments={[
          { value: costPerDonut, color: CHART_COLORS.expense },
          { value: profitPerDonut, color: CHART_COLORS.profit },
        ]}
      />
      <View>
        <View style={styles.profit}>
          <AppText variant="labelStrong" color={isLoss ? 'expense' : 'profit'} align="center">
            {translate(isLoss ? 'cost.lossPerDonut' : 'cost.profitPerDonut', {
              amount: formatAmount(Math.abs(profitPerDonut)),
            })}
          </AppText>
          <AppText variant="label">{formatMargin(marginPct)}</AppText>
        </View>
        <Caption text={translate('cost.averagePrice', { price: formatAmount(avgPrice) })} />
      </View>
    </>
  );
}

export function CostResult({
  mode,
  costPerDonut,
  avgPrice,
  dateRange,
}: CostResultProps): ReactElement {
  const { translate, formatAmount } = useLocalizer();
  if (costPerDonut !== null) {
    return (
      <>
        <LabelledFigure label={translate('cost.title')} value={formatAmount(costPerDonut)} />
        {costPerDonut === 0 && mode === 'records' && (
          <Notice kind="info" message={translate('cost.noCostHint')} />
        )}
        {costPerDonut > 0 && avgPrice !== null && (
          <DonutProfit avgPrice={avgPrice} costPerDonut={costPerDonut} />
        )}
      </>
    );
  }
  if (mode === 'records') {
    return <NoProduction lastDate={dateRange.end} />;
  }
  return (
    <>
      <LabelledFigure label={translate('cost.title')} value={NO_VALUE} color="textSecondary" />
      <Caption text={translate('cost.manualHint')} />
    </>
  );
}

const styles = StyleSheet.create({
  noProduction: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  profit: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
    paddingBottom: 2,
  },
});
