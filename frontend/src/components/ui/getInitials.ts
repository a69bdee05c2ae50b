const LETTER = /\p{L}/u;
const LATIN_LETTER = /[A-Za-z\u00C0-\u024F]/;

/** Returns up to two initials, or one for other scripts, where two letters would read as a word. */
export function getInitials(name: string): string {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(LETTER) ?? []);
  const [firstLetter = ''] = letters;
  const lastLetter = letters.slice(1).at(-1) ?? '';
  const isLatin = LATIN_LETTER.test(firstLetter) && LATIN_LETTER.test(lastLetter);
  return (isLatin ? firstLetter + lastLetter : firstLetter).toUpperCase();
}
