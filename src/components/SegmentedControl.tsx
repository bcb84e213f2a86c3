import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { useLayoutWidths } from './layout/AppFrame';
import { calculateSegmentCells } from './segmentLayout';

const THUMB_INSET = 3;
const TIMING = { duration: DURATION_MS.control };

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  /** The element whose width the control fills. */
  container?: 'card' | 'screen';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  container = 'card',
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { estimateTextWidth } = useTextMetrics();
  const { screenContentWidth, cardContentWidth } = useLayoutWidths();

  const width = container === 'card' ? cardContentWidth : screenContentWidth;
  const cells = calculateSegmentCells(
    options.map((option) => estimateTextWidth(getOptionLabel(option), 'label')),
    width,
  );
  const selectedCell = cells[options.indexOf(value)];
  const thumbLeft = `${selectedCell.left}%` as const;
  const thumbTop = `${selectedCell.top}%` as const;
  const thumbPosition = useAnimatedStyle(() => ({
    left: withTiming(thumbLeft, TIMING),
    top: withTiming(thumbTop, TIMING),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      <Animated.View
        style={[
          styles.thumbCell,
          { width: `${selectedCell.width}%`, height: `${selectedCell.height}%` },
          thumbPosition,
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.selectedSegment }]} />
      </Animated.View>
      {options.map((option, index) => (
        <AppPressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => option !== value && onChange(option)}
          style={[styles.segment, { flexBasis: `${Math.floor(cells[index].width)}%` }]}
        >
          <AppText
            variant="label"
            color={option === value ? 'text' : 'textSecondary'}
            align="center"
          >
            {getOptionLabel(option)}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
  },
  thumbCell: { position: 'absolute', padding: THUMB_INSET },
  thumb: { flex: 1, borderRadius: RADIUS.control - THUMB_INSET },
  segment: { flexGrow: 1 },
});
