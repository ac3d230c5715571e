import { useQuery, useQueryClient } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { useEffect, useMemo } from 'react';
import { createEntitlementQuery } from '../services/entitlement/entitlementQuery.js';
import { createPurchaseActions } from '../services/entitlement/purchaseActions.js';
import { createRequiredContext } from './createRequiredContext.js';
import { useServices } from './ServicesContext.js';

const [EntitlementContext, useEntitlement] = createRequiredContext('EntitlementProvider');

const LOADING_STATE = { status: 'loading' };

/** Omits record, which changes at every fetch, so that consumers render only after a change. */
function selectState({ record, ...state }) {
  return { ...state, status: state.entitlement.active ? 'active' : 'inactive' };
}

/**
 * Provides `status` ('loading', 'active' or 'inactive'), `purchasePlan(plan)`, `restorePurchases()`
 * and, after loading, `entitlement`, `blockingPurchase`, `redundantPlan` and `hasSubscription`.
 */
function EntitlementProvider({ children }) {
  const services = useServices();
  const { billing } = services;
  const client = useQueryClient();
  const query = useMemo(() => createEntitlementQuery(services, client), [services, client]);
  const actions = useMemo(() => createPurchaseActions(services, query), [services, query]);
  const { data: state = LOADING_STATE } = useQuery({ ...query.options, select: selectState });

  useEffect(() => billing.onEntitlementChange(actions.acceptPurchase), [billing, actions]);

  const value = useMemo(() => ({ ...actions, ...state }), [actions, state]);

  return <EntitlementContext value={value}>{children}</EntitlementContext>;
}

EntitlementProvider.propTypes = {
  children: PropTypes.node.isRequired,
};

export { EntitlementProvider, useEntitlement };
