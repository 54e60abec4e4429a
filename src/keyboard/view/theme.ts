import type { KeyColour, ThemeSetting } from '../../settings/settings';
import type { ColorScheme } from '../../theme/colors';
import { getKeyboardPalette, type KeyboardPalette } from '../../theme/keyboardPalettes';
import type { KeyboardMetrics } from '../layout/metrics';
import type { KeyboardTheme, TileStyle, TileStyleName } from './viewModel';

export const RAW_TEXT_FONT_SIZE = 13;

const TRANSPARENT = '#00000000';
const KEY_EDGE_HEIGHT = 1.5;

type TileStyles<Name extends TileStyleName> = Record<Name, TileStyle>;

/** The theme setting outranks the field's `keyboardAppearance`, which outranks the system's. */
export function selectColorScheme(
  theme: ThemeSetting,
  keyboardAppearance: string,
  systemScheme: ColorScheme,
): ColorScheme {
  const preference = theme === 'system' ? keyboardAppearance : theme;
  return preference === 'light' || preference === 'dark' ? preference : systemScheme;
}

/** The three styles that every other style extends. */
function createBaseStyles(
  palette: KeyboardPalette,
  metrics: KeyboardMetrics,
): Record<'flat' | 'raised' | 'highlighted', TileStyle> {
  const flat: TileStyle = {
    fillColor: TRANSPARENT,
    pressedFillColor: palette.modifierKey,
    cornerRadius: 12,
    borderColor: TRANSPARENT,
    borderWidth: 0,
    shadowColor: TRANSPARENT,
    shadowOffsetY: 0,
    shadowRadius: 0,
    pressedOffsetY: 0,
    dividerColor: TRANSPARENT,
    dividerHeight: 0,
    paddingX: 10,
    textColor: palette.text,
    fontSize: metrics.candidateFontSize,
    fontWeight: 'regular',
    maxLineCount: 1,
    captionColor: palette.secondaryText,
    captionFontSize: metrics.captionFontSize,
    iconSize: metrics.modifierFontSize + 4,
    iconPlacement: 'trailing',
    iconSpacing: 6,
  };
  const raised: TileStyle = {
    ...flat,
    fillColor: palette.key,
    cornerRadius: 8,
    shadowColor: palette.keyEdge,
    shadowOffsetY: KEY_EDGE_HEIGHT,
    pressedOffsetY: KEY_EDGE_HEIGHT,
    paddingX: 2,
  };
  const highlighted: TileStyle = {
    ...raised,
    fillColor: palette.highlight,
    pressedFillColor: `${palette.highlight}D9`,
    textColor: palette.onHighlight,
    captionColor: palette.onHighlight,
    fontWeight: 'semibold',
  };
  return { flat, raised, highlighted };
}

function createKeyStyles(
  palette: KeyboardPalette,
  metrics: KeyboardMetrics,
): TileStyles<'characterKey' | 'spaceKey' | 'modifierKey' | 'highlightedKey' | 'keyPreview'> {
  const { raised, highlighted } = createBaseStyles(palette, metrics);
  const { characterFontSize, modifierFontSize } = metrics;
  return {
    characterKey: { ...raised, fontSize: characterFontSize, paddingX: 0 },
    spaceKey: { ...raised, fontSize: modifierFontSize, textColor: palette.secondaryText },
    modifierKey: {
      ...raised,
      fillColor: palette.modifierKey,
      pressedFillColor: palette.key,
      fontSize: modifierFontSize,
      fontWeight: 'medium',
    },
    highlightedKey: { ...highlighted, fontSize: modifierFontSize },
    keyPreview: {
      ...raised,
      cornerRadius: 12,
      shadowOffsetY: 2,
      shadowRadius: 5,
      borderColor: `${palette.secondaryText}4D`,
      borderWidth: 1,
      fontSize: Math.round(characterFontSize * 1.45),
    },
  };
}

function createBarStyles(
  palette: KeyboardPalette,
  metrics: KeyboardMetrics,
): TileStyles<
  'rawText' | 'candidate' | 'highlightedCandidate' | 'gridToggle' | 'banner' | 'notice'
> {
  const { flat, highlighted } = createBaseStyles(palette, metrics);
  const secondary: TileStyle = { ...flat, textColor: palette.secondaryText, fontWeight: 'medium' };
  return {
    rawText: {
      ...secondary,
      fontSize: RAW_TEXT_FONT_SIZE,
      paddingX: 8,
      dividerColor: `${palette.secondaryText}4D`,
      dividerHeight: 22,
    },
    candidate: flat,
    highlightedCandidate: {
      ...highlighted,
      cornerRadius: flat.cornerRadius,
      paddingX: flat.paddingX,
      fontWeight: 'medium',
    },
    gridToggle: { ...secondary, iconSize: 16, paddingX: 0 },
    banner: {
      ...flat,
      fillColor: palette.banner,
      pressedFillColor: `${palette.banner}B3`,
      borderColor: `${palette.onBanner}40`,
      borderWidth: 1,
      paddingX: 8,
      textColor: palette.onBanner,
      fontSize: metrics.messageFontSize,
      fontWeight: 'semibold',
      maxLineCount: 3,
      iconSize: 12,
      iconSpacing: 2,
    },
    notice: {
      ...secondary,
      paddingX: 4,
      fontSize: metrics.messageFontSize,
      iconSize: 13,
      iconPlacement: 'leading',
    },
  };
}

function createPanelStyles(
  palette: KeyboardPalette,
  metrics: KeyboardMetrics,
): TileStyles<'segment' | 'selectedSegment' | 'option' | 'selectedOption' | 'confirmButton'> {
  const { raised, highlighted } = createBaseStyles(palette, metrics);
  const segmentShape = { cornerRadius: 14, paddingX: 12, fontWeight: 'semibold' } as const;
  const option = { ...raised, paddingX: 4 };
  return {
    segment: { ...raised, ...segmentShape },
    selectedSegment: { ...highlighted, ...segmentShape },
    option,
    selectedOption: { ...option, borderColor: palette.highlight, borderWidth: 2 },
    confirmButton: { ...highlighted, paddingX: 10, fontSize: 18, iconSize: 16, iconSpacing: 8 },
  };
}

export function createTheme(
  keyColour: KeyColour,
  theme: ThemeSetting,
  colorScheme: ColorScheme,
  metrics: KeyboardMetrics,
): KeyboardTheme {
  const palette = getKeyboardPalette(keyColour, colorScheme);
  return {
    backgroundColor: palette.background,
    // iOS draws its backdrop beyond the keyboard's view, and only the neutral colour can blend in.
    usesSystemBackdrop: theme === 'system' && keyColour === 'grey',
    tileStyles: {
      ...createKeyStyles(palette, metrics),
      ...createBarStyles(palette, metrics),
      ...createPanelStyles(palette, metrics),
    },
  };
}
