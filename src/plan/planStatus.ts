import { findActiveGrant, type Entitlement, type UnlockSource } from './entitlement';
import { getRemainingTrialMs, getTrialDaysLeft, type Trial } from './trial';
import { getCurrentUsage, type DailyUsage } from './usage';

export type PlanRecords = Readonly<{
  entitlement: Entitlement;
  trial: Trial | null;
  usage: DailyUsage | null;
}>;

/** Times are epoch milliseconds. `needsFullAccess` is a running trial that cannot be applied. */
export type PlanStatus = Readonly<
  | { kind: 'unlocked'; source: UnlockSource; unlockedAt: number }
  | { kind: 'trial'; daysLeft: number; endsAt: number }
  | { kind: 'free'; wordsUsed: number; trialState: 'notStarted' | 'needsFullAccess' | 'ended' }
>;

/** The plan that the keyboard applies and Home shows. */
export function getPlanStatus(
  { entitlement, trial, usage }: PlanRecords,
  hasFullAccess: boolean,
  nowMs: number,
): PlanStatus {
  const grant = findActiveGrant(entitlement);
  if (grant !== undefined) {
    return { kind: 'unlocked', source: grant.source, unlockedAt: grant.unlockedAt };
  }
  const wordsUsed = getCurrentUsage(usage, nowMs).thaiWordsCommitted;
  if (trial === null) {
    return { kind: 'free', wordsUsed, trialState: 'notStarted' };
  }
  const remainingMs = getRemainingTrialMs(trial, nowMs);
  if (remainingMs === 0) {
    return { kind: 'free', wordsUsed, trialState: 'ended' };
  }
  if (!hasFullAccess) {
    return { kind: 'free', wordsUsed, trialState: 'needsFullAccess' };
  }
  return { kind: 'trial', daysLeft: getTrialDaysLeft(trial, nowMs), endsAt: nowMs + remainingMs };
}
