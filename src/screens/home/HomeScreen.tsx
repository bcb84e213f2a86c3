import type { ReactElement } from 'react';

import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { InsightList } from '@/components/summary/InsightList';
import { PeriodBar } from '@/components/summary/PeriodBar';
import { OversellNotice } from '@/components/summary/StockSummary';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getTrailingRange } from '@/logic/dates';
import { DEFAULT_COST_DAY_COUNT } from '@/logic/pricing';
import { useCategories, useHasAnyEntry, usePeriodReport, useSummary } from '@/state/queryHooks';
import { useSelectedDate } from '@/state/useSelectedDate';
import { useToday } from '@/state/useToday';

import { CostPerDonutLink } from '../common/CostPerDonutLink';
import { BackupReminder } from './BackupReminder';
import { DayFigures } from './DayFigures';
import { EmptyDay } from './EmptyDay';
import { QuickAddBar } from './QuickAddBar';
import { SellAgainSection } from './SellAgainSection';

const MAX_INSIGHT_COUNT = 3;

function RecentCostLink(): ReactElement {
  const { translate } = useLocalizer();
  const dateRange = getTrailingRange(useToday(), DEFAULT_COST_DAY_COUNT);
  const { costPerDonut } = useSummary(dateRange);
  return (
    <CostPerDonutLink
      dateRange={dateRange}
      costPerDonut={costPerDonut}
      subtitle={translate('date.lastDays', { dayCount: DEFAULT_COST_DAY_COUNT })}
    />
  );
}

export function HomeScreen(): ReactElement {
  const today = useToday();
  const [date, selectDate] = useSelectedDate();
  const report = usePeriodReport('day', date);
  const { days, summary, insights } = report;
  const categories = useCategories();
  const hasAnyEntry = useHasAnyEntry();

  return (
    <Screen>
      <PeriodBar selectedDate={date} periods={report} onSelectDate={selectDate} />
      <ScreenScrollView>
        {days.length > 0 ? (
          <DayFigures summary={summary} />
        ) : (
          <EmptyDay
            date={date}
            today={today}
            isFirstLaunch={!hasAnyEntry}
            onShowToday={() => selectDate(today)}
          />
        )}
        {date === today && <SellAgainSection today={today} />}
        {/* Below the tiles, so that a tap which oversells does not move them. */}
        <OversellNotice summary={summary} />
        {days.length > 0 && insights.length > 0 && (
          <InsightList insights={insights.slice(0, MAX_INSIGHT_COUNT)} categories={categories} />
        )}
        {hasAnyEntry && <RecentCostLink />}
        <BackupReminder today={today} />
      </ScreenScrollView>
      <QuickAddBar date={date} />
    </Screen>
  );
}
