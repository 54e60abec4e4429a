import { selectLanguage } from './language';

test.each(['th', 'th-TH', 'th_US', 'TH'])('%s selects Thai', (languageTag) => {
  expect(selectLanguage(languageTag)).toBe('th');
});

test.each(['en-TH', 'de', 'thq', ''])('"%s" selects English', (languageTag) => {
  expect(selectLanguage(languageTag)).toBe('en');
});
