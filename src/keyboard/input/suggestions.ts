import { getSeparator } from './spacing';
import { IDLE_STATE, type InputState, type TypingContext } from './state';
import { isThaiWord } from './thaiWords';

const SUGGESTION_COUNT = 5;

export function getSuggestions({ engine, field, plan, settings }: TypingContext): string[] {
  if (plan.getRemainingWordCount() === 0) {
    return [];
  }
  // With `autoSpace` one space separates words; without it, a space ends the phrase.
  const leftText = field.getLeftText();
  const isWordSpace = settings.autoSpace && leftText.endsWith(' ');
  return engine.suggestNextWords(isWordSpace ? leftText.slice(0, -1) : leftText, SUGGESTION_COUNT);
}

/** A suggestion counts as a word, but has no typed spelling to learn. */
export function commitSuggestion(
  { field, plan, settings }: TypingContext,
  word: string,
): InputState {
  const separator = getSeparator(field.getLeftText(), 'thai', settings.autoSpace);
  const wordCount = isThaiWord({ kind: 'thai', thai: word }) ? 1 : 0;
  const change = { deletedText: '', insertedText: separator + word, wordCount };
  field.commitText(change.insertedText);
  const revertRecords = plan.countWords(change.wordCount);
  return { ...IDLE_STATE, undo: { change, composition: null, revertRecords } };
}
