import { addDays, isValidDate, type DateString } from '../dates';
import { MAX_CURRENCY_SYMBOL_LENGTH, MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { createFailure, createSuccess } from '../result';
import { collapseWhitespace, countCodePoints, removeUnstorableCharacters } from '../text';
import type { InputResult } from './inputError';

export function validateEntryDate(date: DateString, today: DateString): InputResult<DateString> {
  if (date > addDays(today, 1)) {
    return createFailure('dateTooFarAhead');
  }
  return isValidDate(date) ? createSuccess(date) : createFailure('dateInvalid');
}

/** Returns single-line text, or null when `text` is blank. */
export function parseLabel(text: string): InputResult<string | null> {
  const label = collapseWhitespace(removeUnstorableCharacters(text));
  return countCodePoints(label) > MAX_LABEL_LENGTH
    ? createFailure('labelTooLong')
    : createSuccess(label || null);
}

/** Returns trimmed text with its line breaks, or null when `text` is blank. */
export function parseNote(text: string): InputResult<string | null> {
  const note = removeUnstorableCharacters(text).trim();
  return countCodePoints(note) > MAX_NOTE_LENGTH
    ? createFailure('noteTooLong')
    : createSuccess(note || null);
}

export function parseCategoryName(text: string): InputResult<string> {
  const label = parseLabel(text);
  if (!label.ok) {
    return label;
  }
  return label.value === null ? createFailure('nameRequired') : createSuccess(label.value);
}

export function parseCurrencySymbol(text: string): InputResult<string> {
  const symbol = collapseWhitespace(removeUnstorableCharacters(text));
  if (symbol === '') {
    return createFailure('symbolRequired');
  }
  if (countCodePoints(symbol) > MAX_CURRENCY_SYMBOL_LENGTH) {
    return createFailure('symbolTooLong');
  }
  // Such a symbol could not be told apart from the amount that follows it.
  const resemblesNumber = /\d|^[-−–.,]/.test(symbol.normalize('NFKC'));
  return resemblesNumber ? createFailure('symbolResemblesNumber') : createSuccess(symbol);
}
