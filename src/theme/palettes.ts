const darkColors = {
  screenBackground: '#000000',
  cardBackground: '#111111',
  rowBackground: '#1b1a1b',
  border: '#303030',
  textPrimary: '#ffffff',
  textSecondary: '#a3a3a3',
  accentText: '#3ad04b',
  accentTint: '#10240f',
  accentFill: '#08820e',
  warningText: '#ffb020',
  warningTint: '#261a05',
  dangerText: '#ff6b6b',
  dangerTint: '#2b1113',
  dangerFill: '#c4122f',
  proText: '#e3bf4f',
  proTint: '#241e0b',
  /** Text on `accentFill` and `dangerFill`. */
  textOnFill: '#ffffff',
  /** The track or outline of a control that is off. */
  controlOff: '#707070',
  scrim: '#000000b8',
  /** The phone in `PhoneIllustration`. */
  deviceScreen: '#0d0f0d',
  deviceOutline: '#8a918b',
  deviceSide: '#3d423e',
  deviceShadow: '#00000080',
};

export type ColorToken = keyof typeof darkColors;

/** Each tone has a `<tone>Text` and a `<tone>Tint` token. */
export type Tone = 'accent' | 'warning' | 'danger' | 'pro';

export interface Palette extends Record<ColorToken, string> {
  colorScheme: 'light' | 'dark';
}

export const darkPalette: Palette = { colorScheme: 'dark', ...darkColors };

export const lightPalette: Palette = {
  colorScheme: 'light',
  screenBackground: '#ffffff',
  cardBackground: '#ffffff',
  rowBackground: '#f3f3f4',
  border: '#e4e4e7',
  textPrimary: '#000000',
  textSecondary: '#5f5f5f',
  accentText: '#07750d',
  accentTint: '#e3f4e6',
  accentFill: '#08820e',
  warningText: '#935400',
  warningTint: '#fdf1dc',
  dangerText: '#ab1e3e',
  dangerTint: '#fce9ed',
  dangerFill: '#c4122f',
  proText: '#7a5c00',
  proTint: '#faf3d9',
  textOnFill: '#ffffff',
  controlOff: '#858585',
  scrim: '#00000073',
  deviceScreen: '#0d0f0d',
  deviceOutline: '#8a918b',
  deviceSide: '#3d423e',
  deviceShadow: '#00000024',
};

export const ringingPalette: Palette = {
  ...darkPalette,
  screenBackground: '#8f1230',
  cardBackground: '#700e25',
  rowBackground: '#a12e49',
  border: '#b8697c',
  textSecondary: '#ffdde4',
  accentText: '#ffffff',
  accentTint: '#700e25',
  accentFill: '#ffffff',
  warningText: '#ffe2a8',
  warningTint: '#700e25',
  dangerText: '#ffffff',
  dangerTint: '#700e25',
  dangerFill: '#ffffff',
  proText: '#ffe2a8',
  textOnFill: '#8f1230',
  controlOff: '#ffdde4',
};

export const stolenPalette: Palette = {
  ...lightPalette,
  accentText: '#000000',
  accentFill: '#000000',
  dangerText: '#c4122f',
};
