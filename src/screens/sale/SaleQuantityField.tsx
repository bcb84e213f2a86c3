import type { ReactElement } from 'react';

import { StepperField } from '@/components/form/StepperField';
import type { FieldProps } from '@/components/form/useForm';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { QUANTITY_RULE } from '@/logic/input/numbers';
import type { DayStock } from '@/logic/stock';
import { calculateRemaining } from '@/logic/summary';

interface SaleQuantityFieldProps extends FieldProps<string> {
  stock: DayStock;
  isToday: boolean;
  autoFocus: boolean;
}

export function SaleQuantityField({
  stock,
  isToday,
  ...fieldProps
}: SaleQuantityFieldProps): ReactElement {
  const { translate } = useLocalizer();
  const remainingKey = isToday ? 'sale.remainingToday' : 'sale.remainingOnDay';
  const hint =
    stock.produced === 0
      ? translate('sale.noProduction')
      : translate(remainingKey, { remaining: calculateRemaining(stock) });
  return (
    <StepperField
      label={translate('form.quantity')}
      hint={hint}
      rule={QUANTITY_RULE}
      {...fieldProps}
    />
  );
}
