import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { FieldRow } from './FieldRow';
import { Stepper } from './Stepper';

interface StepperFieldProps extends ComponentProps<typeof Stepper> {
  hint?: string;
  children?: ReactNode;
}

export function StepperField({ hint, children, ...stepperProps }: StepperFieldProps): ReactElement {
  return (
    <FieldRow
      label={stepperProps.label}
      hint={hint}
      control={<Stepper {...stepperProps} />}
      errorMessage={stepperProps.errorMessage}
    >
      {children}
    </FieldRow>
  );
}
