import { createLearnedWord } from '../../test/support/storedFiles';
import { addPicks, MAX_LEARNED_WORD_COUNT } from './learnedWords';

const PICK = { roman: 'kow', romanKey: 'khao', thai: 'ข้าว' };
const createId = () => 'new-id';

/** Newest first, so that the least recently used word is the last. */
function createFullList() {
  return Array.from({ length: MAX_LEARNED_WORD_COUNT }, (_, index) =>
    createLearnedWord({ thai: `คำ${index}`, lastUsedAt: 9000 - index }),
  );
}

test('a first pick adds a word', () => {
  expect(addPicks([], [PICK], 2000, createId)).toEqual([
    { id: 'new-id', ...PICK, picks: 1, lastUsedAt: 2000 },
  ]);
});

test('a pick under an equivalent spelling counts for the same word', () => {
  const word = createLearnedWord({ roman: 'khao', thai: 'ข้าว', picks: 2 });

  expect(addPicks([word], [PICK], 2000, createId)).toEqual([
    { id: word.id, ...PICK, picks: 3, lastUsedAt: 2000 },
  ]);
});

test('another Thai word for the same spelling is a separate entry', () => {
  const word = createLearnedWord({ roman: 'khao', thai: 'เขา' });

  expect(addPicks([word], [PICK], 2000, createId).map(({ thai }) => thai)).toEqual(['เขา', 'ข้าว']);
});

test('at the cap, new words replace the least recently used ones', () => {
  const words = createFullList();
  const updatedWords = new Set(addPicks(words, [PICK, { ...PICK, thai: 'เขา' }], 9999, createId));

  expect(words.filter((word) => !updatedWords.has(word))).toEqual(words.slice(-2));
});

test('at the cap, a pick made after the clock moved backwards is kept', () => {
  const updatedWords = addPicks(createFullList(), [PICK], 1, createId);

  expect(updatedWords).toHaveLength(5000);
  expect(updatedWords.at(-1)).toMatchObject(PICK);
});
