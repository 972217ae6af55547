export type ThemeChoice = 'system' | 'light' | 'dark';

const light = {
  scheme: 'light' as 'light' | 'dark',
  page: '#F7F8FA',
  card: '#FFFFFF',
  quiet: '#EEF0F3',
  divider: '#E6E9ED',
  outline: '#8C929B',
  text: '#16181D',
  secondary: '#61666F',
  primary: '#2B5A8C',
  primaryDeep: '#1F4570',
  primaryTint: '#E4ECF5',
  primaryFaded: '#A9BFD9',
  onPrimary: '#FFFFFF',
  // Only 3:1 on white, so it is for marks. Text takes amberText.
  amber: '#C28A1A',
  amberText: '#7D5A12',
  amberTint: '#F7EEDA',
  red: '#B8453A',
  redText: '#9C3B31',
  redTint: '#F6E4E1',
  onRed: '#FFFFFF',
  glass: 'rgba(255, 255, 255, 0.78)',
  glassEdge: 'rgba(255, 255, 255, 0.7)',
  sheetBackdrop: 'rgba(22, 24, 29, 0.35)',
  dialogBackdrop: 'rgba(22, 24, 29, 0.5)',
  sea: '#DCE7F2',
  land: '#FBFBF9',
  landVisited: '#F3EAD3',
  border: '#C9D2DC',
  cardShadow: '0 1px 2px rgba(22, 24, 29, 0.05), 0 6px 16px rgba(22, 24, 29, 0.06)',
  floatShadow: '0 6px 20px rgba(22, 24, 29, 0.14)',
  dialogShadow: '0 24px 64px rgba(22, 24, 29, 0.35)',
};

export type Palette = typeof light;
export type Colour = Exclude<keyof Palette, 'scheme' | `${string}Shadow`>;

const dark: Palette = {
  scheme: 'dark',
  page: '#121417',
  card: '#1A1D21',
  quiet: '#23272C',
  divider: '#262A30',
  outline: '#646B75',
  text: '#E4E6E9',
  secondary: '#8E949C',
  primary: '#8FB3DC',
  primaryDeep: '#B7CDE8',
  primaryTint: '#1E2A38',
  primaryFaded: '#3E536B',
  onPrimary: '#101820',
  amber: '#D8B46A',
  amberText: '#D8B46A',
  amberTint: '#2E2819',
  red: '#E08A80',
  redText: '#E8A098',
  redTint: '#33201E',
  onRed: '#1E0E0C',
  glass: 'rgba(30, 33, 38, 0.72)',
  glassEdge: 'rgba(255, 255, 255, 0.08)',
  sheetBackdrop: 'rgba(0, 0, 0, 0.5)',
  dialogBackdrop: 'rgba(0, 0, 0, 0.6)',
  sea: '#111A25',
  land: '#22262C',
  landVisited: '#37342A',
  border: '#363B42',
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.35), inset 0 1px 0 rgba(255, 255, 255, 0.05)',
  floatShadow: '0 6px 20px rgba(0, 0, 0, 0.35)',
  dialogShadow: '0 24px 64px rgba(0, 0, 0, 0.5), 0 0 0 1px rgba(255, 255, 255, 0.08)',
};

export const PALETTES = { light, dark };

export const FONTS = {
  400: 'Geist-Regular',
  500: 'Geist-Medium',
  600: 'Geist-SemiBold',
  700: 'Geist-Bold',
  mono: 'GeistMono-SemiBold',
} as const;

/** These are all the sizes there are. */
export const TYPE = {
  hero: { fontSize: 40, lineHeight: 44, letterSpacing: -0.4, fontFamily: FONTS[600] },
  heading: { fontSize: 30, lineHeight: 36, letterSpacing: -0.4, fontFamily: FONTS[600] },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, fontFamily: FONTS[600] },
  body: { fontSize: 16, lineHeight: 23, fontFamily: FONTS[400] },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONTS[400] },
  detail: { fontSize: 13, lineHeight: 18, fontFamily: FONTS[400] },
  tag: { fontSize: 12, lineHeight: 16, fontFamily: FONTS[600] },
} as const;

export const CORNERS = { input: 10, card: 12, dialog: 16, lead: 20, sheet: 26, panel: 28, pill: 999 } as const;

export const TOUCH_SIZE = 44;
export const LONG_PRESS_MS = 350;
/** Room at the foot of a list, to clear the floating button. */
export const LIST_FOOT = 110;
export const LIST_PADDING = 20;
/** The most that content takes, without its padding. */
export const WIDTHS = { form: 480, list: 560, content: 720, page: 1068 } as const;
