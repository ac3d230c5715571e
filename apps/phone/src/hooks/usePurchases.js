import { useMutation, useQuery } from '@tanstack/react-query';
import { useEntitlement } from '../context/EntitlementContext.js';
import { useServices } from '../context/ServicesContext.js';
import { runWithTimeout } from '../services/entitlement/runWithTimeout.js';

const PLANS_IN_DISPLAY_ORDER = ['yearly', 'monthly', 'lifetime'];
const OFFERS_TIMEOUT_MS = 20000;

async function fetchOffers(billing) {
  const storeOffers = await runWithTimeout(() => billing.getPlans(), OFFERS_TIMEOUT_MS);
  const offers = PLANS_IN_DISPLAY_ORDER
    .flatMap((plan) => storeOffers.find((offer) => offer.plan === plan) ?? []);
  if (offers.length === 0) throw new Error('billing.getPlans returned no plan');
  return offers;
}

/** Loads the store's offers, `{ plan, displayPrice, priceAmount, currencyCode }`, yearly first. */
export function useOffers() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['billing', 'offers'], queryFn: () => fetchOffers(billing) });
}

/** Takes a plan. `data` is 'purchased', 'pending', 'cancelled' or 'failed'. */
export function usePurchasePlan() {
  return useMutation({ mutationFn: useEntitlement().purchasePlan });
}

/** `data` is 'restored', 'nothingToRestore' or 'restoreFailed'. */
export function useRestorePurchases() {
  return useMutation({ mutationFn: useEntitlement().restorePurchases });
}
