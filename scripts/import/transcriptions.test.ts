import { parseThaiphonOutput, parseTltkOutput } from './transcriptions';

test('tltk output gives each written syllable its pronunciation', () => {
  expect(parseTltkOutput("ผล~ไม้<tr/>phon4'la3~maaj3|<s/>")).toEqual([
    { thai: 'ผล', pronunciation: 'ph.o.n l.a.' },
    { thai: 'ไม้', pronunciation: 'm.a:.y' },
  ]);
});

test('tltk output that skips a syllable is rejected', () => {
  expect(parseTltkOutput('เฟ~ซบุ๊ก<tr/>fee0~|<s/>')).toBeNull();
});

test.each([
  ['/tɕʰaːŋ˦˥/', 'ch.a:.ng'],
  ['/nɯəj˨˩/', 'n.uea.y'],
  ['/ʔa˨˩.diːt̚˨˩/', '.a. d.i:.t'],
])('thaiphon output %s is %s', (output, expected) => {
  expect(parseThaiphonOutput(output)).toBe(expected);
});
