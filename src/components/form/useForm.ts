import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useLocalizer } from '@/i18n/LocalizerContext';
import type { InputError } from '@/logic/input/inputError';

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  errorMessage?: string;
}

interface Form<Values> {
  values: Values;
  isDirty: boolean;
  setValues: (changes: Partial<Values>) => void;
  /** `error` is hidden while the field is empty and has never been changed. */
  getFieldProps: <Name extends keyof Values>(
    name: Name,
    error?: InputError,
  ) => FieldProps<Values[Name]>;
}

/** Only the first render's `defaultValues` are used. */
export function useForm<Values extends object>(defaultValues: Values): Form<Values> {
  const { formatInputError } = useLocalizer();
  const [initialValues] = useState(defaultValues);
  const [changedValues, setChangedValues] = useState<Partial<Values>>({});
  const values: Values = { ...initialValues, ...changedValues };

  function getFieldProps<Name extends keyof Values>(
    name: Name,
    error?: InputError,
  ): FieldProps<Values[Name]> {
    const isUntouched = values[name] === '' && !(name in changedValues);
    return {
      value: values[name],
      onChange: (value) => setChangedValues((current) => ({ ...current, [name]: value })),
      errorMessage: isUntouched ? undefined : formatInputError(error),
    };
  }

  return {
    values,
    isDirty: !shallow(values, initialValues),
    setValues: (changes) => setChangedValues((current) => ({ ...current, ...changes })),
    getFieldProps,
  };
}
