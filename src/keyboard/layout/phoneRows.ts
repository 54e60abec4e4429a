import {
  createCharacterSlots,
  createFunctionSlot,
  createGapSlot,
  createPageSlot,
  createSpaceRow,
  type KeyRow,
  type RowOptions,
} from './keys';

const ROW_UNITS = 10;
const MODIFIER_UNITS = 1.3;
const BACKSPACE_SLOT = createFunctionSlot('backspace', MODIFIER_UNITS);

const LETTER_ROWS: readonly KeyRow[] = [
  createCharacterSlots('qwertyuiop'),
  [createGapSlot(0.5), ...createCharacterSlots('asdfghjkl'), createGapSlot(0.5)],
  [
    createFunctionSlot('shift', MODIFIER_UNITS),
    createGapSlot(0.2),
    ...createCharacterSlots('zxcvbnm'),
    createGapSlot(0.2),
    BACKSPACE_SLOT,
  ],
];

const SYMBOL_ROWS: readonly KeyRow[] = [
  createCharacterSlots('[]{}#%^*+='),
  createCharacterSlots('_\\|~<>$€£¥'),
  [createPageSlot('numbers', MODIFIER_UNITS), ...createPunctuationSlots("`.,?!'ฯ"), BACKSPACE_SLOT],
];

/** Equal keys that fill the width between the third row's two modifier keys. */
function createPunctuationSlots(characters: string): KeyRow {
  return createCharacterSlots(characters, (ROW_UNITS - 2 * MODIFIER_UNITS) / characters.length);
}

function createNumberRows(hasThaiKeys: boolean): KeyRow[] {
  const middleSlots = hasThaiKeys
    ? [createFunctionSlot('thaiDigits', 1.4), ...createCharacterSlots(".,?!'ๆ")]
    : createPunctuationSlots(".,?!'ๆ");
  return [
    createCharacterSlots('1234567890'),
    createCharacterSlots('-/:;()฿&@"'),
    [createPageSlot('symbols', MODIFIER_UNITS), ...middleSlots, BACKSPACE_SLOT],
  ];
}

function createBottomRow(options: RowOptions): KeyRow {
  const leading = [
    createPageSlot(options.page === 'letters' ? 'numbers' : 'letters', MODIFIER_UNITS),
    ...(options.hasGlobeKey ? [createFunctionSlot('globe', 1.2)] : []),
    ...(options.hasThaiKeys ? [createFunctionSlot('englishMode', 1.2)] : []),
  ];
  const trailing = [
    ...createCharacterSlots(options.shortcutCharacters),
    createFunctionSlot('return', 2.5),
  ];
  return createSpaceRow(leading, trailing, ROW_UNITS);
}

export function createPhoneRows(options: RowOptions): KeyRow[] {
  const rowsByPage = {
    letters: LETTER_ROWS,
    numbers: createNumberRows(options.hasThaiKeys),
    symbols: SYMBOL_ROWS,
  };
  return [...rowsByPage[options.page], createBottomRow(options)];
}
