import { formatLocalDate, getNextMidnightMs } from '../plan/localDate';
import type { AppStrings } from './appEnglish';

/** Today, Yesterday, or a short date that has a year only when it is not the current one. */
export function formatLastUsed(timeMs: number, nowMs: number, strings: AppStrings): string {
  const today = formatLocalDate(nowMs);
  if (formatLocalDate(timeMs) === today) {
    return strings.learnedWords.today;
  }
  if (formatLocalDate(getNextMidnightMs(timeMs)) === today) {
    return strings.learnedWords.yesterday;
  }
  const date = new Date(timeMs);
  const year = date.getFullYear() === new Date(nowMs).getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(strings.locale, { day: 'numeric', month: 'short', year });
}

/** The weekday with the date or, on the trial's last day, with the time. */
export function formatTrialEnd(endTimeMs: number, isLastDay: boolean, strings: AppStrings): string {
  const options: Intl.DateTimeFormatOptions = isLastDay
    ? { weekday: 'long', hour: 'numeric', minute: '2-digit' }
    : { weekday: 'long', day: 'numeric', month: 'long' };
  return new Date(endTimeMs).toLocaleString(strings.locale, options);
}
