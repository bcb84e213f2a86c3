import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LegendRow } from '@/components/charts/LegendRow';
import { ProportionBar } from '@/components/charts/ProportionBar';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { calculateSharePct, sumBy } from '@/logic/arithmetic';
import { getCategoryById, getCategoryName, type ExpenseCategory } from '@/logic/categories';
import type { DateRange } from '@/logic/dates';
import type { CategoryTotal } from '@/logic/summary';
import { useChannelTotals } from '@/state/queryHooks';
import { CHART_COLORS, type Tone } from '@/theme/colors';

const CATEGORY_TONES: Tone[] = ['expense', 'produced', 'sold', 'remaining', 'revenue', 'profit'];
const CHANNEL_TONES: Tone[] = ['revenue', 'profit', 'remaining', 'produced', 'sold', 'expense'];

/** A seller who labels sales by buyer can have hundreds of labels in a month. */
const MAX_CHANNEL_ROW_COUNT = 8;

interface BreakdownRow {
  label: string;
  /** In minor units. */
  value: number;
}

interface BreakdownCardProps {
  title: string;
  rows: readonly BreakdownRow[];
  tones: readonly Tone[];
}

interface CategoryBreakdownProps {
  categoryTotals: readonly CategoryTotal[];
  categories: readonly ExpenseCategory[];
}

function BreakdownCard({ title, rows, tones }: BreakdownCardProps): ReactElement {
  const { formatAmount, formatPercent } = useLocalizer();
  const total = sumBy(rows, (row) => row.value);
  const segments = rows.map((row, index) => ({
    ...row,
    color: CHART_COLORS[tones[index % tones.length]],
  }));
  return (
    <Card>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <ProportionBar segments={segments} />
      {segments.map(({ label, value, color }, index) => (
        <LegendRow
          key={index}
          dotColor={color}
          label={label}
          share={total === 0 ? undefined : formatPercent(calculateSharePct(value, total))}
          value={formatAmount(value)}
        />
      ))}
    </Card>
  );
}

export function CategoryBreakdown({
  categoryTotals,
  categories,
}: CategoryBreakdownProps): ReactElement | null {
  const { translate, language } = useLocalizer();
  if (categoryTotals.length === 0) {
    return null;
  }
  const rows = categoryTotals.map(({ categoryId, amount }) => ({
    label: getCategoryName(getCategoryById(categories, categoryId), language),
    value: amount,
  }));
  return (
    <BreakdownCard title={translate('reports.byCategory')} rows={rows} tones={CATEGORY_TONES} />
  );
}

export function ChannelBreakdown({ dateRange }: { dateRange: DateRange }): ReactElement | null {
  const { translate } = useLocalizer();
  const channelTotals = useChannelTotals(dateRange);
  if (channelTotals.every(({ channel }) => channel === null)) {
    return null;
  }
  const rows = channelTotals.map(({ channel, turnover }) => ({
    label: channel ?? translate('reports.noChannel'),
    value: turnover,
  }));
  if (rows.length > MAX_CHANNEL_ROW_COUNT) {
    const smallestRows = rows.splice(MAX_CHANNEL_ROW_COUNT - 1);
    rows.push({
      label: translate('reports.otherChannels', { channelCount: smallestRows.length }),
      value: sumBy(smallestRows, (row) => row.value),
    });
  }
  return <BreakdownCard title={translate('reports.byChannel')} rows={rows} tones={CHANNEL_TONES} />;
}
