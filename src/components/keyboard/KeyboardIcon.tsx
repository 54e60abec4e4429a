import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { IconName } from '../../keyboard/view/viewModel';

type Glyph =
  | Readonly<{ ionicon: keyof typeof Ionicons.glyphMap }>
  | Readonly<{ material: keyof typeof MaterialCommunityIcons.glyphMap }>;

/** The nearest equivalent of each SF Symbol. Ionicons has no keyboard symbols. */
const GLYPHS: Readonly<Record<IconName, Glyph>> = {
  capslock: { material: 'apple-keyboard-caps' },
  'capslock.fill': { material: 'apple-keyboard-caps' },
  checkmark: { ionicon: 'checkmark' },
  'chevron.down': { ionicon: 'chevron-down' },
  'chevron.right': { ionicon: 'chevron-forward' },
  'chevron.up': { ionicon: 'chevron-up' },
  'delete.left': { material: 'backspace-outline' },
  globe: { ionicon: 'globe-outline' },
  'info.circle': { ionicon: 'information-circle-outline' },
  'keyboard.chevron.compact.down': { material: 'keyboard-close-outline' },
  shift: { material: 'apple-keyboard-shift' },
  'shift.fill': { material: 'apple-keyboard-shift' },
};

/** An SF Symbol is drawn larger than its point size, and an icon font's glyph is not. */
const GLYPH_SIZE_RATIO = 1.2;

type KeyboardIconProps = Readonly<{ name: IconName; pointSize: number; color: string }>;

export function KeyboardIcon({ name, pointSize, color }: KeyboardIconProps): ReactElement {
  const glyph = GLYPHS[name];
  const size = Math.round(pointSize * GLYPH_SIZE_RATIO);
  return 'ionicon' in glyph ? (
    <Ionicons name={glyph.ionicon} size={size} color={color} />
  ) : (
    <MaterialCommunityIcons name={glyph.material} size={size} color={color} />
  );
}
