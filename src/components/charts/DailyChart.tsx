import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLocalizer } from '@/i18n/LocalizerContext';
import type { DateString } from '@/logic/dates';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { useLayoutWidths } from '../layout/AppFrame';
import { layoutStyles } from '../layout/layoutStyles';
import { DateLabels, GridLines, ValueLabels } from './ChartAxes';
import { ChartColumns } from './ChartColumns';
import { createValueAxis, PLOT_HEIGHT, type ChartSeries, type MarksProps } from './chartGeometry';
import { LegendDot } from './LegendDot';

interface DailyChartProps {
  title: string;
  dates: readonly DateString[];
  /** The day that the legend shows until the user selects one. */
  defaultDate: DateString;
  series: readonly ChartSeries[];
  Marks: ComponentType<MarksProps>;
  formatValue: (value: number) => string;
  /** The series value that the axis labels as 1; for money, the minor units in a major unit. */
  axisUnit?: number;
}

export function DailyChart({
  title,
  dates,
  defaultDate,
  series,
  Marks,
  formatValue,
  axisUnit = 1,
}: DailyChartProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate, formatCompactInteger } = useLocalizer();
  const { estimateTextWidth } = useTextMetrics();
  const { cardContentWidth } = useLayoutWidths();
  const [touchedDate, setTouchedDate] = useState<DateString | null>(null);
  const selectedDate =
    touchedDate !== null && dates.includes(touchedDate) ? touchedDate : defaultDate;
  const selectedIndex = dates.indexOf(selectedDate);

  const axis = createValueAxis(series, axisUnit);
  const tickLabels = axis.ticks.map((tick) => formatCompactInteger(tick / axisUnit));
  const axisWidth =
    Math.max(...tickLabels.map((label) => estimateTextWidth(label, 'axis'))) + SPACING.sm;
  const plotWidth = cardContentWidth - axisWidth;
  const columnWidth = plotWidth / dates.length;

  function formatSeriesValue({ label, values }: ChartSeries, index: number): string {
    return `${label} ${formatValue(values[index] ?? 0)}`;
  }

  const columnLabels = dates.map(
    (date, index) =>
      `${formatDate(date)}: ${series.map((oneSeries) => formatSeriesValue(oneSeries, index)).join(', ')}`,
  );

  return (
    <Card>
      <View style={layoutStyles.wrappingRow}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="captionStrong" color="textSecondary">
          {formatDate(selectedDate)}
        </AppText>
      </View>
      <View style={styles.legend}>
        {series.map((oneSeries) => (
          <View key={oneSeries.color} style={styles.legendItem}>
            <LegendDot color={oneSeries.color} />
            <AppText variant="caption" isTabular>
              {formatSeriesValue(oneSeries, selectedIndex)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.chart}>
        <ValueLabels axis={axis} width={axisWidth} labels={tickLabels} />
        <View style={{ width: plotWidth }}>
          {dates.length > 1 && (
            <View
              style={[
                styles.highlight,
                {
                  left: selectedIndex * columnWidth,
                  width: columnWidth,
                  backgroundColor: colors.background,
                },
              ]}
            />
          )}
          <View aria-hidden>
            <Svg width={plotWidth} height={PLOT_HEIGHT}>
              <GridLines axis={axis} width={plotWidth} />
              <Marks
                series={series}
                columnCount={dates.length}
                columnWidth={columnWidth}
                selectedIndex={selectedIndex}
                getY={axis.getY}
              />
            </Svg>
          </View>
          <DateLabels dates={dates} columnWidth={columnWidth} />
          <ChartColumns
            columnLabels={columnLabels}
            columnWidth={columnWidth}
            onSelect={(index) => setTouchedDate(dates[index])}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginTop: -SPACING.xs },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  chart: { flexDirection: 'row' },
  highlight: { position: 'absolute', top: 0, bottom: 0, borderRadius: SPACING.sm },
});
