import PropTypes from 'prop-types';
import {
  createContext, useContext, useEffect, useMemo, useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import { createEntitlementService } from '../services/entitlement/entitlementService.js';
import { useServices } from './ServicesContext.js';

const EntitlementContext = createContext(null);

export function EntitlementProvider({ children }) {
  const services = useServices();
  const service = useMemo(() => createEntitlementService(services), [services]);

  useEffect(() => {
    const stopService = service.startService();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') service.refreshEntitlement();
    });
    return () => {
      subscription.remove();
      stopService();
    };
  }, [service]);

  return <EntitlementContext.Provider value={service}>{children}</EntitlementContext.Provider>;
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
    subscribe, getSnapshot, purchasePlan, restorePurchases,
  } = useContext(EntitlementContext);
  return { ...useSyncExternalStore(subscribe, getSnapshot), purchasePlan, restorePurchases };
}
