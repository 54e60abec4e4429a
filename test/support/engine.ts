import { createEngine } from '../../src/engine/createEngine';
import type { DecodeRequest, Engine } from '../../src/engine/types';
import { buildLexicon } from './lexicon';

const BAR_OPTIONS = { limit: 5, englishGuess: true };

export function buildEngine(fixture: Parameters<typeof buildLexicon>[0]) {
  return createEngine(buildLexicon(fixture));
}

/** The request for `typed`, in which a space is the Space key and the last token is the buffer. */
function parseTypedText(typed: string): DecodeRequest {
  const boundaries = [...typed.matchAll(/ /g)].map((match, spaceCount) => match.index - spaceCount);
  return { input: typed.replaceAll(' ', ''), boundaries, bufferStart: boundaries.at(-1) ?? 0 };
}

export function decodeText(engine: Engine, typed: string, fields: Partial<DecodeRequest> = {}) {
  return engine.getCandidates({ ...parseTypedText(typed), ...fields }, BAR_OPTIONS);
}

export function listTexts(engine: Engine, typed: string, fields: Partial<DecodeRequest> = {}) {
  return decodeText(engine, typed, fields).map((candidate) => candidate.text);
}

/** Later entries are more recent. */
export function setPicks(
  engine: Engine,
  ...entries: [roman: string, thai: string, picks: number][]
) {
  engine.setLearnedEntries(
    entries.map(([roman, thai, picks], lastUsedAt) => ({
      roman,
      romanKey: engine.normalizeRoman(roman),
      thai,
      picks,
      lastUsedAt,
    })),
  );
}
