import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { getTextStyle } from '@/theme/typography';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useLayoutWidths } from '../layout/AppFrame';
import { calculateTileWidth, TileGrid } from '../layout/TileGrid';

const ICON_SIZE = 18;
const ICON_GAP = 6;
const HORIZONTAL_PADDING = 2 * SPACING.md;

interface FigureTile {
  label: string;
  value: string;
  tone: Tone;
  icon?: IconName;
}

interface FigureTilesProps {
  tiles: readonly FigureTile[];
  /** The width of a tile with a typical value, at font scale 1. */
  baseTileWidth: number;
}

/** A growing value takes a smaller text style before it costs a column, which keeps the layout still. */
export function FigureTiles({ tiles, baseTileWidth }: FigureTilesProps): ReactElement {
  const { tints, textScaleFactor } = useTheme();
  const { lineHeight } = getTextStyle('figure', textScaleFactor);
  const { screenContentWidth } = useLayoutWidths();
  const { fontScale, estimateTextWidth } = useTextMetrics();

  // A label may wrap between words; a value must stay on one line.
  const contentWidths = tiles.flatMap(({ label, value, icon }) => [
    estimateTextWidth(value, 'title'),
    ...label
      .split(' ')
      .map((word) => estimateTextWidth(word, 'label') + (icon ? ICON_SIZE + ICON_GAP : 0)),
  ]);
  const maxContentWidth = Math.max(...contentWidths);
  const minTileWidth = Math.max(baseTileWidth * fontScale, maxContentWidth + HORIZONTAL_PADDING);
  const tileWidth = calculateTileWidth(screenContentWidth, minTileWidth, tiles.length);
  const doFiguresFit = tiles.every(
    ({ value }) => estimateTextWidth(value, 'figure') + HORIZONTAL_PADDING <= tileWidth,
  );

  return (
    <TileGrid minTileWidth={minTileWidth}>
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
          <AppText variant={doFiguresFit ? 'figure' : 'title'} style={{ lineHeight }}>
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
