const shared = {
  accent: '#6A48F5',
  onAccent: '#FFFFFF',
  plusFill: '#F2C14E',
  onPlus: '#0B0A10',
  backdrop: '#00000099',
  photoControl: '#0000008C',
  transparent: '#00000000',
};

const dark = {
  ...shared,
  background: '#000000',
  surface1: '#121116',
  surface2: '#1C1B22',
  border: '#2C2A34',
  text: '#FFFFFF',
  secondary: '#A9A6B4',
  tertiary: '#8D8A99',
  accentText: '#B3A1FF',
  error: '#FF6B61',
  success: '#3DD68C',
  plus: '#F2C14E',
  verified: '#5CC2FF',
};

const light: Colors = {
  ...shared,
  background: '#FFFFFF',
  surface1: '#F4F3F8',
  surface2: '#E8E6EF',
  border: '#D5D2DF',
  text: '#0B0A10',
  secondary: '#55525F',
  tertiary: '#676472',
  accentText: '#5636D9',
  error: '#C21A12',
  success: '#0B7040',
  plus: '#7D5A00',
  verified: '#0A66B0',
};

export type Colors = typeof dark;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = { dark, light };

export const GRADIENTS = {
  welcome: { colors: ['#6A48F5', '#2A1785', '#07041A', '#000000'], locations: [0, 0.3, 0.6, 0.8] },
  match: { colors: ['#6A48F5', '#3A21AE', '#150A3D'], locations: [0, 0.45, 1] },
  lockedTile: { colors: ['#3B2399', '#1D104F'], locations: [0, 1] },
  photoScrim: { colors: ['#00000000', '#000000E6'], locations: [0.45, 1] },
  blurScrim: { colors: ['#0000001A', '#000000E6'], locations: [0.15, 1] },
  statusBarScrim: { colors: ['#00000080', '#00000000'], locations: [0, 0.22] },
} as const;

/** Returns a #RRGGBB colour at 12%, the fill behind a status colour. */
export function getTint(color: string): string {
  return `${color}1F`;
}

/** Returns a #RRGGBB colour at 30%, the outline of a tinted card. */
export function getTintBorder(color: string): string {
  return `${color}4D`;
}
