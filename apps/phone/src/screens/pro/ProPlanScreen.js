import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BenefitList from '../../components/pro/BenefitList.js';
import ManageSubscriptionRow from '../../components/pro/ManageSubscriptionRow.js';
import PurchaseNotice from '../../components/pro/PurchaseNotice.js';
import { useEntitlement } from '../../context/EntitlementContext.js';
import { useServices } from '../../context/ServicesContext.js';
import {
  AppText, Card, ListGroup, Screen, TipCard,
} from '../../design-system/index.js';
import { useOffers, usePurchasePlan } from '../../hooks/usePurchases.js';
import { coversPlan } from '../../services/entitlement/entitlementRecord.js';
import { formatBlockingPurchase, formatPlanStatus } from '../../utils/formatPlans.js';
import UpgradeCard from './plan/UpgradeCard.js';

/** Returns `{ title, body }` about a second purchase that can charge the account, or null. */
function formatWarning({ entitlement, blockingPurchase, redundantPlan }, t) {
  if (redundantPlan) {
    return {
      title: t('pro:yourPlan.overlap.title', { planName: t(`pro:planName.${redundantPlan}`) }),
      body: t('pro:yourPlan.overlap.body', { planName: t(`pro:planName.${entitlement.plan}`) }),
    };
  }
  return blockingPurchase && formatBlockingPurchase(blockingPurchase, t);
}

export default function ProPlanScreen() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const entitlementState = useEntitlement();
  const { entitlement, blockingPurchase, hasSubscription } = entitlementState;
  const { data: offers = [] } = useOffers();
  const purchase = usePurchasePlan();
  const warning = formatWarning(entitlementState, t);
  // The store can replace only a subscription that its signed-in account lists.
  const upgradeOffers = offers.filter(({ plan }) => (
    !blockingPurchase && !coversPlan(entitlement, plan) && (plan === 'lifetime' || hasSubscription)
  ));
  const hasNotice = ['failed', 'scheduled'].includes(purchase.outcome);

  async function purchaseUpgrade(plan) {
    const isConfirmed = plan !== 'lifetime' || await dialogs.confirmAction({
      title: t('pro:upgrade.confirmTitle'),
      message: t('pro:upgrade.confirmMessage'),
      confirmLabel: t('pro:upgrade.confirm'),
      cancelLabel: t('action.cancel'),
      isDestructive: false,
    });
    if (isConfirmed) purchase.mutate(plan);
  }

  return (
    <Screen footer={hasNotice ? <PurchaseNotice outcome={purchase.outcome} /> : null}>
      <Card>
        <View>
          <AppText variant="overline" color="accent">{t('pro:name')}</AppText>
          <AppText variant="title" role="heading">{t(`pro:planName.${entitlement.plan}`)}</AppText>
          <AppText color="textMuted">{formatPlanStatus(entitlement, t)}</AppText>
        </View>
        <BenefitList />
      </Card>
      {warning && (
        <TipCard role="alert" icon="alert-circle" iconColor="yellow" title={warning.title} body={warning.body} />
      )}
      <ListGroup>
        <ManageSubscriptionRow />
      </ListGroup>
      {!warning && (
        <AppText variant="caption" color="textMuted">
          {entitlement.plan === 'lifetime' ? t('pro:yourPlan.lifetimeNote') : t('pro:yourPlan.subscriptionNote')}
        </AppText>
      )}
      {upgradeOffers.map((offer) => (
        <UpgradeCard
          key={offer.plan}
          offer={offer}
          isBuying={purchase.isPending && purchase.variables === offer.plan}
          isDisabled={purchase.isPending && purchase.variables !== offer.plan}
          onPurchase={purchaseUpgrade}
        />
      ))}
    </Screen>
  );
}
