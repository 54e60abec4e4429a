import { listCandidates } from './candidates/candidateList';
import { listSegmentOptions } from './candidates/segmentOptions';
import { findEnglishCorrection } from './englishWords';
import { createLearnedIndex } from './learnedIndex';
import { parseLeftContext } from './leftContext';
import { readLexicon } from './lexicon/readLexicon';
import { findThaiWordId, getWordGloss } from './lexicon/words';
import { memoize } from './memoize';
import { createRomanNormalizer } from './romanKey';
import { createDecoder } from './search/decoder';
import type { Model } from './search/hypothesis';
import { listNextWords } from './suggestions';
import type { DecodeRequest, Engine } from './types';

function validateRequest(request: DecodeRequest): Required<DecodeRequest> {
  const { input, bufferStart = 0, boundaries = [], leftContext = '', fixedSegments = [] } = request;
  const invalidIndex = input.search(/[^A-Za-z]/);
  if (invalidIndex !== -1) {
    throw new RangeError(`input must contain only ASCII letters; index ${invalidIndex} does not`);
  }
  const sortedSegments = fixedSegments.slice().sort((first, second) => first.start - second.start);
  let previousEnd = 0;
  for (const { start, end } of sortedSegments) {
    if (start < previousEnd || end <= start || end > input.length) {
      throw new RangeError(
        `fixedSegments must be disjoint ranges within [0, ${input.length}); received [${start}, ${end})`,
      );
    }
    previousEnd = end;
  }
  return { input, bufferStart, boundaries, leftContext, fixedSegments: sortedSegments };
}

/** Reads `lexiconFile` in place. Throws when it is truncated, corrupt or of another version. */
export function createEngine(lexiconFile: ArrayBuffer): Engine {
  const lexicon = readLexicon(lexiconFile);
  const normalizeRoman = memoize(createRomanNormalizer(lexicon.romanKeyRules));
  const model: Model = {
    lexicon,
    learned: createLearnedIndex(normalizeRoman),
    findEnglishCorrection: memoize((letters) => findEnglishCorrection(lexicon, letters)),
  };
  let decode = createDecoder(model);

  return {
    getCandidates(uncheckedRequest, options) {
      const request = validateRequest(uncheckedRequest);
      if (request.input.length <= request.bufferStart) {
        return [];
      }
      return listCandidates(model, decode(request).readings, request, options);
    },
    getSegmentOptions(request, segment, limit) {
      const decoding = decode(validateRequest(request));
      return listSegmentOptions(model, decoding, request.input, segment, limit);
    },
    suggestNextWords(leftContext, limit) {
      const contextWordIds = parseLeftContext(lexicon, leftContext);
      return listNextWords(lexicon, contextWordIds[contextWordIds.length - 1], limit);
    },
    getGloss(thai) {
      const wordId = findThaiWordId(lexicon, thai);
      return wordId === null ? null : getWordGloss(lexicon, wordId);
    },
    normalizeRoman,
    setLearnedEntries(entries) {
      model.learned.setEntries(entries);
      // The cached columns were scored with the old entries.
      decode = createDecoder(model);
    },
  };
}
