import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppStores } from '../stores/appStores';
import type { LearnedWordsState } from '../stores/learnedWordsStore';
import type { PlanState } from '../stores/planStore';
import type { PurchaseState } from '../stores/purchaseStore';
import type { SettingsState } from '../stores/settingsStore';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  const stores = use(StoresContext);
  if (stores === null) {
    throw new Error('StoresContext is null: useStores must be called inside App');
  }
  return stores;
}

export function useSettings(): SettingsState {
  return useStore(useStores().settings);
}

export function usePlan(): PlanState {
  return useStore(useStores().plan);
}

export function useLearnedWords(): LearnedWordsState {
  return useStore(useStores().learnedWords);
}

export function usePurchase(): PurchaseState {
  return useStore(useStores().purchase);
}
