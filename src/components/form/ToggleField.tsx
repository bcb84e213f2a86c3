import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { layoutStyles } from '../layout/layoutStyles';
import type { FieldProps } from './useForm';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface ToggleFieldProps extends FieldProps<boolean> {
  label: string;
}

/** The whole row is the switch; the native control alone is below the minimum touch size. */
export function ToggleField({ label, value, onChange }: ToggleFieldProps): ReactElement {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATION_MS.control }) },
    ],
  }));
  return (
    <AppPressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={layoutStyles.iconRow}
    >
      <AppText style={layoutStyles.fill}>{label}</AppText>
      <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.outline }]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.toggleThumb }, thumbPosition]}
        />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.round },
});
