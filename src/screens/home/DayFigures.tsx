import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureTiles } from '@/components/summary/FigureTiles';
import { StockTiles } from '@/components/summary/StockSummary';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { PeriodSummary } from '@/logic/summary';
import { SPACING } from '@/theme/metrics';

import { ResultCard } from './ResultCard';

export function DayFigures({ summary }: { summary: PeriodSummary }): ReactElement {
  const { translate, formatAmount } = useLocalizer();
  return (
    <View style={styles.figures}>
      <ResultCard summary={summary} />
      <FigureTiles
        baseTileWidth={138}
        tiles={[
          {
            label: translate('figure.revenue'),
            value: formatAmount(summary.turnover),
            tone: 'revenue',
            icon: 'arrow-up-circle',
          },
          {
            label: translate('figure.expenses'),
            value: formatAmount(summary.expenses),
            tone: 'expense',
            icon: 'arrow-down-circle',
          },
        ]}
      />
      <StockTiles summary={summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.sm },
});
