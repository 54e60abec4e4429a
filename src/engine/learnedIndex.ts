import type { NormalizeRoman } from './romanKey';
import type { LearnedEntry } from './types';

export type LearnedIndex = Readonly<{
  /** Takes time for the changed entries only, when the others keep their identity and order. */
  setEntries(entries: readonly LearnedEntry[]): void;
  /** Entries whose last typed spelling is exactly `roman`. */
  findBySpelling(roman: string): readonly LearnedEntry[];
  /** Entries for `roman` and every equivalent spelling. */
  findByEquivalentSpelling(roman: string): readonly LearnedEntry[];
  countPicks(roman: string, thai: string): number;
}>;

type EntryGroups = Map<string, readonly LearnedEntry[]>;

const NO_ENTRIES: readonly LearnedEntry[] = [];

function addToGroup(groups: EntryGroups, key: string, entries: readonly LearnedEntry[]): void {
  groups.set(key, groups.get(key)?.concat(entries) ?? entries);
}

function removeFromGroup(groups: EntryGroups, key: string, entry: LearnedEntry): void {
  const others = (groups.get(key) ?? NO_ENTRIES).filter((other) => other !== entry);
  if (others.length === 0) {
    groups.delete(key);
  } else {
    groups.set(key, others);
  }
}

export function createLearnedIndex(normalizeRoman: NormalizeRoman): LearnedIndex {
  const entriesByRoman: EntryGroups = new Map();
  const entriesByRomanKey: EntryGroups = new Map();
  let indexedEntries = NO_ENTRIES;

  function setEntries(entries: readonly LearnedEntry[]): void {
    let keptCount = 0;
    for (const entry of indexedEntries) {
      if (entry === entries[keptCount]) {
        keptCount++;
      } else {
        removeFromGroup(entriesByRoman, entry.roman, entry);
        removeFromGroup(entriesByRomanKey, entry.romanKey, entry);
      }
    }
    for (const entry of entries.slice(keptCount)) {
      // Most groups have one entry, so the two maps share its array.
      const group = [entry];
      addToGroup(entriesByRoman, entry.roman, group);
      addToGroup(entriesByRomanKey, entry.romanKey, group);
    }
    indexedEntries = entries;
  }

  function findByEquivalentSpelling(roman: string): readonly LearnedEntry[] {
    if (indexedEntries.length === 0) {
      return NO_ENTRIES;
    }
    return entriesByRomanKey.get(normalizeRoman(roman)) ?? NO_ENTRIES;
  }

  function countPicks(roman: string, thai: string): number {
    for (const entry of findByEquivalentSpelling(roman)) {
      if (entry.thai === thai) {
        return entry.picks;
      }
    }
    return 0;
  }

  return {
    setEntries,
    findBySpelling: (roman) => entriesByRoman.get(roman) ?? NO_ENTRIES,
    findByEquivalentSpelling,
    countPicks,
  };
}
