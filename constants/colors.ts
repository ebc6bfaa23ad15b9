const light = {
  primary: '#3F48A8',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0E1FF',
  onPrimaryContainer: '#12175C',
  tertiary: '#8A4F00',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#FFE2B3',
  onTertiaryContainer: '#3D2200',
  holiday: '#A32B4B',
  holidayContainer: '#FFE0E5',
  error: '#B3261E',
  errorContainer: '#FCE0DC',
  success: '#1E6B43',
  successContainer: '#D2F0DC',
  surface: '#FDFBF8',
  surfaceContainerLow: '#F4F2F7',
  surfaceContainerHigh: '#E9E7F0',
  onSurface: '#1B1B26',
  onSurfaceVariant: '#53546A',
  outline: '#7A7B90',
  outlineVariant: '#D6D5E2',
  sun: '#FFB938',
  onSun: '#2E1B00',
  onError: '#FFFFFF',
  inverseSurface: '#262A47',
  onInverseSurface: '#F4F2F7',
  inversePrimary: '#BCC2FF',
  raisedSurface: '#FDFBF8',
  scrim: 'rgba(15, 17, 36, 0.5)',
};

export type ColorRole = keyof typeof light;
export type Colors = Record<ColorRole, string>;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  primary: '#BCC2FF',
  onPrimary: '#1A2070',
  primaryContainer: '#2F3684',
  onPrimaryContainer: '#E0E1FF',
  tertiary: '#FFC46B',
  onTertiary: '#3D2200',
  tertiaryContainer: '#4F3305',
  onTertiaryContainer: '#FFE2B3',
  holiday: '#FFB1C1',
  holidayContainer: '#4A1A2A',
  error: '#FFB4AB',
  errorContainer: '#5C1A16',
  success: '#8FD9AC',
  successContainer: '#153D28',
  surface: '#0F1124',
  surfaceContainerLow: '#191C34',
  surfaceContainerHigh: '#262A47',
  onSurface: '#E7E6F3',
  onSurfaceVariant: '#B4B5CC',
  outline: '#8587A0',
  outlineVariant: '#383C5C',
  sun: '#FFB938',
  onSun: '#2E1B00',
  onError: '#5C1A16',
  inverseSurface: '#E7E6F3',
  onInverseSurface: '#1B1B26',
  inversePrimary: '#3F48A8',
  raisedSurface: '#13162B',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

/** Material 3 colour roles. */
export const COLORS: Record<Scheme, Colors> = { light, dark };

/** Either colour is readable on the other, and `color` is readable on every surface. */
export interface ColorPair {
  color: string;
  container: string;
}

export const SHIFT_COLORS = {
  amber: {
    light: { color: '#7D4700', container: '#FFE2B3' },
    dark: { color: '#FFC46B', container: '#4F3305' },
  },
  teal: {
    light: { color: '#00626B', container: '#C8EEF0' },
    dark: { color: '#7FD8DF', container: '#0B3C43' },
  },
  indigo: {
    light: { color: '#3F48A8', container: '#E0E1FF' },
    dark: { color: '#BCC2FF', container: '#2F3684' },
  },
  rose: {
    light: { color: '#96297A', container: '#FBDDF2' },
    dark: { color: '#F7ADE0', container: '#501B44' },
  },
  green: {
    light: { color: '#2F6618', container: '#DAF0C8' },
    dark: { color: '#A9DB8B', container: '#223E16' },
  },
  slate: {
    light: { color: '#435266', container: '#DCE3EC' },
    dark: { color: '#BAC7D9', container: '#303B4D' },
  },
} satisfies Record<string, Record<Scheme, ColorPair>>;

export type ShiftColorName = keyof typeof SHIFT_COLORS;
