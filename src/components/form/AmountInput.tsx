import type { ReactElement } from 'react';

import { useLocalizer } from '@/i18n/LocalizerContext';
import { parseAmount } from '@/logic/input/numbers';

import { NumberInput, type NumberInputProps } from './NumberInput';

interface AmountInputProps extends NumberInputProps {
  onChangeText: (text: string) => void;
}

export function AmountInput({
  value,
  onChangeText,
  ...inputProps
}: AmountInputProps): ReactElement {
  const { moneyFormat, formatAmount } = useLocalizer();

  // Formatting waits for blur, because rewriting a focused input moves its caret.
  function formatValue(): void {
    const amount = parseAmount(value, moneyFormat);
    if (amount.ok && formatAmount(amount.value) !== value) {
      onChangeText(formatAmount(amount.value));
    }
  }

  return (
    <NumberInput
      value={value}
      onChangeText={onChangeText}
      onBlur={formatValue}
      placeholder={formatAmount(0)}
      keyboardType={moneyFormat.decimals === 0 ? 'number-pad' : 'decimal-pad'}
      {...inputProps}
    />
  );
}
