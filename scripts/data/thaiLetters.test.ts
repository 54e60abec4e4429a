import { parsePronunciation } from './pronunciation';
import { alignThaiLetters } from './thaiLetters';

test.each([
  ['a final letter', 'สวัสดี', 's.a. w.a.t d.i:.', 'coda', ['', 'ส', '']],
  ['an unwritten vowel', 'สบาย', 's.a. b.a:.y', 'vowel', ['unwritten', '']],
  ['a written short a', 'กระดาษ', 'kr.a. d.a:.t', 'vowel', ['', '']],
  ['a silent ห', 'หมด', 'm.o.t', 'onset', ['หม']],
  ['a silent ร', 'ศรี', 's.i:.', 'onset', ['ศร']],
  ['a letter shared by two syllables', 'ผลไม้', 'ph.o.n l.a. m.a:.y', 'onset', ['ผ', 'ล', 'ม']],
] as const)('the alignment finds %s', (_feature, thai, pronunciation, part, expected) => {
  const syllables = alignThaiLetters(thai, parsePronunciation(pronunciation));

  expect(syllables.map((syllable) => syllable[part])).toEqual(expected);
});
