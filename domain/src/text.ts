// Zero of each Indian decimal script, from Devanagari to Malayalam; digits follow their zero.
const INDIC_ZERO_CODE_POINTS = [0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66];

/** Converts digits typed on an Indian-language or full-width keyboard to ASCII. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/[\u0966-\u0d6f]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = INDIC_ZERO_CODE_POINTS.find(
      (start) => codePoint >= start && codePoint < start + 10,
    );
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** "1 passenger", "3 passengers" */
export const formatCount = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "4.5 km" under 10 km, otherwise "150 km" */
export const formatDistance = (distanceKm: number): string =>
  `${distanceKm < 10 ? Number(distanceKm.toFixed(1)) : Math.round(distanceKm)} km`;

/** Skips initials, so that "K. S. Ravi Kumar" is addressed as "Ravi". */
export function getFirstName(fullName: string): string {
  const words = fullName.trim().split(/\s+/);
  return words.find((word) => !/^([A-Za-z]\.?|([A-Za-z]\.)+)$/.test(word)) ?? fullName.trim();
}
