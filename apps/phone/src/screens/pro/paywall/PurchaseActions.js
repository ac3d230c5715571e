import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PurchaseNotice from '../../../components/pro/PurchaseNotice.js';
import { Button } from '../../../design-system/index.js';
import { useOffers } from '../../../hooks/usePurchases.js';
import PlanPicker from './PlanPicker.js';
import PurchaseButton from './PurchaseButton.js';
import { paywallPropType } from './usePaywall.js';

/** The plans and the button that buys one, or a retry when the store is unavailable. */
export default function PurchaseActions({ paywall }) {
  const { t } = useTranslation();
  const { data: offers, isLoadingError, refetch } = useOffers();
  const [selectedPlan, selectPlan] = useState(null);
  const selectedOffer = offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0];

  if (isLoadingError) {
    return (
      <>
        <PurchaseNotice outcome={paywall.outcome} />
        <PurchaseNotice outcome="storeUnavailable" />
        <Button icon="refresh" label={t('action.retry')} onPress={refetch} />
      </>
    );
  }
  return (
    <>
      <PlanPicker
        offers={offers}
        selectedPlan={selectedOffer?.plan}
        isLocked={paywall.isBuying}
        onSelect={selectPlan}
      />
      <PurchaseNotice outcome={paywall.outcome} />
      <PurchaseButton
        offer={selectedOffer}
        isBuying={paywall.isBuying}
        isDisabled={paywall.isRestoring}
        hasFailed={paywall.outcome === 'failed'}
        onPress={() => paywall.purchasePlan(selectedOffer.plan)}
      />
    </>
  );
}

PurchaseActions.propTypes = { paywall: paywallPropType.isRequired };
