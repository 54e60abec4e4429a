import * as v from 'valibot';

import type { LearnedEntry } from '../engine/types';
import type { RecordFile } from '../storage/records';

export const MAX_LEARNED_WORD_COUNT = 5000;

export type LearnedWord = LearnedEntry & Readonly<{ id: string }>;

export type WordPick = Pick<LearnedEntry, 'roman' | 'romanKey' | 'thai'>;

/** Without a JIT, `v.object` on 5,000 words would take half of the keyboard's load budget. */
function isLearnedWord(input: unknown): boolean {
  const word: Partial<Record<keyof LearnedWord, unknown>> = input ?? {};
  return (
    typeof word.id === 'string' &&
    typeof word.roman === 'string' &&
    typeof word.romanKey === 'string' &&
    typeof word.thai === 'string' &&
    typeof word.lastUsedAt === 'number' &&
    typeof word.picks === 'number' &&
    word.picks >= 1
  );
}

/** Written by the keyboard. */
export const LEARNED_WORDS_FILE: RecordFile<readonly LearnedWord[]> = {
  fileName: 'learned-words.json',
  version: 1,
  schema: v.custom<LearnedWord[]>((input) => Array.isArray(input) && input.every(isLearnedWord)),
  excludeFromBackup: true,
};

function removeLeastRecent(words: LearnedWord[]): void {
  let leastRecent = words[0];
  for (const word of words) {
    if (word.lastUsedAt < leastRecent.lastUsedAt) {
      leastRecent = word;
    }
  }
  words.splice(words.indexOf(leastRecent), 1);
}

/** Counts each of the distinct `picks` once. At the cap, the least recently used words make room. */
export function addPicks(
  words: readonly LearnedWord[],
  picks: readonly WordPick[],
  nowMs: number,
  createId: () => string,
): readonly LearnedWord[] {
  const pickedTexts = new Set(picks.map((pick) => pick.thai));
  const wordsWithPickedText = words.filter((word) => pickedTexts.has(word.thai));
  const otherWords = words.slice();
  const pickedWords = picks.map((pick) => {
    const known = wordsWithPickedText.find(
      ({ thai, romanKey }) => thai === pick.thai && romanKey === pick.romanKey,
    );
    if (known === undefined) {
      return { id: createId(), ...pick, picks: 1, lastUsedAt: nowMs };
    }
    otherWords.splice(otherWords.indexOf(known), 1);
    return { id: known.id, ...pick, picks: known.picks + 1, lastUsedAt: nowMs };
  });
  while (otherWords.length + pickedWords.length > MAX_LEARNED_WORD_COUNT) {
    removeLeastRecent(otherWords);
  }
  return otherWords.concat(pickedWords);
}
