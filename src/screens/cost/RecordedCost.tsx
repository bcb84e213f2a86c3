import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { Chip, ChipGroup } from '@/components/Chip';
import { usePickDateRange } from '@/components/date/usePickDateRange';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Notice } from '@/components/Notice';
import { ValueRow } from '@/components/ValueRow';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getTrailingRange, isSameRange, type DateRange } from '@/logic/dates';
import { DEFAULT_COST_DAY_COUNT, isShortCostRange } from '@/logic/pricing';
import type { PeriodSummary } from '@/logic/summary';
import { useToday } from '@/state/useToday';

const PRESET_DAY_COUNTS = [1, 7, DEFAULT_COST_DAY_COUNT];

interface RecordedCostProps {
  dateRange: DateRange;
  summary: PeriodSummary;
}

export function RecordedCostCard({
  dateRange,
  summary,
  onChangeRange,
}: RecordedCostProps & { onChangeRange: (dateRange: DateRange) => void }): ReactElement {
  const { translate, formatAmount, formatDateRange, formatInteger } = useLocalizer();
  const today = useToday();
  const pickDateRange = usePickDateRange();
  const selectedDayCount = PRESET_DAY_COUNTS.find((dayCount) =>
    isSameRange(getTrailingRange(today, dayCount), dateRange),
  );
  const customLabel = selectedDayCount === undefined ? formatDateRange(dateRange) : undefined;

  async function pickCustomRange(): Promise<void> {
    const pickedRange = await pickDateRange({
      title: translate('date.chooseRange'),
      confirmLabel: translate('date.applyRange'),
      today,
      initialRange: dateRange,
    });
    if (pickedRange) {
      onChangeRange(pickedRange);
    }
  }

  return (
    <CardList>
      <ChipGroup aria-label={translate('period.label')} style={layoutStyles.listRow}>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={
              dayCount === 1 ? translate('date.today') : translate('date.dayCount', { dayCount })
            }
            isSelected={dayCount === selectedDayCount}
            onPress={() => onChangeRange(getTrailingRange(today, dayCount))}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={customLabel}
          accessibilityLabel={customLabel ?? translate('date.chooseRange')}
          isSelected={customLabel !== undefined}
          onPress={pickCustomRange}
        />
      </ChipGroup>
      <ValueRow
        label={translate('cost.productionCost')}
        value={formatAmount(summary.productionCost)}
      />
      <ValueRow label={translate('figure.produced')} value={formatInteger(summary.produced)} />
    </CardList>
  );
}

export function ShortRangeNotice({ dateRange, summary }: RecordedCostProps): ReactElement | null {
  const { translate } = useLocalizer();
  const today = useToday();
  if (!summary.costPerDonut || !isShortCostRange(dateRange, today)) {
    return null;
  }
  return (
    <Notice
      kind="warning"
      message={translate('cost.shortRange', { dayCount: DEFAULT_COST_DAY_COUNT })}
    />
  );
}
