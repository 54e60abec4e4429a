/** Distances count half edits, so that a substitution between adjacent keys is a whole number. */
export const HALF_EDITS_PER_EDIT = 2;
export const MAX_HALF_EDITS = 2 * HALF_EDITS_PER_EDIT;

/** 2.0 per edit. */
export const HALF_EDIT_COST = 100;

/** `cost` is the price of the edit itself, plus the rarity of a spelling with such a typo. */
export type Typo = Readonly<{ halfEdits: number; cost: number }>;

function defineTypo(halfEdits: number, rarityCost: number): Typo {
  return { halfEdits, cost: halfEdits * HALF_EDIT_COST + rarityCost };
}

export const TYPOS = {
  transposition: defineTypo(HALF_EDITS_PER_EDIT, 350),
  deletion: defineTypo(HALF_EDITS_PER_EDIT, 450),
  adjacentSubstitution: defineTypo(1, 550),
  adjacentInsertion: defineTypo(HALF_EDITS_PER_EDIT, 500),
  /** A substituted or inserted key that is far from the intended ones. */
  distantKey: defineTypo(HALF_EDITS_PER_EDIT, 800),
} as const;

/** A word that has one typo is likelier to have another. */
export const REPEATED_TYPO_DISCOUNT = 250;

/** Each QWERTY row, indented by half keys, with two columns per key. */
const KEY_ROWS = ['q w e r t y u i o p', ' a s d f g h j k l', '   z x c v b n m'];

function listAdjacentKeys(): Record<string, string> {
  const adjacentKeys: Record<string, string> = {};
  KEY_ROWS.forEach((row, rowIndex) => {
    const nearbyRows = KEY_ROWS.slice(Math.max(0, rowIndex - 1), rowIndex + 2);
    for (const letter of row.trim().split(' ')) {
      const column = row.indexOf(letter);
      adjacentKeys[letter] = nearbyRows
        .map((nearbyRow) => nearbyRow.slice(Math.max(0, column - 2), column + 3))
        .join('');
    }
  });
  return adjacentKeys;
}

const ADJACENT_KEYS = listAdjacentKeys();

/** Both arguments are lowercase ASCII letters. A key counts as adjacent to itself. */
export function areKeysAdjacent(first: string, second: string): boolean {
  return ADJACENT_KEYS[first].includes(second);
}

export function getSubstitutionTypo(intended: string, typed: string): Typo {
  return areKeysAdjacent(intended, typed) ? TYPOS.adjacentSubstitution : TYPOS.distantKey;
}

/** No edit for a key of up to 3 letters, one for 4 to 7, and two for 8 or more. */
export function getAllowedHalfEdits(keyLength: number): number {
  if (keyLength < 4) {
    return 0;
  }
  return keyLength < 8 ? HALF_EDITS_PER_EDIT : MAX_HALF_EDITS;
}
