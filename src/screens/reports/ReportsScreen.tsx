import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { InsightList } from '@/components/summary/InsightList';
import { PeriodBar } from '@/components/summary/PeriodBar';
import { OversellNotice, StockTiles } from '@/components/summary/StockSummary';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { isDateInRange } from '@/logic/dates';
import { PERIOD_UNITS, type PeriodUnit } from '@/logic/periods';
import type { PeriodReport } from '@/state/queries';
import { useCategories, usePeriodReport } from '@/state/queryHooks';
import { useSelectedDate } from '@/state/useSelectedDate';
import { useToday } from '@/state/useToday';
import { SPACING } from '@/theme/metrics';

import { CostPerDonutLink } from '../common/CostPerDonutLink';
import { CategoryBreakdown, ChannelBreakdown } from './Breakdowns';
import { ReportCharts } from './ReportCharts';
import { ShareReportButton } from './ShareReportButton';
import { TotalsCard } from './TotalsCard';

function ReportContent({ report }: { report: PeriodReport }): ReactElement {
  const { translate } = useLocalizer();
  const categories = useCategories();
  const { period, days, summary, categoryTotals, insights } = report;
  return (
    <>
      <TotalsCard summary={summary} />
      <StockTiles summary={summary} />
      <OversellNotice summary={summary} />
      <ReportCharts period={period} days={days} />
      <CategoryBreakdown categoryTotals={categoryTotals} categories={categories} />
      <ChannelBreakdown dateRange={period} />
      {insights.length > 0 && (
        <Section title={translate('reports.insights')}>
          <InsightList insights={insights} categories={categories} />
        </Section>
      )}
    </>
  );
}

export function ReportsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [date, selectDate] = useSelectedDate();
  const report = usePeriodReport(unit, date);
  const { period, days, summary } = report;

  // The current period in one unit leads to the current period in another.
  function changeUnit(nextUnit: PeriodUnit): void {
    setUnit(nextUnit);
    if (isDateInRange(today, period)) {
      selectDate(today);
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={translate('tab.reports')}
        action={days.length > 0 && <ShareReportButton period={period} summary={summary} />}
      />
      <View style={styles.unitControl}>
        <SegmentedControl
          label={translate('period.label')}
          container="screen"
          options={PERIOD_UNITS}
          getOptionLabel={(option) => translate(`period.${option}`)}
          value={unit}
          onChange={changeUnit}
        />
      </View>
      <PeriodBar selectedDate={date} periods={report} onSelectDate={selectDate} />
      <ScreenScrollView>
        {days.length > 0 ? (
          <ReportContent report={report} />
        ) : (
          <EmptyState title={translate('reports.empty')} message={translate('reports.emptyHint')} />
        )}
        <CostPerDonutLink dateRange={period} costPerDonut={summary.costPerDonut} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  unitControl: { paddingHorizontal: SPACING.lg },
});
