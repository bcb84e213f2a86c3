import type { Period } from '@/logic/periods';
import type { PeriodSummary } from '@/logic/summary';

import { NO_VALUE } from './figureFormatter';
import type { Localizer } from './localizer';

/** Always has the year and never "Today", because the text is read later. */
function formatAbsolutePeriod(
  { unit, start, end }: Period,
  { formatDatePattern }: Localizer,
): string {
  switch (unit) {
    case 'day':
      return formatDatePattern(start, 'dddd D MMMM YYYY');
    case 'week':
      return [start, end].map((date) => formatDatePattern(date, 'D MMM YYYY')).join(' – ');
    case 'month':
      return formatDatePattern(start, 'MMMM YYYY');
  }
}

/** Returns the figures of a period as plain text for a chat message. */
export function formatReportText(
  period: Period,
  summary: PeriodSummary,
  localizer: Localizer,
): string {
  const { translate, formatAmount, formatInteger, formatPercent, getResultLabel } = localizer;
  const { result, marginPct, oversoldDayCount } = summary;
  const lines = [
    `${translate('about.appName')}: ${formatAbsolutePeriod(period, localizer)}`,
    '',
    `${translate('figure.turnover')}: ${formatAmount(summary.turnover)}`,
    `${translate('figure.expenses')}: ${formatAmount(summary.expenses)}`,
    `${getResultLabel(result)}: ${formatAmount(result)}`,
    `${translate('figure.margin')}: ${marginPct === null ? NO_VALUE : formatPercent(marginPct, 1)}`,
    '',
    `${translate('figure.produced')}: ${formatInteger(summary.produced)}`,
    `${translate('figure.sold')}: ${formatInteger(summary.sold)}`,
    `${translate('figure.remaining')}: ${formatInteger(summary.remaining)}`,
  ];
  if (oversoldDayCount > 0) {
    lines.push(translate('figure.oversold', { count: oversoldDayCount }));
  }
  return lines.join('\n');
}
