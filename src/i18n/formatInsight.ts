import { getCategoryById, getCategoryName, type ExpenseCategory } from '@/logic/categories';
import type { ComparisonBasis, Insight } from '@/logic/insights';

import type { Localizer } from './localizer';

function formatTurnoverChange(
  changePct: number,
  comparisonBasis: ComparisonBasis,
  { translate, formatPercent }: Localizer,
): string {
  const basis = translate(`insight.basis.${comparisonBasis}`);
  if (changePct === 0) {
    return translate('insight.turnoverUnchanged', { basis });
  }
  const percent = formatPercent(Math.abs(changePct));
  return translate(changePct > 0 ? 'insight.turnoverUp' : 'insight.turnoverDown', {
    percent,
    basis,
  });
}

export function formatInsight(
  insight: Insight,
  categories: readonly ExpenseCategory[],
  localizer: Localizer,
): string {
  const { translate, formatAmount, formatDate, formatPercent, language } = localizer;
  switch (insight.kind) {
    case 'unsold':
      return translate(insight.includesToday ? 'insight.unsoldSoFar' : 'insight.unsold', {
        percent: formatPercent(insight.unsoldPct),
      });
    case 'loss':
      return translate('insight.loss');
    case 'bestDay':
      return translate('insight.bestDay', {
        day: formatDate(insight.date),
        amount: formatAmount(insight.turnover),
      });
    case 'largestExpense':
      return translate('insight.largestExpense', {
        category: getCategoryName(getCategoryById(categories, insight.categoryId), language),
        percent: formatPercent(insight.sharePct),
      });
    case 'turnoverChange':
      return formatTurnoverChange(insight.changePct, insight.basis, localizer);
    case 'turnoverAmounts':
      return translate('insight.turnoverAmounts', {
        amount: formatAmount(insight.turnover),
        previousAmount: formatAmount(insight.previousTurnover),
        basis: translate(`insight.basis.${insight.basis}`),
      });
  }
}
