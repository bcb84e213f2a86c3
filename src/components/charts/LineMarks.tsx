import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';

import { getColumnCenter, type MarksProps } from './chartGeometry';

type Point = [x: number, y: number];

const LINE_WIDTH = 2.5;
const MARKER_RADIUS = 4;
const SELECTED_MARKER_RADIUS = 5.5;
/** In narrower columns only the selected day has a marker. */
const MIN_COLUMN_WIDTH_FOR_MARKERS = 20;

/** A single value is drawn as a level line across the middle of its column. */
function buildLinePath(points: Point[], columnWidth: number): string {
  const linePoints =
    points.length === 1
      ? [0.2, 0.8].map((fraction): Point => [fraction * columnWidth, points[0][1]])
      : points;
  return line()(linePoints) ?? '';
}

export function LineMarks({
  series,
  columnWidth,
  selectedIndex,
  getY,
}: MarksProps): ReactElement[] {
  const { colors } = useTheme();
  const hasAllMarkers = columnWidth >= MIN_COLUMN_WIDTH_FOR_MARKERS;

  return series.map(({ color, values }) => {
    const points = values.map((value, index): Point => [
      getColumnCenter(index, columnWidth),
      getY(value),
    ]);
    return (
      <G key={color}>
        <Path
          d={buildLinePath(points, columnWidth)}
          fill="none"
          stroke={color}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {points.map(
          ([x, y], index) =>
            (hasAllMarkers || index === selectedIndex) && (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={index === selectedIndex ? SELECTED_MARKER_RADIUS : MARKER_RADIUS}
                fill={color}
                stroke={colors.surface}
                strokeWidth={1.5}
              />
            ),
        )}
      </G>
    );
  });
}
