import * as v from 'valibot';

import {
  hasReadFailed,
  readRecord,
  serializeRecord,
  writeContents,
  writeRecord,
  type RecordFile,
} from '../storage/records';
import type { Clock, KeyboardFiles } from '../storage/services';
import { adjustForClockRollback, applyDeletions, readDeletions } from './deletions';
import { addPicks, LEARNED_WORDS_FILE, type LearnedWord, type WordPick } from './learnedWords';

/** The keyboard's in-memory learned words. Only `reload` and `save` perform I/O. */
export type KeyboardLearning = Readonly<{
  /** Applies the app's deletions, after reading the words again if their file has changed. */
  reload(hasFullAccess: boolean): void;
  /** The array and its entries keep their identity while they are unchanged. */
  getWords(): readonly LearnedWord[];
  /** Returns a function that reverts the picks; it is valid until the next change. */
  recordPicks(picks: readonly WordPick[]): () => void;
  hasUnsavedChanges(): boolean;
  save(): void;
}>;

type Metadata = Readonly<{
  /** Changes on every save, so that another keyboard process knows to read the words again. */
  revision: string;
  /** The latest Clear all that the saved words reflect. */
  clearedAt: number;
  isMirrored: boolean;
}>;

const INITIAL_METADATA: Metadata = { revision: '', clearedAt: 0, isMirrored: true };

/** Written by the keyboard, in its private container only. */
export const LEARNED_METADATA_FILE: RecordFile<Metadata> = {
  fileName: 'learned-metadata.json',
  version: 1,
  schema: v.object({ revision: v.string(), clearedAt: v.number(), isMirrored: v.boolean() }),
  excludeFromBackup: true,
};

/** `isReadOnly` protects a file that exists but could not be loaded. */
function loadWords(
  files: KeyboardFiles,
): Readonly<{ words: readonly LearnedWord[]; isReadOnly: boolean }> {
  const privateCopy = readRecord(files.privateFiles, LEARNED_WORDS_FILE);
  if (privateCopy.status === 'valid') {
    return { words: privateCopy.value, isReadOnly: false };
  }
  const mirror = readRecord(files.groupFiles, LEARNED_WORDS_FILE);
  return {
    words: mirror.value ?? [],
    isReadOnly: privateCopy.status !== 'missing' || hasReadFailed(mirror),
  };
}

/** `onChange` receives the words after each call that changed them. */
export function createKeyboardLearning(
  services: KeyboardFiles & Readonly<{ clock: Clock }>,
  createId: () => string,
  onChange: (words: readonly LearnedWord[]) => void,
): KeyboardLearning {
  const { privateFiles, groupFiles, clock } = services;
  let words: readonly LearnedWord[] = [];
  let loadedRevision: string | null = null;
  /** The latest known Clear all. It never decreases, even while the deletions cannot be read. */
  let clearedAt = 0;
  let hasFullAccess = false;
  let isReadOnly = true;
  let isUnsaved = false;

  function setWords(
    updatedWords: readonly LearnedWord[],
    savedWords: readonly LearnedWord[] = words,
  ): void {
    isUnsaved ||= updatedWords !== savedWords;
    if (updatedWords !== words) {
      words = updatedWords;
      onChange(words);
    }
  }

  function reload(currentFullAccess: boolean): void {
    hasFullAccess = currentFullAccess;
    const deletions = readDeletions(groupFiles);
    const storedMetadata = readRecord(privateFiles, LEARNED_METADATA_FILE);
    const metadata = storedMetadata.value ?? INITIAL_METADATA;
    let loadedWords = words;
    if (isReadOnly || metadata.revision !== loadedRevision) {
      ({ words: loadedWords, isReadOnly } = loadWords(services));
      loadedRevision = metadata.revision;
    }
    // Clear all is the user's permission to replace a file that cannot be loaded.
    const isClearPending =
      !hasReadFailed(storedMetadata) && deletions.clearedAt > metadata.clearedAt;
    isReadOnly &&= !isClearPending;
    isUnsaved ||= isClearPending || (hasFullAccess && !metadata.isMirrored);
    clearedAt = Math.max(deletions.clearedAt, metadata.clearedAt);
    const adjusted = adjustForClockRollback(
      deletions,
      loadedWords,
      isClearPending,
      clock.getTimeMs(),
    );
    setWords(applyDeletions(loadedWords, adjusted), loadedWords);
  }

  function recordPicks(picks: readonly WordPick[]): () => void {
    const previousWords = words;
    // After the clock has moved backwards, an earlier Clear all must not remove a new pick.
    const lastUsedAt = Math.max(clock.getTimeMs(), clearedAt + 1);
    if (picks.length > 0) {
      setWords(addPicks(words, picks, lastUsedAt, createId));
    }
    return () => setWords(previousWords);
  }

  function hasUnsavedChanges(): boolean {
    return isUnsaved && !isReadOnly;
  }

  function save(): void {
    if (!hasUnsavedChanges()) {
      return;
    }
    // Serialized once for both copies, because a full list takes over 1 MB as a string.
    const contents = serializeRecord(LEARNED_WORDS_FILE, words);
    if (!writeContents(privateFiles, LEARNED_WORDS_FILE, contents)) {
      return;
    }
    const isMirrored = hasFullAccess && writeContents(groupFiles, LEARNED_WORDS_FILE, contents);
    const metadata = { revision: createId(), clearedAt, isMirrored };
    if (writeRecord(privateFiles, LEARNED_METADATA_FILE, metadata)) {
      loadedRevision = metadata.revision;
      isUnsaved = false;
    }
  }

  return { reload, getWords: () => words, recordPicks, hasUnsavedChanges, save };
}
