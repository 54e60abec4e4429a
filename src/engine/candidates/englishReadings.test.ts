import { buildEngine, listTexts } from '../../../test/support/engine';

const engine = buildEngine({
  entries: [
    ...['เขา', 'ข้าว', 'เข้า', 'ข่าว', 'ขาว'].map((thai) => ({
      roman: 'khao',
      thai,
      frequency: 0.01,
    })),
    { roman: 'cake', thai: 'เค้ก', frequency: 0.01 },
  ],
  englishWords: [
    { word: 'receive', frequency: 1e-4 },
    { word: 'received', frequency: 1e-4 },
    { word: 'chaos', frequency: 1e-5 },
    { word: 'cake', frequency: 1e-7 },
    { word: 'dress', frequency: 2e-4 },
    { word: 'address', frequency: 1e-4 },
  ],
});

test('a misspelled English word stays as typed, with its correction second', () => {
  expect(listTexts(engine, 'recieve')).toEqual(['recieve', 'receive']);
});

test('the guess reaches a word two edits away', () => {
  expect(listTexts(engine, 'risceive')).toContain('receive');
});

test('there is no guess three edits away', () => {
  expect(listTexts(engine, 'ruzeuxe')).toEqual(['ruzeuxe']);
});

test('an exact English word gets no guess', () => {
  expect(listTexts(engine, 'receive')).toEqual(['receive']);
});

test('the guess prefers a word with the typed first letter', () => {
  expect(listTexts(engine, 'adress')[1]).toBe('address');
});

test.each([
  ['Recieve', 'Receive'],
  ['RECIEVE', 'RECEIVE'],
])('the guess for "%s" keeps its letter case', (typed, expected) => {
  expect(listTexts(engine, typed)[1]).toBe(expected);
});

test('the guess is fifth when an exact Thai reading scores higher', () => {
  expect(listTexts(engine, 'khao')[4]).toBe('chaos');
});

test('englishGuess off removes the guess', () => {
  const candidates = engine.getCandidates({ input: 'recieve' }, { limit: 5, englishGuess: false });

  expect(candidates.map(({ text }) => text)).toEqual(['recieve']);
});

test('a loanword is offered in both scripts', () => {
  expect(listTexts(engine, 'cake')).toEqual(['เค้ก', 'cake']);
});

test('the correction is second whenever a near tie keeps the letters as typed', () => {
  const nearTieEngine = buildEngine({
    entries: [{ roman: 'freind', thai: 'เฟรนด์', frequency: 2e-6 }],
    englishWords: [{ word: 'friend', frequency: 0.01 }],
  });

  expect(listTexts(nearTieEngine, 'freind')).toEqual(['freind', 'friend', 'เฟรนด์']);
});
