import PropTypes from 'prop-types';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { createEntitlementService } from '../services/entitlement/entitlementService.js';
import { subscribeToForeground } from '../utils/subscribeToForeground.js';
import { createRequiredContext } from './createRequiredContext.js';
import { useServices } from './ServicesContext.js';

const [EntitlementContext, useEntitlementService] = createRequiredContext('EntitlementProvider');

export function EntitlementProvider({ children }) {
  const services = useServices();
  const service = useMemo(() => createEntitlementService(services), [services]);

  useEffect(() => {
    const stopService = service.startService();
    const unsubscribeFromForeground = subscribeToForeground(service.refreshEntitlement);
    return () => {
      unsubscribeFromForeground();
      stopService();
    };
  }, [service]);

  return <EntitlementContext value={service}>{children}</EntitlementContext>;
}

EntitlementProvider.propTypes = {
  children: PropTypes.node.isRequired,
};

/**
 * Returns `status` ('loading', 'active' or 'inactive'), `entitlement` (null while loading),
 * `hasInvalidPurchase`, `purchasePlan(plan)` and `restorePurchases()`.
 */
export function useEntitlement() {
  const {
    subscribe, getState, purchasePlan, restorePurchases,
  } = useEntitlementService();
  return { ...useSyncExternalStore(subscribe, getState), purchasePlan, restorePurchases };
}
