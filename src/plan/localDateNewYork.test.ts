/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @timeZone America/New_York
 */
import { getNextMidnightMs } from './localDate';
import { getRemainingTrialMs } from './trial';
import { createUsage, getCurrentUsage } from './usage';

const HOUR_MS = 60 * 60 * 1000;

test.each([
  ['2027-03-14T00:00-05:00', 23],
  ['2027-11-07T00:00-04:00', 25],
])('the day that starts at %s lasts %i hours', (midnight, hourCount) => {
  const midnightMs = Date.parse(midnight);

  expect(getNextMidnightMs(midnightMs) - midnightMs).toBe(hourCount * HOUR_MS);
});

test.each([
  ['2027-03-14', '2027-03-15T00:00-04:00', 0],
  ['2027-11-07', '2027-11-07T23:30-05:00', 20],
])('the count of %s at %s is %i', (localDate, time, expectedCount) => {
  const usage = getCurrentUsage(createUsage(localDate, 20), Date.parse(time));

  expect(usage.thaiWordsCommitted).toBe(expectedCount);
});

test('a trial across the start of daylight saving still lasts 168 hours', () => {
  const startedAt = Date.parse('2027-03-10T12:00-05:00');
  const oneWeekLaterMs = Date.parse('2027-03-17T12:00-04:00');

  expect(getRemainingTrialMs({ startedAt, lastSeenAt: startedAt }, oneWeekLaterMs)).toBe(HOUR_MS);
});
