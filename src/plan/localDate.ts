/**
 * The Gregorian date in the device's time zone, as YYYY-MM-DD. `toISOString` would give the UTC
 * date, and a Thai locale's formatter the Buddhist year.
 */
export function formatLocalDate(timeMs: number): string {
  const date = new Date(timeMs);
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Built from calendar fields, since a day has 23 or 25 hours when daylight saving changes. */
export function getNextMidnightMs(timeMs: number): number {
  const date = new Date(timeMs);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + 1).getTime();
}
