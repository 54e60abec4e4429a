import type { KeyboardText } from '../../i18n/keyboardText';
import type { InputSnapshot } from '../input/types';
import type { FunctionKeyKind, Key, KeyPage } from '../layout/keys';
import { resolveCharacter, type KeyState } from '../layout/keyState';
import type { IconName, Tile } from './viewModel';

const PAGE_LABELS: Readonly<Record<KeyPage, string>> = {
  letters: 'ABC',
  numbers: '123',
  symbols: '#+=',
};

const SHIFT_ICONS: Readonly<Record<KeyState['shift'], IconName>> = {
  off: 'shift',
  on: 'shift.fill',
  locked: 'capslock.fill',
};

type KeyTileContext = Readonly<{
  keyState: KeyState;
  isEnglishMode: boolean;
  returnKeyType: string;
  text: KeyboardText;
}>;

function createReturnTile({ returnKeyType, text }: KeyTileContext): Tile {
  const { returnLabels } = text;
  const labelsByType: Readonly<Record<string, string | undefined>> = {
    ...returnLabels,
    google: returnLabels.search,
    yahoo: returnLabels.search,
  };
  const label = labelsByType[returnKeyType] ?? returnLabels.default;
  const submitsField = label !== returnLabels.default && label !== returnLabels.next;
  return {
    styleName: submitsField ? 'highlightedKey' : 'modifierKey',
    label,
    accessibilityLabel: label,
  };
}

function getModifierContent(
  kind: Exclude<FunctionKeyKind, 'return' | 'space'>,
  { keyState, isEnglishMode, text }: KeyTileContext,
): Pick<Tile, 'label' | 'icon' | 'isSelected'> {
  switch (kind) {
    case 'backspace':
      return { icon: 'delete.left' };
    case 'capsLock':
      return keyState.shift === 'locked'
        ? { icon: 'capslock.fill', isSelected: true }
        : { icon: 'capslock' };
    case 'dismiss':
      return { icon: 'keyboard.chevron.compact.down' };
    case 'englishMode':
      return { label: 'EN', isSelected: isEnglishMode };
    case 'globe':
      return { icon: 'globe' };
    case 'shift':
      return { icon: SHIFT_ICONS[keyState.shift], isSelected: keyState.shift !== 'off' };
    case 'tab':
      return { label: text.tabLabel };
    case 'thaiDigits':
      return { label: '๑๒๓', isSelected: keyState.usesThaiDigits };
  }
}

export function createKeyTile(key: Key, context: KeyTileContext): Tile {
  const { accessibility } = context.text;
  switch (key.kind) {
    case 'character': {
      const label = resolveCharacter(key.character, context.keyState);
      return { styleName: 'characterKey', label, accessibilityLabel: label };
    }
    case 'page':
      return {
        styleName: 'modifierKey',
        label: PAGE_LABELS[key.page],
        accessibilityLabel: accessibility[key.page],
      };
    case 'space':
      return { styleName: 'spaceKey', accessibilityLabel: accessibility.space };
    case 'return':
      return createReturnTile(context);
    default: {
      const content = getModifierContent(key.kind, context);
      return {
        ...content,
        styleName: content.isSelected ? 'highlightedKey' : 'modifierKey',
        accessibilityLabel: accessibility[key.kind],
      };
    }
  }
}

export function getSpaceLabel(snapshot: InputSnapshot, { spaceLabels }: KeyboardText): string {
  if (snapshot.mode !== 'thai') {
    return snapshot.mode === 'english' ? spaceLabels.english : spaceLabels.plain;
  }
  const selectsCandidate = snapshot.rawText !== '' && snapshot.spaceCommitsFirstCandidate;
  return selectsCandidate ? spaceLabels.composing : spaceLabels.idle;
}
