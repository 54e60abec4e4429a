import * as fc from 'fast-check';

import { getDeletionLength } from '../../dev/fakes/fieldBehaviour';
import type { InputSnapshot } from '../../src/keyboard/input/types';
import { formatLocalDate } from '../../src/plan/localDate';
import {
  applyStep,
  correctionStepsArbitrary,
  countThaiWords,
  externalStepsArbitrary,
  fieldBehaviourArbitrary,
  hostTextArbitrary,
  keyStepsArbitrary,
  recoverLetters,
  REVERSIBLE_LEXICON,
  suggestionStepsArbitrary,
  type Step,
} from '../support/typingArbitraries';
import { openKeyboard } from '../support/typingFixture';

const PARAMETERS = { seed: 20270111, numRuns: 200 };

/** After these steps, the caret may be anywhere in any text. */
const CARET_STEP_KINDS = ['setHostText', 'setHostSelection', 'focusNewField', 'moveCaret'];

const optionsArbitrary = fc.record({
  fieldBehaviour: fieldBehaviourArbitrary,
  settings: fc.record({ autoSpace: fc.boolean(), englishGuess: fc.constant(false) }),
  hasFullAccess: fc.boolean(),
});

/** Keys, mixed with fewer steps of each of `otherArbitraries`. */
function createStepsArbitrary(...otherArbitraries: fc.Arbitrary<Step[]>[]) {
  const groupArbitrary = fc.oneof({ weight: 8, arbitrary: keyStepsArbitrary }, ...otherArbitraries);
  return fc.array(groupArbitrary, { maxLength: 50, size: 'max' }).map((groups) => groups.flat());
}

/** A completed word has more letters than were typed, by design. */
function selectsCompletion(
  { candidates, panel, rawText }: InputSnapshot,
  step: Step,
  typedLetters: string,
) {
  if (
    step.kind !== 'selectCandidate' &&
    step.kind !== 'selectGridCandidate' &&
    step.kind !== 'openSegmentEditor'
  ) {
    return false;
  }
  const isInGrid = step.kind === 'selectGridCandidate' && panel?.kind === 'grid';
  const letters = recoverLetters(
    (isInGrid ? panel.candidates[step.index]?.text : candidates[step.index]) ?? '',
  );
  return !typedLetters.endsWith(letters) && !rawText.startsWith(letters);
}

test('text that the keyboard did not insert changes only by Backspace, one unit a press', () => {
  const stepsArbitrary = createStepsArbitrary(
    correctionStepsArbitrary,
    suggestionStepsArbitrary,
    externalStepsArbitrary,
  );
  const property = fc.property(
    optionsArbitrary,
    hostTextArbitrary,
    stepsArbitrary,
    (options, text, steps) => {
      const keyboard = openKeyboard({ ...options, lexicon: REVERSIBLE_LEXICON });
      keyboard.field.setText(text);
      let hostText = { before: text, after: '' };

      for (const step of steps) {
        applyStep(keyboard, step);
        const { textBefore, textAfter } = keyboard.field.store.getState();
        if (CARET_STEP_KINDS.includes(step.kind)) {
          hostText = { before: textBefore, after: textAfter };
        } else if (step.kind === 'pressBackspace' && textBefore.length < hostText.before.length) {
          hostText.before = hostText.before.slice(
            0,
            -getDeletionLength(hostText.before, options.fieldBehaviour),
          );
        }
        expect({ before: textBefore.slice(0, hostText.before.length), after: textAfter }).toEqual(
          hostText,
        );
      }
    },
  );

  fc.assert(property, PARAMETERS);
});

test('no letter is lost or doubled', () => {
  const stepsArbitrary = createStepsArbitrary(correctionStepsArbitrary, externalStepsArbitrary);
  const property = fc.property(optionsArbitrary, stepsArbitrary, (options, steps) => {
    const keyboard = openKeyboard({ ...options, lexicon: REVERSIBLE_LEXICON });
    let previousLetters = '';

    for (const step of steps) {
      if (selectsCompletion(keyboard.getSnapshot(), step, previousLetters)) {
        continue;
      }
      applyStep(keyboard, step);
      const { textBefore, markedText } = keyboard.field.store.getState();
      const letters = recoverLetters(textBefore + markedText);
      if (step.kind === 'pressBackspace') {
        expect([previousLetters, previousLetters.slice(0, -1)]).toContain(letters);
      } else if (!CARET_STEP_KINDS.includes(step.kind)) {
        const typedLetter = step.kind === 'typeCharacter' ? recoverLetters(step.character) : '';
        expect(letters).toBe(previousLetters + typedLetter);
      }
      previousLetters = letters;
    }
  });

  fc.assert(property, PARAMETERS);
});

test('no letter is lost or doubled when keys arrive before the host has answered', () => {
  const keysArbitrary = fc.array(
    fc.tuple(fc.constantFrom(...'kanim  ,\n'), fc.integer({ min: 1, max: 30 })),
    { maxLength: 60, size: 'max' },
  );
  const property = fc.property(optionsArbitrary, keysArbitrary, (options, keys) => {
    const keyboard = openKeyboard({ ...options, lexicon: REVERSIBLE_LEXICON });
    keys.forEach(([key, intervalMs]) => keyboard.typeText(key, intervalMs));
    keyboard.timers.advanceTime(1000);

    expect(recoverLetters(keyboard.field.getText())).toBe(
      recoverLetters(keys.map(([key]) => key).join('')),
    );
  });

  fc.assert(property, PARAMETERS);
});

test('the free plan never adds more than 20 Thai words to the field in a day', () => {
  const stepsArbitrary = createStepsArbitrary(suggestionStepsArbitrary, externalStepsArbitrary);
  const property = fc.property(
    optionsArbitrary,
    fc.nat(20),
    stepsArbitrary,
    (options, wordsUsed, steps) => {
      const keyboard = openKeyboard({
        ...options,
        lexicon: REVERSIBLE_LEXICON,
        plan: { kind: 'free', wordsUsed },
      });
      const getDate = () => formatLocalDate(keyboard.device.clock.getTimeMs());
      let day = { date: getDate(), wordCount: wordsUsed };

      for (const step of steps) {
        day = getDate() > day.date ? { date: getDate(), wordCount: 0 } : day;
        const previousCount = countThaiWords(keyboard.field.getText());
        applyStep(keyboard, step);
        if (!CARET_STEP_KINDS.includes(step.kind)) {
          day.wordCount += countThaiWords(keyboard.field.getText()) - previousCount;
        }
        expect(day.wordCount).toBeLessThanOrEqual(20);
      }
    },
  );

  fc.assert(property, PARAMETERS);
});
