import { useState } from 'react';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useOffers, usePurchasePlan, useRestorePurchases } from '../../hooks/usePurchases.js';

/** The paywall's state and actions. `outcome` is that of the latest purchase or restore. */
export function usePaywall() {
  const { hasInvalidPurchase } = useEntitlement();
  const offersQuery = useOffers();
  const purchase = usePurchasePlan();
  const restore = useRestorePurchases();
  const [selectedPlan, selectPlan] = useState(null);

  const offers = offersQuery.data ?? [];
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  const isIdle = purchase.isIdle && restore.isIdle;

  return {
    offersQuery,
    selectedOffer,
    selectPlan,
    isBuying: purchase.isPending,
    isRestoring: restore.isPending,
    outcome: isIdle && hasInvalidPurchase ? 'invalid' : purchase.data ?? restore.data,
    purchaseSelectedPlan() {
      restore.reset();
      purchase.mutate(selectedOffer.plan);
    },
    restorePurchases() {
      purchase.reset();
      restore.mutate();
    },
  };
}
