import { QueryCache, QueryClient, QueryObserver } from '@tanstack/react-query';
import { createEntitlementQuery } from '../../apps/phone/src/services/entitlement/entitlementQuery.js';
import { createPurchaseActions } from '../../apps/phone/src/services/entitlement/purchaseActions.js';

/**
 * Runs the phone's entitlement code on services as EntitlementProvider does, without React.
 * `statuses` records each change between 'active' and 'inactive'.
 */
export function startEntitlementApp(services) {
  const queryCache = new QueryCache({ onError: (error) => services.logError('query.entitlement', error) });
  const queryClient = new QueryClient({
    queryCache, defaultOptions: { queries: { gcTime: Infinity } },
  });
  const query = createEntitlementQuery(services, queryClient);
  const actions = createPurchaseActions(services, query);
  const observer = new QueryObserver(queryClient, query.options);
  const statuses = [];

  queryClient.mount();
  const unsubscribeFromStore = services.billing.onEntitlementChange(actions.acceptPurchase);
  const unsubscribeFromQuery = observer.subscribe(({ data }) => {
    const status = data?.entitlement.active ? 'active' : 'inactive';
    if (data && status !== statuses.at(-1)) statuses.push(status);
  });

  return {
    ...actions,
    statuses,
    getData: query.getData,
    getEntitlement: () => query.getData().entitlement,
    /** True once the current fetch has ended, or has failed its first attempt. */
    isSettled() {
      const { isFetching, failureCount } = observer.getCurrentResult();
      return !isFetching || failureCount > 0;
    },
    stopApp() {
      unsubscribeFromStore();
      unsubscribeFromQuery();
      queryClient.unmount();
    },
  };
}
