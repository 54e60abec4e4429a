import type { Sections } from '../../src/engine/lexicon/format';
import {
  getBucketIndex,
  getLetterMask,
  listOneEditKeys,
  listTwoEditKeys,
} from '../../src/engine/lexicon/indexKeys';
import type { Word } from '../data/vocabulary';
import { listGroupStarts } from './sectionArrays';

type IndexSections = Pick<
  Sections,
  `${'thai' | 'english'}Bucket${'Start' | 'Word'}` | 'englishLetterMask'
>;

const ENGLISH_BUCKETS_PER_WORD = 3;
const MAX_ENGLISH_WORD_ID = 0xffff;

function buildBuckets(
  wordIds: readonly number[],
  bucketCount: number,
  listKeys: (wordId: number) => Iterable<string>,
): number[][] {
  const buckets = Array.from({ length: bucketCount }, (): number[] => []);
  for (const wordId of wordIds) {
    for (const key of listKeys(wordId)) {
      buckets[getBucketIndex(key, bucketCount)].push(wordId);
    }
  }
  return buckets;
}

/** Profanity is left out of the English index, or `krap` would offer "crap" as its guess. */
export function buildIndexSections(
  words: readonly Word[],
  profaneWords: ReadonlySet<string>,
): IndexSections {
  const wordIds = [...words.keys()];
  const thaiIds = wordIds.filter((id) => !['english', 'syllable'].includes(words[id].kind));
  const englishIds = wordIds.filter(
    (id) => words[id].kind === 'english' && !profaneWords.has(words[id].text),
  );
  if (englishIds.some((id) => id > MAX_ENGLISH_WORD_ID)) {
    throw new RangeError(
      `English word ids must be at most ${MAX_ENGLISH_WORD_ID}; received ${englishIds.at(-1)}`,
    );
  }
  englishIds.sort(
    (first, second) => words[second].referenceFrequency - words[first].referenceFrequency,
  );

  const thaiBuckets = buildBuckets(thaiIds, thaiIds.length, (id) => [words[id].text]);
  const englishBucketCount = ENGLISH_BUCKETS_PER_WORD * englishIds.length + 1;
  const englishBuckets = buildBuckets(
    englishIds,
    englishBucketCount,
    (id) => new Set([...listOneEditKeys(words[id].text), ...listTwoEditKeys(words[id].text)]),
  );
  const englishLetterMask = new Int32Array(MAX_ENGLISH_WORD_ID + 1);
  englishIds.forEach((id) => (englishLetterMask[id] = getLetterMask(words[id].text)));
  return {
    englishLetterMask,
    thaiBucketStart: listGroupStarts(thaiBuckets),
    thaiBucketWord: new Uint32Array(thaiBuckets.flat()),
    englishBucketStart: listGroupStarts(englishBuckets),
    englishBucketWord: new Uint16Array(englishBuckets.flat()),
  };
}
