import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { useLocalizer } from '@/i18n/LocalizerContext';
import { getNameKey } from '@/logic/text';
import { SPACING } from '@/theme/metrics';
import { useTextMetrics } from '@/theme/useTextMetrics';

import { Chip, ChipGroup } from '../Chip';
import { useLayoutWidths } from '../layout/AppFrame';
import { AppTextInput } from './AppTextInput';
import { FieldRow } from './FieldRow';
import type { FieldProps } from './useForm';

interface TextFieldProps
  extends FieldProps<string>, Pick<TextInputProps, 'autoFocus' | 'autoCapitalize' | 'autoCorrect'> {
  label: string;
  /** Defaults to "Optional". */
  placeholder?: string;
  /** Shown as chips. Tapping the selected one clears the field. */
  suggestions?: readonly string[];
}

/** The input sits beside its label, and moves under it and wraps when the text outgrows that space. */
export function TextField({
  label,
  value,
  onChange,
  errorMessage,
  placeholder,
  suggestions = [],
  ...inputProps
}: TextFieldProps): ReactElement {
  const { translate } = useLocalizer();
  const { estimateTextWidth } = useTextMetrics();
  const { cardContentWidth } = useLayoutWidths();

  const placeholderText = placeholder ?? translate('form.optional');
  const rowWidth =
    estimateTextWidth(label, 'body') +
    SPACING.xl +
    estimateTextWidth(value || placeholderText, 'rowTitle');
  const selectedSuggestion = suggestions.find(
    (suggestion) => getNameKey(suggestion) === getNameKey(value),
  );

  const input = (
    <AppTextInput
      label={label}
      variant={value === '' ? 'body' : 'rowTitle'}
      value={value}
      onChangeText={onChange}
      placeholder={placeholderText}
      multiline
      scrollEnabled={false}
      submitBehavior="blurAndSubmit"
      style={[styles.input, rowWidth <= cardContentWidth ? styles.besideLabel : styles.underLabel]}
      {...inputProps}
    />
  );
  return (
    <FieldRow label={label} control={input} errorMessage={errorMessage}>
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === selectedSuggestion}
              onPress={() => onChange(suggestion === selectedSuggestion ? '' : suggestion)}
            />
          ))}
        </ChipGroup>
      )}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: 11, paddingBottom: 11 },
  besideLabel: { flex: 1, textAlign: 'right' },
  underLabel: { width: '100%', textAlign: 'left' },
});
