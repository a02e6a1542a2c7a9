const light = {
  background: '#FFFAF6',
  card: '#FFFFFF',
  surface: '#F8EEE7',
  border: '#EDDFD6',
  outline: '#94879A',
  text: '#241B2B',
  muted: '#6B5F70',
  primary: '#B8324B',
  onPrimary: '#FFFFFF',
  done: '#1B7468',
  streak: '#9A5700',
  calm: '#5B4BB0',
  primaryTint: '#FCEBED',
  doneTint: '#E4F4F0',
  streakTint: '#FDF0DA',
  calmTint: '#EFECFB',
  selection: '#B8324B4D',
  scrim: '#241B2B80',
  frosted: '#FFFFFFEB',
};

const dark: typeof light = {
  background: '#17141B',
  card: '#211D27',
  surface: '#2A2531',
  border: '#383140',
  outline: '#83778C',
  text: '#F7F1F4',
  muted: '#B1A6B8',
  primary: '#FF8A9A',
  onPrimary: '#2B0A12',
  done: '#5FD3BF',
  streak: '#F5B94F',
  calm: '#B5A8FF',
  primaryTint: '#3F2733',
  doneTint: '#1F3638',
  streakTint: '#3B3027',
  calmTint: '#322D4A',
  selection: '#FF8A9A4D',
  scrim: '#000000A6',
  frosted: '#211D27EB',
};

export const PALETTES = { light, dark };

export type ColorScheme = keyof typeof PALETTES;
export type ColorToken = keyof typeof light;
export type Accent = 'primary' | 'done' | 'streak' | 'calm';

/** The background of every exercise illustration, in both schemes. */
export const ILLUSTRATION_BACKGROUND = '#FBF3EE';
