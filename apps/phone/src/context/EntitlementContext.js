import { useQuery, useQueryClient } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { useEffect, useMemo } from 'react';
import { createEntitlementQuery } from '../services/entitlement/entitlementQuery.js';
import { createPurchaseActions } from '../services/entitlement/purchaseActions.js';
import { createRequiredContext } from './createRequiredContext.js';
import { useServices } from './ServicesContext.js';

const [EntitlementContext, useEntitlement] = createRequiredContext('EntitlementProvider');

function getStatus(entitlement) {
  if (!entitlement) return 'loading';
  return entitlement.active ? 'active' : 'inactive';
}

/**
 * Provides `status` ('loading', 'active' or 'inactive'), `purchasePlan(plan)`, `restorePurchases()`
 * and, after loading, `entitlement`, `blockingPurchase` and `subscriptionPlan`.
 */
function EntitlementProvider({ children }) {
  const services = useServices();
  const { billing } = services;
  const client = useQueryClient();
  const query = useMemo(() => createEntitlementQuery(services, client), [services, client]);
  const actions = useMemo(() => createPurchaseActions(services, query), [services, query]);
  const { entitlement, blockingPurchase, subscriptionPlan } = useQuery(query.options).data ?? {};

  useEffect(() => billing.onEntitlementChange(actions.acceptPurchase), [billing, actions]);

  const value = useMemo(() => ({
    ...actions, status: getStatus(entitlement), entitlement, blockingPurchase, subscriptionPlan,
  }), [actions, entitlement, blockingPurchase, subscriptionPlan]);

  return <EntitlementContext value={value}>{children}</EntitlementContext>;
}

EntitlementProvider.propTypes = {
  children: PropTypes.node.isRequired,
};

export { EntitlementProvider, useEntitlement };
