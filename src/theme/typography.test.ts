import { detectScript, getFontStyle, type TextVariant, TYPE_STYLES } from './typography';

test.each(Object.keys(TYPE_STYLES) as TextVariant[])(
  'Thai %s text has room for stacked marks and no tracking',
  (variant) => {
    const { fontSize, lineHeight, letterSpacing } = getFontStyle(variant, 'thai');

    expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.55);
    expect(letterSpacing).toBe(0);
  },
);

test.each([
  ['Buy', 'latin'],
  ['฿199', 'latin'],
  ['เปิด Pimdai', 'thai'],
])('%s uses the %s font', (text, expected) => {
  expect(detectScript(text)).toBe(expected);
});
