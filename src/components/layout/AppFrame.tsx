import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_SCREEN_WIDTH, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

interface LayoutWidths {
  screenWidth: number;
  /** Inside the screen's padding. */
  screenContentWidth: number;
  /** Inside the padding of a card that fills the screen's content width. */
  cardContentWidth: number;
}

const ScreenWidthContext = createContext<number>(MAX_SCREEN_WIDTH);

/** Centres the app in the window and measures its width once for all layouts. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const [screenWidth, setScreenWidth] = useState(Math.min(windowWidth, MAX_SCREEN_WIDTH));
  return (
    <View style={[styles.window, { backgroundColor: colors.background }]}>
      <View
        style={styles.column}
        onLayout={(event) => setScreenWidth(event.nativeEvent.layout.width)}
      >
        <ScreenWidthContext value={screenWidth}>{children}</ScreenWidthContext>
      </View>
    </View>
  );
}

export function useLayoutWidths(): LayoutWidths {
  const screenWidth = useContext(ScreenWidthContext);
  const screenContentWidth = screenWidth - 2 * SPACING.lg;
  return { screenWidth, screenContentWidth, cardContentWidth: screenContentWidth - 2 * SPACING.lg };
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_SCREEN_WIDTH, overflow: 'hidden' },
});
