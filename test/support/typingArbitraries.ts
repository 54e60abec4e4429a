import * as fc from 'fast-check';

import type { FieldBehaviour } from '../../dev/fakes/fieldBehaviour';
import { MarkerText } from '../../scripts/data/vocabulary';
import type { InputAction } from '../../src/keyboard/input/types';
import { DAY_MS } from '../../src/plan/trial';
import { buildLexicon } from './lexicon';
import type { TypingDriver } from './typingDriver';

const LETTERS = 'kanim';
const CONSONANTS = 'กอนยม';
const MARKS = ['\u0E34', '\u0E35\u0E48', '\u0E49\u0E33'];
/** Too short for typo correction, and closed under prefixes, so that Space completes no word. */
const SPELLINGS = [...LETTERS, 'ka', 'ki', 'na', 'ma', 'kai', 'kan', 'mai', 'nai'];

/** A marked ห, then one consonant per letter, so that the Thai text shows what was typed. */
const ENTRIES = SPELLINGS.flatMap((roman) =>
  MARKS.map((marks, rank) => {
    const consonants = [...roman].map((letter) => CONSONANTS[LETTERS.indexOf(letter)]);
    return { roman, thai: `ห${marks}${consonants.join('')}`, frequency: 0.002 / 2 ** rank };
  }),
);

/** Strong bigrams make reconversion frequent. ๆ is ruled out, since it hides its letters. */
export const REVERSIBLE_LEXICON = buildLexicon({
  entries: ENTRIES,
  bigrams: [...ENTRIES, { thai: MarkerText.userWord }].flatMap(({ thai: prevThai }, index) => [
    { prevThai, thai: ENTRIES[(7 * index + 1) % ENTRIES.length].thai, logProb: -4.5 },
    { prevThai, thai: 'ๆ', logProb: -60 },
  ]),
  englishWords: ['an', 'in', 'man'].map((word) => ({ word, frequency: 0.01 })),
});

/** The letters that were typed for `text`. */
export function recoverLetters(text: string) {
  return [...text]
    .map((character) => LETTERS[CONSONANTS.indexOf(character)] ?? character)
    .join('')
    .replace(/[^a-z]/g, '');
}

export function countThaiWords(text: string) {
  return text.match(/[\u0E34\u0E35\u0E49]/g)?.length ?? 0;
}

export type Step = Readonly<
  | InputAction
  | { kind: 'setHostText'; text: string }
  | { kind: 'setHostSelection'; start: number; length: number }
  | { kind: 'focusNewField'; keyboardType: string }
  | { kind: 'reopenKeyboard' }
  | { kind: 'changeClock'; durationMs: number }
>;

export function applyStep(keyboard: TypingDriver, step: Step) {
  switch (step.kind) {
    case 'setHostText':
      return keyboard.field.setText(step.text);
    case 'setHostSelection':
      return keyboard.field.setSelection(step.start, step.start + step.length);
    case 'focusNewField':
      return keyboard.field.focusNewField({ keyboardType: step.keyboardType });
    case 'reopenKeyboard':
      return keyboard.reopenKeyboard();
    case 'changeClock':
      return keyboard.device.clock.advanceTime(step.durationMs);
    default:
      return keyboard.performAction(step);
  }
}

function listKeySteps(keys: string): Step[] {
  return [...keys].map((character) =>
    character === ' ' ? { kind: 'pressSpace' } : { kind: 'typeCharacter', character },
  );
}

const indexArbitrary = fc.nat(4);
const wordArbitrary = fc.constantFrom(...SPELLINGS, 'man', 'zq');

export const keyStepsArbitrary = fc.oneof(
  { weight: 6, arbitrary: wordArbitrary.map((word) => listKeySteps(`${word} `)) },
  { weight: 6, arbitrary: wordArbitrary.map(listKeySteps) },
  {
    weight: 3,
    arbitrary: fc
      .constantFrom(' ', '.', ',', '5', "'", '@', '.com ', 'kamai'.repeat(14))
      .map(listKeySteps),
  },
  {
    weight: 2,
    arbitrary: fc.boolean().map((isRepeat): Step[] => [{ kind: 'pressBackspace', isRepeat }]),
  },
  {
    weight: 2,
    arbitrary: fc.constantFrom<Step[]>(
      [{ kind: 'pressReturn' }],
      [{ kind: 'selectRawText' }],
      [{ kind: 'selectCandidate', index: 0 }],
      [{ kind: 'endComposition' }],
      [{ kind: 'toggleEnglishMode' }, ...listKeySteps('ka'), { kind: 'toggleEnglishMode' }],
    ),
  },
);

export const correctionStepsArbitrary = fc.oneof(
  indexArbitrary.map((index): Step[] => [{ kind: 'selectCandidate', index }]),
  fc
    .nat(8)
    .map((index): Step[] => [{ kind: 'toggleGrid' }, { kind: 'selectGridCandidate', index }]),
  fc
    .tuple(indexArbitrary, indexArbitrary, fc.nat(8))
    .map(([candidateIndex, segmentIndex, optionIndex]): Step[] => [
      { kind: 'openSegmentEditor', index: candidateIndex },
      { kind: 'selectSegment', index: segmentIndex },
      { kind: 'selectSegmentOption', index: optionIndex },
      { kind: 'confirmSegmentEditor' },
    ]),
);

export const suggestionStepsArbitrary = fc.constant<Step[]>([
  { kind: 'selectSuggestion', index: 0 },
]);

/** Made of the lexicon's own words, so that host text often resembles a recent commit. */
export const hostTextArbitrary = fc.string({
  unit: fc.constantFrom(' ', '\n', '😀', 'man', ...ENTRIES.map(({ thai }) => thai)),
});

export const externalStepsArbitrary = fc
  .oneof(
    hostTextArbitrary.map((text): Step => ({ kind: 'setHostText', text })),
    fc
      .tuple(fc.nat(20), fc.nat(3))
      .map(([start, length]): Step => ({ kind: 'setHostSelection', start, length })),
    fc
      .constantFrom('default', 'webSearch', 'URL')
      .map((keyboardType): Step => ({ kind: 'focusNewField', keyboardType })),
    fc
      .integer({ min: -3, max: 3 })
      .map((characterCount): Step => ({ kind: 'moveCaret', characterCount })),
    fc
      .integer({ min: -2 * DAY_MS, max: 2 * DAY_MS })
      .map((durationMs): Step => ({ kind: 'changeClock', durationMs })),
    fc.constant<Step>({ kind: 'reopenKeyboard' }),
  )
  .map((step) => [step]);

export const fieldBehaviourArbitrary = fc
  .record<FieldBehaviour>({
    deletionUnit: fc.constantFrom('codePoint', 'grapheme'),
    contextUpdate: fc.constantFrom('immediate', 'immediate', 'late', 'never'),
    contextExtent: fc.constantFrom('document', 'line', 'word', 'none'),
    contextIncludesMarkedText: fc.boolean(),
    reportsOwnEdits: fc.boolean(),
    hasDocumentIdentifier: fc.boolean(),
    defect: fc.constantFrom(
      'none',
      'insertKeepsMarkedText',
      'emptyMarkResetsCaret',
      'unmarkRestoresClearedText',
      'unmarkDiscardsNewText',
    ),
  })
  // Only a complete, trusted context can show that a commit was discarded.
  .map((behaviour): FieldBehaviour =>
    behaviour.defect === 'unmarkDiscardsNewText'
      ? {
          ...behaviour,
          contextUpdate: 'immediate',
          contextExtent: 'document',
          contextIncludesMarkedText: true,
        }
      : behaviour,
  );
