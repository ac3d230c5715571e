import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../../context/EntitlementContext.js';
import { AppText, Button, useAnnouncement } from '../../../design-system/index.js';
import { useSubscriptionManagement } from '../../../hooks/usePurchases.js';
import { paywallPropType } from './usePaywall.js';

const STATUS_KEY_BY_OUTCOME = {
  failed: 'pro:notice.failed.title',
  restoreFailed: 'pro:blocked.checkFailed',
};

/** The next step for a blocking purchase. It takes the place of the plans. */
export default function BlockedActions({ paywall }) {
  const { t } = useTranslation();
  const { plan, reason } = useEntitlement().blockingPurchase;
  const openManagement = useSubscriptionManagement();
  const { outcome } = paywall;
  const statusKey = outcome === reason ? `pro:restoreResult.${reason}` : STATUS_KEY_BY_OUTCOME[outcome];
  const statusText = statusKey && t(statusKey);
  useAnnouncement(statusText);

  const actionByReason = {
    pendingPayment: paywall.restorePurchases,
    invalid: paywall.restorePurchases,
    deferred: () => paywall.purchasePlan(plan),
    suspended: openManagement,
  };

  return (
    <>
      {statusText && <AppText role="alert" variant="label" align="center">{statusText}</AppText>}
      <Button
        label={t(`pro:blocked.${reason}.action`)}
        isBusy={paywall.isBuying}
        isDisabled={paywall.isRestoring}
        onPress={actionByReason[reason]}
      />
    </>
  );
}

BlockedActions.propTypes = { paywall: paywallPropType.isRequired };
