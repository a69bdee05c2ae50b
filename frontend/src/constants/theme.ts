import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  inset: '#F2F2F7',
  border: '#E5E5EA',
  text: '#1C1C1E',
  secondaryText: '#636369',
  primary: '#005FEB',
  primaryTint: '#E8F0FE',
  onPrimary: '#FFFFFF',
  success: '#067647',
  successTint: '#E3F7EC',
  warning: '#9A5200',
  warningTint: '#FFF3DC',
  danger: '#C4231A',
  dangerTint: '#FDECEA',
  star: '#F59E0B',
  plate: '#FFD23F',
  onPlate: '#1C1C1E',
  inverse: '#1C1C1E',
  onInverse: '#FFFFFF',
  brand: '#005FEB',
  brandAccent: '#FFB340',
  onBrand: '#FFFFFF',
  thumb: '#FFFFFF',
  translucentSurface: '#FFFFFFB8',
  scrim: '#000000',
  transparent: '#00000000',
  markerRing: '#FFFFFF',
  mapLand: '#E7EAEE',
  mapWater: '#BBD6EE',
  mapRoad: '#FFFFFF',
  mapLabel: '#636369',
  mapOverlay: '#005FEB1F',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;

const darkColors: Colors = {
  background: '#000000',
  surface: '#1C1C1E',
  inset: '#2C2C2E',
  border: '#38383A',
  text: '#FFFFFF',
  secondaryText: '#A8A8B0',
  primary: '#5AA7FF',
  primaryTint: '#10294A',
  onPrimary: '#00142E',
  success: '#3DD68C',
  successTint: '#0F2F20',
  warning: '#FFB340',
  warningTint: '#35260B',
  danger: '#FF7A70',
  dangerTint: '#3B1512',
  star: '#FFB340',
  plate: '#FFD23F',
  onPlate: '#1C1C1E',
  inverse: '#3A3A3C',
  onInverse: '#FFFFFF',
  brand: '#005FEB',
  brandAccent: '#FFB340',
  onBrand: '#FFFFFF',
  thumb: '#48484A',
  translucentSurface: '#1C1C1EB8',
  scrim: '#000000',
  transparent: '#00000000',
  markerRing: '#FFFFFF',
  mapLand: '#0C1015',
  mapWater: '#14304E',
  mapRoad: '#333B48',
  mapLabel: '#A8A8B0',
  mapOverlay: '#5AA7FF24',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const toneColors = {
  neutral: { foreground: 'secondaryText', tint: 'inset' },
  primary: { foreground: 'primary', tint: 'primaryTint' },
  success: { foreground: 'success', tint: 'successTint' },
  warning: { foreground: 'warning', tint: 'warningTint' },
  danger: { foreground: 'danger', tint: 'dangerTint' },
} as const satisfies Record<Tone, { foreground: ColorRole; tint: ColorRole }>;

export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;
export type Spacing = keyof typeof spacing;

export const radii = { chip: 12, field: 16, card: 24, full: 999 } as const;

export const sizes = { gutter: 16, control: 56, touchTarget: 44, focusBorder: 2 } as const;

export const durations = { fast: 200, slow: 300 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4, scrim: 0.5 } as const;

export const shadows = { floating: { boxShadow: '0 4px 12px #0000001A' } } as const;

// Each weight is its own family: Android does not select a loaded font by fontWeight.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

const heavy = { fontFamily: fontFamilies.extrabold, letterSpacing: -0.5 };

export const typography = {
  amount: { ...heavy, fontSize: 40, lineHeight: 48 },
  hero: { ...heavy, fontSize: 32, lineHeight: 40 },
  title: { ...heavy, fontSize: 24, lineHeight: 30 },
  section: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };
