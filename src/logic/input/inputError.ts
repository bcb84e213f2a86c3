import type { Result } from '../result';

export type InputError =
  | 'amountRequired'
  | 'amountNegative'
  | 'amountTooLarge'
  | 'notANumber'
  | 'misplacedSeparator'
  | 'currencyHasNoDecimals'
  | 'tooManyDecimals'
  | 'notAWholeNumber'
  | 'quantityOutOfRange'
  | 'marginOutOfRange'
  | 'dateInvalid'
  | 'dateTooFarAhead'
  | 'labelTooLong'
  | 'noteTooLong'
  | 'nameRequired'
  | 'symbolRequired'
  | 'symbolTooLong'
  | 'symbolResemblesNumber';

export type InputResult<Value> = Result<Value, InputError>;
