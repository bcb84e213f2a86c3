import { parseCurrencySymbol, parseLabel, parseNote, validateEntryDate } from './fields';

describe('validateEntryDate', () => {
  it('accepts tomorrow', () => {
    expect(validateEntryDate('2027-01-01', '2026-12-31').ok).toBe(true);
  });

  it.each([
    ['2027-01-02', 'dateTooFarAhead'],
    ['1899-12-31', 'dateInvalid'],
  ])('refuses %s as %s', (date, expectedError) => {
    expect(validateEntryDate(date, '2026-12-31').error).toBe(expectedError);
  });
});

describe.each([
  ['parseLabel', parseLabel, 40],
  ['parseNote', parseNote, 200],
])('%s', (_name, parseText, maxLength) => {
  it('trims text', () => {
    expect(parseText('  Stall \n').value).toBe('Stall');
  });

  it('returns null for blank text', () => {
    expect(parseText(' \t').value).toBeNull();
  });

  it('counts an emoji as one character', () => {
    expect(parseText('🍩'.repeat(maxLength)).ok).toBe(true);
  });

  it('refuses text above the limit', () => {
    expect(parseText('a'.repeat(maxLength + 1)).error).toMatch(/TooLong$/);
  });

  it('removes NUL and lone surrogates', () => {
    expect(parseText('a\0b\ud83c').value).toBe('ab');
  });
});

describe('parseCurrencySymbol', () => {
  it.each([
    [' ', 'symbolRequired'],
    ['123456789', 'symbolTooLong'],
    ['R1', 'symbolResemblesNumber'],
    ['.', 'symbolResemblesNumber'],
  ])('refuses "%s" as %s', (text, expectedError) => {
    expect(parseCurrencySymbol(text).error).toBe(expectedError);
  });
});
