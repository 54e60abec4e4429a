import type { KeyColour } from '../settings/settings';
import { COLORS, type ColorScheme } from './colors';

export type KeyboardPalette = Readonly<{
  background: string;
  key: string;
  modifierKey: string;
  highlight: string;
  /** The lower edge of a key. Translucent, so that it darkens any background. */
  keyEdge: string;
  onHighlight: string;
  text: string;
  secondaryText: string;
  banner: string;
  onBanner: string;
}>;

type PresetColors = readonly [
  background: string,
  key: string,
  modifierKey: string,
  highlight: string,
];

const LIGHT_PRESETS: Readonly<Record<KeyColour, PresetColors>> = {
  grey: ['#E3E7EC', '#FFFFFF', '#C5CED8', '#17324D'],
  blue: ['#C9D8EA', '#F7FAFF', '#A3BAD6', '#17324D'],
  teal: ['#C8E7EA', '#F5FDFD', '#9BCFD5', '#0B6470'],
  green: ['#CFE8D8', '#F7FDF9', '#A5D0B6', '#17633F'],
  yellow: ['#FBE9B0', '#FFFDF4', '#F1D174', '#7A5200'],
  orange: ['#F9D9BE', '#FFFAF5', '#EFB88B', '#9A4310'],
  pink: ['#F8D7E1', '#FFF9FB', '#EDB1C4', '#A12A55'],
  purple: ['#E1D7F3', '#FCFAFF', '#C5B4E6', '#5B3AA3'],
};

const DARK_PRESETS: Readonly<Record<KeyColour, PresetColors>> = {
  grey: ['#131D2A', '#34455A', '#223144', '#DCE8F5'],
  blue: ['#0B1A33', '#26467A', '#182F55', '#A9CBFF'],
  teal: ['#082226', '#1A5058', '#11383E', '#86DDE6'],
  green: ['#0C2117', '#24513A', '#173828', '#93E0B4'],
  yellow: ['#231B08', '#574616', '#3C300F', '#F7D468'],
  orange: ['#27160B', '#633B1F', '#442814', '#FFBC8A'],
  pink: ['#28111B', '#662F45', '#461F2F', '#FFB3CC'],
  purple: ['#1A132D', '#473675', '#302451', '#CFBAFF'],
};

/** The app's secondary text colour has too little contrast on the tinted presets. */
const SCHEME_COLORS = {
  light: { keyEdge: '#102A4340', secondaryText: '#314960' },
  dark: { keyEdge: '#00000099', secondaryText: '#C3D0DE' },
};

export function getKeyboardPalette(
  keyColour: KeyColour,
  colorScheme: ColorScheme,
): KeyboardPalette {
  const presets = colorScheme === 'dark' ? DARK_PRESETS : LIGHT_PRESETS;
  const [background, key, modifierKey, highlight] = presets[keyColour];
  const colors = COLORS[colorScheme];
  return {
    ...SCHEME_COLORS[colorScheme],
    background,
    key,
    modifierKey,
    highlight,
    onHighlight: colors.onPrimary,
    text: colors.textPrimary,
    banner: colors.warningBackground,
    onBanner: colors.warning,
  };
}
