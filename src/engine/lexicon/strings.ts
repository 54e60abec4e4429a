/** Bounds the work that a damaged offset can cause. */
export const MAX_STRING_LENGTH = 64;

export function readString(codeUnits: Uint16Array, starts: Uint32Array, wordId: number): string {
  const start = starts[wordId];
  const end = Math.min(starts[wordId + 1], start + MAX_STRING_LENGTH);
  let text = '';
  for (let index = start; index < end; index++) {
    text += String.fromCharCode(codeUnits[index]);
  }
  return text;
}
