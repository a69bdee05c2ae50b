// Zero of each Indian decimal script, from Devanagari to Malayalam; digits follow their zero.
const INDIC_ZERO_CODE_POINTS = [0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66];

/** Text pasted from a contacts or chat app carries invisible direction marks. */
export const removeInvisibleCharacters = (text: string): string =>
  text.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '');

/** Converts Indian-language and full-width digits to ASCII, and drops invisible characters. */
export function normalizeDigits(text: string): string {
  const visibleText = removeInvisibleCharacters(text).normalize('NFKC');
  return visibleText.replace(/[\u0966-\u0d6f]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = INDIC_ZERO_CODE_POINTS.find(
      (start) => codePoint >= start && codePoint < start + 10,
    );
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** "1 passenger", "3 passengers" */
export const formatCount = (count: number, noun: string, plural = `${noun}s`): string =>
  `${count} ${count === 1 ? noun : plural}`;

/** "4.5 km" under 10 km, otherwise "150 km" */
export const formatDistance = (distanceKm: number): string =>
  `${distanceKm < 10 ? Number(distanceKm.toFixed(1)) : Math.round(distanceKm)} km`;

const INITIALS = /^([a-z]\.)*[a-z]\.?$/i;
const HONORIFIC = /^(dr|mr|mrs|ms|prof|shri|smt)\.?$/i;

/** Skips titles and initials, so that "Dr. K. S. Ravi Kumar" is addressed as "Ravi". */
export function getFirstName(fullName: string): string {
  const words = fullName.trim().split(/\s+/);
  return words.find((word) => !INITIALS.test(word) && !HONORIFIC.test(word)) ?? fullName.trim();
}
