export type KeyPage = 'letters' | 'numbers' | 'symbols';

export type FunctionKeyKind =
  | 'backspace'
  | 'capsLock'
  | 'dismiss'
  | 'englishMode'
  | 'globe'
  | 'return'
  | 'shift'
  | 'space'
  | 'tab'
  | 'thaiDigits';

export type Key = Readonly<
  | { kind: 'character'; character: string }
  | { kind: 'page'; page: KeyPage }
  | { kind: FunctionKeyKind }
>;

/** A share of a row's width, in units of one letter key. A null `key` is an empty gap. */
export type KeySlot = Readonly<{ key: Key | null; units: number }>;

export type KeyRow = readonly KeySlot[];

export type RowOptions = Readonly<{
  page: KeyPage;
  hasGlobeKey: boolean;
  /** Whether to include the EN key and the Thai-digit toggle. */
  hasThaiKeys: boolean;
  /** Characters to put after Space, such as `@.` in an email field. */
  shortcutCharacters: string;
}>;

export function createCharacterSlots(characters: string, units: number = 1): KeySlot[] {
  return [...characters].map((character) => ({ key: { kind: 'character', character }, units }));
}

export function createFunctionSlot(kind: FunctionKeyKind, units: number): KeySlot {
  return { key: { kind }, units };
}

export function createPageSlot(page: KeyPage, units: number): KeySlot {
  return { key: { kind: 'page', page }, units };
}

export function createGapSlot(units: number): KeySlot {
  return { key: null, units };
}

export function sumUnits(slots: KeyRow): number {
  return slots.reduce((total, slot) => total + slot.units, 0);
}

/** A row of `rowUnits` in which Space takes the width that the other keys leave. */
export function createSpaceRow(leading: KeyRow, trailing: KeyRow, rowUnits: number): KeyRow {
  const spaceUnits = rowUnits - sumUnits(leading) - sumUnits(trailing);
  return [...leading, createFunctionSlot('space', spaceUnits), ...trailing];
}
