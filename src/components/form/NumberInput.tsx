import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { useLocalizer } from '@/i18n/LocalizerContext';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';

export interface NumberInputProps extends AppTextInputProps {
  value: string;
}

/** An input with a number pad. Focus selects its text, so that typing replaces the value. */
export function NumberInput(inputProps: NumberInputProps): ReactElement {
  const { translate } = useLocalizer();
  const inputRef = useRef<TextInput>(null);

  // selectTextOnFocus is not used. Android defers it to the input's next layout, which selects
  // digits that are being typed when the input grows, and iOS ignores it after autoFocus.
  function selectText(): void {
    inputRef.current?.setSelection(0, inputProps.value.length);
  }

  return (
    <AppTextInput
      ref={inputRef}
      keyboardType="number-pad"
      onFocus={selectText}
      // Without a label, iOS adds an English Done key, and only after a later update.
      inputAccessoryViewButtonLabel={translate('action.done')}
      {...inputProps}
    />
  );
}
