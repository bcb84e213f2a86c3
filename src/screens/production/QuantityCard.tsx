import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import { FieldError } from '@/components/form/FieldError';
import { HeroFieldCard } from '@/components/form/HeroFieldCard';
import { Stepper } from '@/components/form/Stepper';
import type { FieldProps } from '@/components/form/useForm';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { QUANTITY_RULE } from '@/logic/input/numbers';
import { SPACING } from '@/theme/metrics';

interface QuantityCardProps extends FieldProps<string> {
  suggestions: readonly number[];
  autoFocus: boolean;
}

export function QuantityCard({
  suggestions,
  autoFocus,
  ...field
}: QuantityCardProps): ReactElement {
  const { translate, formatInteger } = useLocalizer();
  const label = translate('form.quantity');
  return (
    <HeroFieldCard label={label}>
      <Stepper label={label} rule={QUANTITY_RULE} size="large" autoFocus={autoFocus} {...field} />
      <FieldError message={field.errorMessage} />
      {suggestions.length > 0 && (
        <ChipGroup style={styles.suggestions}>
          {suggestions.map((quantity) => (
            <Chip
              key={quantity}
              label={formatInteger(quantity)}
              isSelected={String(quantity) === field.value}
              onPress={() => field.onChange(String(quantity))}
            />
          ))}
        </ChipGroup>
      )}
    </HeroFieldCard>
  );
}

const styles = StyleSheet.create({
  suggestions: { alignSelf: 'stretch', justifyContent: 'center', marginBottom: -SPACING.xs },
});
