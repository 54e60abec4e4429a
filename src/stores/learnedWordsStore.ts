import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '../appServices';
import { clearLearnedWords, deleteLearnedWord, readLearnedWords } from '../learning/appLearning';
import { LEARNED_WORDS_FILE, type LearnedWord } from '../learning/learnedWords';
import type { FileStore } from '../storage/services';

export type LearnedWordsState = Readonly<{
  /** Most recently used first; null when they could not be read. */
  words: readonly LearnedWord[] | null;
  hasDeletionFailed: boolean;
  refreshWords(): void;
  deleteWord(word: LearnedWord): void;
  clearWords(): void;
}>;

function readFileContents(groupFiles: FileStore): string | null {
  try {
    return groupFiles.readFile(LEARNED_WORDS_FILE.fileName);
  } catch {
    return null;
  }
}

export function createLearnedWordsStore({
  groupFiles,
  clock,
}: AppServices): StoreApi<LearnedWordsState> {
  let parsedContents: string | null = null;
  return createStore<LearnedWordsState>((set, get) => ({
    words: [],
    hasDeletionFailed: false,
    refreshWords() {
      // Validating 5,000 entries takes several frames, so an unchanged file is not parsed again.
      const contents = readFileContents(groupFiles);
      if (contents === null || contents !== parsedContents || get().words === null) {
        parsedContents = contents;
        set({ words: readLearnedWords(groupFiles) });
      }
    },
    deleteWord(word) {
      const isStored = deleteLearnedWord(groupFiles, word, clock.getTimeMs());
      const words = get().words?.filter(({ id }) => id !== word.id) ?? null;
      set(isStored ? { words, hasDeletionFailed: false } : { hasDeletionFailed: true });
    },
    clearWords() {
      const isStored = clearLearnedWords(groupFiles, clock.getTimeMs());
      set(isStored ? { words: [], hasDeletionFailed: false } : { hasDeletionFailed: true });
    },
  }));
}
