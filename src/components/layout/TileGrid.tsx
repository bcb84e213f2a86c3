import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

interface TileGridProps {
  /** The width that the widest tile needs. It decides the number of columns. */
  minTileWidth: number;
  children: ReactNode;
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
