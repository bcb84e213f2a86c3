import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/metrics';

interface AppPressableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A button with pressed feedback and the minimum touch size. */
export function AppPressable({ style, ...pressableProps }: AppPressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.pressable, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressable: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
