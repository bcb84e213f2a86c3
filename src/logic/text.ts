const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Returns the key under which two names are the same, ignoring case and repeated whitespace. */
export function getNameKey(name: string): string {
  // Upper-casing first maps "ß" to "ss" and both lower-case sigmas to one.
  return collapseWhitespace(name.normalize('NFKC')).toUpperCase().toLowerCase();
}

/** Removes case, accents and the typographic quotes that the iOS keyboard substitutes. */
export function foldSearchText(text: string): string {
  return getNameKey(text)
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes NUL, at which SQLite truncates text, and lone surrogates, which UTF-8 cannot encode. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g, (match) =>
    match.length === 2 ? match : '',
  );
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Orders by code unit, which matches SQLite's default collation for ASCII text. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
