import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { DURATION_MS } from '@/theme/metrics';

import { getColumnCenter, PLOT_BASELINE, type MarksProps } from './chartGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const MAX_BAR_WIDTH = 12;
const SINGLE_COLUMN_BAR_WIDTH = 56;
const BAR_RADIUS = 4;
/** Keeps a small value visible beside an outlier. */
const MIN_BAR_HEIGHT = 2;

interface BarSeriesProps {
  leftEdges: number[];
  heights: number[];
  width: number;
  color: string;
}

function buildBarPath(left: number, width: number, height: number): string {
  'worklet';
  const radius = Math.min(BAR_RADIUS, width / 2, height);
  const right = left + width;
  const top = PLOT_BASELINE - height;
  return [
    `M${left} ${PLOT_BASELINE}V${top + radius}`,
    `Q${left} ${top} ${left + radius} ${top}H${right - radius}`,
    `Q${right} ${top} ${right} ${top + radius}V${PLOT_BASELINE}Z`,
  ].join('');
}

/** All bars of a series are one path, so that a month animates 2 native views instead of 62. */
function BarSeries({ leftEdges, heights, width, color }: BarSeriesProps): ReactElement {
  const animatedHeights = useDerivedValue(() =>
    withTiming(heights, { duration: DURATION_MS.value }),
  );
  const pathProps = useAnimatedProps(() => ({
    d: animatedHeights
      .get()
      .map((height, index) => buildBarPath(leftEdges[index], width, height))
      .join(''),
  }));
  return <AnimatedPath fill={color} animatedProps={pathProps} />;
}

export function BarMarks({ series, columnCount, columnWidth, getY }: MarksProps): ReactElement[] {
  const maxWidth = columnCount === 1 ? SINGLE_COLUMN_BAR_WIDTH : MAX_BAR_WIDTH;
  const width = Math.min(maxWidth, (0.74 * columnWidth) / series.length);
  const gap = width / 6;
  const groupWidth = series.length * (width + gap) - gap;

  return series.map(({ color, values }, seriesIndex) => (
    <BarSeries
      // Reanimated cannot animate between arrays of different lengths.
      key={`${seriesIndex}/${values.length}`}
      leftEdges={values.map(
        (_, index) =>
          getColumnCenter(index, columnWidth) - groupWidth / 2 + seriesIndex * (width + gap),
      )}
      heights={values.map((value) =>
        value === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, PLOT_BASELINE - getY(value)),
      )}
      width={width}
      color={color}
    />
  ));
}
