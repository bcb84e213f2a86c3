import { scaleLinear } from 'd3-scale';

/** The y coordinate of the highest grid line. The space above it holds that line's label. */
const PLOT_TOP = 12;
/** The y coordinate of the value 0. */
export const PLOT_BASELINE = PLOT_TOP + 150;
/** Leaves room for a point marker on the baseline. */
export const PLOT_HEIGHT = PLOT_BASELINE + 7;

const APPROXIMATE_TICK_COUNT = 3;

export interface ChartSeries {
  label: string;
  color: string;
  /** One value per column from the first. A line ends where the values end. */
  values: readonly number[];
}

export interface ValueAxis {
  ticks: number[];
  getY: (value: number) => number;
}

export interface MarksProps {
  series: readonly ChartSeries[];
  columnCount: number;
  columnWidth: number;
  selectedIndex: number;
  getY: ValueAxis['getY'];
}

/** Returns an axis from 0 to a round value. Every tick is a multiple of `minTickStep`. */
export function createValueAxis(series: readonly ChartSeries[], minTickStep: number): ValueAxis {
  const maxValue = Math.max(
    APPROXIMATE_TICK_COUNT * minTickStep,
    ...series.flatMap(({ values }) => values),
  );
  const scale = scaleLinear([0, maxValue], [PLOT_BASELINE, PLOT_TOP]).nice(APPROXIMATE_TICK_COUNT);
  return { ticks: scale.ticks(APPROXIMATE_TICK_COUNT), getY: scale };
}

export function getColumnCenter(columnIndex: number, columnWidth: number): number {
  return (columnIndex + 0.5) * columnWidth;
}
