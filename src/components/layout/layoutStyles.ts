import { StyleSheet } from 'react-native';

import { MIN_ROW_HEIGHT, SPACING } from '@/theme/metrics';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  /** A label on the left and a value on the right, which drops under the label if it must. */
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  /** A row of a CardList. */
  listRow: { minHeight: MIN_ROW_HEIGHT, paddingVertical: 6 },
  /** A row of a CardList that starts with an IconBadge. */
  iconRow: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
});
