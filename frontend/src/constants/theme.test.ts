import { darkTheme, lightTheme, toneColors, type ColorRole } from './theme';

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type RolePair = [foreground: ColorRole, background: ColorRole];

const textRoles = ['text', 'secondaryText', 'primary', 'success', 'warning', 'danger'] as const;
const containerRoles = ['background', 'surface', 'inset', 'primaryTint'] as const;
const rolePairs: RolePair[] = [
  ...textRoles.flatMap((text) => containerRoles.map((container): RolePair => [text, container])),
  ...Object.values(toneColors).flatMap(({ foreground, tint }): RolePair[] => [
    [foreground, tint],
    ['text', tint],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onBrand', 'brand'],
  ['onInverse', 'inverse'],
  ['onPlate', 'plate'],
  ['text', 'thumb'],
  ['secondaryText', 'border'],
  ['mapLabel', 'mapLand'],
];

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])(
  'every text colour of the %s theme has a contrast ratio of at least 4.5',
  (_name, { colors }) => {
    const failingPairs = rolePairs.filter(
      ([foreground, background]) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
