import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { seedLearnedWords, seedPlan } from '../../dev/fakes/seedDevice';
import { createHeadlessKeyboard, type HeadlessKeyboard } from '../../dev/keyboard/headlessKeyboard';
import type { LearnedWord } from '../../src/learning/learnedWords';

export type TypingResult = Readonly<{
  /** The bar after the last key, without the raw text. */
  candidates: readonly string[];
  /** The field after one more Space. */
  fieldText: string;
}>;

/** A new, unlocked keyboard with default settings over an empty field. */
export function createUnlockedKeyboard(
  lexicon: ArrayBuffer,
  learnedWords?: readonly LearnedWord[],
): HeadlessKeyboard {
  const device = createFakeDevice();
  seedPlan(device, { kind: 'unlocked' });
  if (learnedWords !== undefined) {
    seedLearnedWords(device, learnedWords);
  }
  return createHeadlessKeyboard({ lexicon, device });
}

/** Types `line` key by key, a space being the Space key. */
export function typeLine({ driver, field }: HeadlessKeyboard, line: string): TypingResult {
  driver.typeText(line);
  const candidates = driver.getCandidateTexts();
  driver.typeText(' ');
  return { candidates, fieldText: field.getText() };
}
