import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { showErrorToast } from '@/components/feedback/toast';
import { TileGrid } from '@/components/layout/TileGrid';
import { Section } from '@/components/Section';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { DateString } from '@/logic/dates';
import { getSaleGroupKey, type SaleGroup } from '@/logic/saleGroups';
import { useDayStock, useFrequentSales } from '@/state/queryHooks';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { useEntryActions } from '../common/useEntryActions';
import { useOversellConfirmation } from '../common/useOversellConfirmation';

export function SellAgainSection({ today }: { today: DateString }): ReactElement | null {
  const { colors } = useTheme();
  const { translate, formatAmount } = useLocalizer();
  const { estimateTextWidth } = useTextMetrics();
  const frequentSales = useFrequentSales(today);
  const stock = useDayStock(today, null);
  const confirmOversell = useOversellConfirmation();
  const { addEntry } = useEntryActions();

  if (frequentSales.length === 0) {
    return null;
  }

  async function repeatSale({ saleCount, ...sale }: SaleGroup): Promise<void> {
    if (!(await confirmOversell(stock, sale.quantity))) {
      return;
    }
    // At the bottom, the toast's Undo could appear under the finger and take the next tap.
    if (!addEntry({ type: 'sale', date: today, note: null, ...sale }, 'top')) {
      showErrorToast(translate('form.saveFailed'));
    }
  }

  const title = translate('home.sellAgain');
  const tiles = frequentSales.map((sale) => ({
    sale,
    quantityText: translate('figure.donuts', { count: sale.quantity }),
    totalText: formatAmount(sale.total),
  }));
  const textWidths = tiles.flatMap((tile) => [
    estimateTextWidth(tile.quantityText, 'bodyStrong'),
    estimateTextWidth(tile.totalText, 'label'),
  ]);

  return (
    <Section title={title}>
      <TileGrid minTileWidth={Math.max(...textWidths) + 2 * SPACING.xs}>
        {tiles.map(({ sale, quantityText, totalText }) => (
          <AppPressable
            key={getSaleGroupKey(sale)}
            aria-label={`${title}: ${[quantityText, totalText, sale.channel].filter(Boolean).join(', ')}`}
            onPress={() => repeatSale(sale)}
            style={[styles.tile, { backgroundColor: colors.surface }]}
          >
            <AppText variant="bodyStrong">{quantityText}</AppText>
            <AppText variant="label" color="accent">
              {totalText}
            </AppText>
            {sale.channel !== null && (
              <AppText variant="caption" color="textSecondary" align="center">
                {sale.channel}
              </AppText>
            )}
          </AppPressable>
        ))}
      </TileGrid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
});
