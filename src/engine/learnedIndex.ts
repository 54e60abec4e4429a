import { convertToCost } from './cost';
import type { NormalizeRoman } from './romanKey';
import type { LearnedEntry } from './types';

export type LearnedIndex = Readonly<{
  /** Entries whose last typed spelling is exactly `roman`. */
  findBySpelling(roman: string): readonly LearnedEntry[];
  /** Entries for `roman` and every equivalent spelling. */
  findByEquivalentSpelling(roman: string): readonly LearnedEntry[];
  /** ln(1 + picks) as a cost, which is zero or negative. */
  getBoostCost(roman: string, thai: string): number;
}>;

const NO_ENTRIES: readonly LearnedEntry[] = [];

function groupEntries(
  entries: readonly LearnedEntry[],
  field: 'roman' | 'romanKey' | 'thai',
): Map<string, LearnedEntry[]> {
  const groups = new Map<string, LearnedEntry[]>();
  for (const entry of entries) {
    const group = groups.get(entry[field]);
    if (group === undefined) {
      groups.set(entry[field], [entry]);
    } else {
      group.push(entry);
    }
  }
  return groups;
}

export function createLearnedIndex(
  entries: readonly LearnedEntry[],
  normalizeRoman: NormalizeRoman,
): LearnedIndex {
  const entriesByRoman = groupEntries(entries, 'roman');
  const entriesByRomanKey = groupEntries(entries, 'romanKey');
  const entriesByThai = groupEntries(entries, 'thai');

  return {
    findBySpelling: (roman) => entriesByRoman.get(roman) ?? NO_ENTRIES,
    findByEquivalentSpelling: (roman) => entriesByRomanKey.get(normalizeRoman(roman)) ?? NO_ENTRIES,
    getBoostCost(roman, thai) {
      const wordEntries = entriesByThai.get(thai);
      if (wordEntries === undefined) {
        return 0;
      }
      const romanKey = normalizeRoman(roman);
      const picks = wordEntries.find((entry) => entry.romanKey === romanKey)?.picks ?? 0;
      return convertToCost(Math.log(1 + picks));
    },
  };
}
