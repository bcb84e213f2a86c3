import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line } from 'react-native-svg';

import { useLocalizer } from '@/i18n/LocalizerContext';
import type { DateString } from '@/logic/dates';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { TEXT_VARIANTS } from '@/theme/typography';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { AppText } from '../AppText';
import { getColumnCenter, type ValueAxis } from './chartGeometry';

const DAYS_PER_WEEK = 7;

interface ValueAxisProps {
  axis: ValueAxis;
  width: number;
}

function useLabelHeight(): number {
  return Math.ceil(TEXT_VARIANTS.axis.lineHeight * useTextMetrics().fontScale);
}

export function GridLines({ axis, width }: ValueAxisProps): ReactElement[] {
  const { colors } = useTheme();
  return axis.ticks.map((tick) => (
    <Line
      key={tick}
      x1={0}
      x2={width}
      y1={axis.getY(tick)}
      y2={axis.getY(tick)}
      stroke={colors.separator}
      strokeDasharray={tick === 0 ? undefined : [4, 4]}
    />
  ));
}

export function ValueLabels({
  axis,
  width,
  labels,
}: ValueAxisProps & { labels: readonly string[] }): ReactElement {
  const labelHeight = useLabelHeight();
  return (
    <View aria-hidden style={{ width }}>
      {axis.ticks.map((tick, index) => (
        <AppText
          key={tick}
          variant="axis"
          color="textSecondary"
          align="right"
          style={[styles.valueLabel, { top: axis.getY(tick) - labelHeight / 2 }]}
        >
          {labels[index]}
        </AppText>
      ))}
    </View>
  );
}

/** Labels a week by weekday and a month by every seventh day, skipping labels that would touch. */
export function DateLabels({
  dates,
  columnWidth,
}: {
  dates: readonly DateString[];
  columnWidth: number;
}): ReactElement {
  const { formatDatePattern } = useLocalizer();
  const { estimateTextWidth } = useTextMetrics();
  const height = useLabelHeight() + SPACING.xs;

  const isMonth = dates.length > DAYS_PER_WEEK;
  const labels = dates.map((date) => formatDatePattern(date, isMonth ? 'D' : 'ddd'));
  const labelWidth = Math.max(...labels.map((label) => estimateTextWidth(label, 'axis')));
  const labelInterval = isMonth ? DAYS_PER_WEEK : Math.ceil(labelWidth / columnWidth);
  const width = labelWidth + SPACING.sm;

  return (
    <View aria-hidden style={{ height }}>
      {labels.map(
        (label, index) =>
          index % labelInterval === 0 && (
            <AppText
              key={index}
              variant="axis"
              color="textSecondary"
              align="center"
              style={[
                styles.dateLabel,
                { width, left: getColumnCenter(index, columnWidth) - width / 2 },
              ]}
            >
              {label}
            </AppText>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute', left: -SPACING.sm, right: SPACING.sm },
  dateLabel: { position: 'absolute' },
});
