import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { AmountField } from '@/components/form/AmountField';
import { StepperField } from '@/components/form/StepperField';
import { useForm } from '@/components/form/useForm';
import { KeyboardScrollView, Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getTrailingRange, isValidDate, type DateRange } from '@/logic/dates';
import { parseAmount, parseQuantity, QUANTITY_RULE } from '@/logic/input/numbers';
import { calculateCostPerDonut, DEFAULT_COST_DAY_COUNT } from '@/logic/pricing';
import { useSummary } from '@/state/queryHooks';
import { useToday } from '@/state/useToday';

import { COST_MODES, CostResult, type CostMode } from './CostResult';
import { RecordedCostCard, ShortRangeNotice } from './RecordedCost';
import { TargetMarginCard } from './TargetMarginCard';

/** Keeps the suggested price visible above the keyboard while the margin is typed. */
const FOCUSED_INPUT_MARGIN = 150;

function useInitialRange(): DateRange {
  const { start = '', end = '' } = useLocalSearchParams<{ start?: string; end?: string }>();
  const today = useToday();
  return isValidDate(start) && isValidDate(end) && start <= end
    ? { start, end }
    : getTrailingRange(today, DEFAULT_COST_DAY_COUNT);
}

export function CostScreen(): ReactElement {
  const { translate, moneyFormat, language } = useLocalizer();
  const initialRange = useInitialRange();
  const [mode, setMode] = useState<CostMode>('records');
  const [dateRange, setDateRange] = useState(initialRange);
  const summary = useSummary(dateRange);

  const { values, getFieldProps } = useForm({ productionCost: '', produced: '' });
  const productionCost = parseAmount(values.productionCost, moneyFormat);
  const produced = parseQuantity(values.produced, language);
  const manualCostPerDonut =
    productionCost.ok && produced.ok
      ? calculateCostPerDonut(productionCost.value, produced.value)
      : null;
  const costPerDonut = mode === 'records' ? summary.costPerDonut : manualCostPerDonut;

  return (
    <Screen>
      <ScreenHeader title={translate('cost.title')} hasBackButton />
      <KeyboardScrollView focusedInputMargin={FOCUSED_INPUT_MARGIN} hasBottomInset>
        <Card>
          <SegmentedControl
            label={translate('cost.mode')}
            options={COST_MODES}
            getOptionLabel={(option) => translate(`cost.mode.${option}`)}
            value={mode}
            onChange={setMode}
          />
          <CostResult
            mode={mode}
            costPerDonut={costPerDonut}
            avgPrice={summary.avgPrice}
            dateRange={dateRange}
          />
        </Card>
        {mode === 'records' ? (
          <RecordedCostCard dateRange={dateRange} summary={summary} onChangeRange={setDateRange} />
        ) : (
          <CardList>
            <AmountField
              label={translate('cost.productionCost')}
              {...getFieldProps('productionCost', productionCost.error)}
            />
            <StepperField
              label={translate('figure.produced')}
              rule={QUANTITY_RULE}
              {...getFieldProps('produced', produced.error)}
            />
          </CardList>
        )}
        <TargetMarginCard costPerDonut={costPerDonut} />
        {mode === 'records' && <ShortRangeNotice dateRange={dateRange} summary={summary} />}
      </KeyboardScrollView>
    </Screen>
  );
}
