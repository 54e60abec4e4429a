export const PRACTICE_PHRASES = [
  { id: 'hello', roman: 'sawatdeekrap', thai: 'สวัสดีครับ' },
  { id: 'eat', roman: 'kinkhao', thai: 'กินข้าว' },
  { id: 'delicious', roman: 'aroi mak', thai: 'อร่อยมาก' },
  { id: 'missYou', roman: 'kidteung na', thai: 'คิดถึงนะ' },
] as const;

export type PracticePhrase = (typeof PRACTICE_PHRASES)[number];

/**
 * Adds the phrases that `text` contains, with or without spaces between their words. Returns
 * `typedPhrases` itself when there is no new one, so that an ordinary keystroke renders nothing.
 */
export function addTypedPhrases(
  typedPhrases: readonly PracticePhrase[],
  text: string,
): readonly PracticePhrase[] {
  const unspacedText = text.replaceAll(' ', '');
  const newPhrases = PRACTICE_PHRASES.filter(
    (phrase) => !typedPhrases.includes(phrase) && unspacedText.includes(phrase.thai),
  );
  return newPhrases.length === 0 ? typedPhrases : [...typedPhrases, ...newPhrases];
}
