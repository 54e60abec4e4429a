import type { StoreApi } from 'zustand/vanilla';

import type { AppServices } from '../appServices';
import { createLearnedWordsStore, type LearnedWordsState } from './learnedWordsStore';
import { createPlanStore, type PlanState } from './planStore';
import { createPurchaseStore, type PurchaseState } from './purchaseStore';
import { createSettingsStore, type SettingsState } from './settingsStore';

export type AppStores = Readonly<{
  services: AppServices;
  settings: StoreApi<SettingsState>;
  plan: StoreApi<PlanState>;
  learnedWords: StoreApi<LearnedWordsState>;
  purchase: StoreApi<PurchaseState>;
}>;

export function createAppStores(services: AppServices): AppStores {
  const plan = createPlanStore(services);
  return {
    services,
    settings: createSettingsStore(services.groupFiles),
    plan,
    learnedWords: createLearnedWordsStore(services),
    purchase: createPurchaseStore(services, plan.getState().refreshPlan),
  };
}

/** Reads everything that iOS or the keyboard may have changed. */
export async function refreshStores({ plan, learnedWords }: AppStores): Promise<void> {
  learnedWords.getState().refreshWords();
  await plan.getState().refreshSetup();
}
