import { KEY_COLOURS } from '../../settings/settings';
import { STANDARD_PHONE_ENVIRONMENT } from '../events';
import { selectMetrics } from '../layout/metrics';
import { createTheme, selectColorScheme } from './theme';

const METRICS = selectMetrics(STANDARD_PHONE_ENVIRONMENT);

function parseColor(color: string) {
  const [red, green, blue, alpha = 1] = color.match(/\w\w/g)!.map((hex) => parseInt(hex, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** The WCAG relative luminance of `color` drawn over `backdrop`. */
function getLuminance(color: string, backdrop: string) {
  const { channels, alpha } = parseColor(color);
  const [red, green, blue] = parseColor(backdrop)
    .channels.map((value, index) => channels[index] * alpha + value * (1 - alpha))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor: string, fillColor: string, backdrop: string) {
  const ratio =
    (getLuminance(textColor, backdrop) + 0.05) / (getLuminance(fillColor, backdrop) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(['light', 'dark'] as const)('in the %s scheme', (colorScheme) => {
  test.each(KEY_COLOURS)('all %s text has a contrast of 4.5, pressed or not', (keyColour) => {
    const { tileStyles, backgroundColor } = createTheme(keyColour, 'system', colorScheme, METRICS);

    const failures = Object.entries(tileStyles).flatMap(([styleName, style]) =>
      [style.textColor, style.captionColor].flatMap((textColor) =>
        [style.fillColor, style.pressedFillColor]
          .filter((fillColor) => getContrastRatio(textColor, fillColor, backgroundColor) < 4.5)
          .map((fillColor) => `${styleName}: ${textColor} on ${fillColor}`),
      ),
    );

    expect(failures).toEqual([]);
  });

  test('every key colour has its own background', () => {
    const backgrounds = KEY_COLOURS.map(
      (keyColour) => createTheme(keyColour, 'system', colorScheme, METRICS).backgroundColor,
    );

    expect(new Set(backgrounds).size).toBe(8);
  });
});

test.each([
  ['grey', 'system', true],
  ['grey', 'dark', false],
  ['pink', 'system', false],
] as const)('%s with the %s theme has usesSystemBackdrop %s', (keyColour, theme, expected) => {
  expect(createTheme(keyColour, theme, 'dark', METRICS).usesSystemBackdrop).toBe(expected);
});

test('the system theme follows the device', () => {
  expect(selectColorScheme('system', 'default', 'dark')).toBe('dark');
});

test('the system theme follows a field that asks for a dark keyboard', () => {
  expect(selectColorScheme('system', 'dark', 'light')).toBe('dark');
});

test('a chosen theme overrides the field and the device', () => {
  expect(selectColorScheme('light', 'dark', 'dark')).toBe('light');
});
