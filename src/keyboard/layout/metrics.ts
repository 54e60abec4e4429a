import type { KeyboardEnvironment } from '../events';

/** Sizes in points. Key sizes and gaps are those of the system keyboard. */
type SizeClass = Readonly<{
  rowStyle: 'phone' | 'tablet';
  keyHeight: number;
  rowGap: number;
  columnGap: number;
  barHeight: number;
  candidateHeight: number;
  bannerHeight: number;
  /** Of a tile with a caption: a segment, an option or an expanded candidate. */
  wordTileHeight: number;
  characterFontSize: number;
  modifierFontSize: number;
  /** Of the banner and the notices. */
  messageFontSize: number;
  /** The largest Dynamic Type multiplier at which stacked Thai marks still fit their tiles. */
  maxFontScale: number;
}>;

export type KeyboardMetrics = SizeClass &
  Readonly<{ width: number; candidateFontSize: number; captionFontSize: number }>;

const PHONE_PORTRAIT: SizeClass = {
  rowStyle: 'phone',
  keyHeight: 43,
  rowGap: 11,
  columnGap: 6,
  barHeight: 54,
  candidateHeight: 40,
  bannerHeight: 42,
  wordTileHeight: 58,
  characterFontSize: 23,
  modifierFontSize: 15,
  messageFontSize: 12,
  maxFontScale: 1.2,
};
const LARGE_PHONE_PORTRAIT: SizeClass = { ...PHONE_PORTRAIT, keyHeight: 45 };
const SMALL_PHONE_PORTRAIT: SizeClass = {
  ...PHONE_PORTRAIT,
  bannerHeight: 46,
  characterFontSize: 21,
  modifierFontSize: 13,
  messageFontSize: 11,
};
const PHONE_LANDSCAPE: SizeClass = {
  ...PHONE_PORTRAIT,
  keyHeight: 32,
  rowGap: 8,
  barHeight: 44,
  candidateHeight: 36,
  bannerHeight: 40,
  wordTileHeight: 48,
  characterFontSize: 20,
  maxFontScale: 1,
};
const FLOATING: SizeClass = { ...SMALL_PHONE_PORTRAIT, keyHeight: 38.5, rowGap: 16, barHeight: 49 };
const TABLET_PORTRAIT: SizeClass = {
  rowStyle: 'tablet',
  keyHeight: 55,
  rowGap: 9,
  columnGap: 10,
  barHeight: 54,
  candidateHeight: 40,
  bannerHeight: 44,
  wordTileHeight: 64,
  characterFontSize: 23,
  modifierFontSize: 16,
  messageFontSize: 13,
  maxFontScale: 1.25,
};
const TABLET_LANDSCAPE: SizeClass = {
  ...TABLET_PORTRAIT,
  keyHeight: 72,
  rowGap: 12,
  columnGap: 14,
  wordTileHeight: 72,
  characterFontSize: 27,
  modifierFontSize: 18,
};

/** UIKit reports a width of 0 until its first layout pass. */
const MIN_WIDTH = 240;
const MIN_STANDARD_PHONE_WIDTH = 360;
const MIN_LARGE_PHONE_WIDTH = 414;
/** Wider than any portrait phone, and narrower than any landscape phone or docked tablet. */
const MIN_WIDE_LAYOUT_WIDTH = 500;

const CANDIDATE_FONT_SIZE = 20;
const CAPTION_FONT_SIZE = 11;

function selectSizeClass({ width, idiom, orientation }: KeyboardEnvironment): SizeClass {
  if (idiom === 'tablet') {
    if (width < MIN_WIDE_LAYOUT_WIDTH) {
      return FLOATING;
    }
    return orientation === 'landscape' ? TABLET_LANDSCAPE : TABLET_PORTRAIT;
  }
  if (width >= MIN_WIDE_LAYOUT_WIDTH) {
    return PHONE_LANDSCAPE;
  }
  if (width >= MIN_LARGE_PHONE_WIDTH) {
    return LARGE_PHONE_PORTRAIT;
  }
  return width >= MIN_STANDARD_PHONE_WIDTH ? PHONE_PORTRAIT : SMALL_PHONE_PORTRAIT;
}

export function selectMetrics(environment: KeyboardEnvironment): KeyboardMetrics {
  const sizeClass = selectSizeClass(environment);
  const fontScale = Math.min(Math.max(environment.fontScale, 1), sizeClass.maxFontScale);
  return {
    ...sizeClass,
    width: Math.max(environment.width, MIN_WIDTH),
    candidateFontSize: Math.round(CANDIDATE_FONT_SIZE * fontScale),
    captionFontSize: Math.round(CAPTION_FONT_SIZE * fontScale),
  };
}
