import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { AmountField } from '@/components/form/AmountField';
import type { FieldProps } from '@/components/form/useForm';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getEnteredPrice, PRICE_MODES, type PriceMode, type SalePricing } from '@/logic/entries';
import { parseAmount } from '@/logic/input/numbers';
import { SPACING } from '@/theme/metrics';

interface PriceFieldProps extends FieldProps<string> {
  priceMode: PriceMode;
  /** Undefined until the quantity and the price are valid. */
  pricing: SalePricing | undefined;
  /** Prices for `priceMode`, in minor units. */
  suggestions: readonly number[];
  onChangeMode: (priceMode: PriceMode, priceText: string) => void;
}

export function PriceField({
  priceMode,
  pricing,
  suggestions,
  onChangeMode,
  value,
  onChange,
  errorMessage,
}: PriceFieldProps): ReactElement {
  const { translate, formatAmount, formatAmountWithoutSymbol, moneyFormat } = useLocalizer();
  const [isTyped, setIsTyped] = useState(false);
  // Restored on switching back, because converting through a rounded unit price changes a total.
  const [textBeforeSwitch, setTextBeforeSwitch] = useState<string | null>(null);
  const { value: price } = parseAmount(value, moneyFormat);

  // A typed price is kept, because the seller may have typed it before choosing its mode. Any other
  // price belongs to the old mode, so it is converted, or cleared while the quantity is unknown.
  function changeMode(nextMode: PriceMode): void {
    const convertedText = pricing
      ? formatAmount(getEnteredPrice({ ...pricing, priceMode: nextMode }))
      : '';
    onChangeMode(nextMode, isTyped ? value : (textBeforeSwitch ?? convertedText));
    setTextBeforeSwitch(textBeforeSwitch === null ? value : null);
  }

  function changeText(text: string): void {
    setIsTyped(true);
    onChange(text);
  }

  function selectSuggestion(suggestion: number): void {
    setIsTyped(false);
    setTextBeforeSwitch(null);
    onChange(formatAmount(suggestion));
  }

  return (
    <View style={styles.field}>
      <SegmentedControl
        label={translate('sale.priceMode')}
        options={PRICE_MODES}
        getOptionLabel={(mode) => translate(`priceMode.${mode}`)}
        value={priceMode}
        onChange={changeMode}
      />
      <AmountField
        label={translate(`sale.price.${priceMode}`)}
        value={value}
        onChange={changeText}
        errorMessage={errorMessage}
      >
        {suggestions.length > 0 && (
          <ChipGroup>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                label={formatAmountWithoutSymbol(suggestion)}
                isSelected={suggestion === price}
                onPress={() => selectSuggestion(suggestion)}
              />
            ))}
          </ChipGroup>
        )}
      </AmountField>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: SPACING.md },
});
