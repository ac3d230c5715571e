import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.js';
import { AppText, Button, Card } from '../../design-system/index.js';
import { useOffers, usePurchasePlan } from '../../hooks/usePurchases.js';
import PurchaseNotice from './PurchaseNotice.js';

/** Offers a subscriber the lifetime plan. It is absent while the store has no price for it. */
export default function LifetimeUpgradeCard() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const purchase = usePurchasePlan();
  const offer = useOffers().data?.find(({ plan }) => plan === 'lifetime');

  const confirmPurchase = async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: t('pro:upgrade.confirmTitle'),
      message: t('pro:upgrade.confirmMessage'),
      confirmLabel: t('pro:upgrade.confirm'),
      cancelLabel: t('action.cancel'),
      isDestructive: false,
    });
    if (isConfirmed) purchase.mutate('lifetime');
  };

  if (!offer) return null;
  return (
    <>
      <Card title={t('pro:upgrade.title')}>
        <AppText color="textMuted">{t('pro:upgrade.body')}</AppText>
        <Button
          variant="secondary"
          label={t('pro:upgrade.buy', { price: offer.displayPrice })}
          isBusy={purchase.isPending}
          onPress={confirmPurchase}
        />
      </Card>
      <PurchaseNotice outcome={purchase.data} />
    </>
  );
}
