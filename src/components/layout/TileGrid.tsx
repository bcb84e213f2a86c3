import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampNumber } from '@/logic/arithmetic';
import { SPACING } from '@/theme/metrics';

interface TileGridProps {
  /** The width that the widest tile needs. It decides the number of columns. */
  minTileWidth: number;
  children: ReactNode;
}

/** Returns the width that a TileGrid gives each tile of a full row. */
export function calculateTileWidth(
  gridWidth: number,
  minTileWidth: number,
  tileCount: number,
): number {
  const fittingCount = Math.floor((gridWidth + SPACING.sm) / (minTileWidth + SPACING.sm));
  return (gridWidth + SPACING.sm) / clampNumber(fittingCount, 1, tileCount) - SPACING.sm;
}

export function TileGrid({ minTileWidth, children }: TileGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width: minTileWidth }]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
