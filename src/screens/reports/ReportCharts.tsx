import type { ReactElement } from 'react';

import { BarMarks } from '@/components/charts/BarMarks';
import { DailyChart } from '@/components/charts/DailyChart';
import { LineMarks } from '@/components/charts/LineMarks';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { Period } from '@/logic/periods';
import { fillMissingDays, type DailyTotals } from '@/logic/summary';
import { useToday } from '@/state/useToday';
import { CHART_COLORS } from '@/theme/colors';

interface ReportChartsProps {
  period: Period;
  /** The days that have entries; at least one. */
  days: readonly DailyTotals[];
}

export function ReportCharts({ period, days }: ReportChartsProps): ReactElement {
  const { translate, formatInteger, formatAmountWithoutSymbol, moneyFormat } = useLocalizer();
  const today = useToday();

  const allDays = fillMissingDays(days, period);
  const dates = allDays.map((day) => day.date);
  const lastEntryDate = days[days.length - 1].date;
  // Lines stop here instead of falling to zero over days that have not come yet.
  const elapsedDays = allDays.filter(({ date }) => date <= today || date <= lastEntryDate);

  return (
    <>
      <DailyChart
        title={translate('reports.quantityChart')}
        dates={dates}
        defaultDate={lastEntryDate}
        Marks={BarMarks}
        formatValue={formatInteger}
        series={[
          {
            label: translate('figure.produced'),
            color: CHART_COLORS.produced,
            values: allDays.map((day) => day.produced),
          },
          {
            label: translate('figure.sold'),
            color: CHART_COLORS.sold,
            values: allDays.map((day) => day.sold),
          },
        ]}
      />
      <DailyChart
        title={translate('reports.moneyChart')}
        dates={dates}
        defaultDate={lastEntryDate}
        Marks={LineMarks}
        formatValue={formatAmountWithoutSymbol}
        axisUnit={10 ** moneyFormat.decimals}
        series={[
          {
            label: translate('figure.revenue'),
            color: CHART_COLORS.revenue,
            values: elapsedDays.map((day) => day.turnover),
          },
          {
            label: translate('figure.expenses'),
            color: CHART_COLORS.expense,
            values: elapsedDays.map((day) => day.expenses),
          },
        ]}
      />
    </>
  );
}
