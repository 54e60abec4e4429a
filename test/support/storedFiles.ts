import type { LearnedWord } from '../../src/learning/learnedWords';
import type { FileStore } from '../../src/storage/services';

/** Contents that no record accepts, with a description for the test title. */
export const BAD_FILE_CONTENTS = [
  ['empty', ''],
  ['truncated', '{"version":1,"data":{"gra'],
  ['invalid', '{"version":1,"data":42}'],
  ['newer-version', '{"version":99,"data":{}}'],
] as const;

export function overwriteFile(files: FileStore, fileName: string, contents: string): void {
  files.writeFile(fileName, contents, { excludeFromBackup: false });
}

export function createLearnedWord(fields: Partial<LearnedWord>): LearnedWord {
  const { thai = 'ข้าว', roman = 'khao' } = fields;
  return { id: `id-${thai}`, thai, roman, romanKey: roman, picks: 1, lastUsedAt: 1000, ...fields };
}
