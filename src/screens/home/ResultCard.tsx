import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Donut } from '@/components/donut/Donut';
import { GRADIENT_CARD_PADDING, GradientCard } from '@/components/GradientCard';
import { HeroFigure } from '@/components/HeroFigure';
import { useLayoutWidths } from '@/components/layout/AppFrame';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { calculateSellThroughPct, type PeriodSummary } from '@/logic/summary';
import { SPACING } from '@/theme/metrics';
import { useTextMetrics } from '@/theme/useTextMetrics';

const GAUGE_SIZE = 86;

// Heights at font scale 1.
const GAUGE_CAPTION_HEIGHT = 18;
const MAX_TEXT_HEIGHT = 85;

export function ResultCard({ summary }: { summary: PeriodSummary }): ReactElement {
  const { translate, formatAmount, formatMargin, formatPercent, getResultLabel } = useLocalizer();
  const { estimateTextWidth, fontScale } = useTextMetrics();
  const { screenContentWidth } = useLayoutWidths();

  const label = getResultLabel(summary.result);
  const value = formatAmount(summary.result);
  const sellThroughPct = calculateSellThroughPct(summary);
  const gaugeCaption =
    sellThroughPct === null
      ? ''
      : translate('figure.soldShare', { percent: formatPercent(sellThroughPct) });

  // The gauge repeats what the tiles say, so it is left out when the result needs its space.
  const contentWidth = screenContentWidth - 2 * GRADIENT_CARD_PADDING;
  const captionWidth = estimateTextWidth(gaugeCaption, 'captionStrong');
  const widthBesideGauge = contentWidth - SPACING.sm - Math.max(GAUGE_SIZE, captionWidth);
  const hasGauge = estimateTextWidth(value, 'heroCompact') <= widthBesideGauge;
  // Independent of the result, so that a sale does not move the tiles below the card.
  const contentHeight = Math.max(
    MAX_TEXT_HEIGHT * fontScale,
    GAUGE_SIZE + GAUGE_CAPTION_HEIGHT * fontScale,
  );

  return (
    <GradientCard
      gradient={summary.result < 0 ? 'loss' : 'sale'}
      style={{ minHeight: 2 * GRADIENT_CARD_PADDING + contentHeight }}
    >
      <View style={layoutStyles.fill}>
        <View accessible aria-label={`${label}: ${value}`}>
          <AppText variant="label" color="onGradient">
            {label}
          </AppText>
          <HeroFigure
            value={value}
            color="onGradient"
            maxWidth={hasGauge ? widthBesideGauge : contentWidth}
          />
        </View>
        <AppText variant="label" color="onGradient">
          {formatMargin(summary.marginPct)}
        </AppText>
      </View>
      {hasGauge && (
        <View style={styles.gauge}>
          <Donut size={GAUGE_SIZE} glaze="chocolate" glazedFraction={(sellThroughPct ?? 0) / 100} />
          {sellThroughPct !== null && (
            <AppText variant="captionStrong" color="onGradient">
              {gaugeCaption}
            </AppText>
          )}
        </View>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', marginVertical: -2 },
});
