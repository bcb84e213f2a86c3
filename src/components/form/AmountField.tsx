import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { useLayoutWidths } from '../layout/AppFrame';
import { AmountInput } from './AmountInput';
import { FieldRow } from './FieldRow';
import type { FieldProps } from './useForm';

const MIN_INPUT_WIDTH = 88;

interface AmountFieldProps extends FieldProps<string> {
  label: string;
  autoFocus?: boolean;
  children?: ReactNode;
}

export function AmountField({
  label,
  value,
  onChange,
  errorMessage,
  autoFocus,
  children,
}: AmountFieldProps): ReactElement {
  const { translate } = useLocalizer();
  const { estimateTextWidth, selectFittingVariant } = useTextMetrics();
  const { cardContentWidth } = useLayoutWidths();
  // A placeholder of 0 would look like a value, because 0 is a valid amount.
  const placeholder = translate('form.amountPlaceholder');
  const variant =
    value === ''
      ? 'body'
      : selectFittingVariant(value, ['figure', 'title'], cardContentWidth - SPACING.sm);
  const textWidth = estimateTextWidth(value || placeholder, variant);
  const width = Math.max(MIN_INPUT_WIDTH, textWidth + SPACING.sm);
  const input = (
    <AmountInput
      label={label}
      variant={variant}
      value={value}
      onChangeText={onChange}
      placeholder={placeholder}
      autoFocus={autoFocus}
      style={[styles.input, { width }]}
    />
  );
  return (
    <FieldRow label={label} control={input} errorMessage={errorMessage}>
      {children}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, textAlign: 'right' },
});
