import { STANDARD_PHONE_ENVIRONMENT, type KeyboardEnvironment } from '../events';
import { createKeyLayout, findNearestKey } from './keyLayout';
import type { KeyPage } from './keys';
import { selectMetrics } from './metrics';
import { createRegions } from './regions';

const PAGES: KeyPage[] = ['letters', 'numbers', 'symbols'];
const DEVICES: [string, Partial<KeyboardEnvironment>][] = [
  ['small phone', { width: 320 }],
  ['phone', { width: 390 }],
  ['large phone', { width: 440 }],
  ['landscape phone', { width: 724, orientation: 'landscape' }],
  ['tablet', { width: 820, idiom: 'tablet' }],
  ['landscape tablet', { width: 1180, idiom: 'tablet', orientation: 'landscape' }],
  ['floating tablet keyboard', { width: 320, idiom: 'tablet', orientation: 'landscape' }],
];

function layOutPage(environment: Partial<KeyboardEnvironment>, page: KeyPage = 'letters') {
  const metrics = selectMetrics({ ...STANDARD_PHONE_ENVIRONMENT, ...environment });
  const area = createRegions(metrics, false).keys;
  const options = { page, hasGlobeKey: true, hasThaiKeys: true, shortcutCharacters: '' };
  return { area, layout: createKeyLayout(metrics, area.y, options) };
}

describe.each(DEVICES)('on a %s', (_name, environment) => {
  test.each(PAGES)('every key of the %s page is inside the key area', (page) => {
    const { area, layout } = layOutPage(environment, page);

    for (const { frame } of layout.keys) {
      expect(frame.x).toBeGreaterThan(0);
      expect(frame.x + frame.width).toBeLessThan(area.width);
      expect(frame.y).toBeGreaterThan(area.y);
      expect(frame.y + frame.height).toBeLessThan(area.y + area.height);
    }
  });

  test.each(PAGES)('a touch just outside a key of the %s page resolves to it', (page) => {
    const { layout } = layOutPage(environment, page);

    for (const key of layout.keys) {
      const { x, y, width, height } = key.frame;
      expect(findNearestKey(layout, x - 2, y - 2)).toBe(key);
      expect(findNearestKey(layout, x + width + 2, y + height + 2)).toBe(key);
    }
  });

  test('the pages have every printable ASCII character, ฿, ๆ and ฯ', () => {
    const ascii = Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index));
    const characters = PAGES.flatMap((page) => layOutPage(environment, page).layout.keys).map(
      ({ key }) => (key.kind === 'character' ? key.character : ''),
    );

    const missing = [...ascii, ...'฿ๆฯ'].filter((text) => !characters.includes(text.toLowerCase()));

    expect(missing).toEqual([]);
  });
});

test.each([
  ['left of A', 1, 135, { kind: 'character', character: 'a' }],
  ['right of L', 389, 135, { kind: 'character', character: 'l' }],
  ['in the wide gap, nearer Shift', 53, 190, { kind: 'shift' }],
  ['in the wide gap, nearer Z', 56, 190, { kind: 'character', character: 'z' }],
  ['below the last row', 200, 500, { kind: 'space' }],
])('a touch %s resolves to the nearest key', (_position, x, y, expected) => {
  expect(findNearestKey(layOutPage({}).layout, x, y).key).toEqual(expected);
});

test('the tablet layout adds a second Shift, Tab and a dismiss key', () => {
  const kinds = layOutPage({ width: 820, idiom: 'tablet' }).layout.keys.map(({ key }) => key.kind);

  expect(kinds.filter((kind) => ['shift', 'tab', 'dismiss'].includes(kind))).toEqual([
    'tab',
    'shift',
    'shift',
    'dismiss',
  ]);
});
