export type Tone = 'accent' | 'success' | 'danger' | 'info' | 'neutral';

/** The same in both themes: the firefly's light and its night. */
export const brandColors = {
  primary: '#FFB020',
  onPrimary: '#1F1600',
  night: '#14213D',
  dusk: '#24407A',
  onNight: '#FFFFFF',
  onNightMuted: '#C3CCE2',
  onNightFaint: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(8, 12, 20, 0.6)',
};

export const lightColors = {
  ...brandColors,
  background: '#F6F7F9',
  card: '#FFFFFF',
  text: '#171C26',
  muted: '#5B6472',
  divider: '#E3E6EB',
  fieldEdge: '#858E9C',
  accent: '#8A5300',
  accentTint: '#FFF3D9',
  success: '#0F6B3F',
  successTint: '#E1F5EA',
  danger: '#B3261E',
  dangerTint: '#FDE9E7',
  info: '#1B55B8',
  infoTint: '#E6EEFD',
  neutral: '#5B6472',
  neutralTint: '#EEF0F3',
  bar: brandColors.dusk,
  ownBubble: brandColors.night,
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  background: '#0E1218',
  card: '#1A202B',
  text: '#F2F4F8',
  muted: '#A3ACBA',
  divider: '#2B3342',
  fieldEdge: '#6B7585',
  accent: '#FFC65C',
  accentTint: '#372B10',
  success: '#6FDBA0',
  successTint: '#12301F',
  danger: '#FF9B93',
  dangerTint: '#3F1917',
  info: '#9CC0FF',
  infoTint: '#16294A',
  neutral: '#A3ACBA',
  neutralTint: '#262D3A',
  bar: '#7FA6EE',
  ownBubble: brandColors.dusk,
};
