import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useLayoutWidths } from '../layout/AppFrame';
import { TileGrid } from '../layout/TileGrid';

const ICON_SIZE = 18;
const ICON_GAP = 6;

interface FigureTile {
  label: string;
  value: string;
  tone: Tone;
  icon?: IconName;
}

export function FigureTiles({ tiles }: { tiles: readonly FigureTile[] }): ReactElement {
  const { tints } = useTheme();
  const { cardContentWidth } = useLayoutWidths();
  const { estimateTextWidth, selectFittingVariant } = useTextMetrics();

  // A label may wrap between words; a value must stay on one line.
  const contentWidths = tiles.flatMap(({ label, value, icon }) => [
    estimateTextWidth(value, 'figure'),
    ...label
      .split(' ')
      .map((word) => estimateTextWidth(word, 'label') + (icon ? ICON_SIZE + ICON_GAP : 0)),
  ]);

  return (
    <TileGrid minTileWidth={Math.max(...contentWidths) + 2 * SPACING.md + 2}>
      {tiles.map(({ label, value, tone, icon }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { backgroundColor: tints[tone] }]}
        >
          <View style={styles.label}>
            {icon && <Icon name={icon} color={tone} size={ICON_SIZE} />}
            <AppText variant="label" color={tone}>
              {label}
            </AppText>
          </View>
          <AppText variant={selectFittingVariant(value, ['figure', 'title'], cardContentWidth)}>
            {value}
          </AppText>
        </View>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: ICON_GAP },
});
