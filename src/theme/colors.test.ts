import Color from 'color';

import { RAISED_VARIANTS } from '../components/raisedStyle';
import { TONES } from '../components/tones';
import { type ColorName, COLORS } from './colors';

const TEXT_COLORS = ['textPrimary', 'textSecondary', 'textTertiary', 'warning'] as const;
const SURFACE_COLORS = ['background', 'surface', 'surfaceVariant'] as const;

const COLOR_PAIRS: readonly ColorName[][] = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface])),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ...Object.values(RAISED_VARIANTS).map(({ content, face }) => [content, face]),
];

test.each(['light', 'dark'] as const)('all %s text has a contrast of at least 4.5', (scheme) => {
  const colors = COLORS[scheme];

  const failingPairs = COLOR_PAIRS.filter(
    ([text, surface]) => Color(colors[text]).contrast(Color(colors[surface])) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
