/** Distances count half edits, so that a substitution between adjacent keys is a whole number. */
export const HALF_EDITS_PER_EDIT = 2;
export const MAX_HALF_EDITS = 2 * HALF_EDITS_PER_EDIT;

/** 2.0 per edit. */
const HALF_EDIT_COST = 100;
/** A spelling that needs any edit is rare. Charged once per word. */
export const MISTYPED_WORD_COST = 600;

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

/** Both arguments are lowercase ASCII letters. */
export function getSubstitutionHalfEdits(intended: string, typed: string): number {
  if (intended === typed) {
    return 0;
  }
  return ADJACENT_KEYS[intended].includes(typed) ? 1 : HALF_EDITS_PER_EDIT;
}

/** No edit for a key of up to 3 letters, one for 4 to 7, and two for 8 or more. */
export function getAllowedHalfEdits(keyLength: number): number {
  if (keyLength < 4) {
    return 0;
  }
  return keyLength < 8 ? HALF_EDITS_PER_EDIT : MAX_HALF_EDITS;
}

export function getTypoCost(halfEdits: number): number {
  return halfEdits === 0 ? 0 : MISTYPED_WORD_COST + halfEdits * HALF_EDIT_COST;
}

/** Damerau–Levenshtein distance (optimal string alignment), weighted by key adjacency. */
export function countHalfEdits(intended: string, typed: string): number {
  let secondPreviousRow: number[] = [];
  let previousRow: number[] = [];
  for (let column = 0; column <= typed.length; column++) {
    previousRow.push(column * HALF_EDITS_PER_EDIT);
  }
  for (let row = 0; row < intended.length; row++) {
    const currentRow = [(row + 1) * HALF_EDITS_PER_EDIT];
    for (let column = 0; column < typed.length; column++) {
      const distance = Math.min(
        previousRow[column] + getSubstitutionHalfEdits(intended[row], typed[column]),
        previousRow[column + 1] + HALF_EDITS_PER_EDIT,
        currentRow[column] + HALF_EDITS_PER_EDIT,
      );
      const isTransposed =
        row > 0 &&
        column > 0 &&
        intended[row] === typed[column - 1] &&
        intended[row - 1] === typed[column];
      currentRow[column + 1] = isTransposed
        ? Math.min(distance, secondPreviousRow[column - 1] + HALF_EDITS_PER_EDIT)
        : distance;
    }
    secondPreviousRow = previousRow;
    previousRow = currentRow;
  }
  return previousRow[typed.length];
}
