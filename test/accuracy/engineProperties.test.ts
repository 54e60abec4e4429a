import * as fc from 'fast-check';

import { readLexiconFile } from '../../scripts/lexicon/lexiconFile';
import { createEngine } from '../../src/engine/createEngine';
import { joinSegments } from '../../src/engine/segments';
import { decodeText, setPicks } from '../support/engine';

const PARAMETERS = { seed: 20270110, numRuns: 150 };
const WORDS = 'sawatdee krap kin khao mak mai ka pai nai recieve the A kkk eeee'.split(' ');

const lexicon = readLexiconFile();
const token = fc.oneof(fc.constantFrom(...WORDS), fc.stringMatching(/^[a-zA-Z]{1,9}$/));
const typedText = fc.oneof(
  fc.stringMatching(/^[a-z]{64}$/),
  fc
    .array(fc.tuple(token, fc.constantFrom('', ' ')), { minLength: 1, maxLength: 8 })
    .map((pairs) => pairs.flat().join('').trim()),
);

function createLearnedEngine() {
  const engine = createEngine(lexicon);
  setPicks(engine, ['khao', 'ข่าว', 3], ['painai', 'ไปใน', 1], ['kin', 'คินน์', 2]);
  return engine;
}

test('segments rebuild the input exactly', () => {
  const engine = createLearnedEngine();
  const property = fc.property(typedText, (typed) => {
    const input = typed.replaceAll(' ', '');
    const { segments } = decodeText(engine, typed)[0];

    expect(segments.map(({ start, end }) => input.slice(start, end)).join('')).toBe(input);
    expect(segments.map(({ roman }) => roman).join('')).toBe(input);
  });
  fc.assert(property, PARAMETERS);
});

test('candidates have distinct texts', () => {
  const engine = createLearnedEngine();
  const property = fc.property(typedText, (typed) => {
    const texts = decodeText(engine, typed).map(({ segments }) => joinSegments(segments, false));

    expect(texts).toEqual([...new Set(texts)]);
  });
  fc.assert(property, PARAMETERS);
});

test('decoding key by key equals decoding from scratch', () => {
  const engine = createLearnedEngine();
  const property = fc.property(typedText, (typed) => {
    [...typed].forEach((_key, length) => decodeText(engine, typed.slice(0, length)));

    expect(decodeText(engine, typed)).toEqual(decodeText(createLearnedEngine(), typed));
  });
  fc.assert(property, PARAMETERS);
});

test('typing and then deleting equals never having typed', () => {
  const engine = createLearnedEngine();
  const property = fc.property(typedText, typedText, token, (kept, deleted, appended) => {
    decodeText(engine, `${kept} ${deleted}`);
    decodeText(engine, kept);

    const typed = kept + appended;
    expect(decodeText(engine, typed)).toEqual(decodeText(createLearnedEngine(), typed));
  });
  fc.assert(property, PARAMETERS);
});

test('the best reading contains any segment option that is fixed', () => {
  const engine = createLearnedEngine();
  const property = fc.property(
    typedText,
    fc.nat(),
    fc.nat(),
    (typed, segmentIndex, optionIndex) => {
      const input = typed.replaceAll(' ', '');
      const { segments } = decodeText(engine, input)[0];
      const options = engine.getSegmentOptions(
        { input },
        segments[segmentIndex % segments.length],
        20,
      );
      const option = options[optionIndex % options.length];

      const [best] = decodeText(engine, input, { fixedSegments: [option] });

      expect(best.segments).toContainEqual(option);
    },
  );
  fc.assert(property, PARAMETERS);
});

test('decoding never writes to the lexicon', () => {
  const engine = createLearnedEngine();
  fc.sample(typedText, PARAMETERS).forEach((typed) => decodeText(engine, typed));

  expect(Buffer.from(lexicon).equals(Buffer.from(readLexiconFile()))).toBe(true);
});
