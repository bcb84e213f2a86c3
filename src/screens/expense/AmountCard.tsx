import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountInput } from '@/components/form/AmountInput';
import { FieldError } from '@/components/form/FieldError';
import { HeroFieldCard } from '@/components/form/HeroFieldCard';
import type { FieldProps } from '@/components/form/useForm';
import { HERO_VARIANTS } from '@/components/HeroFigure';
import { useLayoutWidths } from '@/components/layout/AppFrame';
import { TextButton } from '@/components/TextButton';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { parseAmount } from '@/logic/input/numbers';
import { SPACING } from '@/theme/metrics';
import { useTextMetrics } from '@/theme/useTextMetrics';

interface AmountCardProps extends FieldProps<string> {
  autoFocus: boolean;
  onOpenReceipt: () => void;
}

export function AmountCard({
  value,
  onChange,
  errorMessage,
  autoFocus,
  onOpenReceipt,
}: AmountCardProps): ReactElement {
  const { translate, formatAmount, moneyFormat } = useLocalizer();
  const { selectFittingVariant } = useTextMetrics();
  const { cardContentWidth } = useLayoutWidths();

  // The input is formatted only on blur, so until then the caption shows the grouped digits.
  const label = translate('expense.amount');
  const amount = parseAmount(value, moneyFormat);
  const formattedValue = amount.ok ? formatAmount(amount.value) : value;

  return (
    <HeroFieldCard label={formattedValue === value ? label : `${label} · ${formattedValue}`}>
      <AmountInput
        label={label}
        variant={selectFittingVariant(value, HERO_VARIANTS, cardContentWidth - SPACING.sm)}
        color="expense"
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        style={styles.input}
      />
      <FieldError message={errorMessage} />
      <View style={styles.receiptButton}>
        <TextButton
          icon="calculator-outline"
          label={translate('receipt.title')}
          onPress={onOpenReceipt}
        />
      </View>
    </HeroFieldCard>
  );
}

const styles = StyleSheet.create({
  input: { width: '100%', textAlign: 'center' },
  receiptButton: { maxWidth: '100%', marginTop: -6, marginBottom: -10 },
});
