import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampNumber } from '@/logic/arithmetic';

import { layoutStyles } from '../layout/layoutStyles';

/** Horizontal movement that selects columns; the same vertical movement scrolls the screen. */
const DRAG_THRESHOLD = 10;

interface ChartColumnsProps {
  /** What a screen reader says for each column. */
  columnLabels: readonly string[];
  columnWidth: number;
  onSelect: (columnIndex: number) => void;
}

/** Covers the plot as one touch target, because a month's columns are too narrow to be buttons. */
export function ChartColumns({
  columnLabels,
  columnWidth,
  onSelect,
}: ChartColumnsProps): ReactElement {
  function selectColumnAt({ x }: { x: number }): void {
    onSelect(clampNumber(Math.floor(x / columnWidth), 0, columnLabels.length - 1));
  }

  const tap = Gesture.Tap().runOnJS(true).onStart(selectColumnAt);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectColumnAt);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.columns]}>
        {columnLabels.map((label, index) => (
          <View key={index} accessible role="img" aria-label={label} style={layoutStyles.fill} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
});
