import type { ViewStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F6F3EC',
  surface: '#FFFFFF',
  surfaceMuted: '#EDE9DF',
  border: '#E0DACD',
  controlBorder: '#8A8576',
  text: '#1F2421',
  textMuted: '#5A5E56',
  accent: '#1D5C43',
  onAccent: '#FFFFFF',
  accentSurface: '#E1EDE4',
  hero: '#174A37',
  warning: '#754700',
  warningSurface: '#FBEED3',
  danger: '#A5271D',
  dangerSurface: '#FBE7E3',
  scrim: 'rgba(20, 22, 18, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#151614',
  surface: '#21231F',
  surfaceMuted: '#2E312B',
  border: '#383B35',
  controlBorder: '#7F8379',
  text: '#EFEDE6',
  textMuted: '#B0B2A8',
  accent: '#8AD1AB',
  onAccent: '#0E2A1E',
  accentSurface: '#203B2E',
  hero: '#1B4735',
  warning: '#F0C274',
  warningSurface: '#382C14',
  danger: '#F5A69C',
  dangerSurface: '#42211D',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The palette of content on the `hero` colour, in both schemes. */
export const HERO_COLORS: Colors = {
  ...DARK_COLORS,
  border: '#3C6B58',
  text: '#FFFFFF',
  textMuted: '#C6DED0',
  accent: '#EBD9A9',
};

export const TYPOGRAPHY = {
  display: { fontSize: 56, lineHeight: 64, fontWeight: '700', letterSpacing: -1.5 },
  numeral: { fontSize: 32, lineHeight: 40, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 25, fontWeight: '700' },
  label: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  hintStrong: { fontSize: 14, lineHeight: 21, fontWeight: '600' },
  hint: { fontSize: 14, lineHeight: 21 },
  caption: { fontSize: 12, lineHeight: 18 },
} as const;

/** The font-scale cap for bars that do not scroll, so that content keeps room at large system sizes. */
export const BAR_MAX_FONT_SCALE = 1.3;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 12, card: 20, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const CENTERED_COLUMN = {
  width: '100%',
  maxWidth: 560,
  alignSelf: 'center',
} as const satisfies ViewStyle;
