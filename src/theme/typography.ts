export const LATIN_FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

type FontWeight = keyof typeof LATIN_FONTS;

/** The loops of Thai letters fill in at heavy weights, so the bold ones are a step lighter. */
export const THAI_FONTS = {
  regular: 'NotoSansThaiLooped_400Regular',
  medium: 'NotoSansThaiLooped_500Medium',
  semiBold: 'NotoSansThaiLooped_600SemiBold',
  bold: 'NotoSansThaiLooped_600SemiBold',
  extraBold: 'NotoSansThaiLooped_700Bold',
} as const;

/** The smallest line height, as a multiple of the font size, that leaves น้ำ, ที่ and ปู่ unclipped. */
export const THAI_LINE_HEIGHT_RATIO = 1.55;

/** Up to this size Thai text is set one point larger, so that its tone marks stay legible. */
const MAX_SMALL_TEXT_SIZE = 13;

/** The Thai block without ฿, which Inter has. */
const THAI_CHARACTER_PATTERN = /[\u0E01-\u0E3A\u0E40-\u0E5B]/;

type TypeStyle = Readonly<{
  size: number;
  lineHeight: number;
  weight: FontWeight;
  tracking?: number;
  /** The largest Dynamic Type multiplier. Large styles grow less, as the system's own do. */
  maxScale: number;
}>;

export const TYPE_STYLES = {
  figure: { size: 44, lineHeight: 48, weight: 'extraBold', tracking: -1.2, maxScale: 1.2 },
  title: { size: 30, lineHeight: 36, weight: 'extraBold', tracking: -0.7, maxScale: 1.4 },
  smallTitle: { size: 25, lineHeight: 30, weight: 'extraBold', tracking: -0.5, maxScale: 1.5 },
  price: { size: 28, lineHeight: 34, weight: 'extraBold', tracking: -0.5, maxScale: 1.4 },
  tile: { size: 23, lineHeight: 36, weight: 'semiBold', maxScale: 1.5 },
  field: { size: 22, lineHeight: 30, weight: 'regular', maxScale: 1.6 },
  word: { size: 19, lineHeight: 30, weight: 'semiBold', maxScale: 1.8 },
  heading: { size: 18, lineHeight: 24, weight: 'extraBold', tracking: -0.2, maxScale: 1.8 },
  sample: { size: 18, lineHeight: 24, weight: 'medium', maxScale: 1.5 },
  input: { size: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  body: { size: 15, lineHeight: 22, weight: 'regular', maxScale: 2.2 },
  label: { size: 15, lineHeight: 20, weight: 'bold', maxScale: 2 },
  smallLabel: { size: 14, lineHeight: 18, weight: 'bold', maxScale: 2 },
  notice: { size: 14, lineHeight: 20, weight: 'medium', maxScale: 2.2 },
  caption: { size: 13, lineHeight: 18, weight: 'regular', maxScale: 2.2 },
  badge: { size: 12, lineHeight: 16, weight: 'bold', maxScale: 2 },
  sectionLabel: { size: 12, lineHeight: 16, weight: 'bold', tracking: 1.8, maxScale: 2 },
  tabLabel: { size: 11, lineHeight: 18, weight: 'bold', maxScale: 1 },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;
type Script = 'latin' | 'thai';

type FontStyle = Readonly<{
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}>;

/** Mixed text counts as Thai, because only the Thai font has both alphabets. */
export function detectScript(text: string): Script {
  return THAI_CHARACTER_PATTERN.test(text) ? 'thai' : 'latin';
}

export function getFontStyle(variant: TextVariant, script: Script): FontStyle {
  const { size, lineHeight, weight, tracking = 0 }: TypeStyle = TYPE_STYLES[variant];
  if (script === 'latin') {
    return { fontFamily: LATIN_FONTS[weight], fontSize: size, lineHeight, letterSpacing: tracking };
  }
  const fontSize = size <= MAX_SMALL_TEXT_SIZE ? size + 1 : size;
  return {
    fontFamily: THAI_FONTS[weight],
    fontSize,
    lineHeight: Math.max(lineHeight, Math.ceil(fontSize * THAI_LINE_HEIGHT_RATIO)),
    letterSpacing: 0,
  };
}
