import { useTranslation } from 'react-i18next';
import BenefitList from '../../components/pro/BenefitList.js';
import PaywallHeadline from '../../components/pro/PaywallHeadline.js';
import PaywallIllustration from '../../components/pro/PaywallIllustration.js';
import PaywallLinks from '../../components/pro/PaywallLinks.js';
import PlanPicker from '../../components/pro/PlanPicker.js';
import PurchaseButton from '../../components/pro/PurchaseButton.js';
import PurchaseNotice from '../../components/pro/PurchaseNotice.js';
import WaitingSessionsChip from '../../components/pro/WaitingSessionsChip.js';
import { Button, Screen } from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import { usePaywall } from './usePaywall.js';

export default function PaywallScreen() {
  const { t } = useTranslation();
  const paywall = usePaywall();
  // With large text, a fixed footer would leave no room for the plans.
  const isLargeText = useIsLargeText();
  const { data: offers, isLoadingError: isStoreUnavailable, refetch } = paywall.offersQuery;

  const actions = (
    <>
      <PurchaseNotice outcome={paywall.outcome} />
      {isStoreUnavailable ? (
        <Button icon="refresh" label={t('action.retry')} onPress={refetch} />
      ) : (
        <PurchaseButton
          offer={paywall.selectedOffer}
          isBuying={paywall.isBuying}
          isDisabled={paywall.isRestoring}
          hasFailed={paywall.outcome === 'failed'}
          onPress={paywall.purchaseSelectedPlan}
        />
      )}
      <PaywallLinks
        isRestoring={paywall.isRestoring}
        isRestoreDisabled={paywall.isBuying}
        onRestore={paywall.restorePurchases}
      />
    </>
  );

  return (
    <Screen footer={isLargeText ? null : actions}>
      <PaywallIllustration />
      <PaywallHeadline />
      <BenefitList />
      <WaitingSessionsChip />
      <PlanPicker
        offers={offers}
        selectedPlan={paywall.selectedOffer?.plan}
        isStoreUnavailable={isStoreUnavailable}
        isLocked={paywall.isBuying}
        onSelect={paywall.selectPlan}
      />
      {isLargeText && actions}
    </Screen>
  );
}
