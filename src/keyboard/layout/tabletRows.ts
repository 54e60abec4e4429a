import {
  createCharacterSlots,
  createFunctionSlot,
  createGapSlot,
  createPageSlot,
  createSpaceRow,
  type KeyPage,
  type KeyRow,
  type KeySlot,
  type RowOptions,
} from './keys';

const ROW_UNITS = 12.5;

const CHARACTER_ROWS: Readonly<Record<KeyPage, readonly [string, string, string]>> = {
  letters: ['qwertyuiop', 'asdfghjkl', 'zxcvbnm,.'],
  numbers: ['1234567890', '@#฿&*()\'"', '-/:;ๆ!?,.'],
  symbols: ['[]{}<>%^+=', '_\\|~`$€£¥', '•°…ฯๆ!?,.'],
};

/** The slot before the second row's characters. */
function createToggleSlot({ page, hasThaiKeys }: RowOptions, units: number): KeySlot {
  if (page === 'letters') {
    return createFunctionSlot('capsLock', units);
  }
  return page === 'numbers' && hasThaiKeys
    ? createFunctionSlot('thaiDigits', units)
    : createGapSlot(units);
}

/** The slot at each end of the third row. */
function createShiftSlot(page: KeyPage, units: number): KeySlot {
  if (page === 'letters') {
    return createFunctionSlot('shift', units);
  }
  return createPageSlot(page === 'numbers' ? 'symbols' : 'numbers', units);
}

function createBottomRow(options: RowOptions): KeyRow {
  const otherPage = options.page === 'letters' ? 'numbers' : 'letters';
  const leading = [
    ...(options.hasGlobeKey ? [createFunctionSlot('globe', 1.1)] : []),
    createPageSlot(otherPage, 1.1),
    ...(options.hasThaiKeys ? [createFunctionSlot('englishMode', 1.1)] : []),
  ];
  const trailing = [
    ...createCharacterSlots(options.shortcutCharacters),
    createPageSlot(otherPage, 1.25),
    createFunctionSlot('dismiss', 1.25),
  ];
  return createSpaceRow(leading, trailing, ROW_UNITS);
}

export function createTabletRows(options: RowOptions): KeyRow[] {
  const [topSlots, middleSlots, lowerSlots] = CHARACTER_ROWS[options.page].map((characters) =>
    createCharacterSlots(characters),
  );
  return [
    [createFunctionSlot('tab', 1.25), ...topSlots, createFunctionSlot('backspace', 1.25)],
    [createToggleSlot(options, 1.55), ...middleSlots, createFunctionSlot('return', 1.95)],
    [createShiftSlot(options.page, 2), ...lowerSlots, createShiftSlot(options.page, 1.5)],
    createBottomRow(options),
  ];
}
