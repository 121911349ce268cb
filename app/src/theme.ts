export const colors = {
  background: '#1a1a1a',
  surface: '#2a2a2a',
  control: '#333333',
  border: '#444444',
  scrim: 'rgba(0, 0, 0, 0.72)',
  text: '#ffffff',
  textSecondary: '#aaaaaa',
  accent: '#81b0ff',
  onAccent: '#14213a',
  accentTint: '#1a2332',
  accentDeep: '#263f6b',
  success: '#66bb6a',
  successTint: '#1b2e1d',
  warning: '#ffb74d',
  warningTint: '#3a2a12',
  error: '#ff6b6b',
  errorTint: '#3a1c1c',
  partner: '#ce93d8',
  carShare: '#4dd0e1',
  mapBackground: '#171c24',
  mapGrid: '#232b38',
  codeBackground: '#ffffff',
  codeForeground: '#000000',
} as const;
export type ColorName = keyof typeof colors;

/** A colour that also has a tint for backgrounds. */
export type Tone = 'accent' | 'success' | 'warning' | 'error';

export const radii = { chip: 8, panel: 12, mainPanel: 20, round: 999 } as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  panel: 16,
  screen: 20,
  lg: 24,
  xl: 32,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.7;
/** Content keeps this width on a tablet. */
export const MAX_CONTENT_WIDTH = 560;

/** For a growing child of a wrapping row. With flexShrink 1, Yoga gives it a basis of 0 and the row never wraps. */
export const wrappingItemStyle = {
  flexGrow: 1,
  flexShrink: 0,
  maxWidth: '100%',
} as const;

/** Each name is both the file name (Android) and the PostScript name (iOS), so no style sets fontWeight. */
export const fonts = {
  regular: 'BIZUDPGothic-Regular',
  bold: 'BIZUDPGothic-Bold',
} as const;

export const typography = {
  caption: { fontSize: 12, lineHeight: 17 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 23 },
  button: { fontSize: 18, lineHeight: 24 },
  title: { fontSize: 24, lineHeight: 32 },
  display: { fontSize: 32, lineHeight: 40 },
  amount: { fontSize: 48, lineHeight: 58 },
} as const;
export type TextVariant = keyof typeof typography;
