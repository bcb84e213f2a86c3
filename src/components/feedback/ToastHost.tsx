import { usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useLocalizer } from '@/i18n/LocalizerContext';
import { DURATION_MS, MIN_BUTTON_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useLayoutWidths } from '../layout/AppFrame';
import { layoutStyles } from '../layout/layoutStyles';
import { TOAST_TYPE, type ToastContent } from './toast';

// One row of bottom controls (tab bar, quick buttons or Save) is its padding plus a line of text.
const BOTTOM_ROW_PADDING = 44;
const BOTTOM_ROW_TEXT_HEIGHT = 22;

function ToastCard({ outcome, message, onUndo, position }: ToastContent): ReactElement {
  const { colors } = useTheme();
  const { translate } = useLocalizer();
  const { screenContentWidth } = useLayoutWidths();
  const { fontScale } = useTextMetrics();
  const insets = useSafeAreaInsets();

  // A margin follows navigation, whereas the library's bottomOffset is fixed when a toast appears.
  const bottomRowCount = usePathname() === '/' ? 2 : 1;
  const bottomRowHeight = BOTTOM_ROW_PADDING + BOTTOM_ROW_TEXT_HEIGHT * fontScale;
  const marginBottom = insets.bottom + bottomRowCount * bottomRowHeight + SPACING.xs;
  const margin = position === 'top' ? { marginTop: insets.top } : { marginBottom };

  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(1, { duration: DURATION_MS.control }));
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      role="alert"
      style={[
        styles.card,
        fadeStyle,
        margin,
        { width: screenContentWidth, backgroundColor: colors.toast },
      ]}
    >
      {outcome === 'success' ? (
        <Icon name="checkmark-circle" color="toastSuccess" />
      ) : (
        <Icon name="alert-circle" color="toastError" />
      )}
      <AppText variant="rowTitle" color="onToast" style={layoutStyles.fill}>
        {message}
      </AppText>
      {onUndo && (
        // The library's pan responder would otherwise cancel a press that moves by 2 points.
        <AppPressable onPress={onUndo} cancelable={false}>
          <AppText variant="bodyStrong" color="toastAction" align="right">
            {translate('action.undo')}
          </AppText>
        </AppPressable>
      )}
    </Animated.View>
  );
}

// The library calls each entry as a plain function, so an entry must not call hooks. It also keeps
// a hidden toast mounted, where a screen reader could still reach Undo.
const TOAST_CONFIG: ToastConfig = {
  [TOAST_TYPE]: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastCard {...props} /> : null,
};

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={TOAST_CONFIG}
      type={TOAST_TYPE}
      position="bottom"
      bottomOffset={0}
      topOffset={0}
      avoidKeyboard={false}
      swipeable={false}
      visibilityTime={DURATION_MS.toastVisible}
      // The library's slide would carry the toast across the buttons, where it takes their taps.
      animationConfig={{ type: 'timing', duration: 0 }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
