/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @timeZone Asia/Bangkok
 */
import { formatLocalDate, getNextMidnightMs } from './localDate';
import { createUsage, getCurrentUsage } from './usage';

const FULL_USAGE = createUsage('2027-01-10', 20);

test('the date is local and Gregorian while UTC is still in the previous year', () => {
  expect(formatLocalDate(Date.parse('2027-01-01T00:30+07:00'))).toBe('2027-01-01');
});

test.each([
  ['2027-01-10T07:00:00+07:00', 20],
  ['2027-01-10T23:59:59+07:00', 20],
  ['2027-01-11T00:00:00+07:00', 0],
])('at %s the count of 10 January is %i', (time, expectedCount) => {
  expect(getCurrentUsage(FULL_USAGE, Date.parse(time)).thaiWordsCommitted).toBe(expectedCount);
});

test('the next midnight is local', () => {
  expect(getNextMidnightMs(Date.parse('2027-01-10T06:00+07:00'))).toBe(
    Date.parse('2027-01-11T00:00+07:00'),
  );
});
