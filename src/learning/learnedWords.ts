import * as v from 'valibot';

import type { LearnedEntry } from '../engine/types';
import type { RecordFile } from '../storage/records';

export const MAX_LEARNED_WORD_COUNT = 5000;

export type LearnedWord = LearnedEntry & Readonly<{ id: string }>;

export type WordPick = Pick<LearnedEntry, 'roman' | 'romanKey' | 'thai'>;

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

/** Removes the `count` least recently used words. A typed array sorts without a callback per word. */
function removeLeastRecent(words: LearnedWord[], count: number): void {
  const times = words.map((word) => word.lastUsedAt);
  for (const time of new Float64Array(times).sort().subarray(0, count)) {
    const index = times.indexOf(time);
    times.splice(index, 1);
    words.splice(index, 1);
  }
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
  const excessCount = otherWords.length + pickedWords.length - MAX_LEARNED_WORD_COUNT;
  if (excessCount > 0) {
    removeLeastRecent(otherWords, excessCount);
  }
  return otherWords.concat(pickedWords);
}
