import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices, SetupStatus } from '../appServices';
import { loadPlanStatus } from '../plan/appPlan';
import type { PlanStatus } from '../plan/planStatus';

const UNKNOWN_SETUP: SetupStatus = { isKeyboardAdded: null, hasFullAccess: null };

/** The plan depends on full access and on the time, so the three are read together. */
type PlanSnapshot = Readonly<{ setup: SetupStatus; plan: PlanStatus; nowMs: number }>;

export type PlanState = PlanSnapshot &
  Readonly<{
    refreshPlan(): void;
    /** Also refreshes the plan. */
    refreshSetup(): Promise<void>;
  }>;

function readSnapshot(services: AppServices, setup: SetupStatus): PlanSnapshot {
  const plan = loadPlanStatus(services, setup.hasFullAccess !== false);
  return { setup, plan, nowMs: services.clock.getTimeMs() };
}

export function createPlanStore(services: AppServices): StoreApi<PlanState> {
  return createStore<PlanState>((set, get) => ({
    ...readSnapshot(services, UNKNOWN_SETUP),
    refreshPlan() {
      set(readSnapshot(services, get().setup));
    },
    async refreshSetup() {
      const setup = await services.keyboardStatus.getSetupStatus().catch(() => UNKNOWN_SETUP);
      set(readSnapshot(services, setup));
    },
  }));
}
