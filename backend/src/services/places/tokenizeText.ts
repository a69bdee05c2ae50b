const CANONICAL_TERMS = new Map([
  ['cantt', 'cantonment'],
  ['center', 'centre'],
  ['extn', 'extension'],
  ['intl', 'international'],
  ['jn', 'junction'],
  ['jct', 'junction'],
  ['mandir', 'temple'],
  ['mt', 'mount'],
  ['ngr', 'nagar'],
  ['rd', 'road'],
  ['rly', 'railway'],
  ['sec', 'sector'],
  ['shree', 'sri'],
  ['shri', 'sri'],
  ['stn', 'station'],
]);

/** Removes the accents of Latin letters, and keeps the vowel signs of Indian scripts. */
export const removeAccents = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');

/** Splits a name or a query into terms, so that "M. G. Rd" and "mg road" are the same. */
export function tokenizeText(text: string): string[] {
  const words =
    removeAccents(text)
      .toLowerCase()
      .replace(/['’\p{Cf}]/gu, '')
      .match(/\p{L}[\p{L}\p{M}]*|\d+(?:st|nd|rd|th)\b|\d+/gu) ?? [];
  return words
    .join(' ')
    .replace(/(?<=\b[a-z]) (?=[a-z]\b)/g, '')
    .split(' ')
    .filter((word) => word !== '')
    .map((word) => CANONICAL_TERMS.get(word) ?? word);
}
