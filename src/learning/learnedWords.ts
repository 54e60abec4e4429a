import * as v from 'valibot';

import type { LearnedEntry } from '../engine/types';
import type { RecordFile } from '../storage/records';

export const MAX_LEARNED_WORD_COUNT = 5000;

export type LearnedWord = LearnedEntry & Readonly<{ id: string }>;

export type WordPick = Omit<LearnedEntry, 'picks'>;

/** Written by the keyboard. */
export const LEARNED_WORDS_FILE: RecordFile<readonly LearnedWord[]> = {
  fileName: 'learned-words.json',
  version: 1,
  schema: v.array(
    v.object({
      id: v.string(),
      roman: v.string(),
      romanKey: v.string(),
      thai: v.string(),
      picks: v.pipe(v.number(), v.minValue(1)),
      lastUsedAt: v.number(),
    }),
  ),
  excludeFromBackup: true,
};

function findLeastRecentIndex(words: readonly LearnedWord[]): number {
  return words.indexOf(
    words.reduce((oldest, word) => (word.lastUsedAt < oldest.lastUsedAt ? word : oldest)),
  );
}

/** Counts one pick. At the cap, a new word replaces the least recently used one. */
export function addPick(
  words: readonly LearnedWord[],
  pick: WordPick,
  createId: () => string,
): readonly LearnedWord[] {
  const updatedWords = words.slice();
  const index = words.findIndex(
    (word) => word.thai === pick.thai && word.romanKey === pick.romanKey,
  );
  if (index >= 0) {
    updatedWords[index] = { id: words[index].id, ...pick, picks: words[index].picks + 1 };
    return updatedWords;
  }
  while (updatedWords.length >= MAX_LEARNED_WORD_COUNT) {
    updatedWords.splice(findLeastRecentIndex(updatedWords), 1);
  }
  updatedWords.push({ id: createId(), ...pick, picks: 1 });
  return updatedWords;
}
