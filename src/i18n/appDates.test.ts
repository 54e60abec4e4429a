import { formatLastUsed, formatTrialEnd } from './appDates';
import { ENGLISH_STRINGS } from './appEnglish';
import { THAI_STRINGS } from './appThai';

const NOW_MS = Date.parse('2027-01-11T00:10');

test.each([
  ['2027-01-11T00:00', 'Today'],
  ['2027-01-10T23:59', 'Yesterday'],
  ['2027-01-09T23:59', '9 Jan'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('a word last used at %s shows %s', (localTime, expected) => {
  expect(formatLastUsed(Date.parse(localTime), NOW_MS, ENGLISH_STRINGS)).toBe(expected);
});

test('a Thai date has the Buddhist year', () => {
  expect(formatLastUsed(Date.parse('2026-12-31T12:00'), NOW_MS, THAI_STRINGS)).toBe('31 ธ.ค. 2569');
});

test("the trial's last day shows the time at which it ends", () => {
  expect(formatTrialEnd(Date.parse('2027-01-11T14:05'), true, ENGLISH_STRINGS)).toMatch(
    /^Monday,? 14:05$/,
  );
});
