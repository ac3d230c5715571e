import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../context/EntitlementContext.js';
import { useServices } from '../context/ServicesContext.js';
import { useToast } from '../context/ToastContext.js';

const PLANS_IN_DISPLAY_ORDER = ['yearly', 'monthly', 'lifetime'];
const OFFERS_TIMEOUT_MS = 20000;
const MUTATION_KEY = ['billing'];

async function fetchOffers(billing) {
  const storeOffers = await pTimeout(billing.getPlans(), { milliseconds: OFFERS_TIMEOUT_MS });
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

/**
 * Returns a mutation with its `outcome`, which is failureOutcome after an error. `mutate` does
 * nothing while another billing mutation is pending, because a second tap can arrive before the
 * render that disables its button.
 */
function useBillingMutation({ mutationFn, failureOutcome, onOutcome }) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn,
    onSettled: (outcome) => onOutcome?.(outcome ?? failureOutcome),
  });

  function mutate(variables) {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutation.mutate(variables);
  }

  return { ...mutation, mutate, outcome: mutation.isError ? failureOutcome : mutation.data };
}

/** `mutate` takes a plan. */
export function usePurchasePlan() {
  return useBillingMutation({ mutationFn: useEntitlement().purchasePlan, failureOutcome: 'failed' });
}

export function useRestorePurchases(onOutcome) {
  const { restorePurchases } = useEntitlement();
  return useBillingMutation({ mutationFn: restorePurchases, failureOutcome: 'restoreFailed', onOutcome });
}

/** Returns a function that opens the store's subscription settings. */
export function useSubscriptionManagement() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { showToast } = useToast();
  const { mutate } = useMutation({
    mutationFn: () => billing.openSubscriptionManagement(),
    onError: () => showToast(t('pro:settings.manageFailed'), 'error'),
  });
  return () => mutate();
}
