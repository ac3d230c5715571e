import PropTypes from 'prop-types';
import { usePurchasePlan, useRestorePurchases } from '../../../hooks/usePurchases.js';

export const paywallPropType = PropTypes.shape({
  isBuying: PropTypes.bool.isRequired,
  isRestoring: PropTypes.bool.isRequired,
  outcome: PropTypes.string,
  purchasePlan: PropTypes.func.isRequired,
  restorePurchases: PropTypes.func.isRequired,
});

/** Returns the paywall's state and actions. `outcome` is that of the latest action. */
export function usePaywall() {
  const purchase = usePurchasePlan();
  const restore = useRestorePurchases();

  return {
    isBuying: purchase.isPending,
    isRestoring: restore.isPending,
    outcome: (purchase.submittedAt > restore.submittedAt ? purchase : restore).outcome,
    purchasePlan: (plan) => purchase.mutate(plan),
    restorePurchases: () => restore.mutate(),
  };
}
