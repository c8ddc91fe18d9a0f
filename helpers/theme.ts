import type {ColorSchemeName, TextStyle} from 'react-native';
import type {ThemePreference} from '../store/settings';

/** Colours of surfaces that look the same in both schemes. */
const fixedColors = {
  accent: '#F26B1D',
  onAccent: '#1A1206',
  accentSoft: '#FFB184',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#CBD9CE',
  onBrandContainer: 'rgba(255, 255, 255, 0.14)',
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(8, 12, 9, 0.55)',
};

const lightColors = {
  ...fixedColors,
  background: '#F6F3EC',
  surface: '#FFFFFF',
  border: '#E3DED2',
  controlBorder: '#8A938B',
  text: '#1A211C',
  textSecondary: '#5A645C',
  brand: '#1F3D2B',
  primary: '#24523A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E4ECE2',
  success: '#1E6B3C',
  successContainer: '#E0F1E4',
  warning: '#845000',
  warningContainer: '#FDEFD0',
  error: '#B3261E',
  errorContainer: '#FCE6E3',
  reviewBorder: '#D9961A',
  reviewSurface: '#FFFBF0',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...fixedColors,
  background: '#101612',
  surface: '#1B241E',
  border: '#2C382F',
  controlBorder: '#6E7B71',
  text: '#EDF0EA',
  textSecondary: '#A3AFA5',
  brand: '#1A3324',
  primary: '#93D0A6',
  onPrimary: '#10261A',
  primaryContainer: '#24382B',
  success: '#8FD9A6',
  successContainer: '#1A3625',
  warning: '#F5C469',
  warningContainer: '#3B2E12',
  error: '#FFB0A8',
  errorContainer: '#451C19',
  reviewBorder: '#B58A35',
  reviewSurface: '#26241A',
};

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = {colorScheme: 'light', colors: lightColors};
export const darkTheme: Theme = {colorScheme: 'dark', colors: darkColors};

export function resolveTheme(
  preference: ThemePreference,
  systemScheme: ColorSchemeName | null | undefined,
): Theme {
  const colorScheme = preference === 'system' ? systemScheme : preference;
  return colorScheme === 'dark' ? darkTheme : lightTheme;
}

/** A foreground colour that has a matching `<tone>Container` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'error';

export const typography = {
  display: {fontFamily: 'Bitter-Bold', fontSize: 30, lineHeight: 36},
  title: {fontFamily: 'Bitter-Bold', fontSize: 21, lineHeight: 26},
  body: {fontFamily: 'Figtree-Regular', fontSize: 17, lineHeight: 22},
  bodyStrong: {fontFamily: 'Figtree-SemiBold', fontSize: 17, lineHeight: 22},
  bodyBold: {fontFamily: 'Figtree-Bold', fontSize: 17, lineHeight: 22},
  detail: {fontFamily: 'Figtree-Regular', fontSize: 15, lineHeight: 20},
  detailStrong: {fontFamily: 'Figtree-SemiBold', fontSize: 15, lineHeight: 20},
  caption: {fontFamily: 'Figtree-Regular', fontSize: 13, lineHeight: 17},
  captionBold: {fontFamily: 'Figtree-Bold', fontSize: 13, lineHeight: 17},
} satisfies Record<string, TextStyle>;

export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 16;
export const FIELD_RADIUS = 12;
export const MIN_TOUCH_SIZE = 48;
