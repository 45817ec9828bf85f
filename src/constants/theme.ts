/** Design tokens. LOOK.md describes how they are used. */
import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F4F6F7',
  surface: '#FFFFFF',
  surfaceMuted: '#EAEFF1',
  divider: '#DFE6E9',
  controlBorder: '#7C8D96',
  textPrimary: '#10232C',
  textSecondary: '#4D616B',
  primary: '#0B6186',
  onPrimary: '#FFFFFF',
  primaryTint: '#DFEFF6',
  heroStart: '#0D6A8F',
  heroEnd: '#0A3450',
  onHero: '#FFFFFF',
  sun: '#FFB85C',
  overdue: '#B42318',
  overdueTint: '#FDE8E5',
  dueSoon: '#935106',
  dueSoonTint: '#FDF0D9',
  ok: '#17713F',
  okTint: '#DFF3E6',
  maintenance: '#3B54B8',
  maintenanceTint: '#E5EAFB',
  fuel: '#A94A0C',
  fuelTint: '#FDEBDD',
  campground: '#0F7062',
  campgroundTint: '#DBF2ED',
  restaurant: '#A82F69',
  restaurantTint: '#FBE5EF',
  expense: '#6741B5',
  expenseTint: '#EEE8FA',
  overdueBar: '#DC3B2C',
  dueSoonBar: '#D97A06',
  okBar: '#249A58',
  neutral: '#4D616B',
  neutralTint: '#EAEFF1',
  surfaceRaised: '#FFFFFF',
  inverseSurface: '#10232C',
  onInverse: '#FFFFFF',
  scrim: 'rgba(6, 18, 24, 0.5)',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;

const darkColors: Palette = {
  background: '#0A151B',
  surface: '#13232B',
  surfaceMuted: '#1C313B',
  divider: '#243B46',
  controlBorder: '#657E8A',
  textPrimary: '#EDF4F7',
  textSecondary: '#A3B7C0',
  primary: '#62C0E6',
  onPrimary: '#05222F',
  primaryTint: '#123747',
  heroStart: '#0E5573',
  heroEnd: '#0B2A40',
  onHero: '#FFFFFF',
  sun: '#FFB85C',
  overdue: '#FF958A',
  overdueTint: '#421D1B',
  dueSoon: '#F7BD5E',
  dueSoonTint: '#3B2B10',
  ok: '#6ED49A',
  okTint: '#123524',
  maintenance: '#A3B4FA',
  maintenanceTint: '#212B52',
  fuel: '#FBAA70',
  fuelTint: '#402715',
  campground: '#63D4C0',
  campgroundTint: '#103631',
  restaurant: '#F79AC4',
  restaurantTint: '#421C2F',
  expense: '#C3AAF7',
  expenseTint: '#2F234D',
  overdueBar: '#FF7A6C',
  dueSoonBar: '#F5AE3D',
  okBar: '#4CC583',
  neutral: '#A3B7C0',
  neutralTint: '#1C313B',
  surfaceRaised: '#243B46',
  inverseSurface: '#EDF4F7',
  onInverse: '#10232C',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** A tone names a colour pair: `colors[tone]` is legible on `colors[`${tone}Tint`]`. */
export const TONES = [
  'primary',
  'neutral',
  'overdue',
  'dueSoon',
  'ok',
  'maintenance',
  'fuel',
  'campground',
  'restaurant',
  'expense',
] as const;
export type Tone = (typeof TONES)[number];

export interface Theme {
  isDark: boolean;
  colors: Palette;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 1px 3px rgba(16, 35, 44, 0.06)',
    floating: '0 6px 16px rgba(10, 52, 80, 0.28)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: { card: '0 1px 3px rgba(0, 0, 0, 0.2)', floating: '0 6px 16px rgba(0, 0, 0, 0.45)' },
};

/** Each weight is its own family, because Android does not select a loaded font by `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  headline: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  button: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  section: {
    fontFamily: fonts.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radius = { control: 14, card: 18, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  tile: 42,
  input: 48,
  button: 52,
  fab: 56,
  maxContentWidth: 640,
} as const;
