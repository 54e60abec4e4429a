import { useEffect } from 'react';

import { getNextPlanChangeMs } from '../plan/appPlan';
import { getNextMidnightMs } from '../plan/localDate';
import { usePlan } from './useStores';

/** Refreshes the plan when a trial day ends and at local midnight. */
export function usePlanTimer(): void {
  const { plan, nowMs, refreshPlan } = usePlan();
  useEffect(() => {
    const dueMs = Math.min(getNextPlanChangeMs(plan, nowMs), getNextMidnightMs(nowMs));
    const timer = setTimeout(refreshPlan, dueMs - nowMs);
    return () => clearTimeout(timer);
  }, [plan, nowMs, refreshPlan]);
}
