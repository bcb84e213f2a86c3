import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/i18n/LocalizerContext';
import { stepInteger, type IntegerRule } from '@/logic/input/numbers';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { HERO_VARIANTS } from '../HeroFigure';
import { IconButton } from '../IconButton';
import { useLayoutWidths } from '../layout/AppFrame';
import { NumberInput } from './NumberInput';
import type { FieldProps } from './useForm';

const SIZES = {
  regular: { variants: ['figure', 'title'], minInputWidth: 56, padding: 0 },
  large: { variants: HERO_VARIANTS, minInputWidth: 112, padding: SPACING.sm },
} as const;

interface StepperProps extends FieldProps<string> {
  label: string;
  rule: IntegerRule;
  step?: number;
  size?: keyof typeof SIZES;
  /** A unit that follows a stepped value and serves as the placeholder. */
  suffix?: string;
  autoFocus?: boolean;
}

/** An integer input between a minus and a plus button. The caller displays `errorMessage`. */
export function Stepper({
  label,
  value,
  onChange,
  errorMessage,
  rule,
  step = 1,
  size = 'regular',
  suffix = '',
  autoFocus,
}: StepperProps): ReactElement {
  const { colors, tints } = useTheme();
  const { translate, language } = useLocalizer();
  const { estimateTextWidth, selectFittingVariant } = useTextMetrics();
  const { cardContentWidth } = useLayoutWidths();

  const { variants, minInputWidth, padding } = SIZES[size];
  const variant = selectFittingVariant(
    value,
    variants,
    cardContentWidth - 2 * (MIN_TOUCH_SIZE + padding) - SPACING.sm,
  );
  const textWidth = estimateTextWidth(value, variant);
  const width = Math.max(minInputWidth, textWidth + SPACING.sm);
  const isInvalid = errorMessage !== undefined;

  function changeBy(delta: number): void {
    onChange(`${stepInteger(value, delta, rule, language)}${suffix}`);
  }

  return (
    <View
      style={[
        styles.stepper,
        { padding, backgroundColor: isInvalid ? tints.expense : colors.fill },
      ]}
    >
      <IconButton
        icon="remove"
        color="text"
        label={translate('form.decrease', { field: label })}
        onPress={() => changeBy(-step)}
      />
      <NumberInput
        label={label}
        variant={variant}
        color={isInvalid ? 'expense' : 'text'}
        value={value}
        onChangeText={onChange}
        placeholder={suffix || '0'}
        autoFocus={autoFocus}
        style={[styles.input, { width }]}
      />
      <IconButton
        icon="add"
        color="text"
        label={translate('form.increase', { field: label })}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
  },
  input: { flexShrink: 1, textAlign: 'center' },
});
