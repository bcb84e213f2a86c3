import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { DateString } from '@/logic/dates';
import { useWeekdayAverage } from '@/state/queryHooks';

export function WeekdayAverageNotice({ date }: { date: DateString }): ReactElement | null {
  const { translate, formatDatePattern } = useLocalizer();
  const average = useWeekdayAverage(date);
  if (!average) {
    return null;
  }
  const message = translate('production.weekdayAverage', {
    dayCount: average.dayCount,
    weekday: formatDatePattern(date, 'dddd'),
    donuts: translate('figure.donuts', { count: average.averageSold }),
  });
  return <Notice kind="tip" message={message} />;
}
