export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceVariant: '#F5F7FA',
  textPrimary: '#102A43',
  textSecondary: '#486581',
  textTertiary: '#62707F',
  border: '#E5E7EB',
  track: '#D9DDE3',
  buttonShadow: '#D9DDE3',
  cardShadow: '#0F172A12',
  scrim: '#0A152273',
  primary: '#17324D',
  onPrimary: '#FFFFFF',
  primaryShadow: '#091A2A',
  accent: '#F0B429',
  switchTrack: '#17324D',
  switchThumb: '#FFFFFF',
  success: '#0B7A55',
  successBackground: '#DFF5EA',
  warning: '#8A5300',
  warningBackground: '#FEF3C7',
  error: '#C62F3B',
  errorBackground: '#FDEDEE',
  destructive: '#C62F3B',
  onDestructive: '#FFFFFF',
  destructiveShadow: '#8C1C26',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

const DARK_COLORS: Colors = {
  background: '#0A1522',
  surface: '#122235',
  surfaceVariant: '#182C43',
  textPrimary: '#F0F4F8',
  textSecondary: '#B3C4D6',
  textTertiary: '#8FA3B8',
  border: '#243B53',
  track: '#2F4861',
  buttonShadow: '#07101A',
  cardShadow: '#00000040',
  scrim: '#02060BB3',
  primary: '#DCE8F5',
  onPrimary: '#102A43',
  primaryShadow: '#8FA3B8',
  accent: '#F7C948',
  switchTrack: '#5B93CF',
  switchThumb: '#FFFFFF',
  success: '#5FD6A4',
  successBackground: '#123A31',
  warning: '#F7C948',
  warningBackground: '#3A3012',
  error: '#FF8A8F',
  errorBackground: '#3D1C26',
  destructive: '#C62F3B',
  onDestructive: '#FFFFFF',
  destructiveShadow: '#8C1C26',
};

export const COLORS: Readonly<Record<ColorScheme, Colors>> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
