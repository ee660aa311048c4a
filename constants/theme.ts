export const ACCENT_NAMES = ['green', 'blue', 'orange', 'purple', 'red', 'teal'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];
export type ColorScheme = Exclude<Appearance, 'system'>;

/** Only `accent` follows the user's choice; the other tones carry a meaning. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'sick' | 'neutral';

export interface ToneColors {
  /** Passes WCAG AA as text on the page, on a card and on `tint`. */
  text: string;
  tint: string;
  /** For arcs, bars and chart marks. */
  fill: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  page: string;
  surface: string;
  cardGradient: readonly [string, string];
  text: string;
  muted: string;
  /** Text on a solid `accent.fill` or `danger.fill`. */
  onFill: string;
  line: string;
  /** The empty part of a ring or a bar. */
  track: string;
  /** The tab pill and other floating controls. */
  frosted: string;
  scrim: string;
}

function createTone(text: string, tint: string, fill: string = text): ToneColors {
  return { text, tint, fill };
}

const ACCENTS: Record<AccentName, Record<ColorScheme, ToneColors>> = {
  green: { light: createTone('#357937', '#E8F5E9'), dark: createTone('#58B75C', '#1A3D20') },
  blue: { light: createTone('#0A6DBC', '#E3F2FD'), dark: createTone('#4BAAF5', '#1A2D4A') },
  orange: { light: createTone('#9B5C00', '#FFF3E0'), dark: createTone('#FF9800', '#3D2A10') },
  purple: { light: createTone('#9C27B0', '#F3E5F5'), dark: createTone('#D685E4', '#2A1A3D') },
  red: { light: createTone('#D4190C', '#FFEBEE'), dark: createTone('#F88077', '#3D1919') },
  teal: { light: createTone('#00786D', '#E0F2F1'), dark: createTone('#00B8A7', '#1A3333') },
};

const BASE_COLORS: Record<ColorScheme, Omit<Colors, 'accent'>> = {
  light: {
    page: '#F7F8FA',
    surface: '#FFFFFF',
    cardGradient: ['#FFFFFF', '#F4F4F8'],
    text: '#1A1A2E',
    muted: '#636976',
    onFill: '#FFFFFF',
    line: '#E5E7EB',
    track: '#E5E7EB',
    frosted: '#EFF0F4',
    scrim: '#00000059',
    success: createTone('#357937', '#E8F5E9', '#419544'),
    warning: createTone('#9B5C00', '#FFF3E0', '#F59E0B'),
    danger: createTone('#D11212', '#FEE2E2'),
    info: createTone('#0B5BDB', '#E3F2FD', '#1066F4'),
    sick: createTone('#7B2FBE', '#F1E8FB'),
    neutral: createTone('#636976', '#EDEEF2'),
  },
  dark: {
    page: '#1C1C1E',
    surface: '#2C2C2E',
    cardGradient: ['#3A3A3C', '#2C2C2E'],
    text: '#F2F2F7',
    muted: '#A3A3A7',
    onFill: '#1C1C1E',
    line: '#3F3F42',
    track: '#48484A',
    frosted: '#2C2C2E',
    scrim: '#00000099',
    success: createTone('#58B75C', '#1A3D20'),
    warning: createTone('#F59E0B', '#3D2A10'),
    danger: createTone('#FF7B73', '#3D1919'),
    info: createTone('#70A4F8', '#1A2D4A'),
    sick: createTone('#D2A8F7', '#35244A'),
    neutral: createTone('#B4B4B9', '#414144'),
  },
};

export function getColors(scheme: ColorScheme, accentName: AccentName): Colors {
  return { ...BASE_COLORS[scheme], accent: ACCENTS[accentName][scheme] };
}

/** The colors of a row's icon. They tell kinds of rows apart and carry no status. */
export const HUES = {
  red: { light: createTone('#B93A1A', '#FDE8E2'), dark: createTone('#F9A088', '#42231B') },
  orange: { light: createTone('#A85400', '#FFEBD6'), dark: createTone('#FFB066', '#402A14') },
  yellow: { light: createTone('#7D5F00', '#FAF0CF'), dark: createTone('#E8C85A', '#3A3214') },
  green: { light: createTone('#2F7332', '#E4F4E5'), dark: createTone('#7CCB80', '#1A3D20') },
  teal: { light: createTone('#0B6E80', '#DFF2F6'), dark: createTone('#63CBDD', '#16353B') },
  blue: { light: createTone('#0B5BDB', '#E1EDFE'), dark: createTone('#70A4F8', '#1A2D4A') },
  purple: { light: createTone('#7B2FBE', '#F1E8FB'), dark: createTone('#D2A8F7', '#35244A') },
  pink: { light: createTone('#B0266B', '#FCE6F0'), dark: createTone('#F598C4', '#421D30') },
  gray: { light: createTone('#565C69', '#EDEEF2'), dark: createTone('#C4C4C9', '#414144') },
} as const satisfies Record<string, Record<ColorScheme, ToneColors>>;

export type Hue = keyof typeof HUES;

/** The mood faces, in both color schemes. No score is red: a low mood is not a fault. */
export const MOOD_COLORS = {
  faces: { 1: '#BDB2F5', 2: '#9DC9F7', 3: '#97DECD', 4: '#BFE485', 5: '#FFD160' },
  features: '#2B2A45',
  cheeks: '#F7857F',
  highlight: '#FFFFFF',
} as const;

/** Returns the 6-digit hex `color` with an alpha channel; `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** Android selects a custom font's weight by family name, so no style sets `fontWeight`. */
export const FONTS = {
  medium: 'Quicksand_500Medium',
  semibold: 'Quicksand_600SemiBold',
  bold: 'Quicksand_700Bold',
} as const;

export const TYPOGRAPHY = {
  hero: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 54 },
  display: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 42 },
  figure: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 35 },
  largeTitle: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 33 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 17 },
  small: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 15 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
} as const;

export const SPACING = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  low: '0 1px 4px rgba(0, 0, 0, 0.06)',
  medium: '0 2px 8px rgba(0, 0, 0, 0.07)',
  high: '0 4px 12px rgba(0, 0, 0, 0.12)',
} as const;

export const MIN_TOUCH_SIZE = 44;

export const MAX_FONT_SCALE = 2;

/** Text above `heading` size grows less, as it does in the system's own text styles. */
export const HEADLINE_MAX_FONT_SCALE = 1.5;

/** Caps the text scale of controls whose width is fixed, such as tab labels. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
