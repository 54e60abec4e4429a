import { useEffect } from 'react';

import { syncEntitlement } from '../billing/purchaseFlow';
import { useStores } from './useStores';

/** Synchronizes the entitlement with the store, from launch onwards and on every screen. */
export function useEntitlementSync(): void {
  const { services, plan, purchase } = useStores();
  useEffect(() => {
    void syncEntitlement(services).then(plan.getState().refreshPlan);
    return services.billing.subscribeToTransactions(purchase.getState().handleTransaction);
  }, [services, plan, purchase]);
}
