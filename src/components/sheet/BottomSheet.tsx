import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '@/i18n/LocalizerContext';
import { DURATION_MS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

interface BottomSheetProps {
  /** False while the sheet plays its exit animation. */
  isOpen: boolean;
  /** True for the one sheet that receives the Back button and screen reader focus. */
  isActive: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

export function BottomSheet({
  isOpen,
  isActive,
  onDismiss,
  children,
}: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const { translate } = useLocalizer();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();

  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      isOpen
        ? withTiming(1, { duration: DURATION_MS.sheetEnter, easing: Easing.out(Easing.cubic) })
        : withTiming(0, { duration: DURATION_MS.sheetExit, easing: Easing.in(Easing.quad) }),
    );
  }, [isOpen, progress]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight }],
  }));

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onDismiss]);

  return (
    <View
      aria-hidden={!isActive}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, styles.container, { paddingTop: insets.top }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      />
      <Pressable
        role="button"
        aria-label={translate('action.dismiss')}
        onPress={onDismiss}
        style={styles.dismissArea}
      />
      <Animated.View
        role="dialog"
        aria-modal
        style={[styles.panel, { backgroundColor: colors.surface }, panelStyle]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  dismissArea: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
});
