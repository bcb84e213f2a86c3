import { useDialogs } from '@/components/sheet/useDialogs';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { isOversell, type DayStock } from '@/logic/stock';
import { useToday } from '@/state/useToday';

/** The returned function resolves with true when the sale fits the stock or the user confirms it. */
export function useOversellConfirmation(): (stock: DayStock, quantity: number) => Promise<boolean> {
  const { translate, formatDate } = useLocalizer();
  const { requestConfirmation } = useDialogs();
  const today = useToday();

  return async (stock, quantity) => {
    if (!isOversell(stock, quantity)) {
      return true;
    }
    const sentences = [
      translate(stock.date === today ? 'sale.oversellToday' : 'sale.oversellOnDay', {
        sold: stock.sold + quantity,
        produced: stock.produced,
        date: formatDate(stock.date),
      }),
    ];
    if (stock.previousDayRemaining > 0) {
      const donuts = translate('figure.donuts', { count: stock.previousDayRemaining });
      sentences.push(translate('sale.previousDayRemaining', { donuts }));
    }
    return requestConfirmation({
      icon: 'warning',
      title: translate('sale.oversellTitle'),
      message: sentences.join(' '),
      confirmLabel: translate('sale.saveAnyway'),
    });
  };
}
