const LIGHT_COLORS = {
  background: '#F7F4ED',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE8DD',
  /** Lies on `surfaceMuted`, and is lighter than it in both themes. */
  surfaceRaised: '#FFFFFF',
  border: '#E0DBCE',
  text: '#1C2620',
  textSecondary: '#59645C',
  onPrimary: '#FFFFFF',
  primary: '#27563F',
  primaryTint: '#DFEADF',
  water: '#17667F',
  waterTint: '#DCEDF2',
  danger: '#A8431F',
  dangerTint: '#F8E5DA',
  warning: '#7F5B00',
  warningTint: '#F6EBC9',
  dormant: '#67508F',
  dormantTint: '#EAE4F3',
  flower: '#A03A63',
  flowerTint: '#F9E1EA',
  neutral: '#59645C',
  neutralTint: '#ECE8DD',
  /** Behind text and icons that lie on a photo. */
  scrim: 'rgba(12, 16, 13, 0.62)',
  onScrim: '#FFFFFF',
  switchTrack: '#7A837C',
  // Dots and icons of the care types. Their contrast is too low for text.
  watering: '#1F86B5',
  repotting: '#CC5A22',
  fertilizing: '#A88400',
  pesticide: '#9265CF',
  leaf_propagation: '#2F9256',
  other: '#7A837C',
  flowering: '#D0568A',
  pollination: '#D0568A',
  measurement: '#7A837C',
  propagation: '#2F9256',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

/** Each tone names a foreground colour, and with the suffix `Tint` its background. */
export type Tone = 'primary' | 'water' | 'danger' | 'warning' | 'dormant' | 'flower' | 'neutral';

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#111713',
  surface: '#1B231E',
  surfaceMuted: '#252F29',
  surfaceRaised: '#3D4B42',
  border: '#2F3A33',
  text: '#EDF0E9',
  textSecondary: '#A3AFA6',
  onPrimary: '#0E2418',
  primary: '#9CD1AE',
  primaryTint: '#213A2C',
  water: '#7CC6DD',
  waterTint: '#17333C',
  danger: '#F0A07E',
  dangerTint: '#3E2519',
  warning: '#E6C66E',
  warningTint: '#382F14',
  dormant: '#C3B0E6',
  dormantTint: '#2E2740',
  flower: '#F2A7C3',
  flowerTint: '#3F2230',
  neutral: '#A3AFA6',
  neutralTint: '#252F29',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FONT_FAMILIES = {
  serif: 'Newsreader_500Medium',
  serifItalic: 'Newsreader_500Medium_Italic',
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
} as const;

export const TEXT_VARIANTS = {
  display: { font: 'serif', fontSize: 34, lineHeight: 40, maxScale: 1.3 },
  headline: { font: 'serif', fontSize: 28, lineHeight: 34, maxScale: 1.5 },
  title: { font: 'serif', fontSize: 22, lineHeight: 28, maxScale: 1.7 },
  plantName: { font: 'serif', fontSize: 18, lineHeight: 22, maxScale: 2 },
  plantCaption: { font: 'serif', fontSize: 15, lineHeight: 18, maxScale: 2 },
  body: { font: 'regular', fontSize: 16, lineHeight: 22, maxScale: 2 },
  button: { font: 'semibold', fontSize: 16, lineHeight: 22, maxScale: 2 },
  callout: { font: 'regular', fontSize: 14, lineHeight: 20, maxScale: 2 },
  calloutStrong: { font: 'semibold', fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { font: 'regular', fontSize: 13, lineHeight: 18, maxScale: 2 },
  label: { font: 'semibold', fontSize: 13, lineHeight: 18, maxScale: 2 },
  badge: { font: 'semibold', fontSize: 12, lineHeight: 16, maxScale: 1.4 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** For text that does not scroll away: headers, tabs, bottom bars and toasts. */
export const MAX_PINNED_FONT_SCALE = 1.5;

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const RADII = { card: 20, field: 14, sheet: 28, round: 999 } as const;
export const MOTION_DURATION_MS = 200;
export const PRESSED_OPACITY = 0.6;
