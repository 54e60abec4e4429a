import type { Clock, FileStore, Keychain } from '../storage/services';
import { readEntitlement } from './entitlement';
import { getNextMidnightMs } from './localDate';
import { getPlanStatus, type PlanStatus } from './planStatus';
import { DAY_MS, readTrial, recordTrialProgress } from './trial';
import { readUsage } from './usage';

type PlanServices = Readonly<{ groupFiles: FileStore; keychain: Keychain; clock: Clock }>;

/** The app's view of the plan. Also records how far the trial has advanced; never throws. */
export function loadPlanStatus(services: PlanServices, hasFullAccess: boolean): PlanStatus {
  const { groupFiles, clock } = services;
  const nowMs = clock.getTimeMs();
  const { trial } = readTrial(services, nowMs);
  if (trial !== null) {
    recordTrialProgress(groupFiles, trial, nowMs);
  }
  const entitlement = readEntitlement(groupFiles);
  const usage = readUsage(groupFiles, nowMs);
  return getPlanStatus({ entitlement, trial, usage }, hasFullAccess, nowMs);
}

/** The epoch time at which the clock alone can next change `status`. */
export function getNextPlanChangeMs(status: PlanStatus, nowMs: number): number {
  return status.kind === 'trial'
    ? status.endsAt - (status.daysLeft - 1) * DAY_MS
    : getNextMidnightMs(nowMs);
}
