import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { seedPlan } from '../../dev/fakes/seedDevice';
import { createHeadlessKeyboard } from '../../dev/keyboard/headlessKeyboard';

export type TypingResult = Readonly<{
  /** The bar after the last key, without the raw text. */
  candidates: readonly string[];
  /** The field after one more Space. */
  fieldText: string;
}>;

/** Types `line` key by key into a fresh, unlocked keyboard with default settings. */
export function typeLine(lexicon: ArrayBuffer, line: string): TypingResult {
  const device = createFakeDevice();
  seedPlan(device, { kind: 'unlocked' });
  const { driver, field } = createHeadlessKeyboard({ lexicon, device });
  driver.typeText(line);
  const candidates = driver.getCandidateTexts();
  driver.typeText(' ');
  return { candidates, fieldText: field.getText() };
}
